import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useFormatter } from 'context/FormatterContext';
import { useServices } from 'context/ServicesContext';

import Dialog from './Dialog';

/**
 * The platform's picker for `mode` 'date' ('YYYY-MM-DD') or 'time' ('HH:mm'). Confirming calls
 * `onSelect(value)` and then `onDismiss`. It also takes `minimumDate` and `maximumDate`.
 */
export default function DateTimeDialog({ title, onSelect, onDismiss, ...pickerProps }) {
  const { DatePicker } = useServices();
  const { locale } = useFormatter();
  const theme = useTheme();

  function selectValue(value) {
    onSelect(value);
    onDismiss();
  }

  return (
    <DatePicker
      uses24HourClock={locale.uses24HourClock}
      colorScheme={theme.dark ? 'dark' : 'light'}
      accentColor={theme.palette.primary}
      onConfirm={selectValue}
      onCancel={onDismiss}
      renderDialog={(picker, confirmSelection) => (
        <Dialog
          title={title}
          action={{ label: 'Done', onPress: confirmSelection }}
          list={<ScrollView style={styles.picker}>{picker}</ScrollView>}
          onDismiss={onDismiss}
        />
      )}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0 },
});
