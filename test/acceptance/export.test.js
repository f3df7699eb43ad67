import { parseCsv } from '../domain/export/exportHelpers';
import { createActivity } from '../factories';
import { pressButton, renderApp } from '../renderApp';

test('a CSV of 3 activities has a header and 3 rows, and guards a note that starts "=SUM"', async () => {
  const { share } = await renderApp({
    activities: [
      createActivity({ time: '09:00', note: 'Kickoff' }),
      createActivity({ time: '10:00', note: '=SUM(A1:A3)' }),
      createActivity({ time: '11:00', note: 'Review' }),
    ],
  });

  await pressButton('Reports');
  await pressButton('Export');
  await pressButton('Share');

  const rows = parseCsv(share.sharedFiles[0].content);
  expect(rows.map((row) => row.note)).toEqual(['Kickoff', "'=SUM(A1:A3)", 'Review']);
});
