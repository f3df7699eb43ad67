import { WORK_CLASS } from 'constants/workClasses';
import {
  buildAuditSummary,
  cancelAudit,
  findUnseenAudit,
  getAuditProgress,
  getAuditRange,
  getAuditState,
  listPastAudits,
  markAuditSeen,
  startAudit,
} from 'domain/audit';

import {
  createActivity,
  createAudit,
  createCommandContext,
  createData,
  createTimer,
  NOW,
  TODAY,
} from '../factories';

describe('startAudit', () => {
  test.each([
    ['America/Los_Angeles', '2026-10-31T06:30:00Z', '2026-10-30', '2026-11-05'],
    ['America/Santiago', '2026-09-01T03:30:00Z', '2026-08-31', '2026-09-06'],
    ['Pacific/Auckland', '2026-04-01T11:30:00Z', '2026-04-02', '2026-04-08'],
  ])('covers seven local days across a clock change in %s', (timeZone, now, startDate, endDate) => {
    setTimeZone(timeZone);

    const change = startAudit(createData(), {}, createCommandContext(new Date(now)));

    expect(change.audits.put).toMatchObject([{ startDate, endDate, state: 'active' }]);
  });

  test('throws while another audit is active', () => {
    const data = createData({ audits: [createAudit({ startDate: '2027-01-15' })] });

    expect(() => startAudit(data, {}, createCommandContext())).toThrow('is already active');
  });

  test('succeeds after the endDate of an audit that is stored as active', () => {
    const data = createData({ audits: [createAudit({ startDate: '2027-01-14' })] });

    expect(startAudit(data, {}, createCommandContext()).audits.put).toHaveLength(1);
  });
});

test.each([
  ['active', '2027-01-27', 'active'],
  ['active', '2027-01-28', 'completed'],
  ['cancelled', '2027-01-28', 'cancelled'],
])('the state of an audit stored as %s is, on %s, %s', (state, today, expectedState) => {
  expect(getAuditState(createAudit({ state }), today)).toBe(expectedState);
});

describe('getAuditProgress', () => {
  const audit = createAudit({ startDate: '2027-01-18' });

  function listMissedDayNumbers(activities) {
    const { missedDays } = getAuditProgress(createData({ activities }), audit, TODAY);
    return missedDays.map((day) => day.dayNumber);
  }

  test.each([
    ['2027-01-17', 1],
    ['2027-01-18', 1],
    ['2027-01-21', 4],
    ['2027-01-24', 7],
  ])('gives %s the dayNumber %i', (today, expectedDayNumber) => {
    expect(getAuditProgress(createData(), audit, today).dayNumber).toBe(expectedDayNumber);
  });

  test('counts only past days without activities as missed', () => {
    expect(listMissedDayNumbers([createActivity({ date: '2027-01-19' })])).toEqual([1, 3]);
  });

  test('does not count a running timer as an activity', () => {
    expect(listMissedDayNumbers([createTimer({ date: '2027-01-20' })])).toContain(3);
  });

  test('totals only the days of the audit', () => {
    const dates = ['2027-01-17', '2027-01-18', '2027-01-24', '2027-01-25'];
    const data = createData({ activities: dates.map((date) => createActivity({ date })) });

    expect(getAuditProgress(data, audit, '2027-01-26').totals.all.count).toBe(2);
  });
});

test.each([
  ['2027-01-21T03:00:00.000Z', '2027-01-20'],
  ['2027-01-10T12:00:00.000Z', '2027-01-18'],
  ['2027-01-30T12:00:00.000Z', '2027-01-24'],
])('the range of an audit cancelled at %s ends on %s', (updatedAt, expectedEndDate) => {
  const audit = createAudit({ startDate: '2027-01-18', state: 'cancelled', updatedAt });

  expect(getAuditRange(audit).endDate).toBe(expectedEndDate);
});

describe('the projection', () => {
  function getProjection(activityFields, auditFields) {
    const data = createData({ activities: [createActivity(activityFields)] });
    return buildAuditSummary(data, createAudit(auditFields), '2027-01-28').projection;
  }

  test('is the unpaid work times 48', () => {
    expect(getProjection()).toEqual({ durationSec: 24 * 3600, valueCents: 144_000 });
  });

  test('is null without unpaid work', () => {
    expect(getProjection({ workClass: WORK_CLASS.goodwill })).toBeNull();
  });

  test('is null for a cancelled audit', () => {
    expect(getProjection({}, { state: 'cancelled' })).toBeNull();
  });
});

test('listPastAudits omits the active audit and sorts newest first', () => {
  const audits = ['2026-11-02', '2026-12-07', TODAY].map((startDate) =>
    createAudit({ startDate, createdAt: `${startDate}T15:00:00.000Z` }),
  );

  expect(listPastAudits(audits, TODAY)).toEqual([audits[1], audits[0]]);
});

describe('findUnseenAudit', () => {
  const audit = createAudit({ startDate: '2027-01-04' });

  test('returns a completed audit', () => {
    expect(findUnseenAudit([audit], TODAY)).toBe(audit);
  });

  test('skips a cancelled audit', () => {
    expect(findUnseenAudit([{ ...audit, state: 'cancelled' }], TODAY)).toBeUndefined();
  });

  test('skips an audit after markAuditSeen', () => {
    const change = markAuditSeen(createData({ audits: [audit] }), audit, createCommandContext());

    expect(findUnseenAudit(change.audits.put, TODAY)).toBeUndefined();
  });
});

test('cancelAudit changes only the audit', () => {
  const audit = createAudit();
  const data = createData({ audits: [audit], activities: [createActivity()] });

  expect(cancelAudit(data, audit, createCommandContext())).toEqual({
    audits: { put: [{ ...audit, state: 'cancelled', updatedAt: NOW.toISOString() }] },
  });
});
