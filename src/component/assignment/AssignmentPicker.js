import { useState } from 'react';

import ListDialog from 'component/dialog/ListDialog';
import { listAvailableAssignments } from 'domain/assignment';
import useData from 'hooks/useData';
import { normalizeName } from 'utils/names';

import AssignmentOption from './AssignmentOption';
import QuickAddDialog from './QuickAddDialog';

/** Lists each client with its projects under it, and adds either without leaving the form. */
export default function AssignmentPicker({ value, onSelect, onDismiss }) {
  const options = listAvailableAssignments(useData());
  const [query, setQuery] = useState('');
  // null shows the list; {} adds a client; { client } adds a project for that client.
  const [quickAdd, setQuickAdd] = useState(options.length === 0 ? {} : null);

  function selectAssignment(assignment) {
    onSelect(assignment);
    onDismiss();
  }

  function returnToList() {
    setQuery('');
    setQuickAdd(null);
  }

  if (quickAdd) {
    return (
      <QuickAddDialog
        client={quickAdd.client}
        initialName={quickAdd.client ? '' : query}
        onAdd={selectAssignment}
        onDismiss={options.length === 0 ? onDismiss : returnToList}
      />
    );
  }

  const isMatch = ({ client, project }) =>
    normalizeName(`${client.name} ${project?.name ?? ''}`).includes(normalizeName(query));

  return (
    <ListDialog
      title="Client and project"
      items={options.filter(isMatch)}
      totalCount={options.length}
      getKey={({ clientId, projectId }) => projectId ?? clientId}
      renderItem={({ client, project, clientId, projectId }) => (
        <AssignmentOption
          client={client}
          project={project}
          isSelected={clientId === value.clientId && projectId === value.projectId}
          onSelect={() => selectAssignment({ clientId, projectId })}
          onAddProject={() => setQuickAdd({ client })}
        />
      )}
      action={{ label: 'Add client', icon: 'add', onPress: () => setQuickAdd({}) }}
      onQueryChange={setQuery}
      onDismiss={onDismiss}
    />
  );
}
