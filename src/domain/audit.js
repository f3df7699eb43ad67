import { addCalendarDays, countDays, getLocalDate } from 'utils/calendar';
import { compareStrings, findById } from 'utils/collections';
import { AppError } from 'utils/errors';

import { createRecordMetadata, reviseRecord } from './changes';
import { calculateFilteredTotals, mergeTotals } from './totals';

export const AUDIT_DAY_COUNT = 7;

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
    endDate: addCalendarDays(today, AUDIT_DAY_COUNT - 1),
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
