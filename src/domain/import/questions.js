import * as v from 'valibot';

import { WORK_CLASS } from 'constants/workClasses';
import { groupByKey } from 'utils/collections';

import { clientSchema, validateRecord } from '../schemas';
import { isSameCurrency } from './cells/rate';

const MAX_CLASS_QUESTION_COUNT = 6;

/**
 * What the user has chosen on the review. Every field is optional.
 * @typedef {object} Answers
 * @property {string} dateOrder
 * @property {string} durationUnit
 * @property {string} decimalMark
 * @property {?string} person Whose rows to take; null takes everyone's.
 * @property {string} clientName The client for rows without one.
 * @property {Object<string, ?string>} workClasses By class group.
 * @property {Object<string, 'ownRates' | 'fileRates' | 'exclude'>} currencyActions By currency.
 */

/** Returns the class for the entries of a class group: the answer, or else its default. */
export function getGroupWorkClass({ workClasses = {} }, classGroup) {
  if (classGroup in workClasses) return workClasses[classGroup];
  return classGroup === 'billable' ? WORK_CLASS.billable : null;
}

/** Returns what to do with rows in a foreign currency. By default their rates are not taken. */
export function getCurrencyAction({ currencyActions = {} }, currency) {
  return currencyActions[currency] ?? 'ownRates';
}

/** Returns `{ classGroup, rowCount }` for the largest class groups of `entries`, billable first. */
export function listClassGroups(entries) {
  const isBillable = ({ classGroup }) => classGroup === 'billable';
  return [...groupByKey(entries, (entry) => entry.classGroup)]
    .map(([classGroup, group]) => ({ classGroup, rowCount: group.length }))
    .filter(({ classGroup }) => classGroup !== null)
    .sort(
      (first, second) => isBillable(second) - isBillable(first) || second.rowCount - first.rowCount,
    )
    .slice(0, MAX_CLASS_QUESTION_COUNT);
}

/**
 * Lists the currencies of `entries` that differ from the app's. While the app has no currency, a
 * file's only currency is not foreign, and several are all foreign.
 * @returns {{ currency: string, rowCount: number, hasRates: boolean }[]}
 */
export function listForeignCurrencies(entries, appCurrency) {
  const groups = groupByKey(entries, (entry) => entry.currency);
  groups.delete(null);
  if (appCurrency === null && groups.size === 1) return [];
  return [...groups]
    .filter(([currency]) => !isSameCurrency(currency, appCurrency))
    .map(([currency, group]) => ({
      currency,
      rowCount: group.length,
      hasRates: group.some((entry) => entry.rate !== null),
    }));
}

/** Returns a typed client name as it would be stored, or throws a ValidationError for `name`. */
export function validateClientName(name) {
  return validateRecord(v.pick(clientSchema, ['name']), { name }).name;
}

/** Tells whether the questions that decide which rows are read, and how, all have answers. */
export function hasRequiredAnswers({ ambiguities, people }, answers) {
  const isPersonSettled = people.length < 2 || answers.person !== undefined;
  return isPersonSettled && ambiguities.every(({ format }) => answers[format] !== undefined);
}
