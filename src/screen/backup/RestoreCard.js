import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import Progress from 'component/layout/Progress';
import { MAX_BACKUP_BYTES } from 'constants/limits';
import { parseBackup } from 'domain/backup/parseBackup';
import { planRestore } from 'domain/backup/restore';
import useAsyncAction from 'hooks/useAsyncAction';
import useData from 'hooks/useData';
import useFilePicker from 'hooks/useFilePicker';
import useProgress from 'hooks/useProgress';
import { splitProgress } from 'utils/batches';

import ActionCard from './ActionCard';

const PICKER_OPTIONS = {
  maxBytes: MAX_BACKUP_BYTES,
  tooLargeMessage: 'This file is over 100 MB, which no Offscope backup is. Choose another file.',
  notUtf8Message: 'This file is cut short or is not an Offscope backup. Choose another file.',
};

/** Picks and validates a backup, then calls `onFileChecked({ name, backup, plan })`. */
export default function RestoreCard({ isMainAction, onFileChecked }) {
  const data = useData();
  const pickFile = useFilePicker();
  const [progress, setProgress] = useProgress();

  const [openFile, { isRunning, errorMessage }] = useAsyncAction(async () => {
    setProgress(null);
    const file = await pickFile(PICKER_OPTIONS);
    if (!file) return;
    const [onParseProgress, onProgress] = splitProgress(setProgress, 2);
    const backup = await parseBackup(file.text, onParseProgress);
    const plan = await planRestore(data, { backup, onProgress }, { now: new Date() });
    onFileChecked({ name: file.name, backup, plan });
  });

  return (
    <ActionCard
      icon="refresh-circle"
      tone="info"
      title="Restore"
      subtitle="From a backup file"
      message="You see what the file holds first. Restoring adds it to what is on this phone and deletes nothing."
    >
      {isRunning && progress !== null && (
        <Progress label="Checking the backup" fraction={progress} />
      )}
      <Notice message={errorMessage} />
      <Button
        label="Choose a backup file"
        icon="folder-open-outline"
        variant={isMainAction ? 'primary' : 'tonal'}
        isBusy={isRunning}
        onPress={openFile}
      />
    </ActionCard>
  );
}
