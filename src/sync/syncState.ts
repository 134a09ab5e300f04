import type { UnlinkReason, SyncLink } from '../store/deviceData';
import type { SyncStatus } from './syncEngine';
import type { SyncFailure } from './syncErrors';

/** What the user is told about sync. An `UnlinkReason` is the state of a device that was unlinked. */
export type SyncState =
  | 'notSetUp'
  | 'locked'
  | 'off'
  | 'downloading'
  | 'uploading'
  | 'changingCode'
  | 'syncing'
  | 'synced'
  | SyncFailure
  | UnlinkReason;

export interface SyncStateInput extends Pick<SyncStatus, 'result' | 'progress' | 'isChangingCode'> {
  syncLink: SyncLink | null;
  unlinkReason: UnlinkReason | null;
  isEntitled: boolean;
  isSyncEnabled: boolean;
}

export function getSyncState(input: SyncStateInput): SyncState {
  const { syncLink, result, progress, isEntitled } = input;
  if (!syncLink) return input.unlinkReason ?? (isEntitled ? 'notSetUp' : 'locked');
  if (!input.isChangingCode && !isEntitled) return 'locked';
  if (!input.isChangingCode && !input.isSyncEnabled) return 'off';
  // Progress shows that a retry has got past the last failure.
  if (!progress && result !== 'synced' && result !== 'idle') return result;
  if (input.isChangingCode) return 'changingCode';
  if (syncLink.firstSyncStep === 'download') return 'downloading';
  if (syncLink.firstSyncStep === 'upload') return 'uploading';
  return result === 'synced' && !progress ? 'synced' : 'syncing';
}
