import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { CATEGORY_IDS, createAbsence, parseTimestamp } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { isRunning } from '../../domain/entries/timeEntry';
import { markDeleted, RECORD_TYPES } from '../../domain/records/records';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time/calendarDate';
import { stopTimer, toggleTimer, undoTimerChange } from '../actions/timerActions';
import { listAllEntries } from '../entryIndex';
import { selectAllRecords } from '../selectors';

const SEED = 20270131;
// Close to a month's end, so that switches and edits write two keys.
const START_MS = parseTimestamp('2027-01-31 12:00');

const actionArbitrary = fc.record({
  kind: fc.constantFrom('toggle', 'toggle', 'stop', 'undo', 'swap', 'resume', 'delete', 'absence'),
  // A negative step is a clock set back; 0 is a double tap.
  stepMs: fc.constantFrom(0, 300, MS_PER_HOUR, 9 * MS_PER_HOUR, 9 * MS_PER_DAY, -2 * MS_PER_HOUR),
  categoryId: fc.constantFrom(...Object.values(CATEGORY_IDS)),
  entryIndex: fc.nat(),
});

/** Returns a function that runs one action and resolves to whether it was acknowledged. */
function createActionRunner(store) {
  let timestampMs = START_MS;
  let lastChange = null;
  return ({ kind, stepMs, categoryId, entryIndex }) => {
    timestampMs += stepMs;
    const moment = { timestampMs, offsetMinutes: 60 };
    const endedEntries = listAllEntries(store.getState().entries).filter(
      (entry) => entry.end !== null,
    );
    const [first, second] = [endedEntries[entryIndex % endedEntries.length], endedEntries.at(-1)];
    if (kind === 'toggle') lastChange = toggleTimer(store, { categoryId, moment, source: 'timer' });
    if (kind === 'stop') lastChange = stopTimer(store, moment);
    if (kind === 'undo' && lastChange) undoTimerChange(store, lastChange);
    if (kind === 'absence') store.saveRecords({ absences: [createAbsence('leave', '2027-02-01')] });
    if (kind === 'delete' && first) store.saveRecords({ entries: [markDeleted(first)] });
    if (kind === 'resume' && first) {
      store.saveRecords({ entries: [{ ...first, end: null, endOffsetMinutes: null }] });
    }
    if (kind === 'swap' && first && first !== second) {
      const entries = [
        { ...first, start: second.start, end: second.end },
        { ...second, start: first.start, end: first.end },
      ];
      store.saveRecords({ entries });
    }
    return store.flushWrites();
  };
}

function countRunningEntries(store) {
  return listAllEntries(store.getState().entries).filter(isRunning).length;
}

/** Returns the acknowledged records that `store` lacks, or holds in an older version. */
function findLostRecords(store, acknowledged) {
  return RECORD_TYPES.flatMap((type) =>
    acknowledged[type].filter(
      ({ id, updatedAt }) => !(store.findRecord(type, id)?.updatedAt >= updatedAt),
    ),
  );
}

it('never leaves two running entries', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 30 }),
    async (actions) => {
      const { store } = await createSeededStore();
      const runAction = createActionRunner(store);
      for (const action of actions) {
        await runAction(action);
        expect(countRunningEntries(store)).toBe(store.getState().entries.running ? 1 : 0);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

describe('in a sequence of 200 actions', () => {
  const actions = fc.sample(actionArbitrary, { seed: SEED, numRuns: 200 });

  it('loses nothing acknowledged when the process ends after any write', async () => {
    const { store, storage } = await createSeededStore();
    const runAction = createActionRunner(store);
    let acknowledged = selectAllRecords(store.getState());
    const crashPoints = [];
    const { writeValue } = storage;
    storage.writeValue = async (key, value) => {
      await writeValue(key, value);
      crashPoints.push({ values: [...storage.values], acknowledged });
    };
    for (const action of actions) {
      await runAction(action);
      acknowledged = selectAllRecords(store.getState());
    }

    expect(crashPoints.length).toBeGreaterThan(200);
    for (const crashPoint of crashPoints) {
      const restarted = await loadStore(createMemoryStorage(crashPoint.values));
      expect(findLostRecords(restarted, crashPoint.acknowledged)).toEqual([]);
      expect(countRunningEntries(restarted)).toBeLessThanOrEqual(1);
    }
  });

  it('stores everything when each write fails once', async () => {
    const { store, storage } = await createSeededStore();
    const runAction = createActionRunner(store);
    const { writeValue } = storage;
    storage.writeValue = (key, value) => {
      storage.isFull = !storage.isFull;
      return writeValue(key, value);
    };
    for (const action of actions) {
      await runAction(action);
    }
    while (!(await store.flushWrites()));

    const restarted = await loadStore(createMemoryStorage(storage.values));
    expect(selectAllRecords(restarted.getState())).toEqual(selectAllRecords(store.getState()));
  });
});
