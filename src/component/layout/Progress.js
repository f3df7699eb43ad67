import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** A labeled progress bar. `fraction` runs from 0 to 1. */
export default function Progress({ label, fraction }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.button }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  bar: { height: 8, borderRadius: 4 },
});
