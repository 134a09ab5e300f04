import { screen } from '@testing-library/react-native';
import { createEntry } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';
import { createSlot } from '../../../test/timetable';

const RECORDS = {
  entries: [
    createEntry('2027-01-14 08:00', '09:00', { className: '9b German' }),
    createEntry('2027-01-13 08:00', '09:00', { className: '10a' }),
  ],
  timetableSlots: [createSlot(1, '08:00-08:45', { className: '9b German' })],
};

async function openClass(name) {
  await renderApp({ records: RECORDS });
  await press('Settings', 'tab');
  await press('Classes');
  await press(name);
}

function listClassLabels() {
  return screen
    .getAllByRole('button', { name: /, \d entr/ })
    .map((row) => row.props.accessibilityLabel);
}

it('renames a class', async () => {
  await openClass(/^9b German/);

  await fillField('Name', '9b Deutsch');
  await press('Save');

  expect(listClassLabels()).toEqual(['9b Deutsch, 1 entry · 1 slot', '10a, 1 entry']);
});

it('merges a class into another, and undoes that', async () => {
  await openClass(/^10a/);

  await press('9b German', 'checkbox');
  await press('Merge');
  expect(listClassLabels()).toEqual(['9b German, 2 entries · 1 slot']);

  await press('Undo');
  expect(listClassLabels()).toHaveLength(2);
});

it.each([' ', 'x'.repeat(41)])('blocks Save for the name "%s"', async (name) => {
  await openClass(/^10a/);

  await fillField('Name', name);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('gives a typed class its known spelling', async () => {
  await renderApp({ records: RECORDS });
  await press('Add time');

  await press('Marking', 'radio');
  await fillField('Class', '9B german ');
  await press('Save');

  expect(screen.getByText('Marking · 9b German')).toBeOnTheScreen();
});

it('removes the class of an entry', async () => {
  await renderApp({ records: RECORDS });
  await press(/^School · 9b German, 08:00/);

  await press('9b German', 'checkbox');
  await press('Save');

  expect(screen.getByRole('button', { name: /^School, 08:00/ })).toBeOnTheScreen();
});

it('sets the class of the running timer in one tap', async () => {
  await renderApp({
    records: { entries: [...RECORDS.entries, createEntry('2027-01-14 16:00', null)] },
  });

  await press('10a', 'checkbox');

  expect(screen.getByRole('checkbox', { name: '10a' })).toBeChecked();
  expect(
    screen.getByRole('button', { name: /^Edit the running timer: School · 10a/ }),
  ).toBeOnTheScreen();
});

it('displays nothing about classes on Today to a teacher who uses none', async () => {
  await renderApp({ records: { entries: [createEntry('2027-01-14 16:00', null)] } });

  expect(screen.queryByText(/class/i)).toBeNull();
});
