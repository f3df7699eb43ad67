import { useState } from 'react';

import Button from 'component/button/Button';
import Avatar from 'component/icon/Avatar';
import NameField from 'component/input/NameField';
import StepScreen from 'component/layout/StepScreen';
import { useFormatter } from 'context/FormatterContext';
import { listActiveClients } from 'domain/clients';
import { validateClientName } from 'domain/import/questions';
import useData from 'hooks/useData';
import useDiscardConfirmation from 'hooks/useDiscardConfirmation';
import useForm from 'hooks/useForm';

import QuestionOptions from './QuestionOptions';

/** Asks for the client of the rows that name none: a known one, or a new one by name. */
export default function ClientStep({
  file,
  plan,
  clientName,
  hasClientColumn,
  onSubmit,
  onEditColumns,
  onBack,
}) {
  const { clients } = useData();
  const { formatCount } = useFormatter();
  const confirmDiscard = useDiscardConfirmation();
  const [selectionCount, setSelectionCount] = useState(0);
  const form = useForm({ selectedName: clientName, name: '' }, async ({ selectedName, name }) =>
    onSubmit(selectedName ?? validateClientName(name)),
  );

  const rowCountText = formatCount(plan.questions.clientlessRowCount, 'row has', 'rows have');
  const options = listActiveClients([...clients, ...plan.newClients]).map(({ name }) => ({
    value: name,
    label: name,
    leading: <Avatar name={name} />,
  }));

  function selectClient(selectedName) {
    form.updateValues({ selectedName, name: '' });
    setSelectionCount(selectionCount + 1);
  }

  async function leaveStep(navigateAway) {
    if (form.values.name === '' || (await confirmDiscard())) navigateAway();
  }

  return (
    <StepScreen
      title="Import"
      file={file}
      footer={<Button label="Continue" onPress={form.submitForm} />}
      onBack={() => leaveStep(onBack)}
    >
      <QuestionOptions
        label="Client"
        title="Who was this work for?"
        message={`${rowCountText} no client. You can move entries to another client later.`}
        options={options}
        value={form.values.selectedName}
        onChange={selectClient}
      />
      <NameField
        key={selectionCount}
        label="New client’s name"
        error={form.fieldErrors.name}
        onChange={(name) => form.updateValues({ selectedName: undefined, name })}
        onSubmitEditing={form.submitForm}
      />
      {!hasClientColumn && (
        <Button
          label="Take the client from a column"
          variant="text"
          onPress={() => leaveStep(onEditColumns)}
        />
      )}
    </StepScreen>
  );
}
