const MEGABYTE = 1_000_000;

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_AMOUNT = 99_999_999.99;
export const MAX_AGREED_HOURS = 100_000;
export const MAX_DURATION_SEC = 24 * 3600;

export const MAX_BACKUP_BYTES = 100 * MEGABYTE;
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
export const MAX_IMPORT_ROWS = 100_000;
