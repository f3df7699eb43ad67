import { StyleSheet } from 'react-native';

import Card from 'component/card/Card';
import IconTile from 'component/icon/IconTile';
import EmptyState from 'component/layout/EmptyState';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import AppText from 'component/text/AppText';
import { useFormatter } from 'context/FormatterContext';
import { formatDuration } from 'utils/duration';
import { joinDetails } from 'utils/text';

import CountRow from './CountRow';

// More than fit in a row's two lines.
const SUMMARY_ITEM_COUNT = 10;

const summarizeNames = (records) =>
  joinDetails(...records.slice(0, SUMMARY_ITEM_COUNT).map(({ name }) => name));
const summarizeSkippedRows = (rows) =>
  rows
    .slice(0, SUMMARY_ITEM_COUNT)
    .map(({ rowNumber, skipReason }) => `Row ${rowNumber}: ${skipReason}`)
    .join('\n');
const describeRecord = ({ name }) => ({ title: name });
const describeSkippedRow = ({ rowNumber, skipReason }) => ({
  title: `Row ${rowNumber}`,
  subtitle: skipReason,
});

function getEmptyStateProps({ duplicates, skippedRows }) {
  if (duplicates.length > 0) {
    return {
      icon: 'checkmark-done',
      tone: 'success',
      title: 'Nothing new to import',
      message:
        skippedRows.length > 0
          ? 'Apart from the skipped rows, you already have these entries.'
          : 'You already have these entries.',
    };
  }
  return {
    icon: 'alert-circle',
    tone: 'warning',
    title: 'Nothing to import',
    message:
      'See why below. Then change how the file is imported, or correct it and choose it again.',
  };
}

/** What an ImportPlan adds, and what becomes of the other rows. */
export default function PlanSummary({ plan }) {
  const { formatEntryCount, formatFullDate, formatHours, formatNumber, formatRange } =
    useFormatter();

  const describeDuplicate = ({ rowNumber, localDate, clientName, durationSec }) => ({
    title: `Row ${rowNumber}`,
    subtitle: joinDetails(formatFullDate(localDate), clientName, formatDuration(durationSec)),
  });
  const lists = [
    {
      title: 'New clients',
      summary: summarizeNames(plan.newClients),
      icon: 'person-add',
      tone: 'info',
      items: plan.newClients,
      describeItem: describeRecord,
    },
    {
      title: 'New projects',
      summary: summarizeNames(plan.newProjects),
      icon: 'folder-open',
      tone: 'primary',
      items: plan.newProjects,
      describeItem: describeRecord,
    },
    {
      title: 'Duplicates',
      summary: 'Already here, so not added again',
      icon: 'copy',
      tone: 'neutral',
      items: plan.duplicates,
      describeItem: describeDuplicate,
    },
    {
      title: 'Skipped rows',
      summary: summarizeSkippedRows(plan.skippedRows),
      icon: 'warning',
      tone: 'warning',
      items: plan.skippedRows,
      describeItem: describeSkippedRow,
    },
  ];

  return (
    <>
      {plan.additions.length === 0 ? (
        <EmptyState {...getEmptyStateProps(plan)} />
      ) : (
        <Card style={styles.card}>
          <AppText variant="label" color="secondary">
            Ready to import
          </AppText>
          <AppText variant="display" role="heading">
            {formatEntryCount(plan.additions.length)}
          </AppText>
          <AppText color="secondary">
            {joinDetails(
              formatHours(plan.durationSec),
              formatRange(plan.range, { shouldShowYear: true }),
            )}
          </AppText>
        </Card>
      )}
      <RowGroup>
        {lists.map((list) => list.items.length > 0 && <CountRow key={list.title} {...list} />)}
        {plan.excludedRowCount > 0 && (
          <Row
            leading={<IconTile icon="remove-circle" tone="neutral" size={38} />}
            title="Left out"
            subtitle="Another person or currency"
            value={formatNumber(plan.excludedRowCount)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
