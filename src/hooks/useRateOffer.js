import { useDatabase } from 'context/DatabaseContext';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { findUnpricedActivities, priceUnpricedActivities } from 'domain/rates';

import useCommand from './useCommand';
import useSnackbarAction from './useSnackbarAction';

/**
 * Returns a function to call with the RateOrigin of a rate that was just saved. It offers to apply
 * that rate to the activities that were saved without one.
 */
export default function useRateOffer() {
  const { database } = useDatabase();
  const { askConfirmation } = useFeedback();
  const { formatEntryCount } = useFormatter();
  const runCommand = useCommand();

  return useSnackbarAction(async (origin) => {
    const unpricedCount = findUnpricedActivities(database.getSnapshot().data, origin).length;
    if (unpricedCount === 0) return;
    const isConfirmed = await askConfirmation({
      title: `Apply this rate to ${formatEntryCount(unpricedCount)}?`,
      message: 'This only affects work you recorded without a rate. Other entries keep theirs.',
      confirmLabel: 'Apply rate',
      cancelLabel: 'Leave at 0',
    });
    if (isConfirmed) await runCommand(priceUnpricedActivities, origin);
  });
}
