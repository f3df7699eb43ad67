import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listAllActivities } from 'domain/activityLog';
import { matchColumns } from 'domain/import/columns';
import { importEntries } from 'domain/import/commands';
import { parseEntries } from 'domain/import/entries';
import { planImport } from 'domain/import/plan';
import { parseTable } from 'domain/import/table';
import { createDatabase } from 'services/storage/database';

import { createFakeStore } from '../../fakeStore';

/** 15:00 in New York, the tests' default zone. */
export const NOW = new Date('2027-01-21T20:00:00Z');

let idCount = 0;

function createId() {
  idCount += 1;
  return `imported-${idCount}`;
}

export function readFixture(name) {
  return readFileSync(join(__dirname, '../../fixtures/import', name), 'utf8').replace(
    /^\ufeff/,
    '',
  );
}

/** Returns the ParsedFile of CSV text, or of an array of its lines. */
export async function parseCsv(csv, answers = {}) {
  const table = await parseTable([csv].flat().join('\n'));
  return parseEntries(table, matchColumns(table.headers), answers);
}

/** Opens a database on a fake store, with functions that plan and import CSV text. */
export async function createImporter({ store = createFakeStore(), now = NOW } = {}) {
  const database = createDatabase(store);
  await database.loadData();
  const getData = () => database.getSnapshot().data;
  const runCommand = (command, input) =>
    database.applyChange((data) => command(data, input, { now, createId }));
  const buildInput = async (csv, answers = {}) => ({
    parsedFile: await parseCsv(csv, answers),
    answers,
  });

  return {
    store,
    getData,
    runCommand,
    listActivities: () => listAllActivities(getData().activityLog),
    planCsv: async (csv, answers) =>
      planImport(getData(), await buildInput(csv, answers), { now, createId }),
    importCsv: async (csv, answers) => runCommand(importEntries, await buildInput(csv, answers)),
  };
}
