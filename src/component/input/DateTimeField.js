import { useState } from 'react';

import DateTimeDialog from 'component/dialog/DateTimeDialog';
import { useFormatter } from 'context/FormatterContext';

import PickerField from './PickerField';

/** A PickerField for a date or a time. `suffix` follows the formatted value. */
export default function DateTimeField({
  mode,
  label,
  value,
  suffix = '',
  onChange,
  ...pickerProps
}) {
  const { formatRelativeDate, formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatRelativeDate(value) : formatTime(value);

  return (
    <>
      <PickerField label={label} text={text + suffix} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode={mode}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
