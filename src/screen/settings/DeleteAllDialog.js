import { useState } from 'react';

import Dialog from 'component/dialog/Dialog';
import TextField from 'component/input/TextField';
import { useDatabase } from 'context/DatabaseContext';
import { useServices } from 'context/ServicesContext';
import useAsyncAction from 'hooks/useAsyncAction';
import useLastBackup from 'screen/backup/useLastBackup';

const CONFIRMATION_WORD = 'DELETE';

/** Deletes all data and cached files once DELETE is typed. StartupGate then remounts the app. */
export default function DeleteAllDialog({ title, message, onDismiss }) {
  const { database } = useDatabase();
  const { files } = useServices();
  const { statusText } = useLastBackup();
  const [text, setText] = useState('');
  const [deleteAllData, { isRunning, errorMessage }] = useAsyncAction(async () => {
    // The cache goes first: once the data is deleted, this dialog is gone and cannot show a failure.
    await files.clearCache();
    await database.deleteAllData();
  });

  return (
    <Dialog
      title={title}
      message={`${message} ${statusText}.`}
      errorMessage={errorMessage}
      action={{
        label: 'Delete all data',
        variant: 'danger',
        isDisabled: text.trim() !== CONFIRMATION_WORD,
        isBusy: isRunning,
        onPress: deleteAllData,
      }}
      onDismiss={onDismiss}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChange={setText}
      />
    </Dialog>
  );
}
