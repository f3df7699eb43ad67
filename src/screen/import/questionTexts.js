import { getCurrencyAction, getGroupWorkClass } from 'domain/import/questions';
import { formatDuration } from 'utils/duration';
import { compareNames } from 'utils/names';

/**
 * A choice on the review, in the words that the user sees.
 * @typedef {object} Question
 * @property {string} label Its row's title.
 * @property {string} [detail] Its row's subtitle.
 * @property {string} title
 * @property {string} [message]
 * @property {{ value: unknown, label: string, description?: string }[]} [options] A question about
 *   a class has none.
 * @property {unknown} value The answer, or undefined.
 * @property {(value: unknown) => import('domain/import/questions').Answers} buildAnswers
 */

const FORMAT_TEXTS = {
  dateOrder: {
    label: 'Dates',
    title: 'Is the day or the month first?',
    optionLabels: { dayFirst: 'Day first', monthFirst: 'Month first' },
    formatReading: (date, formatter) => (date ? formatter.formatFullDate(date) : 'Not a date'),
  },
  durationUnit: {
    label: 'Durations',
    title: 'What unit are the durations in?',
    optionLabels: { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' },
    formatReading: formatDuration,
  },
  decimalMark: {
    label: 'Numbers',
    title: 'Which mark comes before the decimals?',
    optionLabels: { '.': 'Decimal point', ',': 'Decimal comma' },
    formatReading: (number, { locale }) => String(number).replace('.', locale.decimalSeparator),
  },
};

const CLASS_GROUP_LABELS = {
  billable: 'Billable rows',
  nonBillable: 'Non-billable rows',
  unmarked: 'Class for all rows',
};

/** Returns the Questions that have no default: the file's formats, and whose rows to take. */
export function listFileQuestions({ ambiguities, people }, answers, formatter) {
  const formatQuestions = ambiguities.map(({ format, text, readings }) => {
    const { label, title, optionLabels, formatReading } = FORMAT_TEXTS[format];
    return {
      label,
      title,
      message: `The file does not say how to read “${text}”. Your answer applies to every row.`,
      options: readings.map(({ option, value }) => ({
        value: option,
        label: optionLabels[option],
        description: formatReading(value, formatter),
      })),
      value: answers[format],
      buildAnswers: (option) => ({ [format]: option }),
    };
  });
  if (people.length < 2) return formatQuestions;

  const personQuestion = {
    label: 'Person',
    title: 'Whose work do you want?',
    message: `This file has the work of ${formatter.formatNumber(people.length)} people.`,
    options: [
      ...[...people].sort(compareNames).map((person) => ({ value: person, label: person })),
      { value: null, label: 'Everyone', description: 'All of it counts as your own' },
    ],
    value: answers.person,
    buildAnswers: (person) => ({ person }),
  };
  return [...formatQuestions, personQuestion];
}

/** Returns a Question for each foreign currency in which the file has rates. */
export function listCurrencyQuestions({ foreignCurrencies }, answers, { formatCount }) {
  return foreignCurrencies
    .filter(({ hasRates }) => hasRates)
    .map(({ currency, rowCount }) => ({
      label: `Rows in ${currency}`,
      detail: formatCount(rowCount, 'row'),
      title: `Rows in ${currency}`,
      message: 'Offscope uses one currency and converts nothing.',
      options: [
        { value: 'ownRates', label: 'Use my rates', description: 'Take the time only' },
        {
          value: 'fileRates',
          label: 'Use the file’s rates',
          description: 'Take the numbers as they are',
        },
        { value: 'exclude', label: 'Leave out', description: 'Do not import these rows' },
      ],
      value: getCurrencyAction(answers, currency),
      buildAnswers: (action) => ({
        currencyActions: { ...answers.currencyActions, [currency]: action },
      }),
    }));
}

/** Returns a Question for the class of each group of rows that name none. */
export function listClassQuestions({ classGroups }, answers, { formatCount }) {
  return classGroups.map(({ classGroup, rowCount }) => {
    const label = CLASS_GROUP_LABELS[classGroup] ?? `Rows marked ${classGroup}`;
    return {
      label,
      detail: formatCount(rowCount, 'row'),
      title: label,
      value: getGroupWorkClass(answers, classGroup),
      buildAnswers: (workClass) => ({
        workClasses: { ...answers.workClasses, [classGroup]: workClass },
      }),
    };
  });
}

/** Returns the notice that a file names other currencies than the app's, or null. */
export function describeForeignCurrencies({ foreignCurrencies }, appCurrency) {
  if (foreignCurrencies.length === 0) return null;
  const names = foreignCurrencies.map(({ currency }) => currency).join(' and ');
  const contrast = appCurrency ? `you use ${appCurrency}` : 'Offscope uses one currency';
  const advice = foreignCurrencies.some(({ hasRates }) => hasRates)
    ? 'Nothing is converted, so choose what to take.'
    : 'Those rows have no hourly rate, so your own rates apply.';
  return `This file has amounts in ${names}, and ${contrast}. ${advice}`;
}
