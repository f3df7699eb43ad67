import { useState } from 'react';

/** The browser's date or time input, inside the app's dialog. */
export default function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onConfirm,
  renderDialog,
}) {
  const [inputElement, setInputElement] = useState(null);

  function confirmSelection() {
    if (inputElement.reportValidity()) onConfirm(inputElement.value);
  }

  return renderDialog(
    <input
      ref={setInputElement}
      type={mode}
      aria-label={mode === 'date' ? 'Date value' : 'Time value'}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      style={{ ...inputStyle, colorScheme, borderColor: accentColor, outlineColor: accentColor }}
    />,
    confirmSelection,
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  margin: '4px 20px',
  minHeight: 56,
  padding: '0 16px',
  borderWidth: 1.5,
  borderStyle: 'solid',
  borderRadius: 14,
  background: 'transparent',
  font: '20px Inter_600SemiBold, system-ui, sans-serif',
};
