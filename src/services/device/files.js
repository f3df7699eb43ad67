import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Subdirectories of the cache. expo-print and expo-document-picker choose the last two names.
const EXPORTS_DIRECTORY = 'exports';
const PRINT_DIRECTORY = 'Print';
const PICKER_DIRECTORY = 'DocumentPicker';

const PICKER_CANCELLED_CODE = Platform.select({
  android: 'ERR_PICKER_CANCELLED',
  ios: 'ERR_FILE_PICKING_CANCELLED',
});

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

function deleteCacheDirectories(names) {
  names.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

function prepareExportFile(name) {
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, name);
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === PICKER_CANCELLED_CODE) return null;
    throw error;
  }
}

function findUnusedName(directory, name) {
  const { name: stem, ext: extension } = Paths.parse(name);
  let candidateName = name;
  for (let suffix = 1; new File(directory, candidateName).exists; suffix += 1) {
    candidateName = `${stem} (${suffix})${extension}`;
  }
  return candidateName;
}

async function saveToDirectory({ uri, name, mimeType }) {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  const bytes = await new File(uri).bytes();
  // For a name that exists, Android's document provider adds a suffix, whereas iOS throws.
  const outputName = Platform.OS === 'ios' ? findUnusedName(directory, name) : name;
  const outputFile = directory.createFile(outputName, mimeType);
  try {
    outputFile.write(bytes);
  } catch (error) {
    deleteIfExists(outputFile);
    throw error;
  }
  return 'completed';
}

async function pickFile() {
  // A MIME type filter disables valid CSV and JSON files in Android's picker.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const [{ uri, name }] = assets;
  // A document provider may omit the size, so it is read from the cached copy.
  return { uri, name, sizeBytes: new File(uri).size };
}

/** Files in the app's cache, and the system's file and directory pickers. */
export const files = {
  async writeText(name, text) {
    const file = prepareExportFile(name);
    file.create();
    file.write(text);
    return file.uri;
  },
  async rename(uri, name) {
    const destinationFile = prepareExportFile(name);
    await new File(uri).move(destinationFile);
    return destinationFile.uri;
  },
  remove: async (uri) => deleteIfExists(new File(uri)),
  clearExports: async () => deleteCacheDirectories([EXPORTS_DIRECTORY, PRINT_DIRECTORY]),
  clearCache: async () =>
    deleteCacheDirectories([EXPORTS_DIRECTORY, PRINT_DIRECTORY, PICKER_DIRECTORY]),
  saveToDirectory,
  pickFile,
  readBytes: async (uri) => new File(uri).bytes(),
};
