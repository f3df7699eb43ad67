import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import AndroidDatePicker from 'services/device/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'time',
  value: '09:30',
  uses24HourClock: true,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

beforeEach(() => {
  jest.clearAllMocks();
  // The native dialog reports a programmatic dismissal through onDismiss too.
  DateTimePickerAndroid.dismiss.mockImplementation(async () => getDialogOptions().onDismiss());
  render(<AndroidDatePicker {...props} />);
});

test('opens the system dialog at the given time, in the given clock format', () => {
  const { mode, value, is24Hour } = getDialogOptions();
  expect([mode, value.getHours(), value.getMinutes(), is24Hour]).toEqual(['time', 9, 30, true]);
});

test('confirms the selection as a string', () => {
  getDialogOptions().onValueChange({}, new Date(2026, 0, 1, 17, 45));
  expect(props.onConfirm).toHaveBeenCalledWith('17:45');
});

test.each(['onDismiss', 'onError'])('cancels on %s', (callbackName) => {
  getDialogOptions()[callbackName]();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog on a re-render', () => {
  screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the onConfirm of the latest render', () => {
  const latestOnConfirm = jest.fn();
  screen.rerender(<AndroidDatePicker {...props} onConfirm={latestOnConfirm} />);
  getDialogOptions().onValueChange({}, new Date(2026, 0, 1, 17, 45));
  expect(latestOnConfirm).toHaveBeenCalledWith('17:45');
});

test('dismisses the dialog on unmount without calling onCancel', () => {
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onCancel).not.toHaveBeenCalled();
});

test('cancels when the app goes to the background', () => {
  emitAppState('background');
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('retries a failed dismissal when the app returns', () => {
  DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error('The activity is stopped'));
  emitAppState('background');
  emitAppState('active');
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
