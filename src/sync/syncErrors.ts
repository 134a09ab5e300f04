import type { Logger } from '../services/logger';
import { type ErrorCode, ProtocolError } from './protocol';
import { NewerFormatError } from './syncClient';
import { OfflineError } from './transport';

export type SyncFailure = 'offline' | 'overQuota' | 'needsUpdate' | 'failed';

export function hasErrorCode(error: unknown, code: ErrorCode): error is ProtocolError {
  return error instanceof ProtocolError && error.code === code;
}

/** Logs the error unless it has a failure of its own, which the user is shown. */
export function toSyncFailure(error: unknown, logger: Logger): SyncFailure {
  if (error instanceof OfflineError) return 'offline';
  if (error instanceof NewerFormatError) return 'needsUpdate';
  if (hasErrorCode(error, 'quotaExceeded')) return 'overQuota';
  logger.logError('Sync failed', error);
  return 'failed';
}

export function getRetryAfterMs(error: unknown): number {
  return (error instanceof ProtocolError && error.details.retryAfterMs) || 0;
}

/** Resolves if the account is gone, whether by this request or by an earlier one. */
export async function ignoreMissingAccount(request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, 'accountRetired') && !hasErrorCode(error, 'unknownAccount'))
      throw error;
  }
}
