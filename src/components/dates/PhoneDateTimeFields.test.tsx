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

/** Picks `date` in the native picker, and returns the date that the picker showed initially. */
async function pickDate(date) {
  const field = screen.getByLabelText('Start');
  const timestamp = date.getTime();
  if (Platform.OS === 'ios') {
    await fireEvent(field, 'change', { nativeEvent: { timestamp } });
    return new Date(field.props.date);
  }
  mockOpenDialog.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await fireEvent.press(field);
  return new Date(mockOpenDialog.mock.lastCall[0].value);
}

it('opens the date picker on the current value', async () => {
  await renderField(PhoneDateField, '2027-01-14');

  const initialDate = await pickDate(new Date());

  expect(initialDate.toDateString()).toBe('Thu Jan 14 2027');
});

it('reports the local date of a pick just after midnight', async () => {
  const onChange = await renderField(PhoneDateField, '2027-01-14');

  await pickDate(new Date(2027, 2, 28, 0, 5));

  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
});

it('opens the time picker on the current value', async () => {
  await renderField(PhoneTimeField, 150);

  const initialDate = await pickDate(new Date());

  expect(initialDate.toTimeString()).toMatch(/^02:30/);
});

it('reports a picked time as the minute of the day', async () => {
  const onChange = await renderField(PhoneTimeField, 480);

  await pickDate(new Date(2024, 0, 10, 14, 30));

  expect(onChange.mock.calls).toEqual([[870]]);
});
