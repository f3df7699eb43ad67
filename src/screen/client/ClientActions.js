import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { useFeedback } from 'context/FeedbackContext';
import { deleteClient, isClientDeletable } from 'domain/clients';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

/** Archives or deletes a client. Deleting one that has activities offers to archive it instead. */
export default function ClientActions({ client, onArchive, onDeleted }) {
  const data = useData();
  const { askConfirmation, showMessage } = useFeedback();
  const runCommand = useCommand();

  async function offerArchive() {
    const isConfirmed = await askConfirmation({
      title: 'This client cannot be deleted',
      message: 'It has entries. Archiving hides it from new work and keeps it in your reports.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) onArchive();
  }

  async function confirmDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this client?',
      message: 'Its projects are deleted with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand(deleteClient, { id: client.id });
    onDeleted();
    showMessage('Client deleted');
  }

  const requestDelete = useSnackbarAction(async () => {
    if (isClientDeletable(data, client.id)) await confirmDelete();
    else if (client.archived) showMessage('This client has entries, so it stays archived.');
    else await offerArchive();
  });

  return (
    <RowGroup>
      {!client.archived && (
        <SettingRow icon="archive" tone="neutral" title="Archive client" onPress={onArchive} />
      )}
      <SettingRow icon="trash" tone="danger" title="Delete client" onPress={requestDelete} />
    </RowGroup>
  );
}
