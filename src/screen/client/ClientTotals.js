import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import LinkButton from 'component/button/LinkButton';
import EffectiveRateCard from 'component/card/EffectiveRateCard';
import TotalsCard from 'component/card/TotalsCard';
import SegmentedControl from 'component/input/SegmentedControl';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { useToday } from 'context/TodayContext';
import { buildClientMonthFigures } from 'domain/clientFigures';
import useData from 'hooks/useData';
import { getMonthRange, getPreviousMonthRange } from 'utils/calendar';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'allTime', label: 'All time' },
];

/** A client's totals by class and effective rate. `allTimeFigures` is from buildClientFigures. */
export default function ClientTotals({ clientId, allTimeFigures }) {
  const navigation = useNavigation();
  const data = useData();
  const today = useToday();
  const [period, setPeriod] = useState('month');
  const month = period === 'month' ? getMonthRange(today) : getPreviousMonthRange(today);
  const { range, totals, effectiveRate } =
    period === 'allTime' ? allTimeFigures : buildClientMonthFigures(data, clientId, month);

  const openSummary = () =>
    navigation.navigate(ROUTES.export, { format: 'summary', clientId, range });

  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <TotalsCard
        totals={totals}
        filter={period === 'allTime' ? { clientId } : { clientId, range }}
        accessory={
          totals.all.count > 0 && (
            <LinkButton icon="share-outline" label="Client summary" onPress={openSummary} />
          )
        }
      >
        {totals.all.count === 0 && (
          <AppText variant="caption" color="secondary">
            No work recorded in this period
          </AppText>
        )}
      </TotalsCard>
      <EffectiveRateCard effectiveRate={effectiveRate} clientId={clientId} />
    </>
  );
}
