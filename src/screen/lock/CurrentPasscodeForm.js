import { useFormatter } from 'context/FormatterContext';
import { useLockBackoff } from 'context/LockBackoffContext';
import { countRemainingAttempts } from 'domain/lockBackoff';
import { formatExactDuration } from 'utils/duration';

import PasscodeForm from './PasscodeForm';

/** A PasscodeForm that checks the current passcode under the back-off, then calls `onVerified`. */
export default function CurrentPasscodeForm({ title, hint, action, onVerified }) {
  const { backoff, attemptPasscode } = useLockBackoff();
  const { formatCount } = useFormatter();

  async function submitPasscode(passcode) {
    const isCorrect = await attemptPasscode(passcode);
    if (isCorrect) await onVerified();
    return isCorrect;
  }

  function getStatusProps() {
    if (backoff.remainingMs > 0) {
      const countdown = formatExactDuration(Math.ceil(backoff.remainingMs / 1000));
      return {
        message: `Too many wrong tries.\nTry again in ${countdown}.`,
        // The countdown would interrupt the screen reader every second.
        announcement: 'Too many wrong tries. The keypad is paused.',
        isDisabled: true,
      };
    }
    const attemptCount = countRemainingAttempts(backoff);
    if (attemptCount === null) return { message: hint };
    return {
      message: `Wrong passcode. ${formatCount(attemptCount, 'try', 'tries')} left before a pause.`,
    };
  }

  return (
    <PasscodeForm title={title} action={action} onSubmit={submitPasscode} {...getStatusProps()} />
  );
}
