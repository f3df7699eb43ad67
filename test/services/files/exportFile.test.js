import { exportPdfFile, exportTextFile } from 'services/files/exportFile';

import { createFakeServices } from '../../fakeServices';

const CSV_FILE = { name: 'work.csv', mimeType: 'text/csv', content: 'client\r\nMüller\r\n' };
const PDF_PAGE = { html: '<h1>Statement</h1>', widthPt: 595, heightPt: 842, marginPt: 40 };

let services;

beforeEach(() => {
  services = createFakeServices();
});

function exportCsv(overrides) {
  const { name, mimeType, content } = CSV_FILE;
  return exportTextFile(services, {
    name,
    mimeType,
    text: content,
    destination: 'share',
    ...overrides,
  });
}

function exportPdf() {
  return exportPdfFile(services, { ...PDF_PAGE, name: 'statement.pdf', destination: 'share' });
}

const getCachedNames = () => services.files.getCachedFiles().map((file) => file.name);

describe('exportTextFile', () => {
  test('shares the text under its final name', async () => {
    await exportCsv();
    expect(services.share.sharedFiles).toEqual([CSV_FILE]);
  });

  test('reports an unknown outcome when the share sheet gives none', async () => {
    expect(await exportCsv()).toBe('unknown');
  });

  test('keeps a shared file for the receiving app to read', async () => {
    await exportCsv();
    expect(getCachedNames()).toEqual(['work.csv']);
  });

  test('deletes the previous export', async () => {
    await exportCsv({ name: 'first.csv' });
    await exportCsv({ name: 'second.csv' });
    expect(getCachedNames()).toEqual(['second.csv']);
  });

  test('exports the same name twice', async () => {
    await exportCsv();
    await exportCsv({ text: 'newer' });
    expect(services.share.sharedFiles[1].content).toBe('newer');
  });

  test('replaces reserved characters in the name', async () => {
    await exportCsv({ name: 'A/B: 100%.csv' });
    expect(services.share.sharedFiles[0].name).toBe('A-B- 100-.csv');
  });

  test('saves to a picked directory', async () => {
    expect(await exportCsv({ destination: 'directory' })).toBe('completed');
    expect(services.files.savedFiles).toEqual([CSV_FILE]);
  });

  test('deletes the cached copy of a saved file', async () => {
    await exportCsv({ destination: 'directory' });
    expect(getCachedNames()).toEqual([]);
  });

  test.each([
    ['share', () => services.share.cancelNextShare()],
    ['directory', () => services.files.cancelNextSave()],
  ])('deletes the file when destination %s is cancelled', async (destination, cancelDelivery) => {
    cancelDelivery();
    expect(await exportCsv({ destination })).toBe('cancelled');
    expect(getCachedNames()).toEqual([]);
  });

  describe.each([
    ['write', 'share', () => services.files.failNextWrite(), 'could not be created'],
    ['share', 'share', () => services.share.failNextShare(), 'could not be shared'],
    ['save', 'directory', () => services.files.failNextSave(), 'could not be saved'],
  ])('when the %s fails', (_step, destination, injectFault, expectedMessage) => {
    beforeEach(() => {
      injectFault();
    });

    test('tells the user which step failed', async () => {
      await expect(exportCsv({ destination })).rejects.toMatchObject({
        userMessage: expect.stringContaining(expectedMessage),
      });
    });

    test('leaves no file', async () => {
      await expect(exportCsv({ destination })).rejects.toThrow();
      expect(getCachedNames()).toEqual([]);
    });
  });

  test('reports a completed save even if the cleanup fails', async () => {
    jest
      .spyOn(services.files, 'clearExports')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('I/O error'));
    expect(await exportCsv({ destination: 'directory' })).toBe('completed');
  });
});

describe('exportPdfFile', () => {
  test('prints with the given page size and margin', async () => {
    await exportPdf();
    expect(services.print.createPdf).toHaveBeenCalledWith(PDF_PAGE);
  });

  test('shares the print output under its final name', async () => {
    await exportPdf();
    expect(services.share.sharedFiles).toEqual([
      { name: 'statement.pdf', mimeType: 'application/pdf', content: PDF_PAGE.html },
    ]);
  });

  test('deletes partial print output', async () => {
    services.files.failNextWrite();
    await expect(exportPdf()).rejects.toThrow('Failed to write');
    expect(getCachedNames()).toEqual([]);
  });
});
