import type pg from 'pg';
import { ProtocolError, type RetireReason } from '../../../src/sync/protocol';
import { runTransaction } from './pool';

const EXPIRY_BATCH_SIZE = 20;

export interface AccountRow {
  retire_reason: RetireReason | null;
}

/** A CTE that records today's use of the account with token hash $1. It writes once a day. */
export const MARK_USED_CTE = `marked_used AS (
  UPDATE accounts SET last_used_on = current_date
  WHERE token_hash = $1 AND last_used_on < current_date
)`;

/** Returns the first of `rows`, or throws the error for an unknown or a retired account. */
export function getActiveAccount<Row extends AccountRow>([account]: Row[]): Row {
  if (!account) throw new ProtocolError('unknownAccount', 'No account has this token');
  if (account.retire_reason === null) return account;
  const details = { reason: account.retire_reason };
  throw new ProtocolError('accountRetired', 'The account is retired', details);
}

/** Returns `false` if the account already exists. */
export async function createAccount(pool: pg.Pool, tokenHash: Buffer): Promise<boolean> {
  const { rowCount } = await pool.query(
    'INSERT INTO accounts (token_hash) VALUES ($1) ON CONFLICT (token_hash) DO NOTHING',
    [tokenHash],
  );
  if (rowCount === 1) return true;
  const { rows } = await pool.query<AccountRow>(
    `WITH ${MARK_USED_CTE} SELECT retire_reason FROM accounts WHERE token_hash = $1`,
    [tokenHash],
  );
  getActiveAccount(rows);
  return false;
}

/** Deletes the account's rows, and keeps only its token's hash and `reason`. */
export function retireAccount(pool: pg.Pool, tokenHash: Buffer, reason: RetireReason) {
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query<AccountRow & { id: number }>(
      'SELECT id, retire_reason FROM accounts WHERE token_hash = $1 FOR UPDATE',
      [tokenHash],
    );
    if (rows[0]?.retire_reason === reason) return;
    await client.query(
      `WITH deleted_records AS (DELETE FROM records WHERE account_id = $1),
        deleted_pushes AS (DELETE FROM pushes WHERE account_id = $1),
        deleted_subscriptions AS (DELETE FROM subscriptions WHERE account_id = $1)
      UPDATE accounts SET retire_reason = $2, last_used_on = NULL, last_sequence = DEFAULT,
        last_push_number = DEFAULT, last_push_id = DEFAULT, byte_count = DEFAULT,
        subscription_revision = DEFAULT
      WHERE id = $1`,
      [getActiveAccount(rows).id, reason],
    );
  });
}

/** Deletes accounts unused for two years. Several instances may run it at once. */
export async function deleteUnusedAccounts(pool: pg.Pool): Promise<void> {
  let deletedCount;
  do {
    ({ rowCount: deletedCount } = await pool.query(
      `WITH unused AS (
        SELECT id FROM accounts WHERE last_used_on < current_date - interval '2 years'
        LIMIT $1 FOR UPDATE SKIP LOCKED
      ),
      deleted_records AS (DELETE FROM records WHERE account_id = ANY (ARRAY(TABLE unused)))
      DELETE FROM accounts WHERE id = ANY (ARRAY(TABLE unused))`,
      [EXPIRY_BATCH_SIZE],
    ));
  } while (deletedCount === EXPIRY_BATCH_SIZE && !pool.ending);
}
