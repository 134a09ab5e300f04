import { screen } from '@testing-library/react-native';
import { CATEGORY_IDS, createEntry, createSchedule } from '../../../test/records';
import { press, renderApp, setSwitch } from '../../../test/renderApp';
import { omitDeleted } from '../../domain/records/records';
import { listAllEntries } from '../../store/entryIndex';

const TOGGL_TEXT = [
  'Project,Description,Start date,Start time,End date,End time,Duration,Tags',
  'Lessons,Fractions,2027-01-07,08:00:00,2027-01-07,14:00:00,06:00:00,7a',
  'Trip,,2027-01-08,08:00:00,2027-01-08,19:00:00,11:00:00,',
  'Trip,,2027-01-11,08:00:00,2027-01-11,09:00:00,01:00:00,',
  'Trip,,2027-01-12,08:00:00,,,,',
].join('\n');

const toPickedFile = (text: string) => ({ status: 'picked', fileName: 'hours.csv', text });

async function chooseFile(pickResult = toPickedFile(TOGGL_TEXT)) {
  const app = await renderApp({
    records: {
      workSchedules: [createSchedule({ validFromDate: '2027-01-11' })],
      entries: [createEntry('2027-01-11 08:00', '09:00')],
    },
  });
  app.services.files.pickTextFile.mockResolvedValue(pickResult);
  await press('Settings', 'tab');
  await press('Backup and import');
  await press(/^Import hours/);
  await press('Choose a file');
  const listImported = () =>
    omitDeleted(listAllEntries(app.store.getState().entries)).filter(
      ({ source }) => source === 'import',
    );
  return { ...app, listImported };
}

it('previews the format, period, total and row counts without storing anything', async () => {
  const { listImported } = await chooseFile();

  expect(screen.getByText('Toggl Track export')).toBeOnTheScreen();
  expect(screen.getByText('7 Jan – 8 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('17:00')).toBeOnTheScreen();
  for (const name of ['New, 2', 'Already here, 1', 'Skipped, 1']) {
    expect(screen.getByRole('group', { name })).toBeOnTheScreen();
  }
  expect(listImported()).toEqual([]);
});

it('imports with the selected category, class column and tracking start', async () => {
  const { store, listImported } = await chooseFile();

  await press(/^Lessons, New category/);
  await press('School', 'radio');
  await press('Class, No class');
  await press('Tags', 'radio');
  expect(screen.getByText('Balance −23:00 becomes −22:00')).toBeOnTheScreen();
  await setSwitch('Count from 7 Jan 2027', true);
  await press('Import 2 entries');

  const { categories, workSchedules } = store.getState();
  expect(listImported()).toMatchObject([
    { categoryId: CATEGORY_IDS.school, className: '7a' },
    { categoryId: categories[6].id },
  ]);
  expect(workSchedules).toMatchObject([{ validFromDate: '2027-01-07' }]);
  expect(screen.queryByText('Importing your hours…')).toBeNull();
});

it('refuses a file that would add 201 categories', async () => {
  const rows = Array.from({ length: 201 }, (_, index) => `2027-01-07,0:05,Essay ${index}`);

  await chooseFile(toPickedFile(['Date,Duration,Category', ...rows].join('\n')));

  expect(screen.getByText(/^This would add 201 categories/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 201 entries' })).toBeDisabled();
});

it('undoes the import from the toast', async () => {
  const { listImported } = await chooseFile();
  await press('Import 2 entries');

  await press('Undo');

  expect(listImported()).toEqual([]);
});

it('undoes an earlier import, including an entry that was edited since', async () => {
  const { listImported, services } = await chooseFile();
  await press('Import 2 entries');
  await press('Reports', 'tab');
  await press('Find entries');
  await press(/Fractions/);
  await press('Marking', 'radio');
  await press('Save');
  await press('Settings', 'tab');
  await press(/^Import hours/);
  services.dialogs.requestConfirmation.mockResolvedValue(true);

  await press('Undo the import of hours.csv');

  expect(listImported()).toEqual([]);
  expect(screen.queryByText('Earlier imports')).toBeNull();
});

it('offers nothing on a second import of the file', async () => {
  await chooseFile();
  await press('Import 2 entries');

  await press(/^Import hours/);
  await press('Choose a file');

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

it('lists each skipped row with its line and reason', async () => {
  await chooseFile();

  await press(/^1 row was skipped/);

  expect(screen.getByText('Line 5')).toBeOnTheScreen();
  expect(screen.getByText('No end or duration')).toBeOnTheScreen();
});

it('imports a row without clock times on a recorded date only on request', async () => {
  const { listImported } = await chooseFile(toPickedFile('Date,Hours\n2027-01-11,2'));
  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();

  await setSwitch('Add to days already recorded', true);
  await press('Import 1 entry');

  expect(listImported()).toMatchObject([{ hasNoClockTimes: true }]);
});

it('adds the note of a row that is already there', async () => {
  const { store } = await chooseFile(toPickedFile('Date,Start,End,Note\n2027-01-11,8:00,9:00,Zoo'));

  await press('Add 1 note');

  expect(screen.getByText('1 note added')).toBeOnTheScreen();
  expect(listAllEntries(store.getState().entries)).toMatchObject([{ note: 'Zoo' }]);
});

it('deducts a break column unless that is switched off', async () => {
  await chooseFile(toPickedFile('Date,Start,End,Break\n2027-01-12,8:00,16:15,0:30'));
  expect(screen.getByText('7:45')).toBeOnTheScreen();

  await setSwitch('Deduct breaks', false);

  expect(screen.getByText('8:15')).toBeOnTheScreen();
});

it('prompts for unknown columns and then for the date order', async () => {
  await chooseFile(toPickedFile('Jour;Heures\n05/10/2026;1,5'));
  expect(screen.getByRole('button', { name: 'Show preview' })).toBeDisabled();

  await press('Jour, Not imported, 05/10/2026');
  await press('Date', 'radio');
  await press(/^Heures/);
  await press('Hours', 'radio');
  await press('Show preview');
  await press('5 Oct 2026');

  expect(screen.getByText('05/10/2026 is 5 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});

it.each([
  [{ status: 'notUtf8', fileName: 'hours.xlsx' }, /workbook.*“CSV UTF-8”/],
  [{ status: 'notUtf8', fileName: 'hours.csv' }, /garbled.*“CSV UTF-8”/],
  [{ status: 'tooLarge', fileName: 'hours.csv' }, /larger than 20 MB/],
  [toPickedFile(''), /no rows/],
])('rejects %j', async (pickResult, message) => {
  await chooseFile(pickResult);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});
