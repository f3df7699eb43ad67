// jest-expo backs expo-file-system with the package's own in-memory mock.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from 'services/device/files';

jest.mock('expo-document-picker');

const BINARY_CONTENT = new Uint8Array([0x25, 0x50, 0x44, 0x46, 0x00, 0xff]);

const listNames = (directory) => directory.list().map((entry) => entry.name);

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'source');
  file.create({ intermediates: true });
  file.write(BINARY_CONTENT);
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

describe('cache', () => {
  test('writeText creates a file in the exports directory', async () => {
    await files.writeText('work.csv', 'Müller');
    expect(await new File(Paths.cache, 'exports', 'work.csv').text()).toBe('Müller');
  });

  test('rename returns the URI of the moved file', async () => {
    const uri = await files.rename(createCacheFile('Print').uri, 'summary.pdf');
    expect(uri).toBe(`${Paths.cache.uri}exports/summary.pdf`);
    expect(await files.readBytes(uri)).toEqual(BINARY_CONTENT);
  });

  test('remove deletes a file', async () => {
    const file = createCacheFile('DocumentPicker');
    await files.remove(file.uri);
    expect(file.exists).toBe(false);
  });

  test('remove accepts a missing file', async () => {
    await expect(files.remove(`${Paths.cache.uri}missing`)).resolves.toBeUndefined();
  });

  test.each([
    ['clearExports', ['DocumentPicker', 'fonts']],
    ['clearCache', ['fonts']],
  ])('%s leaves only %j', async (methodName, expectedNames) => {
    ['exports', 'Print', 'DocumentPicker', 'fonts'].forEach(createCacheFile);
    await files[methodName]();
    expect(listNames(Paths.cache)).toEqual(expectedNames);
  });
});

describe('saveToDirectory', () => {
  let pdfFile;

  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
    pdfFile = {
      uri: createCacheFile('exports').uri,
      name: 'work.pdf',
      mimeType: 'application/pdf',
    };
  });

  test('copies binary content unchanged', async () => {
    expect(await files.saveToDirectory(pdfFile)).toBe('completed');
    expect(await new File(Paths.document, 'work.pdf').bytes()).toEqual(BINARY_CONTENT);
  });

  test('suffixes an existing name on iOS and leaves that to the provider on Android', async () => {
    new File(Paths.document, 'work.pdf').create();
    new File(Paths.document, 'work (1).pdf').create();
    const createFile = jest
      .spyOn(Directory.prototype, 'createFile')
      .mockReturnValue(createCacheFile('output'));
    await files.saveToDirectory(pdfFile);
    const expectedName = Platform.select({ ios: 'work (2).pdf', android: 'work.pdf' });
    expect(createFile).toHaveBeenCalledWith(expectedName, 'application/pdf');
  });

  test('reports a cancelled picker', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));
    expect(await files.saveToDirectory(pdfFile)).toBe('cancelled');
  });

  test('rejects on any other picker error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));
    await expect(files.saveToDirectory(pdfFile)).rejects.toThrow('no activity');
  });

  test('leaves no partial file when the write fails', async () => {
    const outputFile = Paths.document.createFile('work.pdf', 'application/pdf');
    outputFile.write = () => {
      throw new Error('no space left');
    };
    jest.spyOn(Directory.prototype, 'createFile').mockReturnValue(outputFile);
    await expect(files.saveToDirectory(pdfFile)).rejects.toThrow('no space left');
    expect(listNames(Paths.document)).toEqual([]);
  });
});

describe('pickFile', () => {
  test('measures a file whose provider gives no size', async () => {
    const { uri } = createCacheFile('DocumentPicker');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'toggl.csv' }] });
    expect(await files.pickFile()).toEqual({ uri, name: 'toggl.csv', sizeBytes: 6 });
  });

  test('returns null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFile()).toBeNull();
  });
});
