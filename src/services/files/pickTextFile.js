import { AppError } from 'utils/errors';

function throwReadError(cause) {
  throw new AppError('Failed to copy or read the picked file', {
    userMessage:
      'The file could not be opened. Check that it is saved on this phone and that there is free storage, then try again.',
    cause,
  });
}

function decodeUtf8(bytes, userMessage) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('The picked file is not valid UTF-8', { userMessage, cause });
  }
}

/**
 * Opens the file picker and reads the picked file as UTF-8, without its byte order mark.
 * @param {object} files The files service.
 * @param {{maxBytes: number, tooLargeMessage: string, notUtf8Message: string}} options
 * @returns {Promise<{name: string, text: string}|null>} null if the picker was cancelled.
 * @throws {AppError} If the file is too large, unreadable or not UTF-8.
 */
export async function pickTextFile(files, { maxBytes, tooLargeMessage, notUtf8Message }) {
  const file = await files.pickFile().catch(throwReadError);
  if (!file) return null;

  try {
    if (file.sizeBytes > maxBytes) {
      throw new AppError(`sizeBytes ${file.sizeBytes} exceeds maxBytes ${maxBytes}`, {
        userMessage: tooLargeMessage,
      });
    }
    const bytes = await files.readBytes(file.uri).catch(throwReadError);
    return { name: file.name, text: decodeUtf8(bytes, notUtf8Message) };
  } finally {
    // A cleanup error must not replace the result. The next launch clears the cache.
    await files.remove(file.uri).catch(() => {});
  }
}
