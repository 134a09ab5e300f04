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
import { buildReport } from '../../domain/counting/report';
import { compareRecordSets, type MergeOptions, planMerge } from '../../domain/merging/mergePlan';
import { markDeleted } from '../../domain/records/records';
import { runTask } from '../../domain/tasks/task';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/calendarDate';
import type { AppStore } from '../appStore';
import { selectAllRecords, selectCategories, selectReportInput } from '../selectors';

const NOW_MS = parseTimestamp('2027-01-14 16:42');
const entry = createEntry('2027-01-11 08:00', '13:00', { updatedAt: 10 });

async function restoreBackup(store: AppStore, text: string, options: MergeOptions = {}) {
  const { records } = parseValidBackup(text);
  const plan = runTask(
    planMerge(
      runTask(compareRecordSets(records, selectAllRecords(store.getState()), NOW_MS)),
      options,
    ),
  );
  await store.mergeRecords(plan.changes);
  return plan.effects;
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

it('counts what it adds, changes and deletes, but no tombstone of an unknown record', async () => {
  const workSchedules = [createSchedule()];
  const absence = createAbsence('sick', '2027-01-13');
  const { store } = await createSeededStore({
    workSchedules,
    entries: [entry],
    absences: [absence],
  });
  const text = createBackupText({
    workSchedules,
    entries: [
      { ...entry, note: 'Class 9b', updatedAt: 11 },
      createEntry('2027-01-12 08:00', '09:00'),
    ],
    absences: [{ ...absence, updatedAt: 2 }, createAbsence('leave', '2027-01-04')].map(markDeleted),
  });

  const { types, byType } = await restoreBackup(store, text);

  expect(types).toEqual(['absences', 'entries']);
  expect(byType.entries).toMatchObject({
    added: { length: 1 },
    changed: { length: 1 },
    deleted: [],
  });
  expect(byType.absences).toMatchObject({ added: [], changed: [], deleted: { length: 1 } });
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
