import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import Badge from 'component/card/Badge';
import Card from 'component/card/Card';
import Headline from 'component/card/Headline';
import Notice from 'component/card/Notice';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { RADIUS, SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { listSummedClasses } from 'domain/totals';

import WeeklyTrend from './trend/WeeklyTrend';

/** The unpaid tile of a `report` from buildReportFigures, over the weekly trend. */
export default function UnpaidCard({ report: { filter, totals, comparison, trendWeeks } }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { count, durationSec, valueCents } = totals.unpaid;
  const hours = formatter.formatHours(durationSec);
  const comparisonText = comparison && describeComparison(comparison, formatter);
  const figures = [formatter.formatMoney(valueCents), hours, comparisonText].filter(Boolean);

  function openUnpaidActivities(baseFilter) {
    const workClasses = listSummedClasses('unpaid');
    navigation.navigate(ROUTES.activityList, { filter: { ...baseFilter, workClasses } });
  }

  return (
    <Card>
      <Touchable
        aria-label={`Unpaid work: ${figures.join(', ')}`}
        onPress={() => openUnpaidActivities(filter)}
        style={styles.tile}
      >
        <Headline label="Unpaid work" valueCents={valueCents}>
          <Badge label={hours} tone={count > 0 ? 'unpaid' : 'neutral'} />
        </Headline>
        {comparison && (
          <AppText variant="caption" color="secondary">
            {comparisonText}
          </AppText>
        )}
      </Touchable>
      {trendWeeks.some((week) => week.totals.unpaid.valueCents > 0) ? (
        <WeeklyTrend weeks={trendWeeks} onOpenWeek={(week) => openUnpaidActivities(week.filter)} />
      ) : (
        <Notice
          tone="neutral"
          message={
            count === 0
              ? 'Nothing was unpaid in this period, so every week is at zero.'
              : 'These unpaid entries have no value yet. Give them a rate to see the trend.'
          }
        />
      )}
    </Card>
  );
}

function describeComparison({ range, differenceCents }, { formatMoney, formatRange }) {
  if (differenceCents === 0) return `The same as ${formatRange(range)}`;
  const direction = differenceCents > 0 ? 'more' : 'less';
  return `${formatMoney(Math.abs(differenceCents))} ${direction} than ${formatRange(range)}`;
}

const styles = StyleSheet.create({
  tile: { gap: 2, margin: -SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.tile },
});
