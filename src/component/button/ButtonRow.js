import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'constants/tokens';

/** Buttons side by side. They stack when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
