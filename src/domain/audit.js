import { addCalendarDays, countDays, getLocalDate } from 'utils/calendar';
import { compareStrings, findById } from 'utils/collections';
import { AppError } from 'utils/errors';

import { createRecordMetadata, reviseRecord } from './changes';
import { buildReport } from './report/buildReport';
import { calculateFilteredTotals, mergeTotals } from './totals';

export const AUDIT_DAY_COUNT = 7;
export const WORKING_WEEK_COUNT = 48;

/** Returns the last day of an audit that starts on `startDate`. */
export function getAuditEndDate(startDate) {
  return addCalendarDays(startDate, AUDIT_DAY_COUNT - 1);
}

/** Returns an audit's state on `today`. It completes by the calendar, whatever is stored. */
export function getAuditState(audit, today) {
  return audit.state === 'active' && today > audit.endDate ? 'completed' : audit.state;
}

/** Returns the audit that is active on `today`, or undefined. */
export function findActiveAudit(audits, today) {
  return audits.find((audit) => getAuditState(audit, today) === 'active');
}

/** Returns the completed and cancelled audits, newest first. */
export function listPastAudits(audits, today) {
  return audits
    .filter((audit) => getAuditState(audit, today) !== 'active')
    .sort((first, second) => compareStrings(second.createdAt, first.createdAt));
}

/** Returns the newest completed audit whose summary has not been seen, or undefined. */
export function findUnseenAudit(audits, today) {
  return listPastAudits(audits, today).find(
    (audit) => audit.state !== 'cancelled' && !audit.isSummarySeen,
  );
}

/**
 * @param {import('./changes').AppData} data
 * @param {object} audit
 * @param {string} today
 * @returns {{ dayNumber: number, days: object[], missedDays: object[], totals: object }} Each day is
 *   `{ dayNumber, date, totals, isMissed }`. Only a past day without activities is missed.
 */
export function getAuditProgress(data, audit, today) {
  const days = Array.from({ length: AUDIT_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(audit.startDate, index);
    const totals = calculateFilteredTotals(data, { range: { startDate: date, endDate: date } });
    return { dayNumber: index + 1, date, totals, isMissed: date < today && totals.all.count === 0 };
  });
  const elapsedDayCount = countDays({ startDate: audit.startDate, endDate: today });
  return {
    dayNumber: Math.min(Math.max(elapsedDayCount, 1), AUDIT_DAY_COUNT),
    days,
    missedDays: days.filter((day) => day.isMissed),
    totals: mergeTotals(days.map((day) => day.totals)),
  };
}

/** Returns the DateRange that an audit covers. A cancelled audit ends on the day of cancelling. */
export function getAuditRange({ startDate, endDate, state, updatedAt }) {
  if (state !== 'cancelled') return { startDate, endDate };
  const cancelDate = getLocalDate(new Date(updatedAt));
  // A change of clock or zone can put cancelDate outside the audit.
  if (cancelDate < startDate) return { startDate, endDate: startDate };
  return { startDate, endDate: cancelDate < endDate ? cancelDate : endDate };
}

/**
 * @param {import('./changes').AppData} data
 * @param {object} audit A completed or cancelled audit.
 * @param {string} today
 * @returns {import('./report/buildReport').Report & {
 *   projection: ?{ durationSec: number, valueCents: number },
 * }} `projection` is the unpaid work times WORKING_WEEK_COUNT. It is null without unpaid work, and
 *   for a cancelled audit, which is not a full week.
 */
export function buildAuditSummary(data, audit, today) {
  const report = buildReport(data, { range: getAuditRange(audit), today });
  const { count, durationSec, valueCents } = report.totals.unpaid;
  if (audit.state === 'cancelled' || count === 0) return { ...report, projection: null };
  const projection = {
    durationSec: durationSec * WORKING_WEEK_COUNT,
    valueCents: valueCents * WORKING_WEEK_COUNT,
  };
  return { ...report, projection };
}

/** Command: starts an audit whose first day is today. */
export function startAudit(data, input, context) {
  const today = getLocalDate(context.now);
  const activeAudit = findActiveAudit(data.audits, today);
  if (activeAudit) {
    throw new AppError(`Audit ${activeAudit.id} is already active`, {
      userMessage: 'An audit is already running.',
    });
  }
  const audit = {
    ...createRecordMetadata(context),
    startDate: today,
    endDate: getAuditEndDate(today),
    state: 'active',
    isSummarySeen: false,
  };
  return { audits: { put: [audit] } };
}

/** Command: cancels the audit with `id`. Its activities are kept. */
export function cancelAudit(data, { id }, { now }) {
  const audit = reviseRecord(findById(data.audits, id), { state: 'cancelled' }, now);
  return { audits: { put: [audit] } };
}

/** Command: records that the summary of the completed audit with `id` has been seen. */
export function markAuditSeen(data, { id }, { now }) {
  const fields = { state: 'completed', isSummarySeen: true };
  return { audits: { put: [reviseRecord(findById(data.audits, id), fields, now)] } };
}
