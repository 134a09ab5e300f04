import { MS_PER_DAY } from '../time/calendarDate';
import {
  type BillingEntitlement,
  type Entitlement,
  isEntitled,
  NO_ENTITLEMENT,
  OFFLINE_GRACE_MS,
} from './entitlement';

/** The longest month and the 7 days of grace. */
const VALIDITY_WITHOUT_EXPIRY_MS = 38 * MS_PER_DAY;

/** What a device with the storefront's subscription publishes to its linked devices. */
export interface SharedSubscription {
  productId: string | null;
  expiresAt: number | null;
  /** When the storefront last confirmed the subscription. */
  checkedAt: number;
}

export function getValidUntilMs({ expiresAt, checkedAt }: SharedSubscription): number {
  return expiresAt === null
    ? checkedAt + VALIDITY_WITHOUT_EXPIRY_MS
    : Math.max(expiresAt, checkedAt) + OFFLINE_GRACE_MS;
}

/** A subscription is written when it changes, and otherwise at most daily. */
export function needsRewrite(written: SharedSubscription, current: SharedSubscription): boolean {
  return (
    written.productId !== current.productId ||
    written.expiresAt !== current.expiresAt ||
    Math.abs(current.checkedAt - written.checkedAt) >= MS_PER_DAY
  );
}

/** Returns the entitlement that the other devices' subscriptions grant at `nowMs`. */
export function getLinkedEntitlement(
  subscriptions: readonly SharedSubscription[],
  nowMs: number,
): BillingEntitlement {
  const [longest] = subscriptions
    .filter((subscription) => nowMs <= getValidUntilMs(subscription))
    .sort((left, right) => getValidUntilMs(right) - getValidUntilMs(left));
  if (!longest) return NO_ENTITLEMENT;
  return { active: true, productId: longest.productId, expiresAt: longest.expiresAt };
}

/** Returns the better of the device's own entitlement and the one from a linked device. */
export function chooseEntitlement(
  own: Entitlement | null,
  linked: Entitlement | null,
  nowMs: number,
): Entitlement | null {
  if (!linked || isEntitled(own, nowMs)) return own;
  return own?.active && !isEntitled(linked, nowMs) ? own : linked;
}
