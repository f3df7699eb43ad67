import { useState } from 'react';

import AssignmentField from 'component/assignment/AssignmentField';
import Notice from 'component/card/Notice';
import ScopeNote from 'component/card/ScopeNote';
import CategoryDialog from 'component/dialog/CategoryDialog';
import FormDialog from 'component/dialog/FormDialog';
import IconTile from 'component/icon/IconTile';
import DateTimeField from 'component/input/DateTimeField';
import FieldError from 'component/input/FieldError';
import FieldGroup from 'component/input/FieldGroup';
import NoteField from 'component/input/NoteField';
import PickerField from 'component/input/PickerField';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { useToday } from 'context/TodayContext';
import { updateTimer } from 'domain/timer';
import { getWallClocks } from 'domain/timing';
import useAsyncAction from 'hooks/useAsyncAction';
import useCommand from 'hooks/useCommand';

/** The fields of a running timer. Each change is saved at once. */
export default function TimerDetails({ timer }) {
  const today = useToday();
  const runCommand = useCommand();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const saveFields = (fields) => runCommand(updateTimer, { id: timer.id, ...fields });
  const [changeFields, { fieldErrors, errorMessage }] = useAsyncAction(saveFields);
  const { start } = getWallClocks(timer);

  return (
    <>
      <Notice message={errorMessage} />
      <AssignmentField value={timer} error={fieldErrors.clientId} onChange={changeFields} />
      <FieldGroup>
        <PickerField
          label="Category"
          text={CATEGORY_BY_VALUE.get(timer.category).label}
          onPress={() => setOpenDialog('category')}
        />
        <DateTimeField
          mode="date"
          label="Date"
          value={start.date}
          maximumDate={today}
          onChange={(date) => changeFields({ timingEdits: { date } })}
        />
        <DateTimeField
          mode="time"
          label="Start"
          value={start.time}
          onChange={(startTime) => changeFields({ timingEdits: { startTime } })}
        />
      </FieldGroup>
      <FieldError message={fieldErrors.timing} />
      <RowGroup>
        <Row
          leading={<IconTile icon="document-text" />}
          title="Note"
          subtitle={timer.note || 'What is it about?'}
          maxLines={3}
          onPress={() => setOpenDialog('note')}
        />
      </RowGroup>
      <ScopeNote projectId={timer.projectId} />

      {openDialog === 'category' && (
        <CategoryDialog
          selectedValue={timer.category}
          onSelect={(category) => changeFields({ category })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'note' && (
        <FormDialog
          title="What is it about?"
          initialValues={{ note: timer.note }}
          renderFields={({ getFieldProps }) => (
            <NoteField label="Note" autoFocus {...getFieldProps('note')} />
          )}
          onSubmit={saveFields}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
