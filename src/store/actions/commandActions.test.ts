import fc from 'fast-check';
import { CATEGORIES, createEntry, parseTimestamp } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import {
  createStartCommand,
  createStopCommand,
  describeEntries,
} from '../../../test/timerCommands';
import { applyQueuedCommands, applyTimerCommand } from './commandActions';
import { undoTimerChange } from './timerActions';

const RUNNING_SCHOOL = createEntry('2027-01-14 08:00', null, { id: 'school' });
const START_MARKING = createStartCommand('marking', 'marking', '09:00');

beforeEach(() => jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') }));

async function createStoreWithCommands(entries, commands) {
  const { store } = await createSeededStore({ entries });
  applyQueuedCommands(store, commands);
  return store;
}

it('records a start with its own id, time, offset and source', async () => {
  const store = await createStoreWithCommands([], [{ ...START_MARKING, offsetMinutes: 180 }]);

  expect(store.getState().entries.running).toMatchObject({
    id: 'marking',
    start: Date.UTC(2027, 0, 14, 8),
    startOffsetMinutes: 180,
    source: 'watch',
    place: 'home',
  });
});

it('ends the running timer at the time of a start', async () => {
  const store = await createStoreWithCommands([RUNNING_SCHOOL], [START_MARKING]);

  expect(describeEntries(store)).toEqual(['School 08:00–09:00', 'Marking 09:00–']);
});

it('applies an out-of-order queue by timestamp', async () => {
  const store = await createStoreWithCommands(
    [],
    [createStopCommand('marking', '10:00'), START_MARKING],
  );

  expect(describeEntries(store)).toEqual(['Marking 09:00–10:00']);
});

it('stops the timer that was running at its time when a stop has no entryId', async () => {
  const store = await createStoreWithCommands(
    [RUNNING_SCHOOL],
    [createStopCommand(undefined, '10:00')],
  );

  expect(describeEntries(store)).toEqual(['School 08:00–10:00']);
});

it('applies a command from a clock that is ahead at the current time', async () => {
  const store = await createStoreWithCommands(
    [],
    [createStartCommand('marking', 'marking', '16:05')],
  );

  expect(describeEntries(store)).toEqual(['Marking 16:00–']);
});

it('keeps an accepted start whose category was archived since', async () => {
  const categories = CATEGORIES.map((category) => ({ ...category, archived: true }));
  const { store } = await createSeededStore({ categories });

  applyQueuedCommands(store, [START_MARKING]);

  expect(describeEntries(store)).toEqual(['Marking 09:00–']);
});

describe('a late command', () => {
  const entries = [
    createEntry('2027-01-14 08:00', '11:00', { id: 'school' }),
    createEntry('2027-01-14 11:00', null),
  ];

  it.each(['school', undefined])(
    'stops entry %s at its own time, and not the newer timer',
    async (entryId) => {
      const store = await createStoreWithCommands(entries, [createStopCommand(entryId, '10:00')]);

      expect(describeEntries(store)).toEqual(['School 08:00–10:00', 'School 11:00–']);
    },
  );

  it('changes nothing when it stops an entry that had ended before', async () => {
    const store = await createStoreWithCommands(entries, [createStopCommand('school', '12:00')]);

    expect(describeEntries(store)).toEqual(['School 08:00–11:00', 'School 11:00–']);
  });

  it('starts a closed entry that ends at the next start', async () => {
    const store = await createStoreWithCommands(entries, [START_MARKING]);

    expect(describeEntries(store)).toEqual([
      'School 08:00–09:00',
      'Marking 09:00–11:00',
      'School 11:00–',
    ]);
  });

  it('ends a timer from the previous month', async () => {
    const store = await createStoreWithCommands(
      [createEntry('2026-12-20 08:00', null)],
      [START_MARKING],
    );

    expect(describeEntries(store)).toEqual(['School 08:00–09:00', 'Marking 09:00–']);
  });

  it('leaves a manual entry unchanged', async () => {
    const manualEntry = createEntry('2027-01-14 08:00', '11:00', {
      id: 'school',
      source: 'manual',
    });

    const store = await createStoreWithCommands(
      [manualEntry],
      [START_MARKING, createStopCommand('school', '10:00')],
    );

    expect(describeEntries(store)).toEqual(['School 08:00–11:00', 'Marking 09:00–']);
  });

  it('produces the same entries in any order of delivery', async () => {
    const deliveries = [
      [createStartCommand('a', 'school', '08:00'), createStopCommand('a', '12:30')],
      [createStartCommand('b', 'marking', '09:00'), createStopCommand('b', '09:30')],
      [createStartCommand('c', 'tests', '11:00')],
      [createStartCommand('d', 'school', '12:00'), createStopCommand('d', '13:00')],
      [createStartCommand('e', 'marking', '15:00')],
    ];
    const orders = fc.shuffledSubarray([...deliveries, ...deliveries], { minLength: 10 });

    const property = fc.asyncProperty(orders, async (orderedDeliveries) => {
      const { store } = await createSeededStore();
      for (const commands of orderedDeliveries) applyQueuedCommands(store, commands);
      expect(describeEntries(store)).toEqual([
        'School 08:00–09:00',
        'Marking 09:00–09:30',
        'Tests 11:00–12:00',
        'School 12:00–13:00',
        'Marking 15:00–',
      ]);
    });
    await fc.assert(property, { seed: 7, numRuns: 100 });
  });
});

describe('a duplicate command', () => {
  it('applies once within one queue', async () => {
    const store = await createStoreWithCommands([], [START_MARKING, START_MARKING]);

    expect(describeEntries(store)).toEqual(['Marking 09:00–']);
  });

  it('does not stop again a timer whose stop was undone', async () => {
    const stopCommand = createStopCommand('school', '10:00');
    const store = await createStoreWithCommands([RUNNING_SCHOOL], [stopCommand]);
    await store.saveRecords({ entries: [RUNNING_SCHOOL] });

    applyQueuedCommands(store, [stopCommand]);

    expect(describeEntries(store)).toEqual(['School 08:00–']);
  });

  it('does not restore a start that was undone', async () => {
    const { store } = await createSeededStore();
    undoTimerChange(store, applyTimerCommand(store, START_MARKING));

    applyQueuedCommands(store, [START_MARKING]);

    expect(describeEntries(store)).toEqual([]);
  });

  it.each([0, 1, 2, 3])(
    'produces the same entries after a crash at write %i',
    async (writeCount) => {
      const commands = [
        START_MARKING,
        createStopCommand('marking', '10:00'),
        createStartCommand('tests', 'tests', '11:00'),
      ];
      const { store, storage } = await createSeededStore({ entries: [RUNNING_SCHOOL] });
      const { writeValue } = storage;
      storage.writeValue = async (key, value) => {
        storage.isFull = storage.writtenKeys.length >= writeCount;
        return writeValue(key, value);
      };
      applyQueuedCommands(store, commands);
      expect(await store.flushWrites()).toBe(false);

      const restartedStore = await loadStore(Object.assign(storage, { writeValue, isFull: false }));
      applyQueuedCommands(restartedStore, commands);

      expect(describeEntries(restartedStore)).toEqual([
        'School 08:00–09:00',
        'Marking 09:00–10:00',
        'Tests 11:00–',
      ]);
    },
  );
});

it.each([
  ['null', null],
  ['a string', 'stop'],
  ['no id', { ...START_MARKING, id: undefined }],
  ['an unknown action', { ...START_MARKING, action: 'pause' }],
  ['no categoryId', { ...START_MARKING, categoryId: undefined }],
  ['an unknown categoryId', { ...START_MARKING, categoryId: 'missing' }],
  ['a timestamp in seconds', { ...START_MARKING, timestampMs: 1_799_913_600 }],
  ['a timestamp that is NaN', { ...START_MARKING, timestampMs: NaN }],
  ['an offset over 18 hours', { ...START_MARKING, offsetMinutes: 3600 }],
  ['the source manual', { ...START_MARKING, source: 'manual' }],
  ['an unknown entryId', createStopCommand('missing', '09:00')],
])('skips a malformed command (%s) and applies the next', async (_name, malformed) => {
  const store = await createStoreWithCommands(
    [RUNNING_SCHOOL],
    [malformed, createStopCommand('school', '10:00')],
  );

  expect(describeEntries(store)).toEqual(['School 08:00–10:00']);
});

describe('appliedCommandIds', () => {
  const commands = Array.from({ length: 250 }, (_, index) =>
    createStopCommand(`entry-${index}`, '09:00'),
  );

  it('holds every id of a queue that is longer than the limit', async () => {
    const store = await createStoreWithCommands([], commands);

    expect(store.getState().appliedCommandIds).toHaveLength(250);
  });

  it('is truncated to the latest 200 afterwards', async () => {
    const store = await createStoreWithCommands([], commands);

    applyQueuedCommands(store, [START_MARKING]);

    const { appliedCommandIds } = store.getState();
    expect([appliedCommandIds.length, appliedCommandIds.at(-1)]).toEqual([200, 'marking']);
  });
});

describe('with a running timer that starts in the future', () => {
  const futureSchool = createEntry('2027-01-14 20:00', null, { id: 'school' });

  it.each(['school', undefined])('keeps it running after a stop for entryId %s', async (id) => {
    const store = await createStoreWithCommands([futureSchool], [createStopCommand(id, '10:00')]);

    expect(describeEntries(store)).toEqual(['School 20:00–']);
  });

  it('runs a started timer, and moves the other one to before it', async () => {
    const store = await createStoreWithCommands([futureSchool], [START_MARKING]);

    expect(describeEntries(store)).toEqual(['School 08:59–09:00', 'Marking 09:00–']);
  });
});

it('does not end a started timer at an ended one that starts in the future', async () => {
  const futureSchool = createEntry('2027-01-14 20:00', '21:00');

  const store = await createStoreWithCommands([futureSchool], [START_MARKING]);

  expect(describeEntries(store)).toEqual(['Marking 09:00–', 'School 20:00–21:00']);
});

it('does not shorten an entry to one second for a stop before its start', async () => {
  const school = createEntry('2027-01-14 11:00', '12:00', { id: 'school' });

  const store = await createStoreWithCommands([school], [createStopCommand('school', '10:00')]);

  expect(describeEntries(store)).toEqual(['School 11:00–12:00']);
});
