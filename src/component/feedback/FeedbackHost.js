import Dialog from 'component/dialog/Dialog';
import { useFeedbackState } from 'context/FeedbackContext';

import MessageSnackbar from './MessageSnackbar';

/** Displays what showMessage and askConfirmation request. */
export default function FeedbackHost() {
  const { message, confirmation, footerHeight } = useFeedbackState();
  return (
    <>
      {message && (
        <MessageSnackbar
          key={message.id}
          text={message.text}
          action={message.action}
          footerHeight={footerHeight}
        />
      )}
      {confirmation && (
        <Dialog
          title={confirmation.title}
          message={confirmation.message}
          cancelLabel={confirmation.cancelLabel}
          isAnswerRequired={confirmation.isAnswerRequired}
          action={{
            label: confirmation.confirmLabel,
            variant: confirmation.isDestructive ? 'danger' : 'primary',
            onPress: () => confirmation.submitAnswer(true),
          }}
          onDismiss={() => confirmation.submitAnswer(false)}
        />
      )}
    </>
  );
}
