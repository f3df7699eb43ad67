import { useDatabase } from 'context/DatabaseContext';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { findUnpricedActivities, priceUnpricedActivities } from 'domain/rates';

import useCommand from './useCommand';
import useSnackbarAction from './useSnackbarAction';

const SCOPE_MESSAGE = 'This only affects work you recorded without a rate.';
const DEFAULT_RATE_ADVICE =
  'Entries keep the rate they get, so if a client pays differently, set that rate first.';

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
      message:
        origin.source === 'default' ? `${SCOPE_MESSAGE} ${DEFAULT_RATE_ADVICE}` : SCOPE_MESSAGE,
      confirmLabel: 'Apply rate',
      cancelLabel: 'Leave at 0',
      isAnswerRequired: true,
    });
    if (isConfirmed) await runCommand(priceUnpricedActivities, origin);
  });
}
