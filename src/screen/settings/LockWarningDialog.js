import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import Dialog from 'component/dialog/Dialog';
import { ROUTES } from 'constants/routes';
import useLastBackup from 'screen/backup/useLastBackup';

/** Warns that a forgotten passcode costs all data, and offers a backup before the lock is set. */
export default function LockWarningDialog({ onDismiss }) {
  const { navigate } = useNavigation();
  const { dateText, statusText } = useLastBackup();

  function openRoute(routeName) {
    onDismiss();
    navigate(routeName);
  }

  return (
    <Dialog
      title="Turn on app lock?"
      message="If you forget your passcode, the only way back in is to delete all your data. With a backup you can restore it afterward."
      action={{ label: 'Set passcode', onPress: () => openRoute(ROUTES.passcode) }}
      onDismiss={onDismiss}
    >
      <Notice tone={dateText ? 'neutral' : 'warning'} message={statusText} />
      <Button
        label="Back up first"
        icon="save-outline"
        variant="tonal"
        onPress={() => openRoute(ROUTES.backup)}
      />
    </Dialog>
  );
}
