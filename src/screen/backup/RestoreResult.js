import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import EmptyState from 'component/layout/EmptyState';
import StepScreen from 'component/layout/StepScreen';
import useAnnouncement from 'hooks/useAnnouncement';

import RestoreCounts from './RestoreCounts';

const TITLE = 'Backup restored';

/** Reports what restoring the backup `file` added and updated. */
export default function RestoreResult({ file }) {
  const navigation = useNavigation();
  useAnnouncement(TITLE);

  return (
    <StepScreen
      title="Restore"
      file={file}
      footer={<Button label="Done" onPress={navigation.popToTop} />}
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={TITLE}
        message="Everything in the backup is now on this phone."
      />
      <RestoreCounts backup={file.backup} plan={file.plan} />
    </StepScreen>
  );
}
