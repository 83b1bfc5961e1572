import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/services/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function createPicker(onSelect = jest.fn()) {
  return (
    <DatePicker value="2026-03-05" onSelect={onSelect} onDismiss={jest.fn()} />
  );
}

function getNativeProps() {
  return Platform.OS === 'ios'
    ? jest.mocked(DateTimePicker).mock.lastCall![0]
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens at local noon on the given date', () => {
  render(createPicker());

  expect(getNativeProps().value).toEqual(new Date(2026, 2, 5, 12));
});

test.each([0, 23])('reports the local date of a selection at %d:30', hour => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));

  getNativeProps().onValueChange?.(EVENT, new Date(2025, 11, 31, hour, 30));

  expect(onSelect.mock.calls).toEqual([['2025-12-31']]);
});

test('uses a new callback without reopening the dialog', () => {
  const onSelect = jest.fn();
  const { rerender } = render(createPicker());

  rerender(createPicker(onSelect));
  getNativeProps().onValueChange?.(EVENT, new Date(2026, 2, 6));

  expect(onSelect).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
});
