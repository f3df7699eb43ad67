import { useState } from 'react';

/** A date picker that tests type into. Like the system pickers, it stays within its bounds. */
export default function FakeDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  renderDialog,
}) {
  // Required at render time, so that tests under plain Node can import the fake services.
  const { TextInput } = require('react-native');
  const [selection, setSelection] = useState(value);

  function clampSelection() {
    if (minimumDate && selection < minimumDate) return minimumDate;
    if (maximumDate && selection > maximumDate) return maximumDate;
    return selection;
  }

  return renderDialog(
    <TextInput
      aria-label={mode === 'date' ? 'Date value' : 'Time value'}
      value={selection}
      onChangeText={setSelection}
    />,
    () => onConfirm(clampSelection()),
  );
}
