import fc from 'fast-check';
import { createFakeSyncBackend } from '../../dev/syncBackend.fake';
import {
  EDIT_ARBITRARIES,
  listTombstonesWithText,
  RUN_COUNT,
  runEdit,
} from '../../test/randomEdits';
import { parseTimestamp } from '../../test/records';
import { createSyncedDevice, getRecordsByKey, launchDevice } from '../../test/syncDevices';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time/calendarDate';
import { OfflineError } from './transport';

const SEED = 20270131;
// Close to a month's end, so that changes span two storage keys.
const START_MS = parseTimestamp('2027-01-31 20:00');
const MAX_SKEW_MS = 6 * MS_PER_HOUR;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  delayMs: fc.constantFrom(0, 1, MS_PER_MINUTE, MS_PER_HOUR),
  ...EDIT_ARBITRARIES,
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

function storeEdit(store, step) {
  runEdit(store, step);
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
    await storeEdit(store, step);
    if (step.serverEvent === 'dump') dump = server.dump();
    if (step.serverEvent === 'restore') server.restore(dump);
    if (step.nextAction === 'restart') {
      devices[step.deviceIndex] = await launchDevice(server, device);
    }
    if (step.nextAction === 'syncDuringEdit') {
      jest
        .spyOn(transport, 'push')
        .mockImplementationOnce((token, request) =>
          server
            .push(token, request)
            .finally(() => storeEdit(store, { ...step, edit: 'editNote' })),
        );
    }
    faults.push(...step.faults);
    if (step.nextAction.startsWith('sync')) await engine.requestSync();
    faults.length = 0;
  }
  jest.restoreAllMocks();
  return devices;
}

it(
  'converges on three devices with skewed clocks, dropped requests and rollbacks',
  async () => {
    const skewArbitrary = fc.constantFrom(0, 1, -MS_PER_MINUTE, MAX_SKEW_MS, -MAX_SKEW_MS);
    const property = fc.asyncProperty(
      fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
      fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
      async (skewsMs, steps) => {
        const devices = await runSteps(skewsMs, steps);
        const writtenRecords = devices.flatMap((device) => Object.entries(getRecordsByKey(device)));

        // A pull can restore a category, which the same round pushes and the next pass pulls.
        for (const device of [...devices, ...devices, ...devices])
          await device.engine.requestSync();

        const [records, ...otherRecords] = devices.map(getRecordsByKey);
        expect(otherRecords).toEqual([records, records]);
        expect(devices.map(({ store }) => store.getState().syncOutbox)).toEqual([[], [], []]);
        const isLost = ([key, { updatedAt }]) => !(records[key]?.updatedAt >= updatedAt);
        expect(writtenRecords.filter(isLost)).toEqual([]);
        expect(devices.flatMap(({ store }) => listTombstonesWithText(store))).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * 1000,
);
