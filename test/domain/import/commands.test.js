import { saveClient } from 'domain/clients';
import { importEntries, undoImport } from 'domain/import/commands';
import { saveProject } from 'domain/projects';
import { updateSettings } from 'domain/settings';

import { createImporter, parseCsv } from './importHelpers';
import { readFixture } from './readFixture';

const HEADER = 'Date,Hours,Client,Project,Rate';

let importer;

beforeEach(async () => {
  importer = await createImporter();
});

describe('importEntries', () => {
  test.each([
    ['Harbor,Website,45', 45, 45],
    ['Harbor,Website,0', null, 100],
    ['Harbor,Logo,', null, 80],
    ['Kiln,,', null, 60],
  ])('gives "%s" the override %s and the rate %d', async (cells, rateOverride, rateApplied) => {
    await importer.runCommand(updateSettings, { defaultRate: 60 });
    await importer.runCommand(saveClient, { name: 'Harbor', rate: 80 });
    const clientId = importer.getData().clients[0].id;
    await importer.runCommand(saveProject, { clientId, name: 'Website', rate: 100 });

    await importer.importCsv([HEADER, `2026-03-02,1,${cells}`]);
    expect(importer.listActivities()).toMatchObject([{ rateOverride, rateApplied }]);
  });

  test.each([
    ['date order', ['Date,Hours,Client', '05/06/2026,1,A']],
    ['client', ['Date,Hours', '2026-03-02,1']],
    ['person', ['Date,Hours,Client,User', '2026-03-02,1,A,Owner', '2026-03-02,1,A,Partner']],
  ])('refuses to guess the %s', async (_, csv) => {
    await expect(importer.importCsv(csv)).rejects.toThrow('required answer');
  });

  test('reports ascending progress up to 1', async () => {
    const parsedFile = await parseCsv([HEADER, ...Array(1200).fill('2026-03-02,0.01,A,,')]);
    const fractions = [];
    await importer.runCommand(importEntries, {
      parsedFile,
      answers: {},
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([...new Set(fractions)].sort());
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('undoImport', () => {
  test('restores the data from before the import', async () => {
    await importer.importCsv([HEADER, '2026-02-09,1,Kiln Bakery,,']);
    const dataBefore = importer.getData();
    await importer.runCommand(undoImport, await importer.importCsv(readFixture('harvest.csv')));
    expect(importer.getData()).toEqual(dataBefore);
  });

  test('keeps a new client and project that a later activity uses', async () => {
    const change = await importer.importCsv([
      HEADER,
      '2026-03-02,1,A,Website,',
      '2026-03-02,1,B,Logo,',
    ]);
    await importer.importCsv([HEADER, '2026-03-03,1,A,Website,']);
    await importer.runCommand(undoImport, change);
    expect(importer.getData()).toMatchObject({
      clients: [{ name: 'A' }],
      projects: [{ name: 'Website' }],
    });
  });

  test('keeps a new client that has been given another project', async () => {
    const change = await importer.importCsv([HEADER, '2026-03-02,1,A,,']);
    await importer.runCommand(saveProject, { clientId: change.clients.add[0].id, name: 'Shop' });
    await importer.runCommand(undoImport, change);
    expect(importer.getData().clients).toMatchObject([{ name: 'A' }]);
  });
});
