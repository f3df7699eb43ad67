import { pickTextFile } from 'services/files/pickTextFile';

import { createFakeFiles } from '../../fakeFiles';

const OPTIONS = { maxBytes: 20, tooLargeMessage: 'Too large.', notUtf8Message: 'Not UTF-8.' };
const LATIN1_CONTENT = Buffer.from('Müller', 'latin1');
const OVERSIZED_CONTENT = 'a'.repeat(OPTIONS.maxBytes + 1);

let files;

beforeEach(() => {
  files = createFakeFiles();
});

function pickContent(content) {
  files.queuePickedFile({ name: 'work.csv', content });
  return pickTextFile(files, OPTIONS);
}

test('returns the name and the decoded text', async () => {
  expect(await pickContent('Müller 日本')).toEqual({ name: 'work.csv', text: 'Müller 日本' });
});

test('strips the byte order mark', async () => {
  expect(await pickContent('\uFEFFdate')).toMatchObject({ text: 'date' });
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickTextFile(files, OPTIONS)).toBeNull();
});

test('accepts a file of exactly maxBytes', async () => {
  const text = 'a'.repeat(OPTIONS.maxBytes);
  expect(await pickContent(text)).toMatchObject({ text });
});

test('refuses a file over maxBytes without reading it', async () => {
  jest.spyOn(files, 'readBytes');
  await expect(pickContent(OVERSIZED_CONTENT)).rejects.toMatchObject({ userMessage: 'Too large.' });
  expect(files.readBytes).not.toHaveBeenCalled();
});

test('refuses a file that is not UTF-8', async () => {
  await expect(pickContent(LATIN1_CONTENT)).rejects.toMatchObject({ userMessage: 'Not UTF-8.' });
});

test.each([
  ['pick', () => files.failNextPick()],
  ['read', () => files.failNextRead()],
])('explains a failed %s', async (_step, injectFault) => {
  injectFault();
  await expect(pickContent('date')).rejects.toMatchObject({
    userMessage: expect.stringContaining('could not be opened'),
  });
});

test.each([
  ['valid', 'date'],
  ['too large', OVERSIZED_CONTENT],
  ['not UTF-8', LATIN1_CONTENT],
])('deletes the cached copy of a file that is %s', async (_description, content) => {
  await Promise.allSettled([pickContent(content)]);
  expect(files.getCachedFiles()).toEqual([]);
});
