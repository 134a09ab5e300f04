import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';
import { createSeededStore } from '../../../test/stores';

const MONTH_KEY = 'afterbell/entries/2026-11';

async function renderWithMonth(text) {
  const { storage } = await createSeededStore();
  storage.values.set(MONTH_KEY, text);
  return renderApp({ storage });
}

it('displays the corrupt month and writes nothing', async () => {
  const { storage } = await renderWithMonth('{"version":1,"data":[{');

  expect(screen.getByText('Entries from November 2026')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});

it('displays the name of each other corrupt value', async () => {
  const { storage } = await createSeededStore();
  for (const name of ['budgets', 'journal']) storage.values.set(`afterbell/${name}`, '{');

  await renderApp({ storage });

  expect(screen.getByText('Budgets')).toBeOnTheScreen();
  expect(screen.getByText('Your last change')).toBeOnTheScreen();
});

it('prompts for an update when the data has a newer format', async () => {
  await renderWithMonth('{"version":3,"data":[]}');

  expect(screen.getByText('Saved by a newer version. Update Afterbell.')).toBeOnTheScreen();
});

it('exports the corrupt text unchanged', async () => {
  const { services } = await renderWithMonth('{"version":1,"data":[{');

  await press('Export raw data');

  const [{ text }] = services.files.shareTextFile.mock.lastCall;
  expect(JSON.parse(text)['entries/2026-11']).toBe('{"version":1,"data":[{');
});

it('opens the app when a retry can read the data', async () => {
  const { storage } = await renderWithMonth('');
  storage.values.set(MONTH_KEY, '{"version":1,"data":[]}');

  await press('Try again');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('displays an error when a retry fails too', async () => {
  await renderWithMonth('{');

  await press('Try again');

  expect(screen.getByRole('alert')).toHaveTextContent('Your data still could not be opened.');
});

describe('Delete damaged data', () => {
  async function openBackupScreen() {
    const app = await renderWithMonth('{');
    await press('Open the rest');
    await press('Settings', 'tab');
    await press('Backup and import');
    return app;
  }

  it('removes only the quarantined key, and then its row', async () => {
    const { storage } = await openBackupScreen();
    const previousKeys = await storage.listKeys();

    await press('Delete damaged data');

    expect(previousKeys.filter((key) => !storage.values.has(key))).toEqual([
      expect.stringContaining('afterbell/quarantine/entries/2026-11/'),
    ]);
    expect(screen.queryByText('Delete damaged data')).toBeNull();
  });

  it('removes nothing without confirmation', async () => {
    const { services, storage } = await openBackupScreen();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await press('Delete damaged data');

    expect([...storage.values.values()]).toContain('{');
  });

  it('displays an error when the removal fails', async () => {
    const { storage } = await openBackupScreen();
    storage.removeValues = jest.fn().mockRejectedValue(new Error('I/O error'));

    await press('Delete damaged data');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });
});

describe('Open the rest', () => {
  it('opens the app, where Settings still exports the corrupt text', async () => {
    const { services } = await renderWithMonth('{"version":1,"data":[{');

    await press('Open the rest');
    await press('Settings', 'tab');
    await press('Backup and import');
    await press(/^Export raw data/);

    const [{ text }] = services.files.shareTextFile.mock.lastCall;
    expect(Object.values(JSON.parse(text))).toContain('{"version":1,"data":[{');
  });

  it('writes nothing without confirmation', async () => {
    const { services, storage } = await renderWithMonth('{');
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await press('Open the rest');

    expect(storage.writtenKeys).toEqual([]);
  });

  it('displays the cause when the disk is full', async () => {
    const { storage } = await renderWithMonth('{');
    storage.isFull = true;

    await press('Open the rest');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up some storage/);
  });

  it('is not offered for a newer format', async () => {
    await renderWithMonth('{"version":3,"data":[]}');

    expect(screen.queryByRole('button', { name: 'Open the rest' })).not.toBeOnTheScreen();
  });
});

it('shows a failure screen when a component throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  function FailingField(): never {
    throw new Error('DateField failed to render');
  }
  await renderApp({ services: { DateField: FailingField } });

  await press('Add time');

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});
