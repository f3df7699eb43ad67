import * as fc from 'fast-check';

import { getAllTimeRange } from 'domain/activityLog';
import { parseBackup } from 'domain/backup/parseBackup';
import { restoreBackup } from 'domain/backup/restore';
import { serializeBackup } from 'domain/backup/serializeBackup';
import { buildCsv } from 'domain/export/csv';
import { buildReport } from 'domain/report/buildReport';
import { findById } from 'utils/collections';
import { normalizeName } from 'utils/names';

import { datasetArbitrary, PROPERTY_OPTIONS } from '../../arbitraries';
import {
  convertToDataset,
  createActivity,
  createClient,
  createProject,
  createSeededStore,
  NOW,
  openDatabase,
  TODAY,
} from '../../factories';
import { createBackup } from './backupFactories';

async function buildOutputs(data) {
  const range = getAllTimeRange(data.activityLog, TODAY);
  return { report: buildReport(data, { range, today: TODAY }), csv: await buildCsv(data, {}) };
}

test('backup, Delete all and restore give identical reports and CSV', async () => {
  const property = fc.asyncProperty(datasetArbitrary, async (dataset) => {
    const store = await createSeededStore(dataset);
    const database = await openDatabase(store);
    const expectedOutputs = await buildOutputs(database.getData());

    const text = await serializeBackup(database.getData(), NOW);
    await database.deleteAllData();
    await database.runCommand(restoreBackup, { backup: await parseBackup(text) });

    expect(await buildOutputs((await openDatabase(store)).getData())).toEqual(expectedOutputs);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

describe('merging two phones whose ids and names collide', () => {
  const listIds = (records) => records.map(({ id }) => id);
  const getClientKey = ({ id, name, archived }) => (archived ? id : normalizeName(name));
  const getProjectKey = ({ clientId, name }) => `${clientId}/${normalizeName(name)}`;

  const namedFields = {
    name: fc.constantFrom('Harbor', 'HARBOR', 'Quay', 'Pier'),
    updatedAt: fc.constantFrom(1, 2, 3).map((month) => `2026-0${month}-01T00:00:00.000Z`),
  };
  const clientArbitrary = fc.record({
    id: fc.constantFrom('c1', 'c2', 'c3', 'c4', 'c5'),
    archived: fc.boolean(),
    projects: fc.uniqueArray(fc.record(namedFields), { selector: getProjectKey, maxLength: 3 }),
    ...namedFields,
  });
  const phoneArbitrary = fc
    .uniqueArray(clientArbitrary, { selector: ({ id }) => id, maxLength: 4 })
    .filter((clients) => new Set(clients.map(getClientKey)).size === clients.length)
    .map(buildPhoneDataset);

  function buildPhoneDataset(clients) {
    const projects = clients.flatMap((client) =>
      client.projects.map((fields, index) =>
        createProject({ ...fields, id: `${client.id}-p${index}`, clientId: client.id }),
      ),
    );
    return {
      clients: clients.map(({ id, name, archived, updatedAt }) =>
        createClient({ id, name, archived, updatedAt }),
      ),
      projects,
      activities: projects.map(({ id, clientId, updatedAt }) =>
        createActivity({ id: `${id}-a`, clientId, projectId: id, updatedAt }),
      ),
    };
  }

  function assertAfterRestore(checkResult) {
    const property = fc.asyncProperty(phoneArbitrary, phoneArbitrary, async (local, source) => {
      const database = await openDatabase(await createSeededStore(local));
      const backup = await createBackup(source);
      await database.runCommand(restoreBackup, { backup });
      await checkResult({ local, backup, database, merged: convertToDataset(database.getData()) });
    });
    return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  }

  test('restoring twice changes nothing', () =>
    assertAfterRestore(async ({ backup, database, merged }) => {
      await database.runCommand(restoreBackup, { backup });

      expect(convertToDataset(database.getData())).toEqual(merged);
    }));

  test('no local record and no activity of the backup is lost', () =>
    assertAfterRestore(({ local, backup, merged }) => {
      const listRecords = ({ clients, projects, activities }) =>
        [clients, projects, activities].flat();
      const expectedIds = listIds([...listRecords(local), ...backup.activities]);

      expect(listIds(listRecords(merged))).toEqual(expect.arrayContaining(expectedIds));
    }));

  test('names stay unique', () =>
    assertAfterRestore(({ merged }) => {
      const keys = [...merged.clients.map(getClientKey), ...merged.projects.map(getProjectKey)];

      expect(keys).toEqual([...new Set(keys)]);
    }));

  test("each activity's project belongs to its client", () =>
    assertAfterRestore(({ merged }) => {
      for (const { clientId, projectId } of merged.activities) {
        const project = findById(merged.projects, projectId);
        expect(findById(merged.clients, project.clientId).id).toBe(clientId);
      }
    }));
});
