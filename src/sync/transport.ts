import type {
  CreateAccountResponse,
  EncryptedRecord,
  PullRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  RetireRequest,
  ServerResponse,
  SubscriptionsResponse,
} from './protocol';

/**
 * The sync server's requests. A call rejects with `ProtocolError` if the server refuses it, with
 * `OfflineError` if there is no connection, and with another error after a timeout, an abort or a
 * malformed response. Every call is safe to repeat after a lost response.
 */
export interface SyncTransport {
  /** Succeeds if the account exists. Rejects with `accountRetired` for a retired token. */
  createAccount(token: string): Promise<CreateAccountResponse>;
  /** Deletes the account's rows. Succeeds if it was already retired for the same reason. */
  retireAccount(token: string, request: RetireRequest): Promise<ServerResponse>;
  push(token: string, request: PushRequest): Promise<PushResponse>;
  /** A change by another session ends the wait, so a response can be early and have no records. */
  pull(token: string, request: PullRequest, signal?: AbortSignal): Promise<PullResponse>;
  /** Subscription records are outside the cursor and the quota. */
  listSubscriptions(token: string): Promise<SubscriptionsResponse>;
  putSubscription(token: string, record: EncryptedRecord): Promise<ServerResponse>;
  /** Succeeds if there is no such record. */
  deleteSubscription(token: string, id: string): Promise<ServerResponse>;
}

export class OfflineError extends Error {
  override name = 'OfflineError';
}
