import * as z from 'zod/mini';
import type { Cipher } from '../services/cipher';
import type { KeyStore } from '../services/keyStore';
import type { AppStore } from '../store/appStore';
import type { UnlinkReason, SyncLink } from '../store/deviceData';
import { updateClockOffset } from './clockOffset';
import { deriveAccountId } from './encryption/accountKeys';
import type { SyncCode } from './encryption/syncCode';
import type { RetireReason } from './protocol';
import { createSyncClient, type SyncClient } from './syncClient';
import { hasErrorCode, ignoreMissingAccount } from './syncErrors';
import { requireStored, resetSyncLink } from './syncLink';
import type { SyncTransport } from './transport';

/** Keeps the secret under 2 KB, above which a phone's secure store may refuse it. */
const MAX_RETIRED_CODE_COUNT = 32;

const secretSchema = z.object({
  code: z.string(),
  /** Names this device's subscription record. */
  deviceId: z.string(),
  /** The previous code, from a change of the code until its account is retired. */
  retiringCode: z.optional(z.string()),
  /** The codes that this device has replaced. A database restore can make them valid again. */
  retiredCodes: z.optional(z.array(z.string())),
});

type Secret = z.infer<typeof secretSchema>;

export interface LinkedAccount extends Secret {
  client: SyncClient;
}

/** The outside systems of sync. An entry point creates them. */
export interface SyncServices {
  transport: SyncTransport;
  cipher: Cipher;
  keyStore: KeyStore;
}

/** Keeps the key store's secret and the store's `syncLink` consistent. Calls must not overlap. */
export interface AccountStore {
  createClient(code: SyncCode): Promise<SyncClient>;
  /** Returns `null` on a device that is not linked. */
  loadAccount(): Promise<LinkedAccount | null>;
  linkAccount(secret: Secret, firstSyncStep: SyncLink['firstSyncStep']): Promise<LinkedAccount>;
  /** Resolves once none of `codes` is valid, whether by this call or by an earlier one. */
  retireCodes(codes: readonly SyncCode[], reason: RetireReason): Promise<void>;
  /** Retires the account's `retiringCode`, if it has one. */
  finishCodeChange(account: LinkedAccount): Promise<void>;
  /** Leaves the device's records as they are. `reason` is `null` if its user chose to unlink. */
  unlinkAccount(reason: UnlinkReason | null): Promise<void>;
}

export function createAccountStore(store: AppStore, services: SyncServices): AccountStore {
  const { transport, cipher, keyStore } = services;
  let cachedAccount: LinkedAccount | null = null;

  function createClient(code: SyncCode): Promise<SyncClient> {
    return createSyncClient(code, {
      transport,
      cipher,
      logger: store.logger,
      onServerTime: (serverTimeMs, requestedAtMs) =>
        updateClockOffset(store, serverTimeMs, requestedAtMs),
    });
  }

  async function cacheAccount(secret: Secret): Promise<LinkedAccount> {
    cachedAccount = { ...secret, client: await createClient(secret.code) };
    return cachedAccount;
  }

  async function saveSecret(secret: Secret): Promise<LinkedAccount> {
    await keyStore.writeSecret(JSON.stringify(secret));
    return cacheAccount(secret);
  }

  async function startFirstSync(code: SyncCode, step: SyncLink['firstSyncStep']): Promise<void> {
    await resetSyncLink(store, step);
    await requireStored(store.saveDeviceData('syncAccountId', deriveAccountId(code)));
  }

  async function unlinkAccount(reason: UnlinkReason | null): Promise<void> {
    cachedAccount = null;
    void store.saveDeviceData('syncUnlinkReason', reason);
    void store.saveDeviceData('linkedEntitlement', null);
    void store.saveDeviceData('clockOffsetMs', 0);
    void store.saveDeviceData('syncLink', null);
    void store.saveDeviceData('syncAccountId', null);
    await requireStored(store.saveSyncOutbox([]));
    await keyStore.deleteSecret();
  }

  async function loadAccount(): Promise<LinkedAccount | null> {
    const { syncLink, syncAccountId } = store.getState();
    if (!syncLink) return null;
    if (cachedAccount) return cachedAccount;
    const secretText = await keyStore.readSecret();
    if (secretText === null) {
      // A system backup restores the storage on a new phone, but not the key.
      await unlinkAccount('keyMissing');
      return null;
    }
    const secret = secretSchema.parse(JSON.parse(secretText));
    // They differ after a quarantine, and if the app ended between the writes of `linkAccount`.
    if (deriveAccountId(secret.code) !== syncAccountId) {
      await startFirstSync(secret.code, syncLink.firstSyncStep ?? 'upload');
    }
    return cacheAccount(secret);
  }

  async function retireCodes(codes: readonly SyncCode[], reason: RetireReason): Promise<void> {
    for (const code of codes) {
      const client = await createClient(code);
      const retirement = client.retireAccount(reason).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'unknownAccount')) throw error;
        // Another device would create an unknown account again, but not a retired one.
        await client.createAccount();
        await client.retireAccount(reason);
      });
      await ignoreMissingAccount(retirement);
    }
  }

  return {
    createClient,
    retireCodes,
    loadAccount,
    unlinkAccount,
    async linkAccount(secret, firstSyncStep) {
      const account = await saveSecret(secret);
      await startFirstSync(secret.code, firstSyncStep);
      await store.saveDeviceData('syncUnlinkReason', null);
      return account;
    },
    async finishCodeChange({ code, deviceId, retiringCode, retiredCodes = [] }) {
      if (!retiringCode) return;
      await retireCodes([retiringCode], 'codeChanged');
      const latestCodes = [...retiredCodes, retiringCode].slice(-MAX_RETIRED_CODE_COUNT);
      await saveSecret({ code, deviceId, retiredCodes: latestCodes });
    },
  };
}
