import { StyleSheet } from 'react-native';

import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import FittedText from 'component/text/FittedText';
import { useFormatter } from 'context/FormatterContext';
import useData from 'hooks/useData';

import Card from './Card';

/** The result of calculateEffectiveRate with its explanation; nothing if that is null. */
export default function EffectiveRateCard({ effectiveRate, clientId }) {
  const { formatRate } = useFormatter();
  const { projects } = useData();
  if (!effectiveRate) return null;
  const hasUncountedFee =
    !effectiveRate.hasFixedFee &&
    projects.some(
      (project) => project.fixedFee !== null && (!clientId || project.clientId === clientId),
    );
  const income = effectiveRate.hasFixedFee ? 'Fees and paid work' : 'Paid work';

  return (
    <Card accessible style={styles.card}>
      <SpreadRow>
        <AppText variant="strong">What you really earn</AppText>
        <FittedText variant="section">{formatRate(effectiveRate.rate)}</FittedText>
      </SpreadRow>
      <AppText variant="caption" color="secondary">
        {`${income}, spread over unpaid and goodwill hours too.`}
        {hasUncountedFee && ' Fixed fees count in All time.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
