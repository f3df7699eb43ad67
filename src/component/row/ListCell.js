import { StyleSheet, View } from 'react-native';

import { RADIUS } from 'constants/tokens';
import useColors from 'hooks/useColors';

import RowDivider from './RowDivider';

/** Gives consecutive rows of a virtualized list the look of one RowGroup. */
export default function ListCell({ isFirst, isLast, children }) {
  const backgroundColor = useColors().card;
  return (
    <View
      style={[styles.cell, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
