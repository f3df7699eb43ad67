import { WORK_CLASS } from 'constants/workClasses';
import { renderReportText } from 'domain/export/reportText';
import { buildReportFigures } from 'domain/report/reportFigures';

import {
  CLIENT_ID,
  createActivity,
  createClient,
  createData,
  createProject,
  PROJECT_ID,
  TODAY,
} from '../../factories';
import { FULL_RANGE, JANUARY, usdFormatter } from './exportHelpers';

const DATASET = {
  clients: [createClient(), createClient({ id: 'client-2', name: 'Kiln Bakery' })],
  projects: [createProject()],
  activities: [
    createActivity({ date: '2026-12-01' }),
    ...['2027-01-04', '2027-01-05', '2027-01-19'].map((date) =>
      createActivity({ date, projectId: PROJECT_ID }),
    ),
    createActivity({ clientId: 'client-2', workClass: WORK_CLASS.billable, category: 'travel' }),
    createActivity({ clientId: 'client-2', workClass: WORK_CLASS.internal, category: 'travel' }),
  ],
};

function renderText({ settings, ...options } = {}) {
  const data = createData({ ...DATASET, settings });
  return renderReportText(
    buildReportFigures(data, { range: JANUARY, today: TODAY, ...options }),
    data,
    usdFormatter,
  );
}

test.each([
  ['WORK REPORT', 'All clients · January 2027'],
  ['Unpaid work: $90.00 for 1.5 h', 'Compared with Dec 1, 2026 – Dec 21, 2026: +$60.00'],
  ['Total time: 2.5 h in 5 entries', 'What you really earn: $15.00/h'],
  [
    'BY CLASS',
    '- Unpaid: $90.00 · 1.5 h · 3 entries',
    '- Billable: $30.00 · 0.5 h · 1 entry',
    '- Included: none',
    '- Goodwill: none',
    '- Awaiting: none',
    '- Internal: 0.5 h · 1 entry',
  ],
  ['REPEATED OUT-OF-SCOPE', '- Harbor Studio (Call): $90.00 · 1.5 h · 3 entries'],
  ['UNPAID BY CLIENT', '- Harbor Studio: $90.00 · 1.5 h of 1.5 h', '- Kiln Bakery: none of 1 h'],
  ['UNPAID BY PROJECT', '- Brand refresh (Harbor Studio): $90.00 · 1.5 h of 1.5 h'],
  ['UNPAID BY CATEGORY', '- Call: $90.00 · 1.5 h of 1.5 h', '- Travel: none of 1 h'],
  ['UNPAID BY WEEK', '- Jan 1 – Jan 3: no work recorded', '- Jan 4 – Jan 10: $60.00 · 1 h of 1 h'],
])('has the lines that start with "%s"', (...lines) => {
  expect(renderText()).toContain(lines.join('\n'));
});

test('a long period lists months, oldest first, instead of weeks', () => {
  const text = renderText({ range: FULL_RANGE });
  expect(text).toMatch(/UNPAID BY MONTH\n- December 2026: .*\n- January 2027: /);
  expect(text).not.toContain('BY WEEK');
});

test('a report for one client names no other', () => {
  const text = renderText({ clientId: CLIENT_ID });
  expect(text).toContain('Harbor Studio · January 2027');
  expect(text).not.toContain('Kiln Bakery');
});

test('names the rounding step', () => {
  expect(renderText({ settings: { roundingMinutes: 6 } })).toContain('steps of 6 minutes');
});

test('aligns nothing with spaces or tabs', () => {
  expect(renderText()).not.toMatch(/ {2}|\t/);
});
