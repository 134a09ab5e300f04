import { screen } from '@testing-library/react-native';
import { SCHOOL_CALENDAR } from '../../../test/calendars';
import { createAbsence } from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';
import { createSlot } from '../../../test/timetable';

it("sets up a year's public and school holidays in seven presses", async () => {
  const { services } = await renderApp();
  const file = { status: 'picked', fileName: 'holidays.ics', text: SCHOOL_CALENDAR };
  services.files.pickTextFile.mockResolvedValue(file);

  await press(/^Add public holidays/);
  await press(/^Region/);
  await press('England', 'radio');
  await press('Add 9');
  await press(/^Import school holidays/);
  await press('Choose a file');
  await press('Add 3');

  await press('Week', 'tab');
  await press('Absences');
  expect(screen.getByLabelText('Public holiday, 8 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Holiday, 21 days')).toBeOnTheScreen();
});

it.each([
  ['2028-07-31 08:00', 0],
  ['2028-08-01 08:00', 1],
])('at %s, has %i cards after a dismissal in September 2027', async (now, expectedCount) => {
  const { storage } = await renderApp({ now: '2027-09-06 08:00' });
  await press('Hide this card');
  await screen.unmount();

  await renderApp({ storage, now });

  expect(screen.queryAllByText('Set up your school year')).toHaveLength(expectedCount);
});

it('displays the number of entered days, and stays while they are few', async () => {
  const absences = [
    createAbsence('holiday', '2026-10-26', { endDate: '2026-10-27' }),
    createAbsence('publicHoliday', '2026-12-25'),
  ];

  await renderApp({ records: { absences, timetableSlots: [createSlot(1, '08:00-08:45')] } });

  expect(
    screen.getByRole('button', { name: 'Import school holidays, 2 workdays entered' }),
  ).toBeOnTheScreen();
});

it('is hidden when every step is done', async () => {
  const absences = [
    createAbsence('holiday', '2027-07-01', { endDate: '2027-07-31' }),
    createAbsence('publicHoliday', '2026-12-23', { endDate: '2026-12-25' }),
  ];

  await renderApp({ records: { absences, timetableSlots: [createSlot(1, '08:00-08:45')] } });

  expect(screen.queryByText('Set up your school year')).toBeNull();
});
