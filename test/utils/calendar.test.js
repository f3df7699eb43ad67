import { addCalendarDays, countDays, getMonthRange, getWeekRange } from 'utils/calendar';

// Santiago changes its clocks at midnight, so some of its days have no 00:00.
describe.each(['America/Santiago', 'America/New_York', 'Europe/Helsinki', 'Pacific/Auckland'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
      [1, '2018-07-09', '2018-07-15'],
      [0, '2018-07-15', '2018-07-21'],
    ])('with weekStart %i, Sunday 2018-07-15 is in %s to %s', (weekStart, startDate, endDate) => {
      expect(getWeekRange('2018-07-15', weekStart)).toEqual({ startDate, endDate });
    });

    test('stepping a day at a time crosses both clock changes of a year', () => {
      let date = '2026-01-01';
      for (let step = 0; step < 365; step += 1) date = addCalendarDays(date, 1);
      expect(date).toBe('2027-01-01');
    });

    test('a range across a clock change counts calendar days', () => {
      expect(countDays({ startDate: '2026-03-01', endDate: '2026-04-30' })).toBe(61);
    });

    test('February of a leap year ends on the 29th', () => {
      expect(getMonthRange('2028-02-10')).toEqual({
        startDate: '2028-02-01',
        endDate: '2028-02-29',
      });
    });
  },
);
