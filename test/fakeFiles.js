import { basename } from 'node:path/posix';

const EXPORTS_URI = 'file:///cache/exports/';
const PRINT_URI = 'file:///cache/Print/';
const PICKER_URI = 'file:///cache/DocumentPicker/';

/** Creates an in-memory `files` service. A file's content is a string or a Uint8Array. */
export function createFakeFiles() {
  const contentByUri = new Map();
  const savedFiles = [];
  const pickQueue = [];
  const pendingFaults = new Set();
  let generatedFileCount = 0;

  const consumeFault = (fault) => pendingFaults.delete(fault);

  function getContent(uri) {
    if (!contentByUri.has(uri)) throw new Error(`File "${uri}" does not exist`);
    return contentByUri.get(uri);
  }

  function createFile(uri, content) {
    if (contentByUri.has(uri)) throw new Error(`File "${uri}" already exists`);
    contentByUri.set(uri, content);
    return uri;
  }

  function writeFile(uri, text) {
    if (consumeFault('write')) {
      createFile(uri, text.slice(0, text.length / 2));
      throw new Error(`Cannot write "${uri}": no space left on device`);
    }
    return createFile(uri, text);
  }

  function generateUri(directoryUri) {
    generatedFileCount += 1;
    return `${directoryUri}${generatedFileCount}`;
  }

  return {
    async writeText(name, text) {
      return writeFile(EXPORTS_URI + name, text);
    },
    async rename(uri, name) {
      const renamedUri = createFile(EXPORTS_URI + name, getContent(uri));
      contentByUri.delete(uri);
      return renamedUri;
    },
    async remove(uri) {
      contentByUri.delete(uri);
    },
    async clearExports() {
      for (const uri of contentByUri.keys()) {
        if (!uri.startsWith(PICKER_URI)) contentByUri.delete(uri);
      }
    },
    async clearCache() {
      contentByUri.clear();
    },
    async saveToDirectory({ uri, name, mimeType }) {
      if (consumeFault('cancelSave')) return 'cancelled';
      if (consumeFault('save')) throw new Error(`Cannot create "${name}" in the picked directory`);
      savedFiles.push({ name, mimeType, content: getContent(uri) });
      return 'completed';
    },
    async pickFile() {
      if (consumeFault('pick')) throw new Error('Cannot copy the picked file to the cache');
      if (pickQueue.length === 0) return null;
      const { name, content, sizeBytes = Buffer.byteLength(content) } = pickQueue.shift();
      return { uri: createFile(generateUri(PICKER_URI), content), name, sizeBytes };
    },
    async readBytes(uri) {
      if (consumeFault('read')) throw new Error(`Cannot read "${uri}": I/O error`);
      return new Uint8Array(Buffer.from(getContent(uri)));
    },

    /** `{ name, mimeType, content }` of each file in the picked directory. */
    savedFiles,
    getContent,
    getCachedFiles: () =>
      [...contentByUri].map(([uri, content]) => ({ uri, name: basename(uri), content })),
    writePrintOutput: (text) => writeFile(generateUri(PRINT_URI), text),
    /** Takes `{ name, content, sizeBytes? }`. With an empty queue, the picker is cancelled. */
    queuePickedFile: (file) => pickQueue.push(file),
    /** Fails the next text or print write midway, which leaves a partial file. */
    failNextWrite: () => pendingFaults.add('write'),
    failNextRead: () => pendingFaults.add('read'),
    failNextPick: () => pendingFaults.add('pick'),
    failNextSave: () => pendingFaults.add('save'),
    cancelNextSave: () => pendingFaults.add('cancelSave'),
  };
}
