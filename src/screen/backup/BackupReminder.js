import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import { ROUTES } from 'constants/routes';
import { useToday } from 'context/TodayContext';
import { dismissBackupReminder, isBackupReminderDue } from 'domain/backup/reminder';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

import ActionCard from './ActionCard';
import useLastBackup from './useLastBackup';

/** Home's reminder to back up; nothing while none is due. */
export default function BackupReminder() {
  const { navigate } = useNavigation();
  const { statusText } = useLastBackup();
  const runCommand = useCommand();
  const dismissReminder = useSnackbarAction(() => runCommand(dismissBackupReminder));
  if (!isBackupReminderDue(useData(), useToday())) return null;

  return (
    <ActionCard
      icon="save"
      tone="warning"
      title="Time for a backup"
      subtitle={statusText}
      message="Your latest work is only on this phone."
    >
      <ButtonRow>
        <Button label="Not now" variant="tonal" isSmall onPress={dismissReminder} />
        <Button label="Back up" isSmall onPress={() => navigate(ROUTES.backup)} />
      </ButtonRow>
    </ActionCard>
  );
}
