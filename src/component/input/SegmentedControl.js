import { StyleSheet, View } from 'react-native';

import Touchable from 'component/button/Touchable';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import useColors from 'hooks/useColors';

/** Picks one of a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.card }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.button }]}>
              <AppText variant="label" color={isSelected ? 'onButton' : 'secondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 16 },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, padding: SPACING.xs, borderRadius: 16 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADIUS.chip,
  },
});
