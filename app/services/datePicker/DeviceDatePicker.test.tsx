import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openNativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
const getNativeProps = () => openNativePicker.mock.lastCall[0];

function createPicker(onChange = jest.fn()) {
  return (
    <DeviceDatePicker value="1975-03-02" language="tr" colorScheme="dark" onChange={onChange} />
  );
}

beforeEach(() => jest.clearAllMocks());

test('opens at local noon of the value', () => {
  render(createPicker());
  expect(getNativeProps().value).toEqual(new Date(1975, 2, 2, 12));
});

test('reports the local calendar date that was picked', () => {
  const onChange = jest.fn();
  render(createPicker(onChange));
  getNativeProps().onValueChange({}, new Date(1974, 0, 6, 12));
  expect(onChange).toHaveBeenCalledWith('1974-01-06');
});

if (Platform.OS === 'android') {
  test('a render does not reopen the dialog', () => {
    render(createPicker());
    screen.rerender(createPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test('the inline calendar follows the language and the theme', () => {
    render(createPicker());
    expect(getNativeProps()).toMatchObject({
      display: 'inline',
      locale: 'tr-TR',
      themeVariant: 'dark',
    });
  });
}
