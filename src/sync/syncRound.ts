import { MS_PER_MINUTE } from '../domain/time/calendarDate';
import type { AppStore } from '../store/appStore';
import { selectIsEntitled } from '../store/selectors';
import type { AccountStore, LinkedAccount } from './linkedAccount';
import { exchangeRecords, type SyncProgress } from './recordExchange';
import { exchangeSubscriptions } from './subscriptionExchange';
import { hasErrorCode } from './syncErrors';
import { getSyncLink, resetSyncLink } from './syncLink';

const SUBSCRIPTION_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** Each repetition follows a refusal that the round has resolved, such as another device's push. */
const MAX_ATTEMPT_COUNT = 10;

interface RoundOptions {
  /** Ends the round before its next request for records. */
  isInterrupted?: () => boolean;
  /** Exchanges records even if the switch is off or sync is locked. */
  isForced?: boolean;
}

export interface SyncRound {
  /** Resolves to whether the device is now in sync, and rejects on failure. Calls must not overlap. */
  run(options: RoundOptions): Promise<boolean>;
  areSubscriptionsDue(account: LinkedAccount): boolean;
  /** Makes the next round exchange the subscription records. */
  invalidateSubscriptions(): void;
}

export function createSyncRound(
  store: AppStore,
  accounts: AccountStore,
  onProgress: (progress: SyncProgress) => void,
): SyncRound {
  let subscriptionsExchangedAtMs = -Infinity;
  let wasSynced = false;

  function invalidateSubscriptions(): void {
    subscriptionsExchangedAtMs = -Infinity;
  }

  function areSubscriptionsDue({ client }: LinkedAccount): boolean {
    const isStale = Math.abs(Date.now() - subscriptionsExchangedAtMs) > SUBSCRIPTION_INTERVAL_MS;
    return (
      isStale || client.hasNewSubscriptions() || !selectIsEntitled(store.getState(), Date.now())
    );
  }

  function isSyncAllowed(): boolean {
    const state = store.getState();
    return state.preferences.syncEnabled && selectIsEntitled(state, Date.now());
  }

  async function exchangeSubscriptionsIfDue(account: LinkedAccount): Promise<void> {
    if (!areSubscriptionsDue(account)) return;
    // Set first, so that an invalidation during the exchange applies to the next round.
    subscriptionsExchangedAtMs = Date.now();
    await exchangeSubscriptions(store, account).catch((error: unknown) => {
      invalidateSubscriptions();
      throw error;
    });
  }

  async function runAttempt(account: LinkedAccount, options: RoundOptions): Promise<boolean> {
    const { client, retiringCode } = account;
    await exchangeSubscriptionsIfDue(account);
    // A change of the code finishes in any case, because the old code works until then.
    const isForced = options.isForced || retiringCode !== undefined;
    const canContinue = () => !options.isInterrupted?.() && (isForced || isSyncAllowed());
    const isSynced = await exchangeRecords({ store, client, wasSynced, canContinue, onProgress });
    if (isSynced) await accounts.finishCodeChange(account);
    if (client.hasNewSubscriptions()) await exchangeSubscriptions(store, account);
    return isSynced;
  }

  /** Resolves if the round can be repeated after `error`, and rethrows it otherwise. */
  async function resolveRefusal(error: unknown, account: LinkedAccount): Promise<void> {
    if (hasErrorCode(error, 'staleCursor')) return;
    if (hasErrorCode(error, 'accountRetired')) {
      return accounts.unlinkAccount(error.details.reason ?? 'deleted');
    }
    const isAccountUnknown = hasErrorCode(error, 'unknownAccount');
    if (!isAccountUnknown && !hasErrorCode(error, 'unknownCursor')) throw error;
    // Both can mean a database restore. This comes first, since the steps below hide the restore.
    await accounts.retireCodes(account.retiredCodes ?? [], 'codeChanged');
    if (isAccountUnknown) await account.client.createAccount();
    else await resetSyncLink(store, getSyncLink(store).firstSyncStep);
    invalidateSubscriptions();
  }

  async function run(options: RoundOptions): Promise<boolean> {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const account = await accounts.loadAccount();
      if (!account) return false;
      try {
        wasSynced = await runAttempt(account, options);
        return wasSynced;
      } catch (error) {
        wasSynced = false;
        await resolveRefusal(error, account);
      }
    }
    throw new Error(`The server refused ${MAX_ATTEMPT_COUNT} attempts of one round`);
  }

  return { run, areSubscriptionsDue, invalidateSubscriptions };
}
