import Button from 'component/button/Button';
import IconTile from 'component/icon/IconTile';
import EmptyState from 'component/layout/EmptyState';
import Screen from 'component/layout/Screen';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import useData from 'hooks/useData';

import ClientList from './ClientList';

/** The clients that are not archived. */
export default function ClientsScreen({ navigation }) {
  const { formatCount } = useFormatter();
  const archivedCount = useData().clients.filter((client) => client.archived).length;
  const addClient = () => navigation.navigate(ROUTES.clientEdit);

  return (
    <Screen
      title="Clients"
      subtitle="Unpaid this month"
      action={{ icon: 'add', label: 'Add', onPress: addClient }}
      isScrollable={false}
    >
      <ClientList
        isArchived={false}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={archivedCount > 0 ? 'No current clients' : 'No clients yet'}
            message="Add the people and businesses you work for, and your own for internal work."
          >
            <Button label="Add client" onPress={addClient} />
          </EmptyState>
        }
        footer={
          <RowGroup>
            {archivedCount > 0 && (
              <Row
                leading={<IconTile icon="archive" tone="neutral" />}
                title="Archived"
                subtitle={`${formatCount(archivedCount, 'client')}, kept in reports`}
                onPress={() => navigation.navigate(ROUTES.archivedClients)}
              />
            )}
          </RowGroup>
        }
      />
    </Screen>
  );
}
