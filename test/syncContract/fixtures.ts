import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cursor, EncryptedRecord } from '../../src/sync/protocol';
import type { SyncTransport } from '../../src/sync/transport';

/** The quota that the server under test must have. */
export const CONTRACT_ACCOUNT_BYTES = 2_000_000;

export interface ContractSubject {
  getTransport(): SyncTransport;
  /** Copies the database. The returned function rolls it back to that copy. */
  takeSnapshot(): Promise<() => Promise<void>>;
}

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns a record whose id depends on `name` alone, with random ciphertext. */
export function createRecord(name: string | number, byteCount = 100): EncryptedRecord {
  return {
    id: String(name).padStart(22, '_'),
    ciphertext: randomBytes(byteCount).toString('base64'),
  };
}

export function createRecords(count: number, byteCount = 100, prefix = ''): EncryptedRecord[] {
  return Array.from({ length: count }, (_, index) => createRecord(prefix + index, byteCount));
}

/** Creates an account. Its `push` is based on the cursor of its previous push. */
export async function openAccount(transport: SyncTransport) {
  const token = createToken();
  await transport.createAccount(token);
  let cursor: Cursor | null = null;
  return {
    transport,
    token,
    async push(...records: EncryptedRecord[]): Promise<Cursor> {
      ({ cursor } = await transport.push(token, { baseCursor: cursor, records }));
      return cursor;
    },
    pullRecords: async () => (await transport.pull(token, { cursor: null })).records,
  };
}

/** Starts a waiting pull, and returns it once the server has had time to receive it. */
export async function startWaitingPull(
  transport: SyncTransport,
  token: string,
  cursor: Cursor | null = null,
  signal?: AbortSignal,
) {
  const outcome = transport.pull(token, { cursor, waitMs: 25_000 }, signal).catch((error) => error);
  await sleep(300);
  // Far below `waitMs`, so that a pull which nothing woke fails its test.
  const getOutcome = () => Promise.race([outcome, sleep(10_000, 'still waiting', { ref: false })]);
  return { getOutcome };
}
