import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { lightTheme } from '@/ui/theme';
import { NativeDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

function createPicker() {
  return (
    <NativeDatePicker
      {...lightTheme}
      mode="date"
      value={new Date(2026, 5, 15)}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
}

test('a re-render does not reopen the Android dialog', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
