import { Fragment, useMemo, useState } from 'react';

import EffectiveRateCard from 'component/card/EffectiveRateCard';
import DateRangeDialog from 'component/dialog/DateRangeDialog';
import SegmentedControl from 'component/input/SegmentedControl';
import Screen from 'component/layout/Screen';
import Section from 'component/layout/Section';
import { ROUTES } from 'constants/routes';
import { useToday } from 'context/TodayContext';
import { buildReportFigures } from 'domain/report/reportFigures';
import useData from 'hooks/useData';
import { getMonthRange } from 'utils/calendar';

import EmptyReport from './EmptyReport';
import PeriodStepper from './PeriodStepper';
import RepeatedWork from './RepeatedWork';
import ReportControls from './ReportControls';
import ReportTiles from './ReportTiles';
import UnpaidCard from './UnpaidCard';
import UnpaidShareRows from './UnpaidShareRows';

const GROUPING_OPTIONS = [
  { value: 'client', label: 'Client' },
  { value: 'project', label: 'Project' },
  { value: 'month', label: 'Month' },
  { value: 'category', label: 'Category' },
];

/** The totals, trend and groups of one period, for all clients or for one. */
export default function ReportsScreen({ navigation, route }) {
  const data = useData();
  const today = useToday();
  const [range, setRange] = useState(route.params?.range ?? getMonthRange(today));
  const [clientId, setClientId] = useState();
  const [grouping, setGrouping] = useState('client');
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const report = useMemo(
    () => buildReportFigures(data, { range, clientId, today }),
    [data, range, clientId, today],
  );
  const groupRows = useMemo(() => report.groups[grouping], [report, grouping]);

  const chooseDates = () => setIsChoosingDates(true);
  const openExport = () => navigation.navigate(ROUTES.export, { range, clientId });

  return (
    <Screen
      title="Reports"
      action={{ icon: 'share-outline', label: 'Export', onPress: openExport }}
      headerContent={
        <PeriodStepper range={range} onChange={setRange} onChooseDates={chooseDates} />
      }
    >
      <ReportControls
        range={range}
        clientId={clientId}
        onRangeChange={setRange}
        onClientChange={setClientId}
        onChooseDates={chooseDates}
      />
      {report.totals.all.count === 0 ? (
        <EmptyReport filter={report.filter} onRangeChange={setRange} />
      ) : (
        // The key resets the selected week and the expanded lists for another period or client.
        <Fragment key={JSON.stringify(report.filter)}>
          <UnpaidCard report={report} />
          <ReportTiles totals={report.totals} filter={report.filter} />
          <EffectiveRateCard effectiveRate={report.effectiveRate} clientId={clientId} />
          <Section title="Repeated out-of-scope">
            <RepeatedWork rows={report.repeated} />
          </Section>
          <Section title="Where unpaid work goes">
            <SegmentedControl
              label="Group by"
              options={GROUPING_OPTIONS}
              value={grouping}
              onChange={setGrouping}
            />
            <UnpaidShareRows key={grouping} rows={groupRows} />
          </Section>
          <Section title="Weekly totals">
            <UnpaidShareRows rows={[...report.weeks].reverse()} />
          </Section>
          {report.leadingWeeks.length > 0 && (
            <Section title="Earlier weeks">
              <UnpaidShareRows rows={[...report.leadingWeeks].reverse()} />
            </Section>
          )}
        </Fragment>
      )}
      {isChoosingDates && (
        <DateRangeDialog
          selectedValue={range}
          onSelect={setRange}
          onDismiss={() => setIsChoosingDates(false)}
        />
      )}
    </Screen>
  );
}
