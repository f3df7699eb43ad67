import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from 'component/text/AppText';
import Stopwatch from 'component/timer/Stopwatch';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { resolveRateByIds } from 'domain/rates';
import { getElapsedSec } from 'domain/timer';
import { calculateValueCents, roundUpDuration } from 'domain/valuation';
import useColors from 'hooks/useColors';
import useData from 'hooks/useData';
import useLayout from 'hooks/useLayout';
import useTimerTick from 'hooks/useTimerTick';
import { formatDuration } from 'utils/duration';

const MAX_DIAL_SIZE = 236;
const DIAL_SHARE_OF_SCREEN_HEIGHT = 0.3;

// One stroke for each second, clockwise from the top, on a circle of radius 100.
const TICK_PATHS = Array.from({ length: 60 }, (_, second) => {
  const angle = (second / 60) * 2 * Math.PI;
  const getPoint = (radius) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${getPoint(second % 5 === 0 ? 87 : 93)}L${getPoint(100)}`;
});

/** The elapsed time inside a ring of seconds, above what that time is worth. */
export default function TimerDial({ timer }) {
  const data = useData();
  const { onGradient } = useColors();
  const { formatMoney, formatRate } = useFormatter();
  const size = Math.min(MAX_DIAL_SIZE, useLayout().height * DIAL_SHARE_OF_SCREEN_HEIGHT);
  const elapsedSec = useTimerTick(timer, getElapsedSec);
  const { rate } = resolveRateByIds(data, timer);
  const { roundingMinutes } = data.settings;
  const valueCents = calculateValueCents(
    { ...timer, durationSec: elapsedSec, rateApplied: rate },
    roundingMinutes,
  );
  const valuedTime = formatDuration(roundUpDuration(elapsedSec, roundingMinutes));
  const rounding = roundingMinutes > 0 ? `, counted as ${valuedTime}` : '';
  const strokeProps = { stroke: onGradient, strokeWidth: 2.4, strokeLinecap: 'round' };

  return (
    <View style={styles.container}>
      <View style={[styles.dial, { width: size, height: size }]}>
        <Svg viewBox="-102 -102 204 204" style={StyleSheet.absoluteFill} aria-hidden>
          <Path d={TICK_PATHS.join('')} opacity={0.28} {...strokeProps} />
          <Path d={TICK_PATHS.slice(0, (elapsedSec % 60) + 1).join('')} {...strokeProps} />
        </Svg>
        <Stopwatch timer={timer} variant="headline" color="onGradient" maxWidth={size * 0.76} />
      </View>
      {rate > 0 && (
        <AppText variant="caption" color="onGradientSecondary" align="center" isTabular>
          {`${formatMoney(valueCents)} at ${formatRate(rate)}${rounding}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
