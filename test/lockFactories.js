import { createHash } from 'node:crypto';

export const PASSCODE = '1234';
export const WRONG_PASSCODE = '9999';

const SALT = '00112233445566778899aabbccddeeff';

/** The settings fields of a lock that PASSCODE opens. */
export function createLockSettings(overrides) {
  const passcodeHash = createHash('sha256').update(`${SALT}:${PASSCODE}`).digest('hex');
  return { lockEnabled: true, passcodeHash, passcodeSalt: SALT, ...overrides };
}
