import IconTile from 'component/icon/IconTile';
import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import SwitchRow from 'component/row/SwitchRow';
import { useFeedback } from 'context/FeedbackContext';
import { deleteProject, isProjectDeletable } from 'domain/projects';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

/** Closes or deletes a project. Deleting one that has activities offers to close it instead. */
export default function ProjectActions({ projectId, form, onDeleted }) {
  const data = useData();
  const { askConfirmation, showMessage } = useFeedback();
  const runCommand = useCommand();
  const isClosed = form.values.status === 'closed';

  async function offerClose() {
    const isConfirmed = await askConfirmation({
      title: 'This project cannot be deleted',
      message: 'It has entries. A closed project takes no new work and stays in your reports.',
      confirmLabel: isClosed ? 'Keep closed' : 'Close project',
    });
    if (isConfirmed) form.submitForm({ status: 'closed' });
  }

  async function confirmDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this project?',
      message: 'It has no entries, so your figures stay the same.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand(deleteProject, { id: projectId });
    onDeleted();
    showMessage('Project deleted');
  }

  const requestDelete = useSnackbarAction(() =>
    isProjectDeletable(data, projectId) ? confirmDelete() : offerClose(),
  );

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconTile icon="archive" tone="neutral" size={32} />}
        title="Closed"
        subtitle="Takes no new work, stays in reports"
        isOn={isClosed}
        onChange={(isOn) => form.updateValues({ status: isOn ? 'closed' : 'active' })}
      />
      <SettingRow icon="trash" tone="danger" title="Delete project" onPress={requestDelete} />
    </RowGroup>
  );
}
