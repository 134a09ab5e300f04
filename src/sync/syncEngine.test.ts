import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { createFakeSyncBackend, type FakeSyncBackend } from '../../dev/syncBackend.fake';
import { createEntry, parseTimestamp } from '../../test/records';
import {
  createDevice,
  createEntries,
  createJoinedDevice,
  createSyncedDevice,
  type TestDevice,
} from '../../test/syncDevices';
import { NO_ENTITLEMENT } from '../domain/subscription/entitlement';
import { ProtocolError } from './protocol';

const RUNNING_ENTRY = createEntry('2027-01-14 12:00', null, { id: 'timer' });
let server: FakeSyncBackend;
let phone: TestDevice;
let laptop: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 12:00') });
  server = createFakeSyncBackend();
  phone = await createSyncedDevice(server);
  laptop = await createJoinedDevice(server);
  phone.engine.start();
  laptop.engine.start();
  laptop.engine.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.clearAllTimers());

/** Returns the seconds from now at which the laptop sends a pull that does not wait. */
function recordPullSeconds(): number[] {
  const startMs = Date.now();
  const seconds: number[] = [];
  const { pull } = laptop.transport;
  laptop.transport.pull = (token, request, signal) => {
    if (!request.waitMs) seconds.push((Date.now() - startMs) / 1000);
    return pull(token, request, signal);
  };
  return seconds;
}

it.each([0, 25_100, 3_600_000])(
  'shows a timer from the phone within a second, after %i ms without a change',
  async (idleMs) => {
    await jest.advanceTimersByTimeAsync(idleMs);

    await phone.store.saveRecords({ entries: [RUNNING_ENTRY] });
    await jest.advanceTimersByTimeAsync(1000);

    expect(laptop.store.getState().entries.running?.id).toBe('timer');
  },
);

it('only waits, and writes nothing, while nothing changes', async () => {
  const pullSeconds = recordPullSeconds();
  laptop.storage.writtenKeys.length = 0;

  await jest.advanceTimersByTimeAsync(600_000);

  expect([pullSeconds, laptop.storage.writtenKeys]).toEqual([[], []]);
});

it('sends one push for a change, and no pull', async () => {
  const push = jest.spyOn(laptop.transport, 'push');
  const pull = jest.spyOn(laptop.transport, 'pull');

  await laptop.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(24_000);

  expect([push.mock.calls.length, pull.mock.calls.length]).toEqual([1, 0]);
});

it('does not pull its own change when the wait ends', async () => {
  const pullSeconds = recordPullSeconds();

  await laptop.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(pullSeconds).toEqual([]);
});

it('receives a timer from the phone through the wait that its own push left open', async () => {
  await laptop.store.saveRecords({ entries: createEntries(1) });
  await jest.advanceTimersByTimeAsync(0);

  await phone.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(0);

  expect(laptop.store.getState().entries.running?.id).toBe('timer');
});

it('does not wait in the background, and catches up in the foreground', async () => {
  laptop.engine.setForeground(false);
  await phone.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(600_000);
  expect(laptop.store.getState().entries.running).toBeNull();

  laptop.engine.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(laptop.store.getState().entries.running?.id).toBe('timer');
});

it('notices at once that the phone has withdrawn its subscription', async () => {
  await phone.store.saveDeviceData('entitlement', { ...NO_ENTITLEMENT, lastCheckedAt: Date.now() });

  await jest.advanceTimersByTimeAsync(0);

  expect(laptop.store.getState().linkedEntitlement).toBeNull();
});

it.each([
  ['offline', [2, 4, 8, 16, 32, 62, 92, 122]],
  ['failing', [2, 4, 8, 16, 32, 64, 128]],
] as const)('retries with a growing delay while %s', async (condition, expectedSeconds) => {
  const pullSeconds = recordPullSeconds();

  laptop.transport.condition.setState(condition);
  await jest.advanceTimersByTimeAsync(130_000);

  expect(pullSeconds).toEqual(expectedSeconds);
});

it('waits as long as a rate limit asks', async () => {
  const error = new ProtocolError('tooManyRequests', 'Limit', { retryAfterMs: 40_000 });
  jest.spyOn(laptop.transport, 'pull').mockRejectedValueOnce(error);
  const pullSeconds = recordPullSeconds();

  await laptop.engine.requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(pullSeconds).toEqual([0, 40]);
});

it('polls while the server refuses waiting pulls', async () => {
  const error = new ProtocolError('tooManyWaitingPulls', 'Limit', { retryAfterMs: 10_000 });
  laptop.transport.pull = (token, request) =>
    request.waitMs ? Promise.reject(error) : server.pull(token, request);
  laptop.engine.setForeground(false);
  laptop.engine.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  await phone.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(laptop.store.getState().entries.running?.id).toBe('timer');
  expect(laptop.engine.status.getState().result).toBe('synced');
});

it('keeps pulling while it is over quota', async () => {
  laptop.transport.condition.setState('overQuota');
  await laptop.store.saveRecords({ entries: createEntries(1) });
  await jest.advanceTimersByTimeAsync(0);

  await phone.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(2000);

  expect(laptop.engine.status.getState().result).toBe('overQuota');
  expect(laptop.store.getState().entries.running?.id).toBe('timer');
});

it('ends a long upload early for an account operation', async () => {
  const tablet = await createDevice(server, { entries: createEntries(1500) });
  const push = jest.spyOn(tablet.transport, 'push').mockImplementationOnce((...args) => {
    void tablet.engine.deleteSyncedData();
    return server.push(...args);
  });

  await tablet.engine.joinAccount(SAMPLE_SYNC_CODE);
  await jest.advanceTimersByTimeAsync(0);

  expect(push).toHaveBeenCalledTimes(1);
  expect(tablet.store.getState().syncLink).toBeNull();
});

it('sends no request from a device that is not linked', async () => {
  const tablet = await createDevice(server);
  tablet.transport.condition.setState('failing');
  tablet.engine.start();

  tablet.engine.setForeground(true);
  await tablet.store.saveRecords({ entries: [RUNNING_ENTRY] });
  await jest.advanceTimersByTimeAsync(600_000);

  expect(tablet.engine.status.getState().result).toBe('idle');
});
