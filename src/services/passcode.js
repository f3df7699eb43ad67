import { AppError } from 'utils/errors';

function hashPasscode(crypto, passcode, salt) {
  return crypto.hashText(`${salt}:${passcode}`);
}

/**
 * @param {object} crypto The crypto service.
 * @param {string} passcode
 * @returns {Promise<{ passcodeHash: string, passcodeSalt: string }>} With a new random salt.
 * @throws {AppError} If the crypto service fails.
 */
export async function createPasscodeHash(crypto, passcode) {
  try {
    const passcodeSalt = await crypto.createSalt();
    return { passcodeHash: await hashPasscode(crypto, passcode, passcodeSalt), passcodeSalt };
  } catch (cause) {
    throw new AppError('Failed to hash the new passcode', {
      userMessage: 'This phone could not protect the passcode, so it was not set. Try again.',
      cause,
    });
  }
}

/**
 * Resolves to whether `passcode` matches a result of createPasscodeHash.
 * @throws {AppError} If the crypto service fails.
 */
export async function verifyPasscode(crypto, passcode, { passcodeHash, passcodeSalt }) {
  try {
    return (await hashPasscode(crypto, passcode, passcodeSalt)) === passcodeHash;
  } catch (cause) {
    throw new AppError('Failed to hash the entered passcode', {
      userMessage: 'The passcode could not be checked. Try again.',
      cause,
    });
  }
}
