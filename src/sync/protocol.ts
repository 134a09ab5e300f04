// The wire protocol of sync. The server imports this module, and it runs without the app's
// packages, so this module imports nothing. docs/sync.md describes the requests.

export const PATHS = {
  health: '/health',
  account: '/v1/account',
  retire: '/v1/account/retire',
  push: '/v1/push',
  pull: '/v1/pull',
  subscriptions: '/v1/subscriptions',
} as const;

/** The limits that a client must know. The others are the server's configuration. */
export const LIMITS = {
  /** A request's JSON body. */
  requestBytes: 1024 * 1024,
  /** A record's ciphertext, before base64. */
  recordBytes: 64 * 1024,
  /** What a record costs of the account's bytes besides its ciphertext. */
  recordOverheadBytes: 200,
  pushRecordCount: 500,
  pullRecordCount: 1000,
  /** A page ends with the record that reaches this sum of ciphertext bytes. */
  pullBytes: 1024 * 1024,
  /** The longest that a pull waits. It is below the usual idle timeouts of proxies. */
  waitMs: 25_000,
  /** One more subscription record evicts the one that was written least recently. */
  subscriptionCount: 32,
} as const;

/** Room for 200,000 entries of over 1 KB each. */
export const DEFAULT_ACCOUNT_BYTES = 256 * 1024 * 1024;

/** 32 bytes in base64url without padding, sent as `Authorization: Bearer <token>`. */
const TOKEN_PATTERN = /^[A-Za-z0-9_-]{43}$/;

/** 16 to 32 bytes in base64url without padding, or 16 bytes in hexadecimal. */
const ID_PATTERN = /^[A-Za-z0-9_-]{22,43}$/;

export interface EncryptedRecord {
  id: string;
  /** Standard base64 with padding, not empty. It includes the format version and the nonce. */
  ciphertext: string;
}

/** Opaque to clients. It holds a sequence number and the random id of a push. */
export type Cursor = string;

export const RETIRE_REASONS = ['codeChanged', 'deleted'] as const;

export type RetireReason = (typeof RETIRE_REASONS)[number];

export interface ServerResponse {
  /** The server's clock when it responded, which for a waiting pull is after the wait. */
  serverTimeMs: number;
}

export interface CreateAccountResponse extends ServerResponse {
  /** `false` if the account already existed. */
  isCreated: boolean;
}

export interface RetireRequest {
  reason: RetireReason;
}

interface SessionRequest {
  /**
   * Random, in the format of a record's id, and never stored. A push does not wake a waiting pull
   * with the same `sessionId`: that pull continues to wait, from the push's cursor.
   */
  sessionId?: string;
}

export interface PushRequest extends SessionRequest {
  /** The cursor of the last pull or push. `null` is accepted only for an empty account. */
  baseCursor: Cursor | null;
  /** At least one, with distinct ids. They are stored atomically. */
  records: EncryptedRecord[];
}

export interface PushResponse extends ServerResponse {
  /** Follows the pushed records, so the next pull does not return them. */
  cursor: Cursor;
}

export interface PullRequest extends SessionRequest {
  /** `null` starts at the beginning. */
  cursor: Cursor | null;
  /** The page size, at most and by default `LIMITS.pullRecordCount`. */
  limit?: number;
  /** How long to wait if no record follows `cursor`. At most `LIMITS.waitMs`; by default 0. */
  waitMs?: number;
}

export interface PullResponse extends ServerResponse {
  /** The current version of each record stored after the request's cursor, oldest first. */
  records: EncryptedRecord[];
  cursor: Cursor;
  hasMore: boolean;
  /** At least the number of records after this page, for a progress indicator. */
  remainingCount: number;
  /** Changes whenever a subscription record is written or deleted. */
  subscriptionRevision: number;
}

export interface SubscriptionsResponse extends ServerResponse {
  records: EncryptedRecord[];
}

/** Each error code with its HTTP status. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  /** The token is missing or malformed. */
  unauthorized: 401,
  /** The push would exceed the account's bytes. One that does not add bytes is accepted. */
  quotaExceeded: 403,
  /** No account has this token. A linked device creates it again. */
  unknownAccount: 404,
  /** The account has records after `baseCursor`. Pull, then push again. */
  staleCursor: 409,
  /** The database was rolled back. Pull from `null`, and push what the server lacks. */
  unknownCursor: 409,
  /** Comes with `reason`. */
  accountRetired: 410,
  requestTooLarge: 413,
  recordTooLarge: 413,
  /** These three come with `retryAfterMs`. */
  tooManyRequests: 429,
  tooManyWaitingPulls: 429,
  tooManyNewAccounts: 429,
  /** The database is unreachable, or the server failed. */
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorDetails {
  reason?: RetireReason;
  retryAfterMs?: number;
}

export interface ErrorResponse extends ServerResponse, ErrorDetails {
  code: ErrorCode;
  message: string;
}

/** A request that the server refused. */
export class ProtocolError extends Error {
  override readonly name = 'ProtocolError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Returns the number of bytes that the padded base64 `ciphertext` encodes. */
export function getCiphertextBytes(ciphertext: string): number {
  const paddingLength = ciphertext.endsWith('==') ? 2 : ciphertext.endsWith('=') ? 1 : 0;
  return (ciphertext.length / 4) * 3 - paddingLength;
}

// The server and its in-memory stand-in validate with these. No message quotes a rejected value.

export function assertValidToken(token: string): void {
  if (TOKEN_PATTERN.test(token)) return;
  throw new ProtocolError('unauthorized', 'The bearer token must be 43 base64url characters');
}

export function assertValidId(id: string, name = 'id'): void {
  if (ID_PATTERN.test(id)) return;
  throw new ProtocolError('invalidRequest', `${name} must be 22 to 43 base64url characters`);
}

/** A regular expression is several times slower. `atob` alone accepts spaces and missing padding. */
function isPaddedBase64(text: string): boolean {
  try {
    return text.length % 4 === 0 && atob(text).length === getCiphertextBytes(text);
  } catch {
    return false;
  }
}

export function assertValidRecord({ id, ciphertext }: EncryptedRecord): void {
  assertValidId(id);
  if (ciphertext === '' || !isPaddedBase64(ciphertext)) {
    throw new ProtocolError('invalidRequest', 'ciphertext must be padded base64 and not empty');
  }
  if (getCiphertextBytes(ciphertext) > LIMITS.recordBytes) {
    throw new ProtocolError('recordTooLarge', `ciphertext exceeds ${LIMITS.recordBytes} bytes`);
  }
}

function assertIntegerInRange(name: string, value: number, min: number, max: number): void {
  if (Number.isInteger(value) && value >= min && value <= max) return;
  throw new ProtocolError('invalidRequest', `${name} must be an integer from ${min} to ${max}`);
}

export function assertValidPush({ records, sessionId }: PushRequest): void {
  if (sessionId !== undefined) assertValidId(sessionId, 'sessionId');
  assertIntegerInRange('records.length', records.length, 1, LIMITS.pushRecordCount);
  records.forEach(assertValidRecord);
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new ProtocolError('invalidRequest', 'records must have distinct ids');
  }
}

export function assertValidPull({ limit = 1, waitMs = 0, sessionId }: PullRequest): void {
  if (sessionId !== undefined) assertValidId(sessionId, 'sessionId');
  assertIntegerInRange('limit', limit, 1, LIMITS.pullRecordCount);
  assertIntegerInRange('waitMs', waitMs, 0, LIMITS.waitMs);
}
