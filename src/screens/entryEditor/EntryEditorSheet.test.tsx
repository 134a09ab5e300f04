import { act, screen } from '@testing-library/react-native';
import { createEntry, parseMoment, parseTimestamp } from '../../../test/records';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import { stopTimer } from '../../store/actions/timerActions';
import { listAllEntries } from '../../store/entryIndex';

const MORNING_AT_SCHOOL = { records: { entries: [createEntry('2027-01-14 08:00', '13:20')] } };
const RUNNING_SCHOOL = { records: { entries: [createEntry('2027-01-14 16:00', null)] } };

async function openAddTime(start, end) {
  await press('Add time');
  await fillField('Start', start);
  await fillField('End', end);
}

it('acceptance 3: adds missed time and shows it on Week', async () => {
  await renderApp();
  await openAddTime('14:00', '15:30');
  await press('Parent meetings', 'radio');
  await press('Home', 'radio');

  await press('Save');
  await press('Week', 'tab');

  expect(screen.getByRole('button', { name: /^Thursday,? 14 January/ })).toHaveTextContent(/1:30/);
});

it('acceptance 4: blocks Save with an inline error when the end is before the start', async () => {
  await renderApp();

  await openAddTime('15:30', '14:00');

  expect(screen.getByRole('alert')).toHaveTextContent('The end must be later than the start.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('acceptance 5: deletes an entry after confirmation', async () => {
  const { services } = await renderApp(MORNING_AT_SCHOOL);
  await press(/^School, 08:00–13:20/);

  await press('Delete entry');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: /^Today, 0 minutes/ })).toHaveTextContent(/0:00/);
});

it('acceptance 11: splits 23:00–01:00 over two dates on Week', async () => {
  await renderApp();
  await openAddTime('23:00', '01:00');
  await fillField('Date', '2027-01-12');

  await press('Save');
  await press('Week', 'tab');

  expect(screen.getByRole('button', { name: /12 January, 1 hour,/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /13 January, 1 hour,/ })).toBeOnTheScreen();
});

it('keeps the entry when the deletion is not confirmed', async () => {
  const { services, storage } = await renderApp(MORNING_AT_SCHOOL);
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await press(/^School, 08:00–13:20/);

  await press('Delete entry');

  expect(storage.writtenKeys).not.toContain('afterbell/entries/2027-01');
});

it('opens one dialog on a double tap on Delete', async () => {
  const { services } = await renderApp(MORNING_AT_SCHOOL);
  services.dialogs.requestConfirmation.mockReturnValue(new Promise(() => {}));
  await press(/^School, 08:00–13:20/);

  await press('Delete entry');
  await press('Delete entry');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

it('adds one entry on a double tap on Save', async () => {
  const { store, storage } = await renderApp();
  await openAddTime('14:00', '15:30');
  storage.writeValue = () => new Promise(() => {});

  await press('Save');
  await press('Save');

  expect(listAllEntries(store.getState().entries)).toHaveLength(1);
});

it('sets the end from a typed duration', async () => {
  await renderApp();
  await openAddTime('14:00', '15:00');

  await fillField('Minutes', '45');

  expect(screen.getByLabelText('End')).toHaveDisplayValue('15:45');
});

it('blocks Save while the duration is invalid', async () => {
  await renderApp();
  await openAddTime('14:00', '15:00');

  await fillField('Hours', '90');

  expect(screen.getByRole('alert')).toHaveTextContent(/24 hours at most/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('warns about an overlap', async () => {
  await renderApp(MORNING_AT_SCHOOL);

  await openAddTime('13:00', '14:30');

  expect(screen.getByText(/Overlaps School.*0:20 will count once/)).toBeOnTheScreen();
});

it('marks the End row during an overlap', async () => {
  await renderApp(MORNING_AT_SCHOOL);

  await openAddTime('13:00', '14:30');

  expect(screen.getByText('Overlaps another entry')).toBeOnTheScreen();
});

it('counts the shared minutes once after "Save anyway"', async () => {
  await renderApp(MORNING_AT_SCHOOL);
  await openAddTime('13:00', '14:30');

  await press('Save anyway');

  expect(screen.getByRole('button', { name: /^Today, 6 hours 30 minutes/ })).toBeOnTheScreen();
});

it('keeps a note that is too long and displays its length', async () => {
  await renderApp();
  await press('Add time');

  await fillField('Note', 'x'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(/501 characters. Shorten it to 500/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('stays open when the user declines to discard changes', async () => {
  const { services } = await renderApp();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await press('Add time');
  await fillField('Note', 'Class trip');

  await press('Cancel');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Class trip');
});

it('closes without a prompt when nothing was changed', async () => {
  const { services } = await renderApp();
  await press('Add time');

  await press('Cancel');

  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
});

it('keeps the edit on screen when the write fails', async () => {
  const { storage } = await renderApp();
  await openAddTime('14:00', '15:30');
  storage.isFull = true;

  await press('Save');

  expect(screen.getByLabelText('End')).toHaveDisplayValue('15:30');
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
});

it('closes once a retry has stored the edit', async () => {
  const { storage } = await renderApp();
  await openAddTime('14:00', '15:30');
  storage.isFull = true;
  await press('Save');
  storage.isFull = false;

  await press('Try again');

  expect(screen.getByRole('button', { name: /^School, 14:00–15:30/ })).toBeOnTheScreen();
});

it('keeps the sheet above it open when a retry stores the edit', async () => {
  const entry = createEntry('2027-01-14 04:00', null);
  const { services, storage } = await renderApp({ records: { entries: [entry] } });
  await openAddTime('02:00', '03:00');
  storage.isFull = true;
  await press('Save');
  const [handleReminderPress] = services.notifications.subscribeToReminderPresses.mock.lastCall;
  await act(() => handleReminderPress(entry.id));
  storage.isFull = false;

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Running timer' })).toBeOnTheScreen();
});

it('moves the start of the running timer 20 minutes back', async () => {
  await renderApp(RUNNING_SCHOOL);
  await press(/^Edit the running timer/);

  await press('Start 20 minutes earlier');
  await press('Save');

  expect(screen.getByText('1:02:00')).toBeOnTheScreen();
});

it('ends the running timer at an earlier time', async () => {
  await renderApp(RUNNING_SCHOOL);
  await press(/^Edit the running timer/);

  await setSwitch('Still running', false);
  await fillField('End', '16:15');
  await press('Save');

  expect(screen.getByRole('button', { name: /^School, 16:00–16:15/ })).toBeOnTheScreen();
});

it('ends a timer that was forgotten yesterday on its start date', async () => {
  const entry = createEntry('2027-01-13 20:00', null);
  const { store } = await renderApp({ records: { entries: [entry] } });
  await press(/^Edit the running timer/);

  await press('Set the end');
  await fillField('End', '21:30');
  await press('Save');

  expect(store.findRecord('entries', entry.id).end).toBe(parseTimestamp('2027-01-13 21:30'));
});

it('does not restart a timer that was stopped while its editor was open', async () => {
  const { store } = await renderApp(RUNNING_SCHOOL);
  await press(/^Edit the running timer/);
  await fillField('Note', 'Corridor duty');
  await act(() => stopTimer(store, parseMoment('2027-01-14 16:42')).isStored);

  await press('Save');

  expect(screen.getByText('No timer running')).toBeOnTheScreen();
});
