import { saveClient } from 'domain/clients';
import { saveProject } from 'domain/projects';
import { updateSettings } from 'domain/settings';

import { createImporter } from './importHelpers';

let importer;

beforeEach(async () => {
  importer = await createImporter();
});

async function addClient(fields) {
  return (await importer.runCommand(saveClient, fields)).clients.put[0];
}

test('summarizes the days and time of the new rows', async () => {
  const plan = await importer.planCsv(['Date,Hours,Client', '2026-03-05,1,A', '2026-03-02,2,A']);
  expect(plan).toMatchObject({
    durationSec: 10_800,
    range: { startDate: '2026-03-02', endDate: '2026-03-05' },
  });
});

test('lists skipped rows in file order, and creates no client for them', async () => {
  const plan = await importer.planCsv([
    'Date,Start,Hours,Client',
    '2027-01-21,13:30,1,A',
    '2026-03-02,9:00,25,B',
  ]);
  expect(plan.skippedRows).toEqual([
    { rowNumber: 2, skipReason: 'Ends in the future' },
    { rowNumber: 3, skipReason: 'Longer than 24 hours' },
  ]);
  expect(plan.newClients).toEqual([]);
});

describe('clients and projects', () => {
  const CSV = ['Date,Hours,Client,Project', '2026-03-02,1, HARBOR ,website'];

  test('are matched by name, ignoring case and spacing', async () => {
    const { id } = await addClient({ name: 'Harbor' });
    await importer.runCommand(saveProject, { clientId: id, name: 'Website' });
    expect(await importer.planCsv(CSV)).toMatchObject({ newClients: [], newProjects: [] });
  });

  test('an archived client receives its history', async () => {
    const client = await addClient({ name: 'Harbor', archived: true });
    expect((await importer.planCsv(CSV)).additions[0].client).toEqual(client);
  });

  test('an active client is preferred to an archived one of the same name', async () => {
    const client = await addClient({ name: 'Harbor' });
    await addClient({ name: 'Harbor', archived: true });
    expect((await importer.planCsv(CSV)).additions[0].client).toEqual(client);
  });

  test('a closed project receives no rows', async () => {
    const { id } = await addClient({ name: 'Harbor' });
    await importer.runCommand(saveProject, { clientId: id, name: 'Website', status: 'closed' });
    expect((await importer.planCsv(CSV)).skippedRows).toEqual([
      { rowNumber: 2, skipReason: expect.stringContaining('closed') },
    ]);
  });

  test('one project name under two clients is two projects', async () => {
    const plan = await importer.planCsv([...CSV, '2026-03-02,1,Kiln,website']);
    expect(plan.newProjects).toHaveLength(2);
  });
});

describe('classes', () => {
  const CSV = ['Date,Hours,Client,Billable', '2026-03-02,1,A,Yes', '2026-03-02,1,A,No'];

  test.each([
    [undefined, ['billable', null]],
    [{ billable: null, nonBillable: 'goodwill' }, [null, 'goodwill']],
  ])('with the answers %j are %j', async (workClasses, expected) => {
    const { additions } = await importer.planCsv(CSV, { workClasses });
    expect(additions.map((addition) => addition.workClass)).toEqual(expected);
  });
});

describe('currencies', () => {
  const CSV = [
    'Date,Hours,Client,Rate,Currency',
    '2026-03-02,1,A,50,EUR',
    '2026-03-02,1,B,900,SEK',
  ];
  const listForeignCurrencies = async (csv) =>
    (await importer.planCsv(csv)).questions.foreignCurrencies.map(({ currency }) => currency);

  test.each([
    [undefined, [50, null]],
    ['fileRates', [50, 900]],
    ['exclude', [50]],
  ])('the answer %s for a foreign one gives the overrides %j', async (action, expected) => {
    await importer.runCommand(updateSettings, { currency: 'EUR' });
    const { additions } = await importer.planCsv(CSV, { currencyActions: { SEK: action } });
    expect(additions.map((addition) => addition.rateOverride)).toEqual(expected);
  });

  test('a single one is not foreign to an app without a currency', async () => {
    expect(await listForeignCurrencies(CSV.slice(0, 2))).toEqual([]);
  });

  test('several are all foreign to an app without a currency', async () => {
    expect(await listForeignCurrencies(CSV)).toEqual(['EUR', 'SEK']);
  });
});

describe('people', () => {
  const CSV = [
    'Date,Hours,Client,User',
    '2026-03-02,1,A,Owner',
    '2026-03-02,2,B,Partner',
    '2026-03-02,,B,Partner',
  ];

  test('choosing one excludes the rows of the others', async () => {
    expect(await importer.planCsv(CSV, { person: 'Owner' })).toMatchObject({
      durationSec: 3600,
      excludedRowCount: 2,
      skippedRows: [],
    });
  });

  test('choosing everyone takes all rows', async () => {
    expect(await importer.planCsv(CSV, { person: null })).toMatchObject({
      durationSec: 10_800,
      excludedRowCount: 0,
    });
  });
});
