// Stand-ins for the files, share and print services, on one in-memory cache of Blobs.
const blobsByUri = new Map();

function cacheBlob(blob) {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function removeBlob(uri) {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

async function clearCache() {
  [...blobsByUri.keys()].forEach(removeBlob);
}

// Returns false if a listener cancelled the download, which stands for a dismissed picker.
function downloadFile({ uri, name }) {
  const isPrintOutput = blobsByUri.get(uri).type === 'text/html';
  const link = document.createElement('a');
  link.href = uri;
  link.download = isPrintOutput ? name.replace(/\.pdf$/, '.html') : name;
  document.body.append(link);
  const isStarted = link.dispatchEvent(new MouseEvent('click', { cancelable: true }));
  link.remove();
  return isStarted;
}

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve(file ? { uri: cacheBlob(file), name: file.name, sizeBytes: file.size } : null);
    });
    input.click();
  });
}

export const files = {
  writeText: async (name, text) => cacheBlob(new File([text], name)),
  // An object URL has no name. The download supplies it.
  rename: async (uri) => uri,
  remove: async (uri) => removeBlob(uri),
  clearExports: clearCache,
  clearCache,
  saveToDirectory: async (file) => (downloadFile(file) ? 'completed' : 'cancelled'),
  pickFile,
  readBytes: async (uri) => new Uint8Array(await blobsByUri.get(uri).arrayBuffer()),
};

export const share = {
  async shareFile(file) {
    downloadFile(file);
    return 'unknown';
  },
};

export const print = {
  // A browser cannot create a PDF without its print dialog, so the preview downloads the HTML.
  createPdf: async ({ html }) => cacheBlob(new Blob([html], { type: 'text/html' })),
};
