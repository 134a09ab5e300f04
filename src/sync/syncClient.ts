import { bytesToHex } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import { recordListSchemas } from '../domain/records/recordSchemas';
import type { SharedSubscription } from '../domain/subscription/sharedSubscription';
import type { Cipher } from '../services/cipher';
import type { Logger } from '../services/logger';
import { mapInBatches } from '../services/timeSlices';
import { FORMAT_VERSION } from '../store/persistence/storageFormat';
import { deriveAccountKeys } from './encryption/accountKeys';
import { decryptRow, encryptRow, type RowContent } from './encryption/rowCipher';
import type { SyncCode } from './encryption/syncCode';
import {
  type Cursor,
  type EncryptedRecord,
  LIMITS,
  type PullRequest,
  type PullResponse,
  type RetireReason,
  type ServerResponse,
} from './protocol';
import type { SyncTransport } from './transport';
import { getRecordKey, isRecordType, type RecordKey, type TypedRecord } from './typedRecords';

export const PULL_PAGE_SIZE = 500;
const CIPHER_BATCH_SIZE = 25;
const SESSION_ID_BYTES = 16;
/** Covers a row's id and JSON syntax, and its share of the cursor. */
const ROW_OVERHEAD_BYTES = 128;
/** A subscription's version is apart from the records', so it is read while sync is paused. */
const SUBSCRIPTION_FORMAT_VERSION = 1;

const recordContentSchema = z.object({ type: z.string(), record: z.unknown() });
const subscriptionSchema = z.object({
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.number()),
  checkedAt: z.number(),
});

export interface PulledPage {
  records: TypedRecord[];
  /** The rows that failed to decrypt or to validate. */
  unreadableRowIds: string[];
  cursor: Cursor;
  hasMore: boolean;
  remainingCount: number;
}

export interface Subscriptions {
  own: SharedSubscription | undefined;
  others: SharedSubscription[];
  serverTimeMs: number;
}

/** An authentic row comes from a newer app. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

/** One account on the server, in plaintext. Its calls reject as those of `SyncTransport` do. */
export interface SyncClient {
  /** Returns one page after `since`. Rejects with `NewerFormatError` if the page has such a row. */
  pull(since: Cursor | null): Promise<PulledPage>;
  /** Stores as many of the first `changes` as fit one request, and returns those. */
  push(
    changes: readonly TypedRecord[],
    baseCursor: Cursor | null,
  ): Promise<{ pushedRecords: TypedRecord[]; cursor: Cursor }>;
  /**
   * Resolves to `true` once a row follows `since`, and to `false` when the server's wait ends. The
   * rows that this client pushes meanwhile do not count.
   */
  waitForChanges(since: Cursor | null, signal: AbortSignal): Promise<boolean>;
  /** Returns those of `keys` whose rows are `rowIds`. */
  findKeysOfRows(keys: readonly RecordKey[], rowIds: readonly string[]): Promise<RecordKey[]>;
  createAccount(): Promise<void>;
  retireAccount(reason: RetireReason): Promise<void>;
  readSubscriptions(deviceId: string): Promise<Subscriptions>;
  /** Whether a pull has reported a change of the subscription records since they were read. */
  hasNewSubscriptions(): boolean;
  writeSubscription(deviceId: string, subscription: SharedSubscription): Promise<void>;
  withdrawSubscription(deviceId: string): Promise<void>;
}

export interface SyncClientOptions {
  transport: SyncTransport;
  cipher: Cipher;
  logger: Logger;
  /** Receives the time of each push, pull and subscription read, and the device's time before it. */
  onServerTime: (serverTimeMs: number, requestedAtMs: number) => void;
}

function parseRecord({ formatVersion, value }: RowContent): TypedRecord | null {
  const content = recordContentSchema.safeParse(value).data;
  if (formatVersion > FORMAT_VERSION || (content && !isRecordType(content.type))) {
    throw new NewerFormatError(`Unknown record type or formatVersion ${formatVersion}`);
  }
  if (!content || !isRecordType(content.type)) return null;
  const record = recordListSchemas[content.type].safeParse([content.record]).data?.[0];
  return record ? { type: content.type, record } : null;
}

function takeFittingRows(rows: readonly EncryptedRecord[]): EncryptedRecord[] {
  let byteCount = 0;
  return rows.filter(({ ciphertext }) => {
    byteCount += ciphertext.length + ROW_OVERHEAD_BYTES;
    return byteCount <= LIMITS.requestBytes;
  });
}

export async function createSyncClient(
  code: SyncCode,
  { transport, cipher, logger, onServerTime }: SyncClientOptions,
): Promise<SyncClient> {
  const { accessToken, encryptionKey, getRowId } = deriveAccountKeys(code);
  const key = await cipher.importKey(encryptionKey);
  const getSubscriptionId = (deviceId: string) => getRowId(`subscription:${deviceId}`);
  const sessionId = bytesToHex(cipher.getRandomBytes(SESSION_ID_BYTES));
  let pulledRevision: number | undefined;
  let readRevision: number | undefined;

  async function reportServerTime<Response extends ServerResponse>(request: Promise<Response>) {
    const requestedAtMs = Date.now();
    const response = await request;
    onServerTime(response.serverTimeMs, requestedAtMs);
    return response;
  }

  async function pullRows(request: PullRequest, signal?: AbortSignal): Promise<PullResponse> {
    const response = await reportServerTime(transport.pull(accessToken, request, signal));
    pulledRevision = response.subscriptionRevision;
    return response;
  }

  function readRow(row: EncryptedRecord): Promise<RowContent | void> {
    return decryptRow(key, row).catch((error: unknown) =>
      logger.logError('Decrypting a row failed', error),
    );
  }

  return {
    async pull(since) {
      const response = await pullRows({ cursor: since, limit: PULL_PAGE_SIZE });
      const { records: rows, cursor, hasMore, remainingCount } = response;
      const results = await mapInBatches(rows, CIPHER_BATCH_SIZE, async (row) => {
        const content = await readRow(row);
        return content ? parseRecord(content) : null;
      });
      const records = results.filter((result) => result !== null);
      const unreadableRowIds = rows.filter((_, index) => !results[index]).map((row) => row.id);
      return { records, unreadableRowIds, cursor, hasMore, remainingCount };
    },
    async push(changes, baseCursor) {
      const rows = await mapInBatches(changes, CIPHER_BATCH_SIZE, (value) =>
        encryptRow(key, getRowId(getRecordKey(value)), { formatVersion: FORMAT_VERSION, value }),
      );
      const records = takeFittingRows(rows);
      const request = transport.push(accessToken, { baseCursor, records, sessionId });
      const { cursor } = await reportServerTime(request);
      return { pushedRecords: changes.slice(0, records.length), cursor };
    },
    async waitForChanges(since, signal) {
      const request = { cursor: since, limit: 1, waitMs: LIMITS.waitMs, sessionId };
      return (await pullRows(request, signal)).records.length > 0;
    },
    async findKeysOfRows(keys, rowIds) {
      const rowIdSet = new Set(rowIds);
      const matches = await mapInBatches(keys, CIPHER_BATCH_SIZE, (recordKey) =>
        rowIdSet.has(getRowId(recordKey)),
      );
      return keys.filter((_, index) => matches[index]);
    },
    async createAccount() {
      await transport.createAccount(accessToken);
    },
    async retireAccount(reason) {
      await transport.retireAccount(accessToken, { reason });
    },
    async readSubscriptions(deviceId) {
      const request = transport.listSubscriptions(accessToken);
      const { records: rows, serverTimeMs } = await reportServerTime(request);
      readRevision = pulledRevision;
      const ownId = getSubscriptionId(deviceId);
      const subscriptions: Subscriptions = { own: undefined, others: [], serverTimeMs };
      for (const row of rows) {
        const subscription = subscriptionSchema.safeParse((await readRow(row))?.value).data;
        if (row.id === ownId) subscriptions.own = subscription;
        else if (subscription) subscriptions.others.push(subscription);
      }
      return subscriptions;
    },
    hasNewSubscriptions: () => pulledRevision !== readRevision,
    async writeSubscription(deviceId, value) {
      const content = { formatVersion: SUBSCRIPTION_FORMAT_VERSION, value };
      const row = await encryptRow(key, getSubscriptionId(deviceId), content);
      await transport.putSubscription(accessToken, row);
    },
    async withdrawSubscription(deviceId) {
      await transport.deleteSubscription(accessToken, getSubscriptionId(deviceId));
    },
  };
}
