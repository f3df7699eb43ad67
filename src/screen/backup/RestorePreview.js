import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import Progress from 'component/layout/Progress';
import Section from 'component/layout/Section';
import StepScreen from 'component/layout/StepScreen';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { restoreBackup } from 'domain/backup/restore';
import useAsyncAction from 'hooks/useAsyncAction';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useProgress from 'hooks/useProgress';
import { convertToWallClock } from 'utils/wallClock';

import ActionCard from './ActionCard';
import RestoreCounts from './RestoreCounts';

/** Shows what a checked backup `file` holds, and merges it on request. */
export default function RestorePreview({ file, onBack, onRestored }) {
  const { backup, plan } = file;
  const { currency } = useData().settings;
  const { askConfirmation, showMessage } = useFeedback();
  const { formatFullDate, formatTime } = useFormatter();
  const runCommand = useCommand();
  const [progress, setProgress] = useProgress();
  const { date, time } = convertToWallClock(Date.parse(backup.createdAt), null);
  const backupCurrency = backup.settings.currency;

  const confirmCurrency = () =>
    askConfirmation({
      title: `Restore ${backupCurrency} amounts as ${currency}?`,
      message: `This phone uses ${currency}, and nothing is converted: 100 ${backupCurrency} in the backup becomes 100 ${currency}.`,
      confirmLabel: `Restore as ${currency}`,
    });

  const [restoreFile, { isRunning, errorMessage }] = useAsyncAction(async () => {
    if (plan.hasCurrencyConflict && !(await confirmCurrency())) return;
    const input = { backup, isCurrencyConfirmed: plan.hasCurrencyConflict };
    setProgress(0);
    await runCommand(restoreBackup, input, setProgress).finally(() => setProgress(null));
    onRestored();
  });

  function goBack() {
    // Leaving now would hide a failure.
    if (isRunning) showMessage('Wait for the restore to finish.');
    else onBack();
  }

  function renderFooter() {
    if (progress !== null) return <Progress label="Restoring the backup" fraction={progress} />;
    return plan.hasChanges ? (
      <>
        <Notice message={errorMessage} />
        <Button label="Restore" onPress={restoreFile} />
      </>
    ) : (
      <>
        <Notice tone="success" message="Everything in this backup is already on this phone." />
        <Button label="Done" onPress={onBack} />
      </>
    );
  }

  return (
    <StepScreen title="Restore" file={file} footer={renderFooter()} onBack={goBack}>
      <ActionCard
        icon="save"
        tone="info"
        title={`Backup of ${formatFullDate(date)}`}
        subtitle={`Made at ${formatTime(time)}`}
        message="Nothing on this phone is deleted. Where both have the same item, the later change is kept."
      />
      <Section title="In this backup" isMinor>
        <RestoreCounts backup={backup} plan={plan} />
      </Section>
    </StepScreen>
  );
}
