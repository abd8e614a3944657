import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './native-date-picker.tsx';
import { NativeTimePicker } from './native-time-picker.tsx';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { default: InlinePicker, DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');
const { getCalendars } = jest.requireMock('expo-localization');
const props = { accessibilityLabel: 'When', accentColor: 'teal', onChange: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    [false, '6:05 PM'],
    [true, '18:05'],
  ])('with uses24hourClock %s, shows %s', async (uses24hourClock, expected) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    await render(<NativeTimePicker {...props} value="18:05" />);

    expect(screen.getByRole('button', { name: 'When' })).toHaveTextContent(expected);
  });

  test('reports the time that is chosen in the dialog', async () => {
    await render(<NativeTimePicker {...props} value="18:05" />);

    await userEvent.press(screen.getByRole('button', { name: 'When' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2024, 0, 15, 7, 30));

    expect(props.onChange).toHaveBeenCalledWith('07:30');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('passes dates in local time to the inline control', async () => {
    await render(<NativeDatePicker {...props} value="2030-03-10" minimumDate="2030-03-01" />);

    expect(InlinePicker.mock.lastCall[0]).toMatchObject({
      value: new Date(2030, 2, 10),
      minimumDate: new Date(2030, 2, 1),
    });
  });

  test('reports the chosen date in local time', async () => {
    await render(<NativeDatePicker {...props} value="2030-03-10" />);

    InlinePicker.mock.lastCall[0].onValueChange({}, new Date(2030, 11, 31, 23, 59));

    expect(props.onChange).toHaveBeenCalledWith('2030-12-31');
  });
});
