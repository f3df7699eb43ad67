import { useState } from 'react';

import Avatar from 'component/icon/Avatar';
import IconTile from 'component/icon/IconTile';
import FieldError from 'component/input/FieldError';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { getClientName, listActiveClients } from 'domain/clients';
import { getProjectName } from 'domain/projects';
import useData from 'hooks/useData';
import { findById } from 'utils/collections';
import { joinDetails } from 'utils/text';

import AssignmentPicker from './AssignmentPicker';

/** Picks an activity's client and project. `value` and `onChange` carry an Assignment. */
export default function AssignmentField({ value, error, onChange }) {
  const data = useData();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <Row {...getRowProps(data, value)} maxLines={2} onPress={() => setIsOpen(true)} />
      </RowGroup>
      <FieldError message={error} />
      {isOpen && (
        <AssignmentPicker value={value} onSelect={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

function getRowProps({ clients, projects }, { clientId, projectId }) {
  if (clientId === null) {
    const hasClients = listActiveClients(clients).length > 0;
    return {
      leading: <IconTile icon={hasClients ? 'people' : 'person-add'} />,
      title: hasClients ? 'Choose a client' : 'Add a client',
      subtitle: 'Who is this work for?',
    };
  }
  const client = findById(clients, clientId);
  const title = getClientName(client);
  const subtitle = joinDetails(
    client?.archived && 'Archived client',
    findById(projects, projectId)?.status === 'closed' && 'Closed project',
    getProjectName(projects, projectId),
  );
  return {
    leading: <Avatar name={title} />,
    title,
    subtitle,
    'aria-label': `Client and project: ${joinDetails(title, subtitle)}`,
  };
}
