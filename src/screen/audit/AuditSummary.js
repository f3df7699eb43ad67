import Notice from 'component/card/Notice';
import { useToday } from 'context/TodayContext';
import { AUDIT_DAY_COUNT, buildAuditSummary, getAuditProgress } from 'domain/audit';
import useData from 'hooks/useData';
import { countDays } from 'utils/calendar';

import AuditTotals from './AuditTotals';
import ClientBreakdown from './ClientBreakdown';
import DayStripCard from './DayStripCard';
import ProjectionCard from './ProjectionCard';

/** What a completed or cancelled audit found, by class and by client. */
export default function AuditSummary({ audit }) {
  const data = useData();
  const today = useToday();
  const { days, missedDays } = getAuditProgress(data, audit, today);
  const { filter, totals, groups, projection } = buildAuditSummary(data, audit, today);
  const recordedDayCount = AUDIT_DAY_COUNT - missedDays.length;

  return (
    <>
      {audit.state === 'cancelled' ? (
        <Notice
          tone="neutral"
          message={`You canceled this audit on day ${countDays(filter.range)}. Its totals end with that day.`}
        />
      ) : (
        <DayStripCard
          title="Audit finished"
          message={`You recorded work on ${recordedDayCount} of ${AUDIT_DAY_COUNT} days.`}
          days={days}
        />
      )}
      <AuditTotals title="By class" totals={totals} range={filter.range} />
      {projection && (
        <ProjectionCard weekCents={totals.unpaid.valueCents} projection={projection} />
      )}
      {groups.client.length > 0 && <ClientBreakdown rows={groups.client} />}
    </>
  );
}
