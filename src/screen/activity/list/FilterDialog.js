import CategoryDialog from 'component/dialog/CategoryDialog';
import ClassDialog from 'component/dialog/ClassDialog';
import ClientDialog from 'component/dialog/ClientDialog';
import DateRangeDialog from 'component/dialog/DateRangeDialog';
import OptionDialog from 'component/dialog/OptionDialog';
import { getAssignmentNames } from 'domain/assignment';
import { NO_PROJECT_NAME } from 'domain/projects';
import useData from 'hooks/useData';
import { sortByName } from 'utils/names';
import { joinDetails } from 'utils/text';

import { CLASS_CHOICES, findClassChoice } from './classChoices';

/** The picker for one `field` of an ActivityFilter. `onChange` receives the fields to replace. */
export default function FilterDialog({ field, filter, onChange, onDismiss }) {
  const data = useData();
  const dialogProps = {
    selectedValue: filter[field],
    onSelect: (value) => onChange({ [field]: value }),
    onDismiss,
  };

  switch (field) {
    case 'range':
      return <DateRangeDialog {...dialogProps} />;
    case 'clientId':
      return (
        <ClientDialog
          {...dialogProps}
          onSelect={(clientId) => onChange({ clientId, projectId: undefined })}
        />
      );
    case 'projectId':
      return (
        <OptionDialog
          {...dialogProps}
          title="Project"
          options={listProjectOptions(data, filter.clientId)}
        />
      );
    case 'workClasses':
      return (
        <ClassDialog
          {...dialogProps}
          title="Class"
          choices={CLASS_CHOICES}
          selectedValue={filter.workClasses && findClassChoice(filter.workClasses).value}
        />
      );
    default:
      return <CategoryDialog {...dialogProps} />;
  }
}

function listProjectOptions(data, clientId) {
  const projects = data.projects.filter((project) => !clientId || project.clientId === clientId);
  return [
    ...sortByName(projects).map((project) => ({
      value: project.id,
      label: project.name,
      description: joinDetails(
        getAssignmentNames(data, project).clientName,
        project.status === 'closed' && 'Closed',
      ),
    })),
    { value: null, label: NO_PROJECT_NAME },
  ];
}
