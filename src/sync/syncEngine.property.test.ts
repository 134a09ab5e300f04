import fc from 'fast-check';
import { createFakeSyncServer } from '../../dev/syncServer.fake';
import { CATEGORIES, createAbsence, parseTimestamp } from '../../test/records';
import { createDevice, launchDevice } from '../../test/syncDevices';
import { isRunning } from '../domain/entries/timeEntry';
import { markDeleted } from '../domain/records/records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time/calendarDate';
import { stopTimer, toggleTimer } from '../store/actions/timerActions';
import { listAllEntries } from '../store/entryIndex';
import { selectAllRecords } from '../store/selectors';
import { flattenRecords } from './syncOutbox';

const SEED = 20270131;
// Close to a month's end, so that changes span two storage keys.
const START_MS = parseTimestamp('2027-01-31 20:00');
const MAX_SKEW_MS = 6 * MS_PER_HOUR;

const EDITS = {
  toggle: (store, { category, moment }) =>
    toggleTimer(store, { categoryId: category.id, moment, source: 'timer' }),
  stop: (store, { moment }) => stopTimer(store, moment),
  editNote: (store, { entry, note }) =>
    entry && store.saveRecords({ entries: [{ ...entry, note }] }),
  resume: (store, { entry }) =>
    entry && store.saveRecords({ entries: [{ ...entry, end: null, endOffsetMinutes: null }] }),
  deleteEntry: (store, { entry }) => entry && store.saveRecords({ entries: [markDeleted(entry)] }),
  deleteCategory: (store, { category }) =>
    store.saveRecords({ categories: [markDeleted(category)] }),
  restore: (store, { note }) =>
    store.mergeRecords({ absences: [createAbsence('leave', '2027-02-01', { id: 'leave', note })] }),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  delayMs: fc.constantFrom(0, 1, MS_PER_MINUTE, MS_PER_HOUR),
  edit: fc.constantFrom('toggle', ...Object.keys(EDITS)),
  category: fc.constantFrom(...CATEGORIES),
  entryIndex: fc.nat(),
  note: fc.constantFrom('a', 'b', 'c'),
  nextAction: fc.constantFrom('wait', 'restart', 'sync', 'syncDuringEdit'),
  /** The fault for each request of the round, in order. */
  faults: fc.array(fc.constantFrom('none', 'none', 'dropRequest', 'dropResponse'), {
    maxLength: 4,
  }),
});

/** Wraps `server` so that each request takes the next fault from `faults`. */
function createLossyServer(server, faults) {
  const addFaults = (handleRequest) => (request) => {
    const fault = faults.shift();
    if (fault === 'dropRequest') throw new Error('The request was dropped');
    const response = handleRequest(request);
    if (fault === 'dropResponse') throw new Error('The response was dropped');
    return response;
  };
  const { accountId, storeChanges, readChanges } = server;
  return { accountId, storeChanges: addFaults(storeChanges), readChanges: addFaults(readChanges) };
}

function runEdit(store, step) {
  const entries = listAllEntries(store.getState().entries);
  const entry = entries[step.entryIndex % entries.length];
  const moment = { timestampMs: Date.now(), offsetMinutes: 60 };
  EDITS[step.edit](store, { ...step, entry, moment });
  return store.flushWrites();
}

function listSortedRecords({ store }) {
  const records = flattenRecords(selectAllRecords(store.getState())).map(({ record }) => record);
  return records.sort((left, right) => left.id.localeCompare(right.id));
}

/** Returns the three devices after `steps`, none of them fully synced. */
async function runSteps(skewsMs, steps) {
  const faults = [];
  const server = createLossyServer(createFakeSyncServer({ pageSize: 4 }), faults);
  jest.useFakeTimers({ now: START_MS - MAX_SKEW_MS });
  const devices = await Promise.all(skewsMs.map(() => createDevice(server)));
  let nowMs = START_MS;
  for (const step of steps) {
    const { store, storage, client, engine } = devices[step.deviceIndex];
    nowMs += step.delayMs;
    jest.setSystemTime(nowMs + skewsMs[step.deviceIndex]);
    await runEdit(store, step);
    if (step.nextAction === 'restart')
      devices[step.deviceIndex] = await launchDevice(server, storage);
    if (step.nextAction === 'syncDuringEdit') {
      const { push } = client;
      client.push = (changes) => {
        client.push = push;
        return push(changes).finally(() => runEdit(store, { ...step, edit: 'editNote' }));
      };
    }
    faults.push(...step.faults);
    if (step.nextAction.startsWith('sync')) await engine.requestSync();
    faults.length = 0;
  }
  return devices;
}

it('converges on three devices with skewed clocks and dropped requests', async () => {
  const skewArbitrary = fc.constantFrom(0, 1, -MS_PER_MINUTE, MAX_SKEW_MS, -MAX_SKEW_MS);
  const property = fc.asyncProperty(
    fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
    async (skewsMs, steps) => {
      const devices = await runSteps(skewsMs, steps);
      const writtenRecords = devices.flatMap(listSortedRecords);

      // A pull can name a deleted category, which the next pass pushes and the one after it pulls.
      for (const device of [...devices, ...devices, ...devices, ...devices]) {
        await device.engine.requestSync();
      }

      const [records, ...otherRecords] = devices.map(listSortedRecords);
      expect(otherRecords).toEqual([records, records]);
      const { entries } = devices[0].store.getState();
      expect(listAllEntries(entries).filter(isRunning).length).toBeLessThanOrEqual(1);
      const updatedAtById = new Map(records.map(({ id, updatedAt }) => [id, updatedAt]));
      const isLost = ({ id, updatedAt }) => !(updatedAtById.get(id) >= updatedAt);
      expect(writtenRecords.filter(isLost)).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});
