import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import {
  type Cursor,
  type EncryptedRecord,
  LIMITS,
  ProtocolError,
  type PushRequest,
} from '../../../src/sync/protocol';
import { type AccountRow, getActiveAccount } from './accounts';
import {
  createUnknownCursorError,
  formatCursor,
  IS_CURSOR_KNOWN_SQL,
  parseCursor,
  PUSH_RING_SIZE,
} from './cursor';

interface PushRow extends AccountRow {
  last_sequence: number;
  is_cursor_known: boolean;
  is_within_quota: boolean;
  is_stored: boolean;
}

// One statement is one transaction and one round trip. `advanced` is a compare-and-swap on the
// account's row: of two concurrent pushes, the second waits for the first's commit, finds another
// `last_push_id` and stores nothing. Sequence numbers therefore become visible in order.
// `new_records` is apart from `replaced_records`, because a plain INSERT is faster than an upsert.
const PUSH_SQL = `
  WITH account AS MATERIALIZED (
    SELECT id, retire_reason, last_sequence, byte_count FROM accounts WHERE token_hash = $1
  ),
  incoming AS MATERIALIZED (
    SELECT pushed.id, start, length, position, (
      SELECT octet_length(ciphertext) FROM records WHERE account_id = account.id AND id = pushed.id
    ) AS stored_length
    FROM account, unnest($6::text[], $9::integer[], $10::integer[])
      WITH ORDINALITY AS pushed (id, start, length, position)
  ),
  growth AS (
    SELECT sum(length - coalesce(stored_length, -${LIMITS.recordOverheadBytes})) AS added_bytes
    FROM incoming
  ),
  quota AS (
    SELECT added_bytes <= 0 OR byte_count + added_bytes <= $8 AS is_within_quota, added_bytes
    FROM account, growth
  ),
  advanced AS (
    UPDATE accounts SET
      last_sequence = $2::bigint + cardinality($6),
      last_push_number = $3::bigint + 1,
      last_push_id = $5,
      byte_count = account.byte_count + added_bytes,
      last_used_on = current_date
    FROM account, quota
    WHERE accounts.id = account.id AND accounts.retire_reason IS NULL AND is_within_quota
      AND (accounts.last_sequence, last_push_number, last_push_id) = ($2, $3, $4::uuid)
    RETURNING accounts.id
  ),
  new_records AS (
    INSERT INTO records (account_id, sequence, id, ciphertext)
    SELECT advanced.id, $2 + position, incoming.id, substring($7::bytea FROM start + 1 FOR length)
    FROM advanced, incoming WHERE stored_length IS NULL
  ),
  replaced_records AS (
    INSERT INTO records (account_id, sequence, id, ciphertext)
    SELECT advanced.id, $2 + position, incoming.id, substring($7::bytea FROM start + 1 FOR length)
    FROM advanced, incoming WHERE stored_length IS NOT NULL
    ON CONFLICT (account_id, id)
    DO UPDATE SET sequence = excluded.sequence, ciphertext = excluded.ciphertext
  ),
  stored_push AS (
    INSERT INTO pushes (account_id, ring_index, id)
    SELECT id, ($3 + 1) % ${PUSH_RING_SIZE}, $5 FROM advanced
    ON CONFLICT (account_id, ring_index) DO UPDATE SET id = excluded.id
  )
  SELECT retire_reason, is_within_quota, last_sequence,
    ${IS_CURSOR_KNOWN_SQL} AS is_cursor_known,
    EXISTS (SELECT FROM advanced) AS is_stored
  FROM account AS accounts, quota`;

/** One buffer travels as binary. An array would be escaped and parsed character by character. */
function joinCiphertexts(records: readonly EncryptedRecord[]) {
  const ciphertexts = records.map(({ ciphertext }) => Buffer.from(ciphertext, 'base64'));
  const lengths = ciphertexts.map(({ length }) => length);
  const starts: number[] = [];
  let byteCount = 0;
  for (const length of lengths) {
    starts.push(byteCount);
    byteCount += length;
  }
  return { bytes: Buffer.concat(ciphertexts), starts, lengths };
}

/** Resolves with the new cursor once the records are committed. */
export async function storePush(
  pool: pg.Pool,
  tokenHash: Buffer,
  { baseCursor, records }: PushRequest,
  maxAccountBytes: number,
): Promise<Cursor> {
  const base = parseCursor(baseCursor);
  const pushId = randomUUID();
  const { bytes, starts, lengths } = joinCiphertexts(records);
  const { rows } = await pool.query<PushRow>({
    name: 'push',
    text: PUSH_SQL,
    values: [
      tokenHash,
      base.sequence,
      base.pushNumber,
      base.pushId,
      pushId,
      records.map(({ id }) => id),
      bytes,
      maxAccountBytes,
      starts,
      lengths,
    ],
  });
  const account = getActiveAccount(rows);
  if (account.is_stored) {
    const sequence = base.sequence + records.length;
    return formatCursor({ sequence, pushNumber: base.pushNumber + 1, pushId });
  }
  if (!account.is_cursor_known) throw createUnknownCursorError();
  if (account.last_sequence === base.sequence && !account.is_within_quota) {
    throw new ProtocolError('quotaExceeded', `The account would exceed ${maxAccountBytes} bytes`);
  }
  throw new ProtocolError('staleCursor', 'The account has records after baseCursor');
}
