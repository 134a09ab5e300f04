import { CATEGORIES, CATEGORY_IDS, createEntry, parseTimestamp } from '../../test/records';
import { createSeededStore, loadStore, createTestStore } from '../../test/stores';
import {
  createStartCommand,
  createStopCommand,
  describeEntries,
  grantEntitlement,
} from '../../test/timerCommands';
import { createLocale } from '../locales/locale';
import { savePreferences } from '../store/actions/settingsActions';
import { startTimer } from '../store/actions/timerActions';
import { getCurrentMoment } from '../store/clock';
import { isCommandPending } from './surface';
import { startSurfaceUpdates } from './surfaceUpdates';

const START_MARKING = createStartCommand('marking', 'marking', '09:00');

beforeEach(() => jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') }));

function getLocale() {
  return createLocale({
    languageCodes: ['en'],
    regionCode: 'GB',
    decimalSeparator: '.',
    uses24hourClock: true,
  });
}

function createQueueSurface(queue = []) {
  const surface = {
    name: 'test',
    queue,
    snapshot: null,
    readCommands: async () => surface.queue,
    async publish(snapshot) {
      surface.snapshot = snapshot;
      surface.queue = surface.queue.filter((command) => isCommandPending(command, snapshot));
    },
  };
  return surface;
}

async function startUpdates(store, ...surfaces) {
  const updateSurfaces = startSurfaceUpdates(store, surfaces, getLocale);
  await jest.advanceTimersByTimeAsync(0);
  return updateSurfaces;
}

it('loads the store and merges the queues by time on a cold start', async () => {
  const { storage } = await createSeededStore();
  const widget = createQueueSurface([START_MARKING, createStartCommand('tests', 'tests', '11:00')]);
  const voice = createQueueSurface([createStopCommand(undefined, '10:00')]);

  await startUpdates(createTestStore(storage), voice, widget);

  expect(describeEntries(await loadStore(storage))).toEqual([
    'Marking 09:00–10:00',
    'Tests 11:00–',
  ]);
  expect([widget.queue, voice.queue]).toEqual([[], []]);
});

it('leaves a command in its queue until the write succeeds', async () => {
  const { store, storage } = await createSeededStore();
  const surface = createQueueSurface([START_MARKING]);
  storage.isFull = true;
  await startUpdates(store, surface);
  expect(surface.queue).toEqual([START_MARKING]);

  storage.isFull = false;
  await store.flushWrites();
  await jest.advanceTimersByTimeAsync(0);

  expect(surface.queue).toEqual([]);
  expect(describeEntries(await loadStore(storage))).toEqual(['Marking 09:00–']);
});

it('leaves a command in its queue while the storage is unreadable', async () => {
  const { storage } = await createSeededStore();
  storage.values.set('afterbell/categories', '{');
  const surface = createQueueSurface([START_MARKING]);

  await startUpdates(createTestStore(storage), surface);

  expect(surface).toMatchObject({ queue: [START_MARKING], snapshot: null });
});

it('removes malformed commands from the queue', async () => {
  const { store } = await createSeededStore();
  const surface = createQueueSurface([{ id: 'invalid', action: 'pause' }, 42]);

  await startUpdates(store, surface);

  expect(surface.queue).toEqual([]);
});

it('applies an accepted start although the entitlement has ended since', async () => {
  const { store } = await createSeededStore();
  const surface = createQueueSurface([START_MARKING]);

  await startUpdates(store, surface);

  expect(surface.snapshot).toMatchObject({ unlockedUntilMs: 0, running: { entryId: 'marking' } });
});

it('updates the other surfaces when one fails', async () => {
  const { store } = await createSeededStore();
  const error = new Error('Unavailable');
  const failingSurface = {
    name: 'watch',
    readCommands: jest.fn().mockRejectedValue(error),
    publish: jest.fn().mockRejectedValue(error),
  };
  const surface = createQueueSurface([START_MARKING]);

  await startUpdates(store, failingSurface, surface);

  expect(surface.snapshot.running.entryId).toBe('marking');
  expect(store.loggedErrors).toContainEqual({
    message: 'publish of surface "watch" failed',
    cause: error,
  });
});

it('publishes a timer that was started in the app', async () => {
  const { store } = await createSeededStore();
  const surface = createQueueSurface();
  await startUpdates(store, surface);

  startTimer(store, {
    categoryId: CATEGORY_IDS.marking,
    moment: getCurrentMoment(),
    source: 'timer',
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(surface.snapshot.running).toMatchObject({
    sinceText: 'Since 16:00',
    category: { name: 'Marking', colors: { light: '#7C3AED', dark: '#B794FF' } },
  });
});

describe('the snapshot', () => {
  async function publishSnapshot(records) {
    const { store } = await createSeededStore(records);
    await grantEntitlement(store);
    const updateSurfaces = await startUpdates(store);
    return updateSurfaces();
  }

  it('counts only today’s part of the entries', async () => {
    const entries = [
      createEntry('2027-01-13 23:00', '2027-01-14 01:00'),
      createEntry('2027-01-14 15:30', null),
    ];

    expect(await publishSnapshot({ entries })).toMatchObject({
      todayEpochDay: 20_832,
      todayMinutes: 90,
    });
  });

  it('contains the balance of the week so far', async () => {
    const entries = ['11', '12', '13'].map((day) => createEntry(`2027-01-${day} 08:00`, '16:20'));

    expect((await publishSnapshot({ entries })).texts.weekBalance).toBe('Week so far +1:00');
  });

  it('contains the first four quick-start categories', async () => {
    const categories = CATEGORIES.map((category, index) => ({
      ...category,
      archived: index === 0,
      quickStart: index !== 1,
    }));

    const snapshot = await publishSnapshot({ categories });

    expect(snapshot.quickStartCategories.map(({ name }) => name)).toEqual([
      'Marking',
      'Tests',
      'Parent meetings',
      'Outside lessons',
    ]);
  });

  it('contains the reminder’s texts for a start that native code receives', async () => {
    const { reminder } = await publishSnapshot();

    expect(reminder).toMatchObject({
      delayMs: 43_200_000,
      title: 'Is your timer still running?',
      bodiesByCategoryId: {
        [CATEGORY_IDS.marking]: 'Marking has been running for 12 hours. Did you forget to stop it?',
      },
    });
  });

  it('contains no reminder while it is switched off', async () => {
    const { store } = await createSeededStore();
    await savePreferences(store, { remindersEnabled: false });
    const updateSurfaces = await startUpdates(store);

    expect(await updateSurfaces()).not.toHaveProperty('reminder');
  });

  it('stays unlocked for the paid period when it is published without a recent check', async () => {
    const { store } = await createSeededStore();
    await store.saveDeviceData('entitlement', {
      active: true,
      productId: 'afterbell.plus.yearly',
      expiresAt: parseTimestamp('2027-12-01 08:00'),
      lastCheckedAt: parseTimestamp('2026-12-01 08:00'),
    });
    const updateSurfaces = await startUpdates(store);

    expect((await updateSurfaces()).unlockedUntilMs).toBe(parseTimestamp('2027-12-08 08:00'));
  });

  it('is unlocked for 7 days after the last entitlement check', async () => {
    expect((await publishSnapshot()).unlockedUntilMs).toBe(parseTimestamp('2027-01-21 16:00'));
  });
});
