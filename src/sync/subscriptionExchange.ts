import { markCheckFailed } from '../domain/subscription/entitlement';
import {
  getLinkedEntitlement,
  needsRewrite,
  type SharedSubscription,
} from '../domain/subscription/sharedSubscription';
import type { AppStore } from '../store/appStore';
import type { LinkedAccount } from './linkedAccount';
import type { Subscriptions } from './syncClient';

export async function saveLinkedEntitlement(
  store: AppStore,
  { others, serverTimeMs }: Subscriptions,
): Promise<void> {
  const entitlement = getLinkedEntitlement(others, serverTimeMs);
  if (entitlement.active) {
    await store.saveDeviceData('linkedEntitlement', { ...entitlement, lastCheckedAt: Date.now() });
  } else if (store.getState().linkedEntitlement) {
    await store.saveDeviceData('linkedEntitlement', null);
  }
}

/** Reading the records is a linked device's entitlement check. */
async function checkLinkedEntitlement(
  store: AppStore,
  { client, deviceId }: LinkedAccount,
): Promise<Subscriptions> {
  const saved = store.getState().linkedEntitlement;
  try {
    const subscriptions = await client.readSubscriptions(deviceId);
    await saveLinkedEntitlement(store, subscriptions);
    return subscriptions;
  } catch (error) {
    if (saved) await store.saveDeviceData('linkedEntitlement', markCheckFailed(saved, Date.now()));
    throw error;
  }
}

async function publishOwnSubscription(
  store: AppStore,
  { client, deviceId }: LinkedAccount,
  written: SharedSubscription | undefined,
): Promise<void> {
  const { entitlement, clockOffsetMs } = store.getState();
  if (!entitlement) return;
  if (!entitlement.active) {
    if (written) await client.withdrawSubscription(deviceId);
    return;
  }
  const { productId, expiresAt, lastCheckedAt } = entitlement;
  const current = { productId, expiresAt, checkedAt: lastCheckedAt + clockOffsetMs };
  if (!written || needsRewrite(written, current)) await client.writeSubscription(deviceId, current);
}

/** Takes Plus from the other devices' records, and writes or withdraws this device's record. */
export async function exchangeSubscriptions(store: AppStore, account: LinkedAccount) {
  const { own } = await checkLinkedEntitlement(store, account);
  await publishOwnSubscription(store, account, own);
}
