import { useFeedback } from 'context/FeedbackContext';
import { getUserMessage } from 'utils/errors';

import useAsyncAction from './useAsyncAction';

/** Like useAsyncAction, for an action that has no form: a failure is shown in the snackbar. */
export default function useSnackbarAction(action) {
  const { showMessage } = useFeedback();
  const [runAction] = useAsyncAction((...args) =>
    action(...args).catch((error) => showMessage(getUserMessage(error))),
  );
  return runAction;
}
