import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from 'constants/tokens';

/** Puts a label and a figure at opposite ends of a line, or on two lines if they do not fit. */
export default function SpreadRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  cell: { maxWidth: '100%' },
});
