import { useState } from 'react';
import { TextInput } from 'react-native';

/** A date picker that tests type into. Like the system pickers, it stays within its bounds. */
export default function FakeDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  renderDialog,
}) {
  const [selection, setSelection] = useState(value);

  function clampSelection() {
    if (mode === 'date' && minimumDate && selection < minimumDate) return minimumDate;
    if (mode === 'date' && maximumDate && selection > maximumDate) return maximumDate;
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
