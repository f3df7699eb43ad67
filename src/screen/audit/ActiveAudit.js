import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import IconTile from 'component/icon/IconTile';
import EmptyState from 'component/layout/EmptyState';
import Row from 'component/row/Row';
import RowGroup from 'component/row/RowGroup';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { AUDIT_DAY_COUNT, cancelAudit, getAuditProgress, getAuditRange } from 'domain/audit';
import useCommand from 'hooks/useCommand';
import useData from 'hooks/useData';
import useSnackbarAction from 'hooks/useSnackbarAction';

import AuditTotals from './AuditTotals';
import DayStripCard from './DayStripCard';

/** The progress and running totals of the active audit. */
export default function ActiveAudit({ audit }) {
  const navigation = useNavigation();
  const { askConfirmation, showMessage } = useFeedback();
  const { formatWeekdayDate } = useFormatter();
  const runCommand = useCommand();
  const { dayNumber, days, missedDays, totals } = getAuditProgress(useData(), audit, useToday());

  const confirmCancel = useSnackbarAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Cancel this audit?',
      message: 'Your entries are kept, and you can start a new audit at any time.',
      confirmLabel: 'Cancel audit',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand(cancelAudit, { id: audit.id });
    showMessage('Audit canceled');
  });

  return (
    <>
      <DayStripCard
        title={`Day ${dayNumber} of ${AUDIT_DAY_COUNT}`}
        message={
          dayNumber === AUDIT_DAY_COUNT
            ? 'This is the last day. Your summary is ready tomorrow.'
            : 'Record everything, even the two-minute calls.'
        }
        days={days}
      />
      <RowGroup>
        {missedDays.map((day) => (
          <Row
            key={day.date}
            leading={<IconTile icon="alert" tone="warning" />}
            title={`No record on day ${day.dayNumber}`}
            subtitle={formatWeekdayDate(day.date)}
            trailing={
              <AppText variant="label" color="primary">
                Add work
              </AppText>
            }
            onPress={() => navigation.navigate(ROUTES.activityEdit, { date: day.date })}
          />
        ))}
      </RowGroup>
      {totals.all.count > 0 ? (
        <AuditTotals title="So far" totals={totals} range={getAuditRange(audit)} />
      ) : (
        <EmptyState
          icon="time-outline"
          title="Nothing recorded yet"
          message="Totals appear here with the first entry."
        >
          <Button
            label="Add work"
            icon="add"
            onPress={() => navigation.navigate(ROUTES.activityEdit)}
          />
        </EmptyState>
      )}
      <Button label="Cancel audit" variant="dangerText" onPress={confirmCancel} />
    </>
  );
}
