import { StyleSheet, View } from 'react-native';

import IconButton from 'component/button/IconButton';
import Touchable from 'component/button/Touchable';
import Badge from 'component/card/Badge';
import SegmentedBar from 'component/card/SegmentedBar';
import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import {
  calculateEffectiveRate,
  compareAgreedHours,
  UNBILLED_CLASS_KEYS,
} from 'domain/effectiveRate';
import { resolveRateByIds } from 'domain/rates';
import useData from 'hooks/useData';
import { convertToCents } from 'utils/money';
import { joinDetails } from 'utils/text';

/** A project over its whole life: its hours against the agreed ones, and its effective rate. */
export default function ProjectRow({ project, totals, onPress, onEdit }) {
  const { formatHours, formatMoney, formatRate } = useFormatter();
  const { id, clientId, fixedFee } = project;
  const { billable } = totals;
  const nominalRate = resolveRateByIds(useData(), { clientId, projectId: id }).rate;
  const effectiveRate = calculateEffectiveRate([{ totals, fixedFee }]);
  const agreement = compareAgreedHours(project, totals);
  const segments = (agreement ? UNBILLED_CLASS_KEYS : ['billable', ...UNBILLED_CLASS_KEYS])
    .map((key) => ({ key, amount: totals[key].durationSec }))
    .filter(({ amount }) => amount > 0);
  const remainder = { key: 'remainder', amount: Math.max(0, agreement?.remainingSec ?? 0) };

  return (
    <View>
      <Touchable onPress={onPress} style={styles.row}>
        <SpreadRow style={styles.heading}>
          <AppText variant="strong">{project.name}</AppText>
          {renderBadge(project, agreement, formatHours)}
        </SpreadRow>
        <AppText variant="caption" color="secondary">
          {joinDetails(
            fixedFee === null
              ? formatRate(nominalRate)
              : `${formatMoney(convertToCents(fixedFee))} fixed fee`,
            agreement &&
              `${formatHours(agreement.workedSec)} worked, ${formatHours(agreement.agreedSec)} agreed`,
          )}
        </AppText>
        {segments.length > 0 && (
          <>
            <SegmentedBar segments={[...segments, remainder]} />
            <AppText variant="caption" color="secondary">
              {joinDetails(
                ...segments.map(({ key, amount }) => `${formatHours(amount)} ${key}`),
                agreement &&
                  billable.count > 0 &&
                  `plus ${formatHours(billable.durationSec)} billable, ${formatMoney(billable.valueCents)}`,
              )}
            </AppText>
          </>
        )}
        {effectiveRate && (
          <SpreadRow>
            <AppText variant="caption" color="secondary">
              What you really earn
            </AppText>
            <AppText variant="caption" color="secondary">
              <AppText variant="strong">{formatRate(effectiveRate.rate)}</AppText>
              {effectiveRate.rate < nominalRate && ` of ${formatRate(nominalRate)}`}
            </AppText>
          </SpreadRow>
        )}
      </Touchable>
      <View style={styles.edit}>
        <IconButton icon="create-outline" label={`Edit ${project.name}`} onPress={onEdit} />
      </View>
    </View>
  );
}

function renderBadge(project, agreement, formatHours) {
  if (project.status === 'closed') return <Badge label="Closed" tone="neutral" />;
  if (!agreement) return null;
  const { remainingSec } = agreement;
  return remainingSec < 0 ? (
    <Badge label={`${formatHours(-remainingSec)} over`} tone="danger" />
  ) : (
    <Badge label={`${formatHours(remainingSec)} left`} tone="success" />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  heading: { marginRight: 34 },
  edit: { position: 'absolute', top: 2, right: SPACING.xs },
});
