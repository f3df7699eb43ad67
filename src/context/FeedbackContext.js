import { createContext, useMemo, useState } from 'react';

import useRequiredContext from './useRequiredContext';

// Two contexts, so that showing a message renders only the component that displays it.
const FeedbackActionsContext = createContext(null);
const FeedbackStateContext = createContext(null);

/** Holds the current snackbar message and confirmation request. FeedbackHost displays them. */
export function FeedbackProvider({ children }) {
  const [message, setMessage] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const actions = useMemo(
    () => ({
      showMessage: (text, action) =>
        setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action })),
      dismissMessage: () => setMessage(null),
      askConfirmation: (request) =>
        new Promise((resolve) => {
          function submitAnswer(isConfirmed) {
            setConfirmation(null);
            resolve(isConfirmed);
          }
          setConfirmation({ ...request, submitAnswer });
        }),
      adjustFooterHeight: (delta) => setFooterHeight((height) => height + delta),
    }),
    [],
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={{ message, confirmation, footerHeight }}>
        {children}
      </FeedbackStateContext>
    </FeedbackActionsContext>
  );
}

/**
 * @returns {{
 *   showMessage: (text: string, action?: { label: string, onPress: () => void }) => void,
 *   dismissMessage: () => void,
 *   askConfirmation: (request: {
 *     title: string, message: string, confirmLabel: string, cancelLabel?: string,
 *     isDestructive?: boolean, isAnswerRequired?: boolean,
 *   }) => Promise<boolean>,
 *   adjustFooterHeight: (delta: number) => void,
 * }}
 */
export function useFeedback() {
  return useRequiredContext(FeedbackActionsContext, 'FeedbackProvider');
}

export function useFeedbackState() {
  return useRequiredContext(FeedbackStateContext, 'FeedbackProvider');
}
