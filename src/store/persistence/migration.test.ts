import { parseValidBackup, readFixture } from '../../../test/backups';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { exportRecords, listCategoryNames, restoreInto } from '../../../test/mergeDevices';
import { CATEGORIES, parseMoment } from '../../../test/records';
import { loadStore } from '../../../test/stores';
import { serializeBackup } from '../../domain/backups/backup';
import { buildReport } from '../../domain/counting/report';
import { createWeekLookup } from '../../domain/timetable/rotation';
import { isSuggestionOpen } from '../../domain/timetable/suggestions';
import { saveSettings } from '../actions/settingsActions';
import type { AppStore } from '../appStore';
import { selectReportInput, selectSettings } from '../selectors';

// 1.0.0 wrote the storage and the backup, and computed the metrics, at `NOW`.
const STORED_VALUES = Object.entries<string>(JSON.parse(readFixture('release-1.0.0-storage.json')));
const BACKUP_TEXT = readFixture('release-1.0.0-backup.json');
const EXPECTED_METRICS = JSON.parse(readFixture('release-1.0.0-figures.json'));
const NOW = parseMoment('2027-01-14 16:42');

function getMetrics(store: AppStore) {
  const range = { fromDate: '2026-07-27', toDate: '2027-02-07' };
  const report = buildReport(selectReportInput(store.getState(), range, NOW));
  const getName = (id: string) => store.findRecord('categories', id)?.name;
  return {
    weeks: report.weeks.map((week) => {
      const { recordedMinutes, creditedMinutes, plannedMinutes, balanceMinutes } = week;
      return {
        fromDate: week.range.fromDate,
        recordedMinutes,
        creditedMinutes,
        plannedMinutes,
        balanceMinutes,
      };
    }),
    minutesByCategory: Object.fromEntries(
      report.categories.map((item) => [getName(item.categoryId), item.recordedMinutes]),
    ),
    categoryNames: listCategoryNames(store),
  };
}

function openStorage() {
  return loadStore(createMemoryStorage(STORED_VALUES));
}

async function openBackup(text = BACKUP_TEXT) {
  const store = await loadStore();
  await restoreInto(store, parseValidBackup(text).records);
  return store;
}

describe.each([
  ['storage', openStorage],
  ['backup', () => openBackup()],
])('the %s of 1.0.0', (_name, openStore) => {
  it('produces the metrics of 1.0.0', async () => {
    expect(getMetrics(await openStore())).toEqual(EXPECTED_METRICS);
  });

  it('keeps the settings', async () => {
    expect(selectSettings((await openStore()).getState())).toMatchObject({
      annualLeaveDays: 28,
      annualTargetMinutes: 106_560,
      teacherName: 'Lehrkraft 9b',
    });
  });

  it('has its contract hours as a budget', async () => {
    expect((await openStore()).getState().budgets).toMatchObject([
      { id: 'contract-hours_2026', startYear: 2026, minutes: 106_560, categoryIds: { length: 3 } },
    ]);
  });

  it('keeps the running timer and the slots', async () => {
    const { entries, timetableSlots } = (await openStore()).getState();

    expect(entries.running?.start).toBe(parseMoment('2027-01-14 14:00').timestampMs);
    expect(timetableSlots).toHaveLength(17);
  });

  it('keeps the A and B weeks', async () => {
    const getWeek = createWeekLookup((await openStore()).getState());

    expect(['2026-07-20', '2026-07-27', '2027-01-11'].map(getWeek)).toEqual(['b', 'a', 'a']);
  });

  it('gives a confirmed slot the source timetable', async () => {
    const entry = (await openStore()).findRecord('entries', 'sample-slot-0-1_2027-01-11');

    expect(entry.source).toBe('timetable');
  });

  it('keeps a dismissed and a reopened suggestion', async () => {
    const store = await openStore();

    const ids = ['sample-slot-0-3_2027-01-13', 'sample-slot-2-3_2027-01-13'];

    expect(ids.map((id) => isSuggestionOpen(store.findRecord('entries', id)))).toEqual([
      false,
      true,
    ]);
  });
});

it('keeps the device data', async () => {
  expect((await openStorage()).getState()).toMatchObject({
    preferences: { appearance: 'dark', remindersEnabled: false, isSetupCardDismissed: true },
    entitlement: { active: true },
    appliedCommandIds: ['widget-command-1'],
  });
});

it('erases the texts of the records that 1.0.0 deleted', async () => {
  const storage = createMemoryStorage(STORED_VALUES);

  await loadStore(storage);

  expect([...storage.values.values()].join()).not.toMatch(/Migräne|Gelöschte Notiz|Klassenfahrt"/);
});

it('writes nothing at the second launch', async () => {
  const storage = createMemoryStorage(STORED_VALUES);
  await loadStore(storage);
  storage.writtenKeys.length = 0;

  await loadStore(storage);

  expect(storage.writtenKeys).toEqual([]);
});

function listDataValues({ values }) {
  return new Map([...values].filter(([key]) => key !== 'afterbell/sentinel'));
}

it('completes the migration after an interruption at any write', async () => {
  const storage = createMemoryStorage(STORED_VALUES);
  const crashPoints: [string, string][][] = [];
  const { writeValue } = storage;
  storage.writeValue = async (key, value) => {
    await writeValue(key, value);
    crashPoints.push([...storage.values]);
  };
  const expectedRecords = exportRecords(await loadStore(storage));

  expect(crashPoints.length).toBeGreaterThan(10);
  for (const values of crashPoints) {
    const restartedStorage = createMemoryStorage(values);
    expect(exportRecords(await loadStore(restartedStorage))).toEqual(expectedRecords);
    expect(listDataValues(restartedStorage)).toEqual(listDataValues(storage));
  }
});

it('opens on a full storage, and stores the migration with the next change', async () => {
  const storage = createMemoryStorage(STORED_VALUES);
  storage.isFull = true;
  const store = await loadStore(storage);
  storage.isFull = false;

  await saveSettings(store, { schoolName: 'Hill School' });

  const restarted = await loadStore(storage);
  expect(getMetrics(restarted)).toEqual(EXPECTED_METRICS);
  expect(selectSettings(restarted.getState()).schoolName).toBe('Hill School');
});

it.each([
  ['truncated', (text: string) => text.slice(0, -9), 30],
  ['partly invalid', (text: string) => text.replace('"data":[', '"data":[7,'), 28],
])(
  'migrates the other values after a quarantine of %s settings',
  async (_name, corruptText, expectedLeaveDays) => {
    const storage = createMemoryStorage(STORED_VALUES);
    storage.values.set('afterbell/settings', corruptText(storage.values.get('afterbell/settings')));
    const store = await loadStore(storage);

    await store.quarantineAndLoad(CATEGORIES);

    expect(getMetrics(store)).toEqual(EXPECTED_METRICS);
    expect(selectSettings(store.getState()).annualLeaveDays).toBe(expectedLeaveDays);
  },
);

it('changes nothing when the old backup is restored after the migration', async () => {
  const storage = createMemoryStorage(STORED_VALUES);
  const store = await loadStore(storage);
  storage.writtenKeys.length = 0;

  await restoreInto(store, parseValidBackup(BACKUP_TEXT).records);

  expect(storage.writtenKeys).toEqual([]);
});

it('does not let a default value of format 1 overwrite an earlier decision', async () => {
  const store = await loadStore();
  await store.mergeRecords({
    settings: [{ id: 'schoolName', value: 'Hill School', updatedAt: 1, deleted: false }],
  });

  await restoreInto(store, parseValidBackup(BACKUP_TEXT).records);

  expect(selectSettings(store.getState()).schoolName).toBe('Hill School');
});

it('produces the same metrics from a new backup of the migrated records', async () => {
  const text = serializeBackup({
    createdAt: NOW.timestampMs,
    records: exportRecords(await openStorage()),
  });

  expect(getMetrics(await openBackup(text))).toEqual(EXPECTED_METRICS);
});
