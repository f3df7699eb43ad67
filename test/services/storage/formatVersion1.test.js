import { calculateFilteredTotals } from 'domain/totals';

import { convertToDataset, openDatabase } from '../../factories';
import { createFakeStore } from '../../fakeStore';
// Every later release must open this store. Add a fixture for a new format; never edit this one.
import storedValues from '../../fixtures/store-v1.json';

function openFixture() {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  return openDatabase(createFakeStore(Object.fromEntries(entries)));
}

test('a version 1 store opens whole', async () => {
  expect(convertToDataset((await openFixture()).getData())).toMatchObject({
    settings: storedValues.settings,
    clients: storedValues.clients,
    projects: storedValues.projects,
    audits: storedValues.audit,
    activities: [...storedValues.activities, ...storedValues['activities:1']],
  });
});

test('a version 1 store keeps its figures', async () => {
  expect(calculateFilteredTotals((await openFixture()).getData(), {})).toMatchObject({
    all: { count: 3, durationSec: 6099 },
    unpaid: { valueCents: 1250 },
    billable: { valueCents: 9000 },
    awaiting: { valueCents: 3000 },
  });
});
