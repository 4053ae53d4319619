import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/lib/device/native/DateTimePicker';
import type { DateTimePickerProps } from '@/lib/device/types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function renderPicker(mode: DateTimePickerProps['mode'], value: string) {
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(
    <DateTimePicker
      mode={mode}
      value={value}
      accessibilityLabel="Fecha"
      colorScheme="light"
      accentColor="green"
      {...callbacks}
    />,
  );
  const nativePicker = (isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker) as jest.Mock;
  return { ...callbacks, nativeProps: nativePicker.mock.lastCall[0] };
}

it("opens on the given day in the phone's time zone", () => {
  expect(renderPicker('date', '2027-03-01').nativeProps.value).toEqual(new Date(2027, 2, 1));
});

it.each([
  ['date', '2027-03-01', '2027-03-31'],
  ['time', '09:00', '19:30'],
] as const)('reports the chosen %s as wall-clock text', (mode, value, expectedValue) => {
  const { nativeProps, onChange } = renderPicker(mode, value);

  nativeProps.onValueChange({}, new Date(2027, 2, 31, 19, 30));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('closes after a choice only when it is a dialog', () => {
  const { nativeProps, onDismiss } = renderPicker('date', '2027-03-01');

  nativeProps.onValueChange({}, new Date(2027, 2, 31));

  expect(onDismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
