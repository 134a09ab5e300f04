import { createBackupText, parseValidBackup } from '../../../test/backups';
import { createMemoryStorage } from '../../../test/memoryStorage';
import {
  CATEGORIES,
  createAbsence,
  createEntry,
  createSchedule,
  parseTimestamp,
} from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { serializeBackup } from '../../domain/backups/backup';
import { compareBackup } from '../../domain/backups/backupComparison';
import { planRestore, type RestoreOptions } from '../../domain/backups/restorePlan';
import { buildReport } from '../../domain/counting/report';
import { markDeleted } from '../../domain/records/records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/calendarDate';
import type { AppStore } from '../appStore';
import { selectAllRecords, selectCategories, selectReportInput } from '../selectors';

const NOW_MS = parseTimestamp('2027-01-14 16:42');
const entry = createEntry('2027-01-11 08:00', '13:00', { updatedAt: 10 });

function compareWithStore(store: AppStore, text: string) {
  return compareBackup(parseValidBackup(text).records, selectAllRecords(store.getState()), NOW_MS);
}

async function restoreBackup(store: AppStore, text: string, options: Partial<RestoreOptions> = {}) {
  const comparison = compareWithStore(store, text);
  const defaults = { recoversDeleted: false, replacesOnboardingSchedule: true };
  const { changes, effectCounts } = planRestore(comparison, { ...defaults, ...options }, NOW_MS);
  await store.mergeRecords(changes);
  return effectCounts;
}

it('produces identical reports after 20,000 entries are restored on a fresh install', async () => {
  const entries = Array.from({ length: 20_000 }, (_, index) => {
    const start = entry.start - index * 3 * MS_PER_HOUR;
    const end = start + 45 * MS_PER_MINUTE;
    return { ...entry, id: `entry-${index}`, categoryId: CATEGORIES[index % 6].id, start, end };
  });
  const absences = [createAbsence('sick', '2026-11-04')];
  const { store: source } = await createSeededStore({ entries, absences });
  const text = serializeBackup({ createdAt: NOW_MS, records: selectAllRecords(source.getState()) });
  const storage = createMemoryStorage();

  await restoreBackup(await loadStore(storage), text);

  const range = { fromDate: '2020-01-01', toDate: '2027-01-14' };
  const now = { timestampMs: NOW_MS, offsetMinutes: 60 };
  const report = buildReport(selectReportInput((await loadStore(storage)).getState(), range, now));
  expect(report.recordedMinutes).toBe(900_000);
  expect(report).toEqual(buildReport(selectReportInput(source.getState(), range, now)));
});

it.each([false, true])(
  'writes nothing the second time (recoversDeleted: %s)',
  async (recoversDeleted) => {
    const { store, storage } = await createSeededStore({
      entries: [markDeleted({ ...entry, updatedAt: 20 })],
    });
    const text = createBackupText({ entries: [entry, createEntry('2027-01-12 08:00', '13:00')] });
    await restoreBackup(store, text, { recoversDeleted });
    storage.writtenKeys.length = 0;

    await restoreBackup(store, text, { recoversDeleted });

    expect(storage.writtenKeys).toEqual([]);
  },
);

it.each([
  [5, 'device'],
  [15, 'backup'],
])(
  'of versions from 10 on the device and %i in the backup, keeps the %s’s',
  async (updatedAt, note) => {
    const { store } = await createSeededStore({ entries: [{ ...entry, note: 'device' }] });

    await restoreBackup(
      store,
      createBackupText({ entries: [{ ...entry, note: 'backup', updatedAt }] }),
    );

    expect(store.findRecord('entries', entry.id)?.note).toBe(note);
  },
);

it('counts what it adds, updates and deletes, but no tombstone of an unknown record', async () => {
  const workSchedules = [createSchedule()];
  const absence = createAbsence('sick', '2027-01-13');
  const { store } = await createSeededStore({
    workSchedules,
    entries: [entry],
    absences: [absence],
  });
  const text = createBackupText({
    workSchedules,
    entries: [{ ...entry, updatedAt: 11 }, createEntry('2027-01-12 08:00', '09:00')],
    absences: [{ ...absence, updatedAt: 2 }, createAbsence('leave', '2027-01-04')].map(markDeleted),
  });

  expect(await restoreBackup(store, text)).toEqual({ added: 1, updated: 1, deleted: 1 });
});

it('prefers the backup’s default category names over those of another language', async () => {
  const { store } = await createSeededStore();
  const categories = [{ ...CATEGORIES[2], name: 'Korrekturen' }];

  await restoreBackup(store, createBackupText({ categories }));

  expect(store.findRecord('categories', CATEGORIES[2].id)?.name).toBe('Korrekturen');
});

it('keeps a category that the backup deleted while the device’s entries use it', async () => {
  const { store } = await createSeededStore({ entries: [entry] });
  const categories = [markDeleted({ ...CATEGORIES[0], updatedAt: 5 })];

  await restoreBackup(store, createBackupText({ categories }));

  expect(selectCategories(store.getState()).map(({ name }) => name)).toContain('School');
});

it('does not offer to replace a schedule history that the device built itself', async () => {
  const workSchedules = [createSchedule(), createSchedule({ validFromDate: '2027-01-11' })];
  const { store } = await createSeededStore({ workSchedules });

  expect(compareWithStore(store, createBackupText()).onboardingSchedule).toBeNull();
});

it.each([
  ['2027-01-08 08:00', true],
  ['2027-01-07 08:00', false],
])('with an entry from %s, sets isFreshInstall to %s', async (start, expected) => {
  const { store } = await createSeededStore({ entries: [createEntry(start, '13:00')] });

  expect(compareWithStore(store, createBackupText()).isFreshInstall).toBe(expected);
});
