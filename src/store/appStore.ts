import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectNewerVersions, stampChange, upsertRecords } from '../domain/records/merge';
import {
  type Category,
  RECORD_TYPES,
  type RecordsByType,
  type RecordSet,
  type RecordType,
  type SyncedRecord,
} from '../domain/records/records';
import { recordChangesSchema } from '../domain/records/recordSchemas';
import { countRecords, createRecordSet, type RecordMapper } from '../domain/records/recordSet';
import type { Logger } from '../services/logger';
import type { KeyValueStorage } from '../services/storage';
import { addToOutbox } from '../sync/syncOutbox';
import type { DeviceData, DeviceDataKey } from './deviceData';
import { findEntry } from './entryIndex';
import { includeSupersededEntries, indexStoredMonths, updateEntryIndex } from './entryUpdates';
import { getExpectedValues } from './persistence/expectedValues';
import { quarantineCorruptValues } from './persistence/quarantine';
import { readStorage } from './persistence/readStorage';
import { getPartitionName } from './persistence/storageFormat';
import { createWriteQueue } from './persistence/writeQueue';
import { type StoreState, INITIAL_STATE } from './storeState';

/** A change of more records is a large write: see `WriteQueue.enqueueLargeWrite`. */
const MAX_SMALL_WRITE_RECORD_COUNT = 20;

export type RecordChanges = Partial<RecordSet>;

/**
 * A change updates the state synchronously. Its promise resolves to `true` when it is stored. On
 * `false` the change stays in memory, `hasWriteFailed` is set, and the next write retries it.
 */
export interface AppStore extends Pick<
  StoreApi<StoreState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Reads the storage once. After a failure, another call retries. */
  load(): Promise<void>;
  /** Like `load`, after `quarantineCorruptValues`. If that fails, `status` stays `unreadable`. */
  quarantineAndLoad(defaultCategories: readonly Category[]): Promise<void>;
  createId(): string;
  /** The entry point's logger, for the actions. */
  logger: Logger;
  /** Finds tombstones too. */
  findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined;
  /** Saves changes made on this device, and sets their `updatedAt`. */
  saveRecords(changes: RecordChanges): Promise<boolean>;
  /** Saves the versions that are newer than the store's, with their own `updatedAt`. */
  mergeRecords(incoming: RecordChanges): Promise<boolean>;
  /** Like `mergeRecords`, for versions that the sync server has and that need no push. */
  mergePulledRecords(pulled: RecordChanges): Promise<boolean>;
  saveDeviceData<Key extends DeviceDataKey>(key: Key, value: DeviceData[Key]): Promise<boolean>;
  /** Resolves when every change so far is stored, and retries a failed write. */
  flushWrites(): Promise<boolean>;
  /** Whether a change is in memory only, for any reason. */
  hasPendingWrites(): boolean;
}

const stampChanges: RecordMapper = (records, findCurrent) =>
  records.map((record) => stampChange(record, findCurrent(record.id), Date.now()));

type ChangeOrigin = 'device' | 'server';

interface AppStoreOptions {
  storage: KeyValueStorage;
  createId: () => string;
  logger: Logger;
}

export function createAppStore({ storage, createId, logger }: AppStoreOptions): AppStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() => INITIAL_STATE);
  const writeQueue = createWriteQueue({
    storage,
    logger,
    getExpectedValues: () => getExpectedValues(getState()),
    onStatusChange: setState,
  });
  const { flush: flushWrites, hasPendingWrites } = writeQueue;
  let pendingLoad: Promise<void> | null = null;

  function findRecord<Type extends RecordType>(type: Type, id: string) {
    const state = getState();
    const findById = (record: SyncedRecord) => record.id === id;
    const finders: { [Key in RecordType]: () => RecordsByType[Key] | undefined } = {
      categories: () => state.categories.find(findById),
      workSchedules: () => state.workSchedules.find(findById),
      absences: () => state.absences.find(findById),
      timetableSlots: () => state.timetableSlots.find(findById),
      settings: () => state.settings.find(findById),
      entries: () => findEntry(state.entries, id),
    };
    return finders[type]();
  }

  /** Returns `state` with the changes, and enqueues their writes. */
  function applyChanges(
    state: StoreState,
    changes: RecordChanges,
    origin: ChangeOrigin,
  ): StoreState {
    const receivedEntries = new Set(changes.entries);
    const entries = includeSupersededEntries(state.entries, changes.entries ?? []);
    const syncOutbox = addToOutbox(
      state.syncOutbox,
      origin === 'device'
        ? { ...changes, entries }
        : { entries: entries.filter((entry) => !receivedEntries.has(entry)) },
    );
    // The outbox is written first, so a crash never leaves a stored change that is not in it.
    if (syncOutbox !== state.syncOutbox) writeQueue.enqueue('syncOutbox', syncOutbox);

    const nextState = { ...state, syncOutbox };
    for (const type of RECORD_TYPES) {
      const records = changes[type];
      if (type === 'entries' || !records?.length) continue;
      const list = upsertRecords<SyncedRecord>(state[type], records);
      Object.assign(nextState, { [type]: list });
      writeQueue.enqueue(type, list);
    }
    if (entries.length > 0) {
      const { index, writes } = updateEntryIndex(state.entries, entries);
      nextState.entries = index;
      for (const write of writes) writeQueue.enqueue(getPartitionName(write.month), write.entries);
    }
    return nextState;
  }

  /** A write before a successful load would replace data that was not read. */
  function assertReady(): void {
    const { status } = getState();
    if (status !== 'ready')
      throw new Error(`A write requires status "ready", received "${status}"`);
  }

  function commitChanges(
    changes: RecordChanges,
    mapRecords: RecordMapper,
    origin: ChangeOrigin,
  ): Promise<boolean> {
    assertReady();
    // An invalid record would make the storage unreadable at the next launch.
    const validChanges: RecordChanges = recordChangesSchema.parse(changes);
    const records = createRecordSet((type) =>
      mapRecords(validChanges[type] ?? [], (id) => findRecord(type, id)),
    );
    const applyRecords = () => setState(applyChanges(getState(), records, origin));
    // An interrupted pull resumes from its cursor, so it needs no notice at the next launch.
    const isLarge = origin === 'device' && countRecords(records) > MAX_SMALL_WRITE_RECORD_COUNT;
    if (isLarge) writeQueue.enqueueLargeWrite(applyRecords);
    else applyRecords();
    return flushWrites();
  }

  async function readIntoState(): Promise<void> {
    const result = await readStorage(storage, logger);
    if ('errors' in result) {
      pendingLoad = null;
      const { errors: readErrors, preferences = INITIAL_STATE.preferences } = result;
      setState({ status: 'unreadable', readErrors, preferences });
      return;
    }
    const { index, runningEntries } = indexStoredMonths(result.data.months);
    const state: StoreState = {
      ...INITIAL_STATE,
      ...result.data.values,
      hasQuarantinedValues: result.data.hasQuarantinedValues,
      status: 'ready',
      entries: { ...index, running: runningEntries[0] ?? null },
    };
    const needsRepair = runningEntries.length > 1;
    setState(needsRepair ? applyChanges(state, { entries: runningEntries }, 'device') : state);
    await flushWrites();
  }

  return {
    getState,
    getInitialState,
    subscribe,
    createId,
    logger,
    findRecord,
    flushWrites,
    hasPendingWrites,
    load: () => (pendingLoad ??= readIntoState()),
    quarantineAndLoad(defaultCategories) {
      const options = { createId, defaultCategories, logger };
      // After a failed write, the read finds the corrupt values again and reports them.
      pendingLoad ??= quarantineCorruptValues(storage, options)
        .catch((error: unknown) => logger.logError('The quarantine failed', error))
        .then(readIntoState);
      return pendingLoad;
    },
    saveRecords: (changes) => commitChanges(changes, stampChanges, 'device'),
    mergeRecords: (incoming) => commitChanges(incoming, selectNewerVersions, 'device'),
    mergePulledRecords: (pulled) => commitChanges(pulled, selectNewerVersions, 'server'),
    saveDeviceData(key, value) {
      assertReady();
      writeQueue.enqueue(key, value);
      setState({ [key]: value });
      return flushWrites();
    },
  };
}
