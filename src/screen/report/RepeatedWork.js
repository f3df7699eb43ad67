import { useNavigation } from '@react-navigation/native';

import IconTile from 'component/icon/IconTile';
import PagedRowGroup from 'component/row/PagedRowGroup';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import FittedText from 'component/text/FittedText';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { ROUTES } from 'constants/routes';
import { useFormatter } from 'context/FormatterContext';
import { MIN_REPEAT_COUNT } from 'domain/report/groupRows';
import { getRowName } from 'domain/report/rows';
import useData from 'hooks/useData';
import useLayout from 'hooks/useLayout';
import { joinDetails } from 'utils/text';

const FIRST_PAGE_SIZE = 4;
// The screen's margins, the row's padding and its icon.
const ROW_INSET = 118;

/** The `repeated` ReportRows of a report, or what would appear here if there are none. */
export default function RepeatedWork({ rows }) {
  const navigation = useNavigation();
  const data = useData();
  const formatter = useFormatter();
  const { width } = useLayout();

  function renderRow(row) {
    const { title, subtitle } = getRowName(row, data, formatter);
    const { count, durationSec, valueCents } = row.totals.unpaid;
    return (
      <Row
        key={row.key}
        leading={<IconTile icon={CATEGORY_BY_VALUE.get(row.filter.category).icon} tone="unpaid" />}
        title={title}
        subtitle={joinDetails(
          subtitle,
          formatter.formatCount(count, 'time'),
          formatter.formatHours(durationSec),
        )}
        trailing={
          <FittedText variant="strong" maxWidth={width - ROW_INSET} isTabular>
            {formatter.formatMoney(valueCents)}
          </FittedText>
        }
        onPress={() => navigation.navigate(ROUTES.activityList, { filter: row.filter })}
      />
    );
  }

  if (rows.length > 0) {
    return <PagedRowGroup items={rows} firstPageSize={FIRST_PAGE_SIZE} renderItem={renderRow} />;
  }
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="checkmark-done" tone="success" />}
        title="Nothing repeated"
        subtitle={`No client has ${MIN_REPEAT_COUNT} or more unpaid entries of one category in this period.`}
      />
    </RowGroup>
  );
}
