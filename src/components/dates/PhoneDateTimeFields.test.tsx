import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LocaleProvider } from '../../locales/LocaleProvider';
import { PhoneDateField, PhoneTimeField } from './PhoneDateTimeFields';

// Only the native modules are replaced. The library's JavaScript runs on both platforms.
const mockOpenDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

async function renderField(Field, value) {
  const onChange = jest.fn();
  await render(<Field accessibilityLabel="Start" value={value} onChange={onChange} />, {
    wrapper: LocaleProvider,
  });
  return onChange;
}

/** Picks `date` in the native picker, and returns the picker's initial value and time zone. */
async function pickDate(date) {
  const field = screen.getByLabelText('Start');
  const timestamp = date.getTime();
  if (Platform.OS === 'ios') {
    await fireEvent(field, 'change', { nativeEvent: { timestamp } });
    return { value: new Date(field.props.date), timeZoneName: field.props.timeZoneName };
  }
  mockOpenDialog.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await fireEvent.press(field);
  const [{ value, timeZoneName }] = mockOpenDialog.mock.lastCall;
  return { value: new Date(value), timeZoneName };
}

it('opens the date picker on the current value, in UTC', async () => {
  await renderField(PhoneDateField, '2027-01-14');

  const picker = await pickDate(new Date());

  expect(picker).toEqual({ value: new Date('2027-01-14T00:00Z'), timeZoneName: 'UTC' });
});

it('reports the UTC date of a pick just before midnight', async () => {
  const onChange = await renderField(PhoneDateField, '2027-01-14');

  await pickDate(new Date('2027-03-28T23:55Z'));

  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
});

it('opens the time picker on the current value, in UTC', async () => {
  await renderField(PhoneTimeField, 150);

  const picker = await pickDate(new Date());

  expect(picker).toEqual({ value: new Date('2024-01-10T02:30Z'), timeZoneName: 'UTC' });
});

it('reports a picked time as the minute of the day', async () => {
  const onChange = await renderField(PhoneTimeField, 480);

  await pickDate(new Date('2024-01-10T14:30Z'));

  expect(onChange.mock.calls).toEqual([[870]]);
});
