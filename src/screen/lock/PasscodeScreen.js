import { useState } from 'react';

import { useFeedback } from 'context/FeedbackContext';
import { useServices } from 'context/ServicesContext';
import { disableLock, enableLock } from 'domain/lock';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import { createPasscodeHash } from 'services/passcode';

import CurrentPasscodeForm from './CurrentPasscodeForm';
import NewPasscodeForm from './NewPasscodeForm';

/** Sets a new passcode or, with `shouldDisable`, removes it. Any current passcode is asked first. */
export default function PasscodeScreen({ navigation, route }) {
  const { shouldDisable = false } = route.params ?? {};
  const { lockEnabled } = useData().settings;
  const { crypto } = useServices();
  const { showMessage } = useFeedback();
  const runCommand = useCommand();
  const [isVerified, setIsVerified] = useState(!lockEnabled);
  const cancelAction = { label: 'Cancel', onPress: closeScreen };

  function closeScreen() {
    // The user may have gone back while the change was being written.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function savePasscode(passcode) {
    await runCommand(enableLock, await createPasscodeHash(crypto, passcode));
    showMessage(lockEnabled ? 'Passcode changed' : 'App lock is on');
    closeScreen();
  }

  async function removePasscode() {
    await runCommand(disableLock);
    showMessage('App lock is off');
    closeScreen();
  }

  if (isVerified) return <NewPasscodeForm action={cancelAction} onConfirmed={savePasscode} />;
  return (
    <CurrentPasscodeForm
      title={shouldDisable ? 'Turn off app lock' : 'Change passcode'}
      hint="Enter your current passcode."
      action={cancelAction}
      onVerified={shouldDisable ? removePasscode : () => setIsVerified(true)}
    />
  );
}
