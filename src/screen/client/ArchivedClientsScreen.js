import EmptyState from 'component/layout/EmptyState';
import Screen from 'component/layout/Screen';

import ClientList from './ClientList';

/** The archived clients. */
export default function ArchivedClientsScreen() {
  return (
    <Screen title="Archived clients" subtitle="Unpaid this month" isScrollable={false}>
      <ClientList
        isArchived
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="No archived clients"
            message="To archive a client, open it and tap Edit."
          />
        }
      />
    </Screen>
  );
}
