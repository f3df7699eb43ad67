import { MAX_NOTE_LENGTH } from 'constants/limits';
import { useFormatter } from 'context/FormatterContext';

import TextField from './TextField';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.9;

/**
 * A multi-line TextField that counts characters near the limit. It sets no maxLength, which would
 * silently cut pasted text.
 */
export default function NoteField({ value, hint, ...fieldProps }) {
  const { formatNumber } = useFormatter();
  const counter = `${formatNumber(value.length)} of ${formatNumber(MAX_NOTE_LENGTH)} characters`;
  return (
    <TextField
      multiline
      value={value}
      hint={value.length >= COUNTER_THRESHOLD ? counter : hint}
      {...fieldProps}
    />
  );
}
