const FALLBACK_USER_MESSAGE = 'Something went wrong. Try again.';

/** An expected failure. `message` is for developers and `userMessage` is shown on screen. */
export class AppError extends Error {
  constructor(message, { userMessage, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.userMessage = userMessage;
  }
}

/** Rejected input. `fieldErrors` maps each invalid field's name to the message shown beside it. */
export class ValidationError extends AppError {
  constructor(fieldErrors) {
    super(`Invalid fields: ${Object.keys(fieldErrors).join(', ')}`, {
      userMessage: Object.values(fieldErrors)[0],
    });
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

/**
 * @param {Error} error
 * @returns {string} Text that is fit to show, which an error's technical message is not.
 */
export function getUserMessage(error) {
  return error.userMessage ?? FALLBACK_USER_MESSAGE;
}
