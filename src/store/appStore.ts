import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Category, RecordsByType, RecordSet, RecordType } from '../domain/records/records';
import { recordChangesSchema } from '../domain/records/recordSchemas';
import { countRecords, toRecordSet } from '../domain/records/recordSet';
import type { Logger } from '../services/logger';
import type { KeyValueStorage } from '../services/storage';
import { addToOutbox, type SyncOutbox } from '../sync/syncOutbox';
import { listRecordKeys } from '../sync/typedRecords';
import type { DeviceData, DeviceDataKey } from './deviceData';
import { getExpectedValues } from './persistence/expectedValues';
import { listOutboxWrites } from './persistence/outboxChunks';
import { quarantineCorruptValues, removeQuarantinedValues } from './persistence/quarantine';
import { readStorage } from './persistence/readStorage';
import { createWriteQueue } from './persistence/writeQueue';
import { selectIncomingChanges, stampLocalChanges } from './recordChanges';
import { applyRecordChanges, createRecordState, findRecordIn } from './storedRecords';
import { INITIAL_STATE, type StoreState } from './storeState';

/** A change of more records is a large write: see `WriteQueue.markLargeWrite`. */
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
  /** Rejects when the storage fails. */
  removeQuarantinedValues(): Promise<void>;
  createId(): string;
  /** The entry point's logger, for the actions. */
  logger: Logger;
  /** Returns the resolved record, or else the stored tombstone or duplicate. */
  findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined;
  /** Returns the version that is stored and synchronized. */
  findStoredRecord: AppStore['findRecord'];
  /** Saves the user's changes of resolved records, and sets their `updatedAt`. */
  saveRecords(changes: RecordChanges): Promise<boolean>;
  /** Saves the versions that are newer than the store's, with their own `updatedAt`. */
  mergeRecords(incoming: RecordChanges): Promise<boolean>;
  /** Like `mergeRecords`, for versions that the sync server has and that need no push. */
  mergePulledRecords(pulled: RecordChanges): Promise<boolean>;
  saveDeviceData<Key extends DeviceDataKey>(key: Key, value: DeviceData[Key]): Promise<boolean>;
  saveSyncOutbox(syncOutbox: SyncOutbox): Promise<boolean>;
  /** Resolves when every change so far is stored, and retries a failed write. */
  flushWrites(): Promise<boolean>;
  /** Whether a change is in memory only, for any reason. */
  hasPendingWrites(): boolean;
}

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

  const findStoredRecord: AppStore['findRecord'] = (type, id) =>
    findRecordIn(getState().stored, type, id);

  function enqueueOutboxWrites(syncOutbox: SyncOutbox): void {
    const writes = listOutboxWrites(getState().syncOutbox, syncOutbox);
    for (const { name, data } of writes) writeQueue.enqueue(name, data);
  }

  /** Updates the state and enqueues the writes. `unpushedChanges` are those that the server lacks. */
  function applyChanges(changes: RecordSet, unpushedChanges: RecordChanges): void {
    const state = getState();
    const unpushedKeys = state.syncLink ? listRecordKeys(unpushedChanges) : [];
    const syncOutbox = addToOutbox(state.syncOutbox, unpushedKeys);
    // The outbox is written first, so a crash never leaves a stored change that is not in it.
    enqueueOutboxWrites(syncOutbox);
    const update = applyRecordChanges(state, changes);
    for (const { name, data } of update.writes) writeQueue.enqueue(name, data);
    setState({ ...update.state, syncOutbox });
  }

  /** A write before a successful load would replace data that was not read. */
  function assertReady(): void {
    const { status } = getState();
    if (status !== 'ready')
      throw new Error(`A write requires status "ready", received "${status}"`);
  }

  /** An invalid record would make the storage unreadable at the next launch. */
  function parseChanges(changes: RecordChanges): RecordSet {
    assertReady();
    return toRecordSet(recordChangesSchema.parse(changes));
  }

  function commitDeviceChanges(changes: RecordSet): Promise<boolean> {
    applyChanges(changes, changes);
    if (countRecords(changes) > MAX_SMALL_WRITE_RECORD_COUNT) writeQueue.markLargeWrite();
    return flushWrites();
  }

  /** A pull has a progress of its own, so it is never a large write. */
  function mergePulledRecords(pulledChanges: RecordChanges): Promise<boolean> {
    const pulled = parseChanges(pulledChanges);
    const changes = selectIncomingChanges(getState(), pulled);
    const pulledVersions = new Set([...pulled.categories, ...pulled.entries]);
    // The server lacks the versions that the merge itself created.
    applyChanges(changes, {
      categories: changes.categories.filter((category) => !pulledVersions.has(category)),
      entries: changes.entries.filter((entry) => !entry.deleted && !pulledVersions.has(entry)),
    });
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
    const { lists, months, deviceData, syncOutbox, hasQuarantinedValues, writes } = result.data;
    for (const { name, data } of writes) writeQueue.enqueue(name, data);
    // This also clears the journal of an interrupted batch.
    if (writes.length > 0) writeQueue.markLargeWrite();
    const records = createRecordState(lists, months);
    setState({
      ...INITIAL_STATE,
      ...deviceData,
      ...records,
      syncOutbox,
      hasQuarantinedValues,
      status: 'ready',
    });
    await flushWrites();
  }

  return {
    getState,
    getInitialState,
    subscribe,
    createId,
    logger,
    findRecord: (type, id) => findRecordIn(getState(), type, id) ?? findStoredRecord(type, id),
    findStoredRecord,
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
    async removeQuarantinedValues() {
      await removeQuarantinedValues(storage);
      setState({ hasQuarantinedValues: false });
    },
    saveRecords(changes) {
      const nowMs = Date.now() + getState().clockOffsetMs;
      return commitDeviceChanges(stampLocalChanges(getState(), parseChanges(changes), nowMs));
    },
    mergeRecords: (incoming) =>
      commitDeviceChanges(selectIncomingChanges(getState(), parseChanges(incoming))),
    mergePulledRecords,
    saveSyncOutbox(syncOutbox) {
      assertReady();
      enqueueOutboxWrites(syncOutbox);
      setState({ syncOutbox });
      return flushWrites();
    },
    saveDeviceData(key, value) {
      assertReady();
      writeQueue.enqueue(key, value);
      setState({ [key]: value });
      return flushWrites();
    },
  };
}
