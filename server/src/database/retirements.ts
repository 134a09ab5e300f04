import type pg from 'pg';
import { ProtocolError, type RetireReason } from '../../../src/sync/protocol';
import { createAccount, retireAccount } from './accounts';

interface RetirementRow {
  token_hash: Buffer;
  retire_reason: RetireReason;
}

/** Retires in `target` each account that is retired in `source`, and returns how many were not yet. */
export async function copyRetirements(source: pg.Pool, target: pg.Pool): Promise<number> {
  const { rows } = await source.query<RetirementRow>(
    'SELECT token_hash, retire_reason FROM accounts WHERE retire_reason IS NOT NULL',
  );
  let retiredCount = 0;
  for (const { token_hash: tokenHash, retire_reason: reason } of rows) {
    try {
      // A device could otherwise create an account again that `target` does not know.
      await createAccount(target, tokenHash);
      await retireAccount(target, tokenHash, reason);
      retiredCount += 1;
    } catch (error) {
      if (!(error instanceof ProtocolError && error.code === 'accountRetired')) throw error;
    }
  }
  return retiredCount;
}
