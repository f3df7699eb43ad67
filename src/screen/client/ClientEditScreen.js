import { useState } from 'react';

import SubmitButton from 'component/button/SubmitButton';
import NameField from 'component/input/NameField';
import NoteField from 'component/input/NoteField';
import RateField from 'component/input/RateField';
import Screen from 'component/layout/Screen';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { saveClient } from 'domain/clients';
import { resolveRateByIds } from 'domain/rates';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useForm from 'hooks/useForm';
import useLeaveGuard from 'hooks/useLeaveGuard';
import useRateOffer from 'hooks/useRateOffer';
import { findById } from 'utils/collections';
import { formatNumberInput, parseNumberFields } from 'utils/numberInput';

import ClientActions from './ClientActions';

/** Adds a client or changes one. */
export default function ClientEditScreen({ navigation, route }) {
  const data = useData();
  const { locale } = useFormatter();
  const { showMessage } = useFeedback();
  const runCommand = useCommand();
  const offerRate = useRateOffer();
  const [client] = useState(() => findById(data.clients, route.params?.clientId));

  const form = useForm(
    {
      name: client?.name ?? '',
      rate: formatNumberInput(client?.rate ?? null, locale.decimalSeparator),
      note: client?.note ?? '',
    },
    saveValues,
  );
  const leaveScreen = useLeaveGuard(form.isDirty);
  const returnToClients = () => leaveScreen(() => navigation.popTo(ROUTES.clients));

  async function saveValues(values, { shouldArchive = false } = {}) {
    const { rate } = parseNumberFields({ rate: values.rate }, locale.groupingSeparator);
    const fields = { ...values, rate, ...(shouldArchive && { archived: true }) };
    await runCommand(saveClient, { ...fields, id: client?.id });
    if (shouldArchive) returnToClients();
    else leaveScreen();

    if (!client) showMessage('Client added');
    else if (shouldArchive) showMessage('Client archived');
    else if (rate !== client.rate) offerRate({ source: 'client', sourceId: client.id });
  }

  return (
    <Screen title={client ? 'Edit client' : 'Add client'} footer={<SubmitButton form={form} />}>
      <NameField autoFocus={!client} {...form.getFieldProps('name')} />
      <RateField inheritedRate={resolveRateByIds(data, {})} {...form.getFieldProps('rate')} />
      <NoteField
        label="Private note"
        placeholder="Optional"
        hint="Never shown in a client summary."
        {...form.getFieldProps('note')}
      />
      {client && (
        <ClientActions
          client={client}
          onArchive={() => form.submitForm({ shouldArchive: true })}
          onDeleted={returnToClients}
        />
      )}
    </Screen>
  );
}
