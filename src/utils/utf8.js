const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns whether `text` takes at most `maxBytes` as UTF-8. Only a borderline text is encoded. */
export function isWithinByteLimit(text, maxBytes) {
  if (text.length > maxBytes) return false;
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return true;
  return new TextEncoder().encode(text).length <= maxBytes;
}
