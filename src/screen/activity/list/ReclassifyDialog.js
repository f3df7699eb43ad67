import ClassDialog from 'component/dialog/ClassDialog';
import { WORK_CLASS_BY_VALUE } from 'constants/workClasses';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { useServices } from 'context/ServicesContext';
import { reclassifyActivities, revertWorkClasses } from 'domain/classification';
import useCommand from 'hooks/useCommand';
import useSnackbarAction from 'hooks/useSnackbarAction';
import { yieldToEventLoop } from 'utils/batches';

const MIN_COUNT_FOR_WORKING_MESSAGE = 500;

/** Moves `activities` to the chosen class and offers Undo. */
export default function ReclassifyDialog({ activities, onReclassified, onDismiss }) {
  const { haptics } = useServices();
  const { showMessage } = useFeedback();
  const { formatEntryCount } = useFormatter();
  const runCommand = useCommand();
  const isSingle = activities.length === 1;
  const entryCount = formatEntryCount(activities.length);

  const undoChange = useSnackbarAction(() => runCommand(revertWorkClasses, { activities }));

  const applyClass = useSnackbarAction(async (workClass) => {
    if (activities.length >= MIN_COUNT_FOR_WORKING_MESSAGE) {
      showMessage(`Moving ${entryCount}…`);
      await yieldToEventLoop();
    }
    await runCommand(reclassifyActivities, { activities, workClass });
    haptics.playFeedback('impact');
    onReclassified();
    const { shortLabel } = WORK_CLASS_BY_VALUE.get(workClass);
    const text = isSingle ? `Moved to ${shortLabel}` : `Moved ${entryCount} to ${shortLabel}`;
    showMessage(text, { label: 'Undo', onPress: undoChange });
  });

  return (
    <ClassDialog
      title={isSingle ? 'Reclassify' : `Reclassify ${entryCount}`}
      selectedValue={isSingle ? activities[0].workClass : undefined}
      onSelect={applyClass}
      onDismiss={onDismiss}
    />
  );
}
