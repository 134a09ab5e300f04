import type { RecordSet } from '../domain/records/records';

export interface PullResponse {
  /** Records by type. The caller validates them. */
  changes: unknown;
  /** The server's position after these changes. It is opaque to the client. */
  cursor: string;
  hasMore: boolean;
}

/** A call rejects with `OfflineError` without a connection, and with any other error on failure. */
export interface SyncClient {
  /** Returns the device's cloud account without a network request, or `null` if it has none. */
  getAccountId(): Promise<string | null>;
  /** Resolves once the server has stored the changes. It is idempotent. */
  push(changes: Partial<RecordSet>): Promise<void>;
  /** Returns one page of the changes after the cursor `since`. `null` starts at the beginning. */
  pull(since: string | null): Promise<PullResponse>;
}

export class OfflineError extends Error {
  override name = 'OfflineError';
}
