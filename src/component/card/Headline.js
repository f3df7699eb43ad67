import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import FittedText from 'component/text/FittedText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';

/** A card's main amount under its label. `children` sit beside it, or below if it is long. */
export default function Headline({ label, valueCents, variant = 'display', children }) {
  const amount = useFormatter().formatMoney(valueCents);
  return (
    <View>
      <AppText variant="label" color="secondary" aria-hidden>
        {label}
      </AppText>
      <View style={styles.amountRow}>
        <FittedText variant={variant} role="heading" aria-label={`${label}: ${amount}`}>
          {amount}
        </FittedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
