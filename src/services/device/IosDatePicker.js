import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatPickerValue, parsePickerBounds, parsePickerValue } from './pickerValue';

/** The system's calendar or time wheels, inside the app's dialog. iOS picks the clock format. */
export default function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onConfirm,
  renderDialog,
}) {
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(value, mode));

  return renderDialog(
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={selectedDate}
      {...parsePickerBounds({ minimumDate, maximumDate, mode })}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => setSelectedDate(date)}
      style={styles.picker}
    />,
    () => onConfirm(formatPickerValue(selectedDate, mode)),
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
