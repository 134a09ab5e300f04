import { act, screen } from '@testing-library/react-native';
import { parseValidBackup } from '../../../test/backups';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createEntry } from '../../../test/records';
import { advanceTime, press, renderApp } from '../../../test/renderApp';
import { createSeededStore } from '../../../test/stores';
import { savePreferences } from '../../store/actions/settingsActions';

const ENTRY = createEntry('2027-01-14 08:00', '13:00');

function hangWrites(storage) {
  storage.writeValue = () => new Promise(() => {});
}

it('displays progress during a large write', async () => {
  const { store, storage } = await renderApp();
  const entries = Array.from({ length: 21 }, (_, index) => ({ ...ENTRY, id: `${index}` }));
  hangWrites(storage);

  await act(() => void store.mergeRecords({ entries }));

  expect(
    screen.getByRole('progressbar', { name: 'Saving… Keep Afterbell open.' }),
  ).toBeOnTheScreen();
});

it('displays "Not saved yet" within 5 seconds of a hung write, and backs up the change', async () => {
  const { storage, services } = await renderApp();
  hangWrites(storage);
  await press(/Marking/);
  await advanceTime(5000);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved yet/);

  await press('Back up now');

  const [{ text }] = services.files.shareTextFile.mock.lastCall;
  expect(parseValidBackup(text).records.entries).toHaveLength(1);
});

it('restores the automatic backup on request when the storage opens empty', async () => {
  const { backupDirectory } = (await renderApp({ records: { entries: [ENTRY] } })).services;
  await advanceTime(2000);
  await screen.unmount();
  const { store } = await renderApp({
    storage: createMemoryStorage(),
    now: '2027-01-18 08:00',
    services: { backupDirectory },
  });
  await advanceTime(2000);
  expect(screen.getByText(/has a copy from 14 Jan 2027/)).toBeOnTheScreen();
  expect(store.findRecord('entries', ENTRY.id)).toBeUndefined();

  await press('Bring it back');
  await press('14 Jan 2027, From before this device lost data');
  await press('Restore');

  expect(store.findRecord('entries', ENTRY.id)).toEqual(ENTRY);
});

it('deletes the backup from before a data loss on request, and keeps the current one', async () => {
  const { services } = await renderApp();
  await services.backupDirectory.writeFile('2026-03-02_lost-series.json', ['{}']);
  jest.mocked(services.dialogs.requestConfirmation).mockResolvedValue(true);
  await advanceTime(2000);
  await press('Settings', 'tab');
  await press('Backup and import');
  await press('Restore from a backup');

  await press('Delete the old copy');

  expect(screen.queryByText('From before this device lost data')).toBeNull();
  expect(await services.backupDirectory.listFileNames()).toEqual([
    expect.stringMatching(/^2027-01-14_/),
  ]);
});

it('writes the next automatic backup when the app stays open past midnight', async () => {
  const { services } = await renderApp({ now: '2027-01-14 23:59' });
  await advanceTime(60_000);

  await advanceTime(2000);

  expect(await services.backupDirectory.listFileNames()).toEqual([
    expect.stringMatching(/^2027-01-15_/),
  ]);
});

it('follows the dark setting on the recovery screen', async () => {
  const { store, storage } = await createSeededStore();
  await savePreferences(store, { appearance: 'dark' });
  storage.values.set('afterbell/entries/2026-11', '{');

  await renderApp({ storage });

  expect(screen.getByText('Your data could not be opened')).toHaveStyle({ color: '#FFFFFF' });
});

it.each([
  ['saved', 'Save backup to a folder, Last saved: 14 Jan 2027'],
  ['cancelled', 'Save backup to a folder'],
])('dates a backup to a directory by the result "%s"', async (result, expectedName) => {
  const files = { saveTextFile: jest.fn().mockResolvedValue(result) };
  await renderApp({ services: { files } });
  await press('Settings', 'tab');
  await press('Backup and import');

  await press('Save backup to a folder');

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
