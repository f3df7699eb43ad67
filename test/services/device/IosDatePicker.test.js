import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, View } from 'react-native';

import IosDatePicker from 'services/device/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View: HostView } = require('react-native');
  return function MockDateTimePicker(props) {
    return <HostView testID="picker" {...props} />;
  };
});

function renderPicker(props) {
  const onConfirm = jest.fn();
  const renderDialog = (pickerElement, confirmSelection) => (
    <View>
      {pickerElement}
      <Button title="Done" onPress={confirmSelection} />
    </View>
  );
  render(<IosDatePicker onConfirm={onConfirm} renderDialog={renderDialog} {...props} />);
  return onConfirm;
}

const selectDate = (date) => fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
const pressDone = () => fireEvent.press(screen.getByRole('button'));

test('confirms the initial value when nothing was selected', () => {
  const onConfirm = renderPicker({ mode: 'date', value: '2026-03-05' });
  pressDone();
  expect(onConfirm).toHaveBeenCalledWith('2026-03-05');
});

test.each([
  ['date', '2026-03-05', '2026-02-27'],
  ['time', '09:00', '17:45'],
])('confirms only the last selected %s', (mode, value, expectedValue) => {
  const onConfirm = renderPicker({ mode, value });
  selectDate(new Date(2026, 1, 26, 16, 30));
  selectDate(new Date(2026, 1, 27, 17, 45));
  pressDone();
  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});
