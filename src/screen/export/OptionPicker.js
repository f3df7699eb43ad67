import ClientDialog from 'component/dialog/ClientDialog';
import DateRangeDialog from 'component/dialog/DateRangeDialog';
import OptionDialog from 'component/dialog/OptionDialog';
import IconTile from 'component/icon/IconTile';
import { listClientProjects } from 'domain/projects';
import useData from 'hooks/useData';

import { ALL_CLIENTS, ALL_PROJECTS, FILE_TYPES, SEPARATORS } from './choices';

/** The dialog for one `field` of the ExportOptions. `onChange` receives the fields to replace. */
export default function OptionPicker({ field, options, onChange, onDismiss }) {
  const { projects } = useData();
  const dialogProps = {
    selectedValue: options[field],
    onSelect: (value) => onChange({ [field]: value }),
    onDismiss,
  };

  switch (field) {
    case 'range':
      return <DateRangeDialog {...dialogProps} />;
    case 'clientId':
      return (
        <ClientDialog {...dialogProps} extraOptions={listExtraClientOptions(options.format)} />
      );
    case 'projectId':
      return (
        <OptionDialog
          {...dialogProps}
          title="Project"
          options={listProjectOptions(projects, options.clientId)}
        />
      );
    case 'summaryExtension':
      return <OptionDialog {...dialogProps} title="File type" options={FILE_TYPES} />;
    default:
      return <OptionDialog {...dialogProps} title="Separator" options={SEPARATORS} />;
  }
}

function listExtraClientOptions(format) {
  return format === 'summary' ? [] : [{ ...ALL_CLIENTS, leading: <IconTile icon="people" /> }];
}

function listProjectOptions(projects, clientId) {
  const projectOptions = listClientProjects(projects, clientId).map(({ id, name, status }) => ({
    value: id,
    label: name,
    description: status === 'closed' ? 'Closed' : undefined,
  }));
  return [ALL_PROJECTS, ...projectOptions];
}
