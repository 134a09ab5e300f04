import { screen } from '@testing-library/react-native';
import { createBackupText, readFixture } from '../../../test/backups';
import { createMemoryStorage } from '../../../test/memoryStorage';
import {
  CATEGORIES,
  CATEGORY_IDS,
  createEntry,
  createSchedule,
  parseTimestamp,
} from '../../../test/records';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import { toSettingRecords } from '../../domain/records/settings';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function pickFile({ services }: RenderedApp, text: string): Promise<void> {
  jest
    .mocked(services.files.pickTextFile)
    .mockResolvedValue({ status: 'picked', fileName: 'backup.json', text });
  await press('Choose backup file');
}

async function openFromSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await press('Settings', 'tab');
  await press('Backup and import');
  await press('Restore from a backup');
  app.storage.writtenKeys.length = 0;
  return app;
}

it('restores from onboarding and opens Today', async () => {
  const app = await renderApp({ storage: createMemoryStorage() });
  await press('Restore from a backup');
  await pickFile(app, readFixture('backup-v1.json'));

  await press('Restore');
  await press('Week', 'tab');

  expect(screen.getByLabelText('Recorded, 7 hours')).toBeOnTheScreen();
});

it('previews the contents before it writes anything', async () => {
  const app = await openFromSettings();

  await pickFile(app, readFixture('backup-v1.json'));

  expect(screen.getByText('Backup from 13 Jan 2027, 18:30')).toBeOnTheScreen();
  expect(screen.getByText(/^2 new\s11 Jan/)).toBeOnTheScreen();
  expect(app.storage.writtenKeys).toEqual([]);
});

it('replaces the schedule from onboarding with the backup’s', async () => {
  const app = await renderApp({ storage: createMemoryStorage() });
  await press('Start tracking');
  await press('Settings', 'tab');
  await press('Backup and import');
  await press('Restore from a backup');
  await pickFile(
    app,
    createBackupText({ workSchedules: [createSchedule({ targetWeeklyMinutes: 1200 })] }),
  );

  await press('Restore');

  expect(
    screen.getByText('Simple · 20:00 a week', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('when both sides were in use with different working times', () => {
  async function openPreview(): Promise<void> {
    const app = await openFromSettings({
      records: {
        workSchedules: [createSchedule({ validFromDate: '2026-11-30', targetWeeklyMinutes: 1680 })],
        entries: [createEntry('2026-12-01 08:00', '13:00')],
      },
    });
    const workSchedules = [createSchedule({ targetWeeklyMinutes: 1200 })];
    const entries = [createEntry('2026-09-01 08:00', '13:00')];
    await pickFile(app, createBackupText({ workSchedules, entries }));
  }

  it('asks which applies from the later start, and suggests the one that was used then', async () => {
    await openPreview();

    expect(screen.getByText('Which working time applies from 30 Nov 2026?')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^28:00 a week, On this device/ })).toBeChecked();
    expect(
      screen.getByText('20:00 a week from 27 Jul 2026\n28:00 a week from 30 Nov 2026'),
    ).toBeOnTheScreen();
  });

  it('applies the response', async () => {
    await openPreview();

    await press(/^20:00 a week, In the backup/, 'radio');
    await press('Restore');

    expect(
      screen.getByText('Simple · 20:00 a week', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

it('names the categories and settings that will change', async () => {
  const app = await openFromSettings();
  const [school, , , tests] = CATEGORIES;
  const categories = [
    { ...school, name: 'Lessons', updatedAt: 5 },
    { ...tests, name: '', deleted: true, replacedById: CATEGORY_IDS.marking, updatedAt: 5 },
  ];
  const settings = toSettingRecords({ schoolYearStart: '09-01', annualLeaveDays: 30 });

  await pickFile(app, createBackupText({ categories, settings }));

  expect(screen.getByText(/“School” becomes “Lessons”/)).toBeOnTheScreen();
  expect(
    screen.getByText(/“Tests” is deleted, and its entries move to “Marking”/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Start of the school year')).toBeOnTheScreen();
});

describe('choosing another file', () => {
  async function chooseAnotherFile(result: object): Promise<void> {
    const app = await openFromSettings();
    await pickFile(app, readFixture('backup-v1.json'));
    jest.mocked(app.services.files.pickTextFile).mockResolvedValue(result);
    await press('Choose another file');
  }

  it('keeps the preview when it is cancelled', async () => {
    await chooseAnotherFile({ status: 'cancelled' });

    expect(screen.getByText(/^2 new\s11 Jan/)).toBeOnTheScreen();
  });

  it('previews the new file', async () => {
    const text = createBackupText({ entries: [createEntry('2027-01-12 08:00', '09:00')] });

    await chooseAnotherFile({ status: 'picked', fileName: 'other.json', text });

    expect(screen.getByText(/^1 new/)).toBeOnTheScreen();
  });
});

it('suggests a valid end for a timer that ran for over 24 hours before the backup', async () => {
  const entry = createEntry('2027-01-11 08:00', null);
  const app = await openFromSettings();
  await pickFile(app, createBackupText({ entries: [entry] }));

  await press('Restore');

  expect(app.store.findRecord('entries', entry.id)?.end).toBe(parseTimestamp('2027-01-12 07:00'));
});

describe('with an entry that was deleted since the backup', () => {
  const entry = createEntry('2027-01-11 08:00', '13:00');
  const workSchedules = [createSchedule()];

  async function openPreview(): Promise<void> {
    const entries = [{ ...entry, deleted: true, updatedAt: 2 }];
    const app = await openFromSettings({ records: { workSchedules, entries } });
    await pickFile(app, createBackupText({ workSchedules, entries: [entry] }));
  }

  it('has nothing to restore by default', async () => {
    await openPreview();

    expect(screen.getByText(/already has everything/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('recovers the entry on request', async () => {
    await openPreview();

    await setSwitch('Bring back deleted items', true);
    await press('Restore');
    await press('Week', 'tab');

    expect(screen.getByLabelText('Recorded, 5 hours')).toBeOnTheScreen();
  });
});

describe('with a timer that was running in the backup', () => {
  const entry = createEntry('2027-01-13 17:00', null);

  async function openPreview() {
    const app = await openFromSettings();
    await pickFile(app, createBackupText({ entries: [entry] }));
    return app;
  }

  it('suggests the time of the backup as its end', async () => {
    await openPreview();

    expect(screen.getByLabelText('End')).toHaveDisplayValue('18:30');
  });

  it('ends it at the chosen time', async () => {
    const { store } = await openPreview();

    await fillField('End', '19:15');
    await press('Restore');

    expect(store.findRecord('entries', entry.id)?.end).toBe(parseTimestamp('2027-01-13 19:15'));
  });

  it('blocks an end before the start', async () => {
    await openPreview();

    await fillField('End', '16:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/within 24 hours after the start/);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('keeps it running on request', async () => {
    const { store } = await openPreview();

    await setSwitch('Still running', true);
    await press('Restore');

    expect(store.getState().entries.running?.id).toBe(entry.id);
  });
});

it.each([
  ['non-backup', 'date,start,end', /not an Afterbell backup/],
  ['truncated', createBackupText().slice(0, 400), /cut off/],
  ['newer-version', '{"format":"afterbell-backup","version":3}', /newer version/],
  ['invalid', createBackupText({ workSchedules: [] }), /“Working times” part/],
])('displays the cause and changes nothing: %s file', async (_description, text, expected) => {
  const app = await openFromSettings();

  await pickFile(app, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(app.storage.writtenKeys).toEqual([]);
});

it('rejects a file over 250 MB', async () => {
  const { services } = await openFromSettings();
  jest.mocked(services.files.pickTextFile).mockResolvedValue({ status: 'tooLarge' });

  await press('Choose backup file');

  expect(services.files.pickTextFile).toHaveBeenCalledWith({ maxBytes: 262_144_000 });
  expect(screen.getByRole('alert')).toHaveTextContent(/larger than 250 MB/);
});

it('displays an error when the file cannot be read', async () => {
  const { services } = await openFromSettings();
  jest.mocked(services.files.pickTextFile).mockRejectedValue(new Error('Read failed'));

  await press('Choose backup file');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
});

it('stays open and reports no success when the write fails', async () => {
  const app = await openFromSettings();
  await pickFile(app, readFixture('backup-v1.json'));
  app.storage.isFull = true;

  await press('Restore');

  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  expect(screen.getByText('In this backup')).toBeOnTheScreen();
  expect(screen.queryByText('Backup restored')).not.toBeOnTheScreen();
});
