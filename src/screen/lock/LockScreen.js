import { useState } from 'react';

import { useLock } from 'context/LockContext';
import DeleteAllDialog from 'screen/settings/DeleteAllDialog';

import CurrentPasscodeForm from './CurrentPasscodeForm';

/** Asks for the passcode. The only other way past it is to delete all data. */
export default function LockScreen() {
  const { unlockApp } = useLock();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <CurrentPasscodeForm
        title="Enter your passcode"
        action={{ label: 'Forgot passcode?', onPress: () => setIsDialogOpen(true) }}
        onVerified={unlockApp}
      />
      {isDialogOpen && (
        <DeleteAllDialog
          title="Forgot your passcode?"
          message="A passcode cannot be recovered. The only way back in is to delete all data in Offscope, which cannot be undone. If you have a backup, you can restore it afterward."
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
