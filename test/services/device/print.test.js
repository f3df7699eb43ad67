import { printToFileAsync } from 'expo-print';

import { print } from 'services/device/print';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const A4_PAGE = { html: '<p>Summary</p>', widthPt: 595, heightPt: 842, marginPt: 40 };

test('returns the URI of the PDF', async () => {
  expect(await print.createPdf(A4_PAGE)).toBe('file:///cache/Print/1.pdf');
});

test('prints at the given page size and margin, without font scaling', async () => {
  await print.createPdf(A4_PAGE);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Summary</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});
