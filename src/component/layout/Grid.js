import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'constants/tokens';

/** Lays children out in `columnCount` equal columns. A child with `flexGrow: 1` fills its cell. */
export default function Grid({ columnCount, children, ...viewProps }) {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);

  return (
    <View style={styles.grid} {...viewProps}>
      {Array.from({ length: rowCount }, (row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
