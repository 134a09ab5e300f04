import { screen } from '@testing-library/react-native';
import { CATEGORIES, CATEGORY_IDS, createAbsence, createEntry } from '../../../test/records';
import { advanceTime, press, renderApp } from '../../../test/renderApp';
import { createSchoolDay } from '../../../test/timetable';
import * as appText from '../../components/ui/AppText';
import { isRunning } from '../../domain/entries/timeEntry';
import { listAllEntries } from '../../store/entryIndex';

const RUNNING_SCHOOL = { records: { entries: [createEntry('2027-01-14 16:00', null)] } };

it('displays the empty state while nothing is recorded', async () => {
  await renderApp();

  expect(screen.getByText('No time recorded yet — tap a category to start.')).toBeOnTheScreen();
});

it('acceptance 2: switches timers and leaves exactly one running', async () => {
  const { store } = await renderApp(RUNNING_SCHOOL);

  await press('Start Marking');

  expect(screen.getByRole('button', { name: /^School, 16:00–16:42/ })).toBeOnTheScreen();
  expect(listAllEntries(store.getState().entries).filter(isRunning)).toMatchObject([
    { categoryId: CATEGORY_IDS.marking },
  ]);
});

it.each(['Stop', 'Stop School'])('ends the timer on "%s"', async (name) => {
  await renderApp(RUNNING_SCHOOL);

  await press(name);

  expect(screen.getByText('No timer running')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^School, 16:00–16:42/ })).toBeOnTheScreen();
});

it.each(['Stop', 'Start Marking'])('resumes the timer on Undo after "%s"', async (name) => {
  await renderApp(RUNNING_SCHOOL);
  await press(name);

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Stop School' })).toBeOnTheScreen();
  expect(screen.getByText('0:42:00')).toBeOnTheScreen();
});

it('hides Undo when a sheet opens', async () => {
  await renderApp(RUNNING_SCHOOL);
  await press('Stop');

  await press('Add time');

  expect(screen.queryByText('School stopped')).not.toBeOnTheScreen();
});

it('keeps the timer running across a restart', async () => {
  const { storage } = await renderApp({ now: '2027-01-14 14:00' });
  await press('Start School');
  await screen.unmount();

  await renderApp({ storage, now: '2027-01-14 16:00' });

  expect(screen.getByText('2:00:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Today, 2 hours,/ })).toBeOnTheScreen();
});

it('moves to the new date at midnight', async () => {
  const entries = [createEntry('2027-01-14 23:00', null)];
  await renderApp({ records: { entries }, now: '2027-01-14 23:59:58' });

  await advanceTime(62_000);

  expect(screen.getByText(/^Friday,? 15 January$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Today, 1 minute,/ })).toBeOnTheScreen();
});

it('renders only the digits on a tick of one second', async () => {
  const textSpy = jest.spyOn(appText, 'AppText');
  await renderApp(RUNNING_SCHOOL);
  // The other tabs render shortly after the launch.
  await advanceTime(5000);
  textSpy.mockClear();

  await advanceTime(1000);

  expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual(['0:42:06']);
  textSpy.mockRestore();
});

it('keeps a timer on screen with an error when its write fails', async () => {
  const { storage } = await renderApp();
  storage.isFull = true;

  await press('Start School');

  expect(screen.getByRole('button', { name: 'Stop School' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
});

it('stores the timer on a retry after a failed write', async () => {
  const { storage } = await renderApp();
  storage.isFull = true;
  await press('Start School');
  storage.isFull = false;

  await press('Try again');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(storage.writtenKeys).toContain('afterbell/entries/2027-01');
});

it('warns about a timer that has run for over 12 hours', async () => {
  await renderApp({ records: { entries: [createEntry('2027-01-14 04:00', null)] } });

  expect(screen.getByText('Did you forget?')).toBeOnTheScreen();
});

it('opens the editor on stopping a timer that ran for over 12 hours', async () => {
  await renderApp({ records: { entries: [createEntry('2027-01-14 04:00', null)] } });

  await press('Stop');

  expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeOnTheScreen();
});

it('warns about an entry over 24 hours, regardless of its age', async () => {
  await renderApp({ records: { entries: [createEntry('2026-10-01 08:00', '2026-10-03 08:00')] } });

  expect(screen.getByText(/School from 1 Oct is longer than 24 hours/)).toBeOnTheScreen();
});

it('shows that today is an absence', async () => {
  await renderApp({ records: { absences: [createAbsence('sick', '2027-01-14')] } });

  expect(screen.getByText('Sick · 8:00 credited')).toBeOnTheScreen();
});

it('links to the categories when none is on quick-start', async () => {
  const categories = CATEGORIES.map((category) => ({ ...category, quickStart: false }));
  await renderApp({ records: { categories } });

  expect(screen.getByRole('button', { name: 'Choose categories' })).toBeOnTheScreen();
});

it('displays where the minutes of an overlap count', async () => {
  const entries = [
    createEntry('2027-01-14 07:45', '13:10'),
    createEntry('2027-01-14 12:00', '14:00', { categoryId: CATEGORY_IDS.marking }),
  ];
  await renderApp({ records: { entries } });

  expect(screen.getByRole('button', { name: /^School, 07:45–13:10/ })).toHaveTextContent(
    /1:10 counts under Marking.*4:15/,
  );
});

it('confirms the waiting slots in the top card', async () => {
  await renderApp({ records: { timetableSlots: createSchoolDay(4) } });
  expect(screen.getByText('5:50 from your timetable')).toBeOnTheScreen();

  await press('Confirm all');

  expect(screen.getByRole('button', { name: /^Today, 5 hours 50 minutes/ })).toBeOnTheScreen();
  expect(screen.queryByText('0:00:00')).toBeNull();
});

it('opens the day to choose the slots after a half-day absence', async () => {
  const absences = [createAbsence('sick', '2027-01-14', { halfDay: true })];
  await renderApp({ records: { absences, timetableSlots: createSchoolDay(4) } });

  await press('Choose');

  expect(screen.getByText(/You were away for half of this day/)).toBeOnTheScreen();
});
