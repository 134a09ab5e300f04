import type { RecordSet } from '../domain/records/records';
import { savePreferences } from '../store/actions/settingsActions';
import type { AppStore } from '../store/appStore';
import type { SyncCode } from './encryption/syncCode';
import type { AccountStore } from './linkedAccount';
import type { RetireReason } from './protocol';
import { applyPage, type SyncProgress } from './recordExchange';
import { saveLinkedEntitlement } from './subscriptionExchange';
import type { PulledPage } from './syncClient';
import { hasErrorCode, ignoreMissingAccount, type SyncFailure, toSyncFailure } from './syncErrors';
import { requireStored, updateSyncLink } from './syncLink';
import type { SyncRound } from './syncRound';

export type AccountFailure = SyncFailure | RetireReason | 'unknownCode';

export type AccountResult<Value = void> = { value: Value } | { failure: AccountFailure };

/** All of an account's records, as one page. */
export type AccountDownload = PulledPage;

/** What the user confirmed in the preview of joining. */
interface ConfirmedMerge {
  download: AccountDownload;
  /** The merge plan's versions, which include the user's decisions. */
  changes: RecordSet;
}

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: SyncProgress) => void;
}

/** No call rejects. Leaving an account, in any way, keeps the device's records. */
export interface AccountOperations {
  /** Needs no connection: the first round creates the account. */
  setUpAccount(code: SyncCode): Promise<AccountResult>;
  /** Reads an account for the preview of joining it, and merges nothing. */
  downloadAccount(
    code: SyncCode,
    options: DownloadOptions,
  ): Promise<AccountResult<AccountDownload>>;
  /** Rounds download the account, unless `merge` holds it already. */
  joinAccount(code: SyncCode, merge?: ConfirmedMerge): Promise<AccountResult>;
  /** Pulls everything and switches to `newCode`. Rounds then upload, and retire the old account. */
  changeCode(newCode: SyncCode): Promise<AccountResult>;
  deleteSyncedData(): Promise<AccountResult>;
  unlinkDevice(): Promise<AccountResult>;
}

interface OperationOptions {
  store: AppStore;
  accounts: AccountStore;
  round: SyncRound;
  /** Runs `task` between two rounds. */
  runExclusively: (task: () => Promise<void>) => Promise<void>;
}

export function createAccountOperations(options: OperationOptions): AccountOperations {
  const { store, accounts, round, runExclusively } = options;

  async function toResult<Value>(operation: Promise<Value>): Promise<AccountResult<Value>> {
    try {
      return { value: await operation };
    } catch (error) {
      if (hasErrorCode(error, 'unknownAccount')) return { failure: 'unknownCode' };
      if (hasErrorCode(error, 'accountRetired')) {
        return { failure: error.details.reason ?? 'deleted' };
      }
      return { failure: toSyncFailure(error, store.logger) };
    }
  }

  async function setUpAccount(code: SyncCode): Promise<void> {
    await savePreferences(store, { syncEnabled: true });
    await accounts.linkAccount({ code, deviceId: store.createId() }, 'upload');
  }

  async function downloadAccount(code: SyncCode, { signal, onProgress }: DownloadOptions) {
    const client = await accounts.createClient(code);
    const download = await client.pull(null);
    while (download.hasMore && !signal.aborted) {
      const doneCount = download.records.length;
      const totalCount = doneCount + download.remainingCount;
      onProgress({ direction: 'download', doneCount, totalCount });
      const { records, unreadableRowIds, ...position } = await client.pull(download.cursor);
      download.records.push(...records);
      download.unreadableRowIds.push(...unreadableRowIds);
      Object.assign(download, position);
    }
    return download;
  }

  async function joinAccount(code: SyncCode, merge?: ConfirmedMerge): Promise<void> {
    const deviceId = store.createId();
    const client = await accounts.createClient(code);
    // This request also rejects a code without an account.
    await saveLinkedEntitlement(store, await client.readSubscriptions(deviceId));
    // The decisions are stored before a round can push. The entries follow in batches that yield.
    if (merge) await requireStored(store.mergeRecords({ ...merge.changes, entries: [] }));
    await savePreferences(store, { syncEnabled: true });
    await accounts.linkAccount({ code, deviceId }, 'download');
    if (!merge) return;
    await applyPage(store, client, merge.download);
    await updateSyncLink(store, { firstSyncStep: 'upload' });
  }

  async function changeCode(newCode: SyncCode): Promise<void> {
    await round.run({ isForced: true });
    const account = await accounts.loadAccount();
    if (!account) throw new Error('changeCode requires a linked account');
    const { code: retiringCode, deviceId, retiredCodes } = account;
    await accounts.linkAccount({ code: newCode, deviceId, retiringCode, retiredCodes }, 'upload');
  }

  async function deleteSyncedData(): Promise<void> {
    const account = await accounts.loadAccount();
    const codes = [...(account?.retiredCodes ?? []), account?.retiringCode, account?.code];
    await accounts.retireCodes(
      codes.filter((code) => code !== undefined),
      'deleted',
    );
    await accounts.unlinkAccount(null);
  }

  async function unlinkDevice(): Promise<void> {
    // The old code would stay valid, and no other device could retire it.
    if ((await accounts.loadAccount())?.retiringCode) await round.run({});
    const account = await accounts.loadAccount();
    // No other device can withdraw this one's subscription.
    if (account && store.getState().entitlement?.active) {
      await ignoreMissingAccount(account.client.withdrawSubscription(account.deviceId));
    }
    await accounts.unlinkAccount(null);
  }

  const runOperation = (task: () => Promise<void>) => toResult(runExclusively(task));
  return {
    setUpAccount: (code) => runOperation(() => setUpAccount(code)),
    downloadAccount: (code, downloadOptions) => toResult(downloadAccount(code, downloadOptions)),
    joinAccount: (code, merge) => runOperation(() => joinAccount(code, merge)),
    changeCode: (newCode) => runOperation(() => changeCode(newCode)),
    deleteSyncedData: () => runOperation(deleteSyncedData),
    unlinkDevice: () => runOperation(unlinkDevice),
  };
}
