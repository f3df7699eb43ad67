import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

import SummaryRow from './SummaryRow';

/** One table of the client summary's preview. */
export default function SummaryTable({ table: { heading, rows, total } }) {
  const colors = useColors();
  return (
    <View>
      <View style={[styles.heading, { backgroundColor: colors.background }]}>
        <AppText variant="chip" color="secondary">
          {heading}
        </AppText>
      </View>
      {rows.map((row, index) => (
        <SummaryRow key={index} row={row} hasDivider={index > 0} />
      ))}
      {total && <SummaryRow row={total} variant="label" hasDivider />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
});
