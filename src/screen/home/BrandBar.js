import { StyleSheet, View } from 'react-native';

import Logo from 'component/icon/Logo';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';

/** The logo, the app's name and the current month. */
export default function BrandBar() {
  const { formatMonth } = useFormatter();
  return (
    <View style={styles.bar}>
      <Logo size={26} />
      <AppText variant="title" color="onGradient" role="heading" style={styles.name}>
        Offscope
      </AppText>
      <AppText variant="caption" color="onGradientSecondary">
        {formatMonth(useToday())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginBottom: 14,
    paddingHorizontal: 2,
  },
  name: { flexGrow: 1 },
});
