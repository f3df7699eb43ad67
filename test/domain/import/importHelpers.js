import { listChronologically } from 'domain/activityLog';
import { matchColumns } from 'domain/import/columns';
import { importEntries } from 'domain/import/commands';
import { parseEntries } from 'domain/import/entries';
import { planImport } from 'domain/import/plan';
import { parseTable } from 'domain/import/table';

import { createCommandContext, openDatabase } from '../../factories';
import { createFakeStore } from '../../fakeStore';

/** Returns the ParsedFile of CSV text, or of an array of its lines. */
export async function parseCsv(csv, answers = {}) {
  const table = await parseTable([csv].flat().join('\n'));
  return parseEntries(table, matchColumns(table.headers), answers);
}

/** Opens a database on a fake store, with functions that plan and import CSV text. */
export async function createImporter(store = createFakeStore()) {
  const { getData, runCommand } = await openDatabase(store);
  const buildInput = async (csv, answers = {}) => ({
    parsedFile: await parseCsv(csv, answers),
    answers,
  });

  return {
    store,
    getData,
    runCommand,
    listActivities: () => listChronologically(getData().activityLog.days),
    planCsv: async (csv, answers) =>
      planImport(getData(), await buildInput(csv, answers), createCommandContext()),
    importCsv: async (csv, answers) => runCommand(importEntries, await buildInput(csv, answers)),
  };
}
