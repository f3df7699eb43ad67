import ExportButtons from 'component/button/ExportButtons';
import Progress from 'component/layout/Progress';
import { useFeedback } from 'context/FeedbackContext';
import { BACKUP_FORMAT } from 'domain/backup/format';
import { serializeBackup } from 'domain/backup/serializeBackup';
import { updateSettings } from 'domain/settings';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useFileExport from 'hooks/useFileExport';
import useProgress from 'hooks/useProgress';
import { getLocalDate } from 'utils/calendar';

import ActionCard from './ActionCard';
import useLastBackup from './useLastBackup';

// A share sheet that was cancelled looks like one that was used, and must not count as a backup.
const SHARE_CONFIRMATION = {
  title: 'Did you save the backup?',
  message: 'Offscope cannot see whether the file was saved or sent.',
  confirmLabel: 'Yes, it is saved',
  cancelLabel: 'Not yet',
};

/** Says when the last backup was made, and shares or saves a new one. */
export default function BackupCard() {
  const data = useData();
  const { dateText, statusText } = useLastBackup();
  const { askConfirmation, showMessage } = useFeedback();
  const { exportText } = useFileExport();
  const runCommand = useCommand();
  const [progress, setProgress] = useProgress();

  async function exportBackup(destination) {
    const now = new Date();
    const text = await serializeBackup(data, now, setProgress).finally(() => setProgress(null));
    const name = `${BACKUP_FORMAT}-${getLocalDate(now)}.json`;
    const outcome = await exportText({ name, mimeType: 'application/json', text, destination });
    const isSaved =
      outcome === 'unknown' ? await askConfirmation(SHARE_CONFIRMATION) : outcome === 'completed';
    if (!isSaved) return outcome;

    await runCommand(updateSettings, { lastBackupAt: now.toISOString() }).catch(() =>
      showMessage('The backup was made, but its date could not be saved.'),
    );
    return 'completed';
  }

  return (
    <ActionCard
      icon="save"
      tone={dateText ? 'success' : 'warning'}
      title="Back up"
      subtitle={statusText}
      message="One file with your entries, clients, projects, audits and settings. It is not encrypted, so keep it in a private place off this phone."
    >
      {progress !== null && <Progress label="Preparing the backup" fraction={progress} />}
      <ExportButtons onExport={exportBackup} />
    </ActionCard>
  );
}
