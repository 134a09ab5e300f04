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
  rowsById: Record<string, FakeRow>;
  /** The id of each row ever stored. Its index is the row's `sequence` minus 1. */
  storedIds: string[];
  byteCount: number;
  pushIds: string[];
  /** The least recently written is first. */
  subscriptions: EncryptedRecord[];
  subscriptionRevision: number;
}

const INITIAL_PUSH_ID = 'initial';

export function createFakeAccount(retireReason: RetireReason | null = null): FakeAccount {
  return {
    retireReason,
    rowsById: {},
    storedIds: [],
    byteCount: 0,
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
  if (account.pushIds.lastIndexOf(pushId) !== -1) return Number(sequence);
  throw new ProtocolError('unknownCursor', "The cursor's push is unknown");
}

function sumRowBytes(rows: EncryptedRecord[]): number {
  const ciphertextBytes = rows.reduce((sum, row) => sum + getCiphertextBytes(row.ciphertext), 0);
  return ciphertextBytes + rows.length * LIMITS.recordOverheadBytes;
}

/** Returns the cursor after the push. */
export function storePush(account: FakeAccount, push: PushRequest, accountBytes: number): Cursor {
  if (getCursorSequence(account, push.baseCursor) !== account.storedIds.length) {
    throw new ProtocolError('staleCursor', 'The account has records after baseCursor');
  }
  const replacedRows = push.records.flatMap(({ id }) => account.rowsById[id] ?? []);
  const addedBytes = sumRowBytes(push.records) - sumRowBytes(replacedRows);
  if (addedBytes > 0 && account.byteCount + addedBytes > accountBytes) {
    throw new ProtocolError('quotaExceeded', `The account would exceed ${accountBytes} bytes`);
  }
  for (const record of push.records) {
    account.storedIds.push(record.id);
    account.rowsById[record.id] = { ...record, sequence: account.storedIds.length };
  }
  account.byteCount += addedBytes;
  account.pushIds.push(Math.random().toString(36).slice(2));
  return formatCursor(account, account.storedIds.length);
}

export function readPage(
  account: FakeAccount,
  { cursor, limit = LIMITS.pullRecordCount }: PullRequest,
): Omit<PullResponse, 'serverTimeMs'> {
  const startSequence = getCursorSequence(account, cursor);
  const lastSequence = account.storedIds.length;
  const page: FakeRow[] = [];
  let pageBytes = 0;
  for (let sequence = startSequence + 1; sequence <= lastSequence; sequence++) {
    if (page.length === limit || pageBytes >= LIMITS.pullBytes) break;
    const row = account.rowsById[account.storedIds[sequence - 1] ?? ''];
    // A later version has replaced it.
    if (row?.sequence !== sequence) continue;
    page.push(row);
    pageBytes += getCiphertextBytes(row.ciphertext);
  }
  const endSequence = page.at(-1)?.sequence ?? lastSequence;
  return {
    records: page.map(({ id, ciphertext }) => ({ id, ciphertext })),
    cursor: formatCursor(account, endSequence),
    hasMore: endSequence < lastSequence,
    remainingCount: lastSequence - endSequence,
    subscriptionRevision: account.subscriptionRevision,
  };
}
