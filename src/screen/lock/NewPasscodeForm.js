import { useState } from 'react';

import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from 'domain/lock';

import PasscodeForm from './PasscodeForm';

const LENGTH_HINT = `Enter ${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits for your new passcode.`;
const MISMATCH_MESSAGE = 'The passcodes did not match. Start again.';

/** Asks for a new passcode twice, and calls `onConfirmed(passcode)` if both entries match. */
export default function NewPasscodeForm({ action, onConfirmed }) {
  const [firstPasscode, setFirstPasscode] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function submitFirstPasscode(passcode) {
    setFirstPasscode(passcode);
    return true;
  }

  async function submitSecondPasscode(passcode) {
    if (passcode !== firstPasscode) {
      setFirstPasscode(null);
      setHasMismatch(true);
      return false;
    }
    await onConfirmed(passcode);
    return true;
  }

  return firstPasscode === null ? (
    <PasscodeForm
      title="Choose a passcode"
      message={hasMismatch ? MISMATCH_MESSAGE : LENGTH_HINT}
      action={action}
      onSubmit={submitFirstPasscode}
    />
  ) : (
    <PasscodeForm
      title="Confirm your passcode"
      message="Enter the same digits again."
      action={action}
      onSubmit={submitSecondPasscode}
    />
  );
}
