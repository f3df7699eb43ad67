import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ListCell from 'component/row/ListCell';
import { SPACING } from 'constants/tokens';
import { useToday } from 'context/TodayContext';
import { listUnpaidByClient } from 'domain/clientFigures';
import useData from 'hooks/useData';
import { getMonthRange } from 'utils/calendar';

import ClientRow from './ClientRow';

/** The archived or the current clients, by this month's unpaid value. */
export default function ClientList({ isArchived, emptyState, footer }) {
  const data = useData();
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const allRows = useMemo(() => listUnpaidByClient(data, getMonthRange(today)), [data, today]);
  const rows = allRows.filter(({ client }) => client.archived === isArchived);

  return (
    <FlatList
      data={rows}
      keyExtractor={({ client }) => client.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <ClientRow {...item} />
        </ListCell>
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  footer: { marginTop: SPACING.md },
});
