import {
  type Cursor,
  type EncryptedRecord,
  getCiphertextBytes,
  LIMITS,
  ProtocolError,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type RetireReason,
} from '../src/sync/protocol';

export interface FakeRow extends EncryptedRecord {
  sequence: number;
}

/** One account of the fake server, as plain data that survives JSON. */
export interface FakeAccount {
  retireReason: RetireReason | null;
  /** In the order of `sequence`. */
  rows: FakeRow[];
  lastSequence: number;
  pushIds: string[];
  /** The least recently written is first. */
  subscriptions: EncryptedRecord[];
  subscriptionRevision: number;
}

const INITIAL_PUSH_ID = 'initial';

export function createFakeAccount(retireReason: RetireReason | null = null): FakeAccount {
  return {
    retireReason,
    rows: [],
    lastSequence: 0,
    pushIds: [INITIAL_PUSH_ID],
    subscriptions: [],
    subscriptionRevision: 0,
  };
}

function formatCursor(account: FakeAccount, sequence: number): Cursor {
  return `${sequence}.${account.pushIds.at(-1)}`;
}

function getCursorSequence(account: FakeAccount, cursor: Cursor | null): number {
  if (cursor === null) return 0;
  const [sequence, pushId = ''] = cursor.split('.');
  if (account.pushIds.includes(pushId)) return Number(sequence);
  throw new ProtocolError('unknownCursor', "The cursor's push is unknown");
}

function sumRowBytes(rows: FakeRow[]): number {
  const ciphertextBytes = rows.reduce((sum, row) => sum + getCiphertextBytes(row.ciphertext), 0);
  return ciphertextBytes + rows.length * LIMITS.recordOverheadBytes;
}

/** Returns the cursor after the push. */
export function storePush(account: FakeAccount, push: PushRequest, accountBytes: number): Cursor {
  if (getCursorSequence(account, push.baseCursor) !== account.lastSequence) {
    throw new ProtocolError('staleCursor', 'The account has records after baseCursor');
  }
  const pushedIds = new Set(push.records.map(({ id }) => id));
  const rows = [
    ...account.rows.filter(({ id }) => !pushedIds.has(id)),
    ...push.records.map((record, index) => ({
      ...record,
      sequence: account.lastSequence + index + 1,
    })),
  ];
  if (sumRowBytes(rows) > Math.max(accountBytes, sumRowBytes(account.rows))) {
    throw new ProtocolError('quotaExceeded', `The account would exceed ${accountBytes} bytes`);
  }
  account.rows = rows;
  account.lastSequence += push.records.length;
  account.pushIds.push(Math.random().toString(36).slice(2));
  return formatCursor(account, account.lastSequence);
}

export function readPage(
  account: FakeAccount,
  { cursor, limit = LIMITS.pullRecordCount }: PullRequest,
): Omit<PullResponse, 'serverTimeMs'> {
  const startSequence = getCursorSequence(account, cursor);
  const page: FakeRow[] = [];
  let pageBytes = 0;
  for (const row of account.rows.filter(({ sequence }) => sequence > startSequence)) {
    if (page.length === limit || pageBytes >= LIMITS.pullBytes) break;
    page.push(row);
    pageBytes += getCiphertextBytes(row.ciphertext);
  }
  const endSequence = page.at(-1)?.sequence ?? account.lastSequence;
  return {
    records: page.map(({ id, ciphertext }) => ({ id, ciphertext })),
    cursor: formatCursor(account, endSequence),
    hasMore: endSequence < account.lastSequence,
    remainingCount: account.lastSequence - endSequence,
    subscriptionRevision: account.subscriptionRevision,
  };
}
