import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the text of a file in test/fixtures/import, with its byte order mark if it has one. */
export function readFixture(name) {
  return readFileSync(join(__dirname, '../../fixtures/import', name), 'utf8');
}
