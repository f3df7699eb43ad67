import { FlatList, StyleSheet } from 'react-native';

import TextField from 'component/input/TextField';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';

import Dialog from './Dialog';

const MIN_SEARCHABLE_COUNT = 13;

/**
 * A Dialog around a virtualized list. It offers a search field when `totalCount` is large; the
 * caller filters `items` by the text that `onQueryChange` reports.
 */
export default function ListDialog({
  message,
  items,
  totalCount,
  getKey,
  renderItem,
  onQueryChange,
  ...dialogProps
}) {
  const renderText = (text) => (
    <AppText color="secondary" style={styles.text}>
      {text}
    </AppText>
  );

  const list = (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={MIN_SEARCHABLE_COUNT}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={message && renderText(message)}
      ListEmptyComponent={renderText('Nothing matches. Try fewer letters.')}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );

  return (
    <Dialog list={list} {...dialogProps}>
      {totalCount >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search"
          isLabelHidden
          placeholder="Search"
          autoCorrect={false}
          onChange={onQueryChange}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  listContent: { paddingHorizontal: SPACING.xs },
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
