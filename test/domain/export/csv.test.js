import * as fc from 'fast-check';

import { WORK_CLASS, WORK_CLASS_BY_VALUE, WORK_CLASSES } from 'constants/workClasses';
import { buildCsv } from 'domain/export/csv';
import { buildReport } from 'domain/report/buildReport';
import { buildTiming } from 'domain/timing';

import { datasetArbitrary, PROPERTY_OPTIONS, textArbitrary } from '../../arbitraries';
import {
  createActivity,
  createClient,
  createData,
  createProject,
  createTimer,
  PROJECT_ID,
  TODAY,
} from '../../factories';
import { FULL_RANGE, JANUARY, parseCsv } from './exportHelpers';

async function exportRows(dataset, filter = {}) {
  return parseCsv(await buildCsv(createData(dataset), filter));
}

async function exportRow(activityFields, settings) {
  const [row] = await exportRows({ settings, activities: [createActivity(activityFields)] });
  return row;
}

async function exportTextCells(text) {
  const [{ client, project, note }] = await exportRows({
    clients: [createClient({ name: text })],
    projects: [createProject({ name: text })],
    activities: [createActivity({ projectId: PROJECT_ID, note: text })],
  });
  return [client, project, note];
}

describe('the file', () => {
  test('has a byte order mark, 11 quoted columns and CRLF line endings', async () => {
    expect(await buildCsv(createData({ activities: [createActivity()] }), {})).toBe(
      '\ufeff"date","start","end","minutes","client","project","category","class","rate","value","note"\r\n' +
        '"2027-01-21","09:00","09:30","30","Harbor Studio","","call","unpaid_out_of_scope","60.00","30.00",""\r\n',
    );
  });

  test('can use semicolons and decimal commas, which leave text unchanged', async () => {
    const activities = [createActivity({ durationSec: 90, rateApplied: 62.5, note: 'v1.5; ok' })];
    const text = await buildCsv(createData({ activities }), {}, { hasDecimalComma: true });
    expect(parseCsv(text, ';')).toMatchObject([
      { minutes: '1,5', rate: '62,50', value: '1,56', note: 'v1.5; ok' },
    ]);
  });

  test('lists both ends of the range, oldest first', async () => {
    const dates = ['2027-01-31', '2026-12-31', '2027-02-01', '2027-01-01'];
    const activities = dates.map((date) => createActivity({ date }));
    const rows = await exportRows({ activities }, { range: JANUARY });
    expect(rows.map((row) => row.date)).toEqual(['2027-01-01', '2027-01-31']);
  });

  test('lists the activities of one day by start time', async () => {
    const activities = ['11:00', '08:00'].map((time) => createActivity({ time }));
    expect(await exportRows({ activities })).toMatchObject([
      { start: '08:00' },
      { start: '11:00' },
    ]);
  });

  test('omits a running timer and an activity whose duration needs correcting', async () => {
    const activities = [createTimer(), createActivity({ durationSec: 0 })];
    expect(await exportRows({ activities })).toEqual([]);
  });
});

describe('a file of several batches', () => {
  const activities = Array.from({ length: 2001 }, (_, index) =>
    createActivity({ note: `${index}` }),
  );

  test('has each activity once', async () => {
    const listNotes = (records) => records.map(({ note }) => note).sort();
    expect(listNotes(await exportRows({ activities }))).toEqual(listNotes(activities));
  });

  test('lets other tasks run while it is built', async () => {
    const otherTask = jest.fn();
    setTimeout(otherTask, 0);
    await exportRows({ activities });
    expect(otherTask).toHaveBeenCalled();
  });
});

describe('a row', () => {
  test.each([
    { durationSec: 1800, rateApplied: 20.15, roundingMinutes: 0, minutes: '30', value: '10.08' },
    { durationSec: 100, rateApplied: 60, roundingMinutes: 0, minutes: '1.67', value: '1.67' },
    { durationSec: 699, rateApplied: 30, roundingMinutes: 6, minutes: '12', value: '6.00' },
  ])(
    'values $durationSec s with step $roundingMinutes as $minutes minutes',
    async ({ roundingMinutes, minutes, value, ...fields }) => {
      expect(await exportRow(fields, { roundingMinutes })).toMatchObject({ minutes, value });
    },
  );

  test('of internal work keeps its rate and has no value', async () => {
    expect(await exportRow({ workClass: WORK_CLASS.internal })).toMatchObject({
      rate: '60.00',
      value: '0.00',
    });
  });

  test('of unclassified work has an empty class', async () => {
    expect(await exportRow({ workClass: null })).toMatchObject({ class: '' });
  });

  test('of a lost client names Unknown client', async () => {
    expect(await exportRow({ clientId: 'lost' })).toMatchObject({ client: 'Unknown client' });
  });

  test('that passes midnight is dated by its start', async () => {
    const row = await exportRow({ date: '2024-10-25', time: '22:30', durationSec: 9900 });
    expect(row).toMatchObject({ date: '2024-10-25', start: '22:30', end: '01:15' });
  });

  test('keeps the times of the zone in which it was recorded', async () => {
    const row = await exportRow(buildTiming(Date.parse('2027-01-10T23:30Z'), 1800, 540));
    expect(row).toMatchObject({ date: '2027-01-11', start: '08:30', end: '09:00' });
  });
});

describe('text', () => {
  test.each(['Müller', 'a, "b"\nc', 'a=b'])('%j reads back unchanged', async (text) => {
    expect(await exportTextCells(text)).toEqual([text, text, text]);
  });

  test.each(['=SUM(A1)', '+1', '-1', '@name', '\tx', '\rx', '=A\nb'])(
    '%j is prefixed with an apostrophe',
    async (text) => {
      expect(await exportTextCells(text)).toEqual(Array(3).fill(`'${text}`));
    },
  );

  test('of any kind survives, apart from that prefix', async () => {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      for (const cell of await exportTextCells(text)) expect([text, `'${text}`]).toContain(cell);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('of any kind never starts a formula', async () => {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      for (const cell of await exportTextCells(text)) expect(cell).not.toMatch(/^[=+\-@\t\r\n]/);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('the value column adds up to each tile of the report, to the cent', async () => {
  const property = fc.asyncProperty(datasetArbitrary, async (dataset) => {
    const { totals } = buildReport(createData(dataset), { range: FULL_RANGE, today: TODAY });
    const rows = await exportRows(dataset, { range: FULL_RANGE });
    for (const { key } of WORK_CLASSES) {
      const valueCents = rows
        .filter((row) => WORK_CLASS_BY_VALUE.get(row.class || null).key === key)
        .reduce((sum, row) => sum + Number(row.value.replace('.', '')), 0);
      expect(valueCents).toBe(totals[key].valueCents);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
