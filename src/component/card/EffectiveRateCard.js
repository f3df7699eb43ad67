import { StyleSheet } from 'react-native';

import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import FittedText from 'component/text/FittedText';
import { useFormatter } from 'context/FormatterContext';

import Card from './Card';

/** The result of calculateEffectiveRate with its explanation; nothing if that is null. */
export default function EffectiveRateCard({ effectiveRate }) {
  const { formatRate } = useFormatter();
  if (!effectiveRate) return null;
  const income = effectiveRate.hasFixedFee
    ? 'Fixed fees and other pay'
    : 'Billable and included pay';

  return (
    <Card accessible style={styles.card}>
      <SpreadRow>
        <AppText variant="strong">What you really earn</AppText>
        <FittedText variant="section">{formatRate(effectiveRate.rate)}</FittedText>
      </SpreadRow>
      <AppText variant="caption" color="secondary">
        {`${income}, spread over your goodwill and unpaid hours too.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
