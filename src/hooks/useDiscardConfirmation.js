import { useFeedback } from 'context/FeedbackContext';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
export default function useDiscardConfirmation() {
  const { askConfirmation } = useFeedback();
  return () =>
    askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
