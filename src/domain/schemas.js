import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';

import { CATEGORIES } from 'constants/categories';
import { MAX_AGREED_HOURS, MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from 'constants/limits';
import { WORK_CLASS } from 'constants/workClasses';
import { ValidationError } from 'utils/errors';
import { convertToCents } from 'utils/money';

const MAX_ID_LENGTH = 200;
const MAX_UTC_OFFSET_MINUTES = 16 * 60;

export const ROUNDING_STEPS_MINUTES = [0, 1, 6, 15];
export const LOCK_DELAYS_SEC = [0, 60, 300];

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(startsWithExistingDate));
// Exactly the form of toISOString, because datetimes are compared as strings.
const datetimeSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/),
  v.check(startsWithExistingDate),
);
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.maxLength(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
);
const noteSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_NOTE_LENGTH, 'Use at most 2,000 characters.'),
);
const amountSchema = v.pipe(
  v.number('Enter an amount.'),
  v.minValue(0, 'Enter 0 or more.'),
  v.maxValue(MAX_AMOUNT, 'Enter an amount below 100 million.'),
  v.check((amount) => convertToCents(amount) / 100 === amount, 'Use at most two decimals.'),
);
const agreedHoursSchema = v.pipe(
  v.number(),
  v.gtValue(0, 'Enter more than 0 hours, or leave this empty.'),
  v.maxValue(MAX_AGREED_HOURS, 'Enter at most 100,000 hours.'),
);
const timestampEntries = { createdAt: datetimeSchema, updatedAt: datetimeSchema };

/** Every field has a default, which a missing value takes. */
export const settingsSchema = v.object({
  defaultRate: v.optional(amountSchema, 0),
  currency: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)), null),
  weekStart: v.optional(v.picklist([0, 1]), 1),
  roundingMinutes: v.optional(v.picklist(ROUNDING_STEPS_MINUTES), 0),
  hasCsvDecimalComma: v.optional(v.boolean(), false),
  lastBackupAt: v.nullish(datetimeSchema, null),
  backupReminderDismissedAt: v.nullish(datetimeSchema, null),
  lockEnabled: v.optional(v.boolean(), false),
  passcodeHash: v.nullish(v.string(), null),
  passcodeSalt: v.nullish(v.string(), null),
  lockDelaySec: v.optional(v.picklist(LOCK_DELAYS_SEC), 0),
  failedAttempts: v.optional(countSchema, 0),
  lockedUntil: v.nullish(datetimeSchema, null),
});

export const DEFAULT_SETTINGS = v.getDefaults(settingsSchema);

export const clientSchema = v.object({
  id: idSchema,
  name: nameSchema,
  rate: v.nullable(amountSchema),
  note: noteSchema,
  archived: v.boolean(),
  ...timestampEntries,
});

export const projectSchema = v.object({
  id: idSchema,
  clientId: idSchema,
  name: nameSchema,
  rate: v.nullable(amountSchema),
  scopeNote: noteSchema,
  status: v.picklist(['active', 'closed']),
  fixedFee: v.nullish(amountSchema, null),
  agreedHours: v.nullish(agreedHoursSchema, null),
  ...timestampEntries,
});

/** Allows any duration: a stopped timer is stored even if it lasted 0 s or over 24 h. */
export const activitySchema = v.object({
  id: idSchema,
  clientId: idSchema,
  projectId: v.nullable(idSchema),
  category: v.picklist(CATEGORIES.map((category) => category.value)),
  workClass: v.nullable(v.picklist(Object.values(WORK_CLASS))),
  state: v.picklist(['running', 'done']),
  startedAt: datetimeSchema,
  endedAt: v.nullable(datetimeSchema),
  durationSec: countSchema,
  localDate: dateSchema,
  utcOffsetMinutes: v.pipe(
    v.number(),
    v.minValue(-MAX_UTC_OFFSET_MINUTES),
    v.maxValue(MAX_UTC_OFFSET_MINUTES),
  ),
  rateOverride: v.nullable(amountSchema),
  rateApplied: amountSchema,
  note: noteSchema,
  importKey: v.optional(idSchema),
  ...timestampEntries,
});

export const auditSchema = v.object({
  id: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  state: v.picklist(['active', 'completed', 'cancelled']),
  isSummarySeen: v.boolean(),
  ...timestampEntries,
});

/**
 * Returns the record as its schema outputs it, or throws a ValidationError.
 * @param {object} schema
 * @param {object} record
 * @param {Record<string, ?string>} [ruleErrors] Results of rules that need more than the record,
 *   by field. They are reported together with the schema's errors; a null result is a pass.
 */
export function validateRecord(schema, record, ruleErrors = {}) {
  const { output, issues = [] } = v.safeParse(schema, record, { abortPipeEarly: true });
  const errorEntries = [
    ...issues.map((issue) => [v.getDotPath(issue), issue.message]),
    ...Object.entries(ruleErrors).filter(([, message]) => message),
  ];
  if (errorEntries.length > 0) throw new ValidationError(Object.fromEntries(errorEntries));
  return output;
}

function startsWithExistingDate(text) {
  return isExists(
    Number(text.slice(0, 4)),
    Number(text.slice(5, 7)) - 1,
    Number(text.slice(8, 10)),
  );
}
