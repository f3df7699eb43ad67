import { StyleSheet, View } from 'react-native';

import Touchable from 'component/button/Touchable';
import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import FittedText from 'component/text/FittedText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';

/** A row with a name and its unpaid value over a bar, which `caption` puts into words. */
export default function BarRow({ title, subtitle, unpaidCents, bar, caption, onPress }) {
  const amount = useFormatter().formatMoney(unpaidCents);
  const label = [title, subtitle, `${amount} unpaid`, caption].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <SpreadRow>
        <View>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        <FittedText variant="strong" color={unpaidCents > 0 ? 'text' : 'secondary'} isTabular>
          {amount}
        </FittedText>
      </SpreadRow>
      {bar}
      <AppText variant="caption" color="secondary">
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
