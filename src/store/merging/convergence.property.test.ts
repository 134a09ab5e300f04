import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/memoryStorage';
import {
  exportRecords,
  getMinutesByCategory,
  getWeeklyHoursByDate,
  onboardDevice,
  restoreInto,
} from '../../../test/mergeDevices';
import {
  EDIT_ARBITRARIES,
  listTombstonesWithText,
  RUN_COUNT,
  runEdit,
} from '../../../test/randomEdits';
import { parseTimestamp } from '../../../test/records';
import { loadStore } from '../../../test/stores';
import { getAdjustmentKey } from '../../domain/balance/adjustmentDraft';
import { getBudgetKey } from '../../domain/budgets/budget';
import { toCategoryNameKey } from '../../domain/categories/categoryName';
import { isRunning } from '../../domain/entries/timeEntry';
import { compareIds } from '../../domain/records/merge';
import { omitDeleted, RECORD_TYPES } from '../../domain/records/records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/calendarDate';
import { createSlotLookup } from '../../domain/timetable/slotLookup';
import { getSeriesId, getSlotKey } from '../../domain/timetable/timetable';
import { listAllEntries } from '../entryIndex';
import { selectSettings } from '../selectors';

const SEED = 20270131;
// Close to a month's end, so that timers span two storage keys.
const START_MS = parseTimestamp('2027-01-31 20:00');
const PAGE_SIZE = 4;
const MONDAYS = ['2026-08-03', '2026-10-05', '2027-01-04', '2027-02-08'];
const ONBOARDINGS = [
  { date: '2026-08-03', weeklyHours: 20, language: 'de' },
  { date: '2026-11-30', weeklyHours: 28 },
  { date: '2027-01-25', weeklyHours: 40 },
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  delayMs: fc.constantFrom(0, MS_PER_MINUTE, MS_PER_HOUR),
  ...EDIT_ARBITRARIES,
  transfer: fc.constantFrom('none', 'none', 'pull', 'pullReversed', 'restore'),
});

/** Merges the records of `source` page by page, in the order of their types or its reverse. */
async function pullRecords(store, source, isReversed) {
  const records = exportRecords(source);
  const pages = RECORD_TYPES.flatMap((type) =>
    Array.from({ length: Math.ceil(records[type].length / PAGE_SIZE) }, (_, pageIndex) => ({
      [type]: records[type].slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    })),
  );
  for (const page of isReversed ? pages.reverse() : pages) await store.mergePulledRecords(page);
}

async function runSteps(skewsMs, steps) {
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const devices = [];
  for (const options of ONBOARDINGS) devices.push({ ...(await onboardDevice(options)), createId });
  let nowMs = START_MS;
  for (const step of steps) {
    const store = devices[step.deviceIndex];
    const source = devices[(step.deviceIndex + 1 + (step.indexes[1] % 2)) % devices.length];
    nowMs += step.delayMs;
    jest.setSystemTime(nowMs + skewsMs[step.deviceIndex]);
    runEdit(store, step);
    if (step.transfer === 'restore') await restoreInto(store, exportRecords(source));
    else if (step.transfer !== 'none')
      await pullRecords(store, source, step.transfer === 'pullReversed');
  }
  return devices;
}

function getVisibleState(store) {
  const state = store.getState();
  return {
    minutesByCategory: getMinutesByCategory(store),
    entries: omitDeleted(listAllEntries(state.entries)).sort(compareIds),
    runningId: state.entries.running?.id,
    categoryNames: state.categories.map(({ name }) => name),
    settings: selectSettings(state),
    weeklyHoursByDate: getWeeklyHoursByDate(store),
    absenceDates: state.absences.map(({ startDate }) => startDate),
    slotsByDate: MONDAYS.map(createSlotLookup(state)),
    rotationChanges: state.rotationChanges,
    adjustments: state.balanceAdjustments,
    budgets: state.budgets,
    imports: state.imports,
    unworkedDays: state.unworkedDays,
  };
}

/** No edit changes an entry's `end`, and each row of the imported file has another. */
function getImportedRowKey({ end }) {
  return end;
}

function expectNoDuplicates(values) {
  expect(values).toEqual([...new Set(values)]);
}

it(
  'displays the same on three devices that were set up apart',
  async () => {
    jest.useFakeTimers();
    const skewArbitrary = fc.constantFrom(0, 0, -MS_PER_MINUTE, 2 * MS_PER_HOUR);
    const property = fc.asyncProperty(
      fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
      fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
      async (skewsMs, steps) => {
        const devices = await runSteps(skewsMs, steps);
        for (const [index, store] of [...devices, ...devices, ...devices].entries()) {
          await pullRecords(store, devices[(index + 2) % devices.length], index % 2 === 0);
        }
        const storage = createMemoryStorage();
        const newDevice = await loadStore(storage);
        await restoreInto(newDevice, exportRecords(devices[0]));
        const restartedDevice = await loadStore(storage);

        const [visible, ...others] = [...devices, newDevice, restartedDevice].map(getVisibleState);
        expect(others).toEqual([visible, visible, visible, visible]);
        expect(visible.minutesByCategory).not.toHaveProperty('Unknown');
        expect(visible.categoryNames).not.toContain('');
        expect(visible.weeklyHoursByDate).not.toEqual({});
        expect(visible.entries.filter(isRunning).length).toBeLessThanOrEqual(1);
        expectNoDuplicates(visible.categoryNames.map(toCategoryNameKey));
        expectNoDuplicates(visible.absenceDates);
        expectNoDuplicates(visible.adjustments.map(getAdjustmentKey));
        expectNoDuplicates(visible.budgets.map(getBudgetKey));
        expectNoDuplicates(
          visible.entries.filter(({ importId }) => importId).map(getImportedRowKey),
        );
        for (const slots of visible.slotsByDate) {
          expectNoDuplicates(slots.map(getSlotKey));
          expectNoDuplicates(slots.map(getSeriesId));
        }
        expect(devices.flatMap(listTombstonesWithText)).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * 1000,
);
