import TextField from './TextField';

const MAX_NUMBER_LENGTH = 20;

/** A TextField with the decimal keypad. Read its text with utils/numberInput. */
export default function NumberField(fieldProps) {
  return (
    <TextField
      inputMode="decimal"
      enterKeyHint="done"
      maxLength={MAX_NUMBER_LENGTH}
      {...fieldProps}
    />
  );
}
