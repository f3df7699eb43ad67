import { useNavigation } from '@react-navigation/native';

import SegmentedBar from 'component/card/SegmentedBar';
import BarRow from 'component/row/BarRow';
import PagedRowGroup from 'component/row/PagedRowGroup';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { getRowName } from 'domain/report/rows';
import useData from 'hooks/useData';

/** ReportRows, each with a bar for the unpaid share of its time. */
export default function UnpaidShareRows({ rows }) {
  const navigation = useNavigation();
  const data = useData();
  const formatter = useFormatter();

  function renderRow(row) {
    const { all, unpaid } = row.totals;
    const segments = [
      { key: 'unpaid', amount: unpaid.durationSec },
      { key: 'remainder', amount: all.durationSec - unpaid.durationSec },
    ];
    return (
      <BarRow
        key={row.key}
        {...getRowName(row, data, formatter)}
        unpaidCents={unpaid.valueCents}
        bar={<SegmentedBar segments={segments} />}
        caption={describeShare(row.totals, formatter)}
        onPress={() => navigation.navigate(ROUTES.activityList, { filter: row.filter })}
      />
    );
  }

  return <PagedRowGroup items={rows} renderItem={renderRow} />;
}

function describeShare({ all, unpaid }, { formatHours }) {
  if (all.count === 0) return 'No work recorded';
  return `${formatHours(unpaid.durationSec)} unpaid of ${formatHours(all.durationSec)}`;
}
