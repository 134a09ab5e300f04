import { screen } from '@testing-library/react-native';
import { createAbsence } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';

async function openPublicHolidays(options = {}) {
  const app = await renderApp(options);
  await press(/^Add public holidays/);
  return app;
}

function listStartDates(store) {
  return store
    .getState()
    .absences.map(({ startDate }) => startDate)
    .sort();
}

it("suggests the device's country", async () => {
  await openPublicHolidays();

  expect(screen.getByRole('button', { name: 'Country, United Kingdom' })).toBeOnTheScreen();
});

it('links to the licence of the data', async () => {
  await openPublicHolidays();

  expect(screen.getByRole('link', { name: 'CC BY-SA 4.0' })).toBeOnTheScreen();
});

it('previews the days of a country that is selected by search', async () => {
  await openPublicHolidays();
  await press(/^Country/);

  await fillField('Search', ' AUSTRIA');
  await press('Austria', 'radio');

  expect(screen.getByRole('checkbox', { name: /^National Holiday, Mon,? 26 Oct/ })).toBeChecked();
});

it('finds a country by its own name', async () => {
  await openPublicHolidays();
  await press(/^Country/);

  await fillField('Search', 'osterreich');

  expect(screen.getByRole('radio', { name: 'Austria' })).toBeOnTheScreen();
});

it('reopens with the last country and region after a restart', async () => {
  const { storage } = await openPublicHolidays();
  await press(/^Country/);
  await fillField('Search', 'Germany');
  await press('Germany', 'radio');
  await press(/^Region/);
  await press('Berlin', 'radio');
  await press(/^Add \d/);
  await screen.unmount();

  await openPublicHolidays({ storage });

  expect(screen.getByRole('button', { name: 'Region, Berlin' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('returns to the preview when the list of regions is closed', async () => {
  await openPublicHolidays();
  await press(/^Region/);

  await press('Close');

  expect(screen.getByRole('button', { name: 'Region, Choose' })).toBeOnTheScreen();
});

it('omits a day that is unselected', async () => {
  const { store } = await openPublicHolidays();

  await press(/^Good Friday/, 'checkbox');
  await press('Add 7');

  expect(listStartDates(store)).toEqual([
    ...['2026-12-25', '2026-12-26', '2026-12-28', '2027-01-01'],
    ...['2027-03-29', '2027-05-03', '2027-05-31'],
  ]);
});

it('does not duplicate a day that is already stored', async () => {
  const absences = [createAbsence('publicHoliday', '2026-12-25')];
  const { store } = await openPublicHolidays({ records: { absences } });

  await press('Add 7');

  expect(listStartDates(store)).toEqual([
    ...['2026-12-25', '2026-12-26', '2026-12-28', '2027-01-01'],
    ...['2027-03-26', '2027-03-29', '2027-05-03', '2027-05-31'],
  ]);
});

it('removes the added days on Undo', async () => {
  const { store } = await openPublicHolidays();
  await press('Add 8');

  await press('Undo');

  expect(store.getState().absences).toEqual([]);
});
