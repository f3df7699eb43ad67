import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { MIN_PASSCODE_LENGTH } from 'domain/lock';
import useColors from 'hooks/useColors';

const DOT_SIZE = 16;
const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MS = 55;

/** A filled dot for each digit entered. The row shakes whenever `rejectionCount` rises. */
export default function PasscodeDots({ digitCount, rejectionCount }) {
  const { onGradient } = useColors();
  const { formatCount } = useFormatter();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    // Reanimated skips this when Reduce Motion is on.
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [rejectionCount, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, 'digit')} entered`}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: Math.max(digitCount, MIN_PASSCODE_LENGTH) }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: onGradient },
            index < digitCount && { backgroundColor: onGradient },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 18, paddingVertical: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
});
