/**
 * @param {Uint8Array} bytes
 * @returns {string} Two lowercase hexadecimal digits for each byte.
 */
export function encodeHex(bytes) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
