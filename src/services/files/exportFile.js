import { AppError } from 'utils/errors';

const TEMPORARY_FILE_NAME = 'export.tmp';
// Reserved in a URI or on a file system that a picked directory can be on.
const RESERVED_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

const WRITE_FAILURE_MESSAGE =
  'The file could not be created. Free up some storage on your phone and try again.';
const DELIVERY_FAILURE_MESSAGES = {
  share: 'The file could not be shared. Try again, or save it to a folder instead.',
  directory: 'The file could not be saved there. Check that there is room, or pick another folder.',
};

async function discardExports(files) {
  // A cleanup error must not replace the export's outcome. The next export or launch retries.
  await files.clearExports().catch(() => {});
}

// The file gets its final name only when it is complete, so a partial file is never handed over.
async function createExport(files, name, writeTemporaryFile) {
  try {
    await files.clearExports();
    return await files.rename(await writeTemporaryFile(), name);
  } catch (cause) {
    await discardExports(files);
    throw new AppError(`Failed to write export "${name}"`, {
      userMessage: WRITE_FAILURE_MESSAGE,
      cause,
    });
  }
}

async function deliverExport({ files, share }, file, destination) {
  const isShared = destination === 'share';
  try {
    const outcome = await (isShared ? share.shareFile(file) : files.saveToDirectory(file));
    // On Android the receiving app may read a shared file after the share sheet has closed.
    if (!isShared || outcome === 'cancelled') await discardExports(files);
    return outcome;
  } catch (cause) {
    await discardExports(files);
    throw new AppError(`Failed to deliver export "${file.name}" to destination "${destination}"`, {
      userMessage: DELIVERY_FAILURE_MESSAGES[destination],
      cause,
    });
  }
}

async function exportFile(services, { name, mimeType, destination }, writeTemporaryFile) {
  const safeName = name.replace(RESERVED_NAME_CHARACTERS, '-');
  const uri = await createExport(services.files, safeName, writeTemporaryFile);
  return deliverExport(services, { uri, name: safeName, mimeType }, destination);
}

/**
 * Writes `text` as UTF-8 and hands the file to the share sheet or to a picked directory.
 * @param {{files: object, share: object}} services
 * @param {{name: string, mimeType: string, text: string, destination: 'share'|'directory'}} options
 * @returns {Promise<'completed'|'cancelled'|'unknown'>}
 * @throws {AppError} After deleting the file, if it cannot be written, shared or saved.
 */
export function exportTextFile(services, { name, mimeType, text, destination }) {
  return exportFile(services, { name, mimeType, destination }, () =>
    services.files.writeText(TEMPORARY_FILE_NAME, text),
  );
}

/**
 * Prints `html` to a PDF and hands it over as exportTextFile does. Sizes are in points (1/72 inch).
 * @param {{files: object, share: object, print: object}} services
 * @param {{name: string, html: string, widthPt: number, heightPt: number, marginPt: number,
 *   destination: 'share'|'directory'}} options
 * @returns {Promise<'completed'|'cancelled'|'unknown'>}
 */
export function exportPdfFile(services, { name, html, widthPt, heightPt, marginPt, destination }) {
  return exportFile(services, { name, mimeType: 'application/pdf', destination }, () =>
    services.print.createPdf({ html, widthPt, heightPt, marginPt }),
  );
}
