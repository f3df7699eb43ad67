import { MAX_NAME_LENGTH } from 'constants/limits';

/** Why a row is not imported, as the review words it. */
export const SKIP_REASONS = {
  extraCells: 'More cells than there are columns',
  totalsRow: 'A totals row',
  noDate: 'No date',
  noDuration: 'No duration',
  endsBeforeStart: 'Ends before it starts',
  tooLong: 'Longer than 24 hours',
  inFuture: 'Ends in the future',
  longClientName: `Client name over ${MAX_NAME_LENGTH} characters`,
  longProjectName: `Project name over ${MAX_NAME_LENGTH} characters`,
  longNote: 'Note over 2,000 characters',
  invalidRate: 'The rate is too large or has more than two decimals',
  closedProject: 'Its project is closed. Reopen it and import again.',
};

/** Returns the skip reason for a cell that cannot be parsed as `fieldLabel`. */
export function describeUnreadableCell(fieldLabel, text) {
  return `Cannot read the ${fieldLabel} “${text}”`;
}
