import type pg from 'pg';
import { LIMITS, type PullRequest, type PullResponse } from '../../../src/sync/protocol';
import { type AccountRow, getActiveAccount, MARK_USED_CTE } from './accounts';
import { createUnknownCursorError, formatCursor, IS_CURSOR_KNOWN_SQL, parseCursor } from './cursor';
import { getRecordListSql, type RecordList } from './recordList';

export type Page = RecordList & Omit<PullResponse, 'records' | 'serverTimeMs'>;

interface PullRow extends AccountRow {
  last_sequence: number;
  last_push_number: number;
  last_push_id: string;
  subscription_revision: number;
  is_cursor_known: boolean;
  records: string;
  end_sequence: number;
}

// One statement reads one snapshot, so the page and the cursor's push belong together.
const PULL_SQL = `
  WITH ${MARK_USED_CTE}
  SELECT retire_reason, last_sequence, last_push_number, last_push_id, subscription_revision,
    ${IS_CURSOR_KNOWN_SQL} AS is_cursor_known,
    page.records, coalesce(page.end_sequence, last_sequence) AS end_sequence
  FROM accounts, LATERAL (
    SELECT ${getRecordListSql('sequence')} AS records, max(sequence) AS end_sequence
    FROM (
      SELECT id, sequence, ciphertext,
        sum(octet_length(ciphertext)) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS end_bytes
      FROM records WHERE account_id = accounts.id AND sequence > $2
      ORDER BY sequence LIMIT $5
    ) AS candidates
    WHERE end_bytes - octet_length(ciphertext) < ${LIMITS.pullBytes}
  ) AS page
  WHERE token_hash = $1`;

export async function readPage(
  pool: pg.Pool,
  tokenHash: Buffer,
  { cursor, limit = LIMITS.pullRecordCount }: PullRequest,
): Promise<Page> {
  const start = parseCursor(cursor);
  const { rows } = await pool.query<PullRow>({
    name: 'pull',
    text: PULL_SQL,
    values: [tokenHash, start.sequence, start.pushNumber, start.pushId, limit],
  });
  const account = getActiveAccount(rows);
  if (!account.is_cursor_known) throw createUnknownCursorError();
  const remainingCount = account.last_sequence - account.end_sequence;
  return {
    recordsJson: account.records,
    cursor: formatCursor({
      sequence: account.end_sequence,
      pushNumber: account.last_push_number,
      pushId: account.last_push_id,
    }),
    hasMore: remainingCount > 0,
    remainingCount,
    subscriptionRevision: account.subscription_revision,
  };
}
