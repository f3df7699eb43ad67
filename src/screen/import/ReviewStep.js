import Button from 'component/button/Button';
import Notice from 'component/card/Notice';
import Progress from 'component/layout/Progress';
import StepScreen from 'component/layout/StepScreen';
import { useFormatter } from 'context/FormatterContext';
import { importEntries } from 'domain/import/commands';
import useAsyncAction from 'hooks/useAsyncAction';
import useCommand from 'hooks/useCommand';
import useProgress from 'hooks/useProgress';
import { splitProgress } from 'utils/batches';

import ChoicesSection from './ChoicesSection';
import PlanSummary from './PlanSummary';
import PreviewSection from './PreviewSection';

/** Shows what an import would do, and stores it once the user confirms. */
export default function ReviewStep({
  file,
  parsedFile,
  plan,
  planProgress,
  answers,
  onImported,
  onClose,
  onBack,
  ...choiceProps
}) {
  const { formatEntryCount } = useFormatter();
  const runCommand = useCommand();
  const [importProgress, setImportProgress] = useProgress();
  const [importFile, { isRunning, errorMessage }] = useAsyncAction(async () => {
    const [onProgress, onWriteProgress] = splitProgress(setImportProgress, 2);
    setImportProgress(0);
    onImported(
      await runCommand(importEntries, { parsedFile, answers, onProgress }, onWriteProgress),
    );
  });

  function leaveStep() {
    if (!isRunning) onBack();
  }

  function renderFooter() {
    if (isRunning)
      return <Progress label="Importing. Keep Offscope open." fraction={importProgress} />;
    if (planProgress !== null)
      return <Progress label="Updating the review" fraction={planProgress} />;
    if (plan.additions.length === 0)
      return <Button label="Choose another file" onPress={onClose} />;
    return (
      <>
        <Notice message={errorMessage} />
        <Button
          label={`Import ${formatEntryCount(plan.additions.length)}`}
          icon="download"
          onPress={importFile}
        />
      </>
    );
  }

  return (
    <StepScreen title="Review" file={file} footer={renderFooter()} onBack={leaveStep}>
      <PlanSummary plan={plan} />
      {!isRunning && (
        <ChoicesSection
          file={file}
          parsedFile={parsedFile}
          plan={plan}
          answers={answers}
          {...choiceProps}
        />
      )}
      <PreviewSection additions={plan.additions} />
    </StepScreen>
  );
}
