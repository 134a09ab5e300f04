import fc from 'fast-check';
import { createFakeSyncBackend } from '../../dev/syncBackend.fake';
import { CATEGORIES, createAbsence, parseTimestamp } from '../../test/records';
import { createSyncedDevice, getRecordsByKey, launchDevice } from '../../test/syncDevices';
import { markDeleted } from '../domain/records/records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time/calendarDate';
import { stopTimer, toggleTimer } from '../store/actions/timerActions';
import { listAllEntries } from '../store/entryIndex';
import { OfflineError } from './transport';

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
  serverEvent: fc.constantFrom('none', 'none', 'none', 'none', 'dump', 'restore'),
  /** The fault for each request of the round, in order. */
  faults: fc.array(fc.constantFrom('none', 'none', 'dropRequest', 'dropResponse'), {
    maxLength: 4,
  }),
});

/** Wraps `backend` so that each push and pull takes the next fault from `faults`. */
function createLossyServer(backend, faults) {
  const addFaults = (handleRequest) => async (token, request) => {
    const fault = faults.shift();
    if (fault === 'dropRequest') throw new OfflineError('The request was dropped');
    const response = await handleRequest(token, request);
    if (fault === 'dropResponse') throw new OfflineError('The response was dropped');
    return response;
  };
  const pullSmallPage = (token, request) => backend.pull(token, { ...request, limit: 4 });
  return { ...backend, push: addFaults(backend.push), pull: addFaults(pullSmallPage) };
}

function runEdit(store, step) {
  const entries = listAllEntries(store.getState().entries);
  const entry = entries[step.entryIndex % entries.length];
  const moment = { timestampMs: Date.now(), offsetMinutes: 60 };
  EDITS[step.edit](store, { ...step, entry, moment });
  return store.flushWrites();
}

/** Returns the three devices after `steps`, none of them fully synced. */
async function runSteps(skewsMs, steps) {
  const faults = [];
  let nowMs = START_MS - MAX_SKEW_MS;
  jest.useFakeTimers({ now: nowMs });
  const server = createLossyServer(createFakeSyncBackend({ getTimeMs: () => nowMs }), faults);
  const devices = [];
  while (devices.length < skewsMs.length) devices.push(await createSyncedDevice(server));
  let dump = {};
  nowMs = START_MS;
  for (const step of steps) {
    const device = devices[step.deviceIndex];
    const { store, transport, engine } = device;
    nowMs += step.delayMs;
    jest.setSystemTime(nowMs + skewsMs[step.deviceIndex]);
    await runEdit(store, step);
    if (step.serverEvent === 'dump') dump = server.dump();
    if (step.serverEvent === 'restore') server.restore(dump);
    if (step.nextAction === 'restart') {
      devices[step.deviceIndex] = await launchDevice(server, device);
    }
    if (step.nextAction === 'syncDuringEdit') {
      jest
        .spyOn(transport, 'push')
        .mockImplementationOnce((token, request) =>
          server.push(token, request).finally(() => runEdit(store, { ...step, edit: 'editNote' })),
        );
    }
    faults.push(...step.faults);
    if (step.nextAction.startsWith('sync')) await engine.requestSync();
    faults.length = 0;
  }
  jest.restoreAllMocks();
  return devices;
}

it('converges on three devices with skewed clocks, dropped requests and rollbacks', async () => {
  const skewArbitrary = fc.constantFrom(0, 1, -MS_PER_MINUTE, MAX_SKEW_MS, -MAX_SKEW_MS);
  const property = fc.asyncProperty(
    fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    async (skewsMs, steps) => {
      const devices = await runSteps(skewsMs, steps);
      const writtenRecords = devices.flatMap((device) => Object.entries(getRecordsByKey(device)));

      // A pull can restore a category, which the same round pushes and the next pass pulls.
      for (const device of [...devices, ...devices, ...devices]) await device.engine.requestSync();

      const [records, ...otherRecords] = devices.map(getRecordsByKey);
      expect(otherRecords).toEqual([records, records]);
      expect(devices.map(({ store }) => store.getState().syncOutbox)).toEqual([[], [], []]);
      const isLost = ([key, { updatedAt }]) => !(records[key]?.updatedAt >= updatedAt);
      expect(writtenRecords.filter(isLost)).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 50 });
});
