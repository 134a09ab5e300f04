import { screen } from '@testing-library/react-native';
import { createEntry, parseTimestamp } from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';
import { listAllEntries } from '../../store/entryIndex';

const TRIP = createEntry('2027-01-14 08:00', '16:00', {
  place: 'other',
  className: '9b',
  note: 'Trip',
});

async function openTrip() {
  const { store } = await renderApp({ records: { entries: [TRIP] } });
  await press(/^School.*08:00–16:00/);
  return {
    store,
    listEntries: () => listAllEntries(store.getState().entries).filter((entry) => !entry.deleted),
  };
}

async function copyToWeekdays() {
  await press('Copy to days…');
  await press('Monday to Friday');
  await press('Save');
}

it('starts a new timer with the entry’s details, and leaves the entry unchanged', async () => {
  const { store } = await openTrip();

  await press(/^Start again/);

  expect(store.getState().entries.running).toMatchObject({
    start: parseTimestamp('2027-01-14 16:42'),
    place: 'other',
    className: '9b',
    note: 'Trip',
  });
  expect(store.findRecord('entries', TRIP.id)).toEqual(TRIP);
  expect(screen.getByRole('button', { name: 'Stop School' })).toBeOnTheScreen();
});

it('copies the entry to a chosen day of another week', async () => {
  const { listEntries } = await openTrip();
  await press('Copy to days…');
  await press('Previous week');

  await press(/^Tue,? 5 Jan/, 'checkbox');
  await press('Save');

  expect(listEntries()).toContainEqual(
    expect.objectContaining({
      start: parseTimestamp('2027-01-05 08:00'),
      end: parseTimestamp('2027-01-05 16:00'),
      className: '9b',
      note: 'Trip',
    }),
  );
});

it('adds nothing when the entry is copied twice', async () => {
  const { listEntries } = await openTrip();
  await copyToWeekdays();
  await press(/^School.*08:00–16:00/);

  await copyToWeekdays();

  expect(listEntries()).toHaveLength(5);
});

it('removes only the copies on Undo', async () => {
  const { listEntries } = await openTrip();
  await copyToWeekdays();

  await press('Undo');

  expect(listEntries()).toMatchObject([{ id: TRIP.id }]);
});
