import { useNavigation } from '@react-navigation/native';

import ClassBar from 'component/card/ClassBar';
import Section from 'component/layout/Section';
import BarRow from 'component/row/BarRow';
import PagedRowGroup from 'component/row/PagedRowGroup';
import { ROUTES } from 'constants/routes';
import { WORK_CLASSES } from 'constants/workClasses';
import { useFormatter } from 'context/FormatterContext';
import { getRowName } from 'domain/report/rows';
import useData from 'hooks/useData';
import { joinDetails } from 'utils/text';

/** Client ReportRows, each with its unpaid value and its time by class. */
export default function ClientBreakdown({ rows }) {
  const navigation = useNavigation();
  const data = useData();
  const formatter = useFormatter();

  const renderRow = (row) => (
    <BarRow
      key={row.key}
      {...getRowName(row, data, formatter)}
      unpaidCents={row.totals.unpaid.valueCents}
      bar={<ClassBar totals={row.totals} />}
      caption={describeClasses(row.totals, formatter)}
      onPress={() => navigation.navigate(ROUTES.activityList, { filter: row.filter })}
    />
  );

  return (
    <Section title="Unpaid work by client">
      <PagedRowGroup items={rows} renderItem={renderRow} />
    </Section>
  );
}

function describeClasses(totals, { formatHours }) {
  const parts = WORK_CLASSES.filter(({ key }) => totals[key].count > 0).map(
    ({ key, shortLabel }) => `${shortLabel} ${formatHours(totals[key].durationSec)}`,
  );
  // Non-breaking spaces keep each class on one line with its hours.
  return joinDetails(...parts.map((part) => part.replaceAll(' ', '\u00A0')));
}
