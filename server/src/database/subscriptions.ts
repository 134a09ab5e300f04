import type pg from 'pg';
import { type EncryptedRecord, LIMITS } from '../../../src/sync/protocol';
import { type AccountRow, getActiveAccount, MARK_USED_CTE } from './accounts';
import { runTransaction } from './pool';
import { getRecordListSql, type RecordList } from './recordList';

interface RevisionRow extends AccountRow {
  id: number;
  subscription_revision: number;
}

/** Also locks the account's row until the transaction ends. */
async function incrementRevision(client: pg.PoolClient, tokenHash: Buffer): Promise<RevisionRow> {
  const { rows } = await client.query<RevisionRow>(
    `UPDATE accounts
    SET subscription_revision = subscription_revision + 1, last_used_on = current_date
    WHERE token_hash = $1 RETURNING id, retire_reason, subscription_revision`,
    [tokenHash],
  );
  return getActiveAccount(rows);
}

export async function listSubscriptions(pool: pg.Pool, tokenHash: Buffer): Promise<RecordList> {
  const { rows } = await pool.query<AccountRow & { records: string }>(
    `WITH ${MARK_USED_CTE}
    SELECT retire_reason, (
      SELECT ${getRecordListSql('revision')} FROM subscriptions WHERE account_id = accounts.id
    ) AS records
    FROM accounts WHERE token_hash = $1`,
    [tokenHash],
  );
  return { recordsJson: getActiveAccount(rows).records };
}

export function putSubscription(pool: pg.Pool, tokenHash: Buffer, record: EncryptedRecord) {
  return runTransaction(pool, async (client) => {
    const account = await incrementRevision(client, tokenHash);
    await client.query(
      `INSERT INTO subscriptions (account_id, revision, id, ciphertext)
      VALUES ($1, $2, $3, decode($4, 'base64'))
      ON CONFLICT (account_id, id)
      DO UPDATE SET revision = excluded.revision, ciphertext = excluded.ciphertext`,
      [account.id, account.subscription_revision, record.id, record.ciphertext],
    );
    // A device that is lost never withdraws its record, so refusing new ones would be permanent.
    await client.query(
      `DELETE FROM subscriptions WHERE account_id = $1 AND id IN (
        SELECT id FROM subscriptions WHERE account_id = $1 ORDER BY revision DESC OFFSET $2
      )`,
      [account.id, LIMITS.subscriptionCount],
    );
  });
}

export function deleteSubscription(pool: pg.Pool, tokenHash: Buffer, id: string) {
  return runTransaction(pool, async (client) => {
    const account = await incrementRevision(client, tokenHash);
    await client.query('DELETE FROM subscriptions WHERE account_id = $1 AND id = $2', [
      account.id,
      id,
    ]);
  });
}
