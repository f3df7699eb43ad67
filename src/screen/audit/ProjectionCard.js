import { StyleSheet } from 'react-native';

import Badge from 'component/card/Badge';
import Card from 'component/card/Card';
import Headline from 'component/card/Headline';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { WORKING_WEEK_COUNT } from 'domain/audit';

/** What the audit's unpaid value, `weekCents`, would come to over a working year. */
export default function ProjectionCard({ weekCents, projection }) {
  const { formatHours, formatMoney } = useFormatter();

  return (
    <Card style={styles.card}>
      <Headline
        label={`Unpaid over ${WORKING_WEEK_COUNT} working weeks`}
        valueCents={projection.valueCents}
      >
        <Badge label={formatHours(projection.durationSec)} tone="unpaid" />
      </Headline>
      <AppText variant="caption" color="secondary">
        {`Simple arithmetic, not a forecast: ${formatMoney(weekCents)} × ${WORKING_WEEK_COUNT}.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
