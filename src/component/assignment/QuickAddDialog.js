import FormDialog from 'component/dialog/FormDialog';
import NameField from 'component/input/NameField';
import RateField from 'component/input/RateField';
import { useFormatter } from 'context/FormatterContext';
import { saveClient } from 'domain/clients';
import { saveProject } from 'domain/projects';
import { resolveRateByIds } from 'domain/rates';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import { parseNumberFields } from 'utils/numberInput';

/** Adds a project for `client` or, without one, a client. `onAdd` receives the new Assignment. */
export default function QuickAddDialog({ client, initialName, onAdd, onDismiss }) {
  const { locale } = useFormatter();
  const inheritedRate = resolveRateByIds(useData(), { clientId: client?.id });
  const runCommand = useCommand();

  async function addRecord({ name, rate }) {
    const fields = { name, ...parseNumberFields({ rate }, locale.groupingSeparator) };
    if (client) {
      const { projects } = await runCommand(saveProject, { ...fields, clientId: client.id });
      onAdd({ clientId: client.id, projectId: projects.put[0].id });
    } else {
      const { clients } = await runCommand(saveClient, fields);
      onAdd({ clientId: clients.put[0].id, projectId: null });
    }
  }

  return (
    <FormDialog
      title={client ? 'Add project' : 'Add client'}
      message={client && `For ${client.name}`}
      initialValues={{ name: initialName, rate: '' }}
      submitLabel="Add"
      renderFields={({ getFieldProps }) => (
        <>
          <NameField autoFocus {...getFieldProps('name')} />
          <RateField inheritedRate={inheritedRate} {...getFieldProps('rate')} />
        </>
      )}
      onSubmit={addRecord}
      onDismiss={onDismiss}
    />
  );
}
