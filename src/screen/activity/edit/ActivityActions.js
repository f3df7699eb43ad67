import { useNavigation } from '@react-navigation/native';

import RowGroup from 'component/row/RowGroup';
import SettingRow from 'component/row/SettingRow';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { deleteActivity, undeleteActivity } from 'domain/activities';
import { isSplittable } from 'domain/split';
import useCommand from 'hooks/useCommand';
import useSnackbarAction from 'hooks/useSnackbarAction';

/** What else can be done with a stored activity. `durationSec` is the duration in the form. */
export default function ActivityActions({ activity, durationSec, form, onDeleted }) {
  const navigation = useNavigation();
  const { askConfirmation, showMessage } = useFeedback();
  const runCommand = useCommand();
  const saveHint = form.isDirty ? 'Saves your changes first' : null;

  function saveAndOpen(routeName, params) {
    form.submitForm({ navigateAway: () => navigation.replace(routeName, params) });
  }

  const undoDelete = useSnackbarAction(() => runCommand(undeleteActivity, activity));

  const confirmDelete = useSnackbarAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this entry?',
      message: 'It will no longer count in your figures.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand(deleteActivity, { id: activity.id });
    onDeleted();
    showMessage('Entry deleted', { label: 'Undo', onPress: undoDelete });
  });

  return (
    <RowGroup>
      <SettingRow
        icon="copy"
        title="Log again today"
        subtitle={saveHint}
        onPress={() => saveAndOpen(ROUTES.activityEdit, { templateId: activity.id })}
      />
      {isSplittable(durationSec) && (
        <SettingRow
          icon="cut"
          title="Split in two"
          subtitle={saveHint}
          onPress={() => saveAndOpen(ROUTES.activitySplit, { activityId: activity.id })}
        />
      )}
      <SettingRow icon="trash" tone="danger" title="Delete entry" onPress={confirmDelete} />
    </RowGroup>
  );
}
