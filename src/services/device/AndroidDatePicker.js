import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { formatPickerValue, parsePickerBounds, parsePickerValue } from './pickerValue';

/** Shows the system's date or time dialog for as long as it is mounted. */
export default function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock,
  onConfirm,
  onCancel,
}) {
  const getDialogOptions = useEffectEvent(() => ({
    mode,
    value: parsePickerValue(value, mode),
    ...parsePickerBounds({ minimumDate, maximumDate, mode }),
    is24Hour: uses24HourClock,
  }));
  const reportResult = useEffectEvent((date) =>
    date ? onConfirm(formatPickerValue(date, mode)) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;

    function settleDialog(date) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    function dismissDialog() {
      // Rejects while the activity is stopped. The next AppState change retries.
      DateTimePickerAndroid.dismiss(mode).catch(() => {});
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      onValueChange: (_event, date) => settleDialog(date),
      onDismiss: () => settleDialog(null),
      onError: () => settleDialog(null),
    });

    // A system dialog would draw above the lock screen when the app returns from the background.
    const subscription = AppState.addEventListener('change', dismissDialog);

    return () => {
      subscription.remove();
      if (!isOpen) return;
      isOpen = false;
      dismissDialog();
    };
  }, [mode]);

  return null;
}
