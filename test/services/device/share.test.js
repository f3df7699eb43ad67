import { shareAsync } from 'expo-sharing';

import { share } from 'services/device/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/exports/work.csv', name: 'work.csv', mimeType: 'text/csv' };

test('opens the share sheet with the URI and the MIME type', async () => {
  await share.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'text/csv' });
});

test('reports an unknown outcome', async () => {
  expect(await share.shareFile(FILE)).toBe('unknown');
});

test('rejects when the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share'));
  await expect(share.shareFile(FILE)).rejects.toThrow('Failed to share');
});
