import { MS_PER_DAY, MS_PER_MINUTE } from '../time/calendarDate';

/** What the store says about the subscription. */
export interface StoreEntitlement {
  active: boolean;
  productId: string | null;
  /** The end of the paid period. `null` where the store does not tell the client. */
  expiresAt: number | null;
}

export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: number;
  /** The latest clock reading at a failed check since `lastCheckedAt`. */
  lastFailedAt?: number;
}

export const NO_ENTITLEMENT: StoreEntitlement = { active: false, productId: null, expiresAt: null };

/** How long the saved state holds while the store cannot be reached. */
export const OFFLINE_GRACE_MS = 7 * MS_PER_DAY;

/** Covers network time corrections, and callers that cut `nowMs` down to the minute. */
const CLOCK_TOLERANCE_MS = 5 * MS_PER_MINUTE;

/** `unverified`: the store's last answer was active, but it is too old or its age is unknown. */
export type EntitlementStatus = 'active' | 'inactive' | 'unverified';

/** `expiresAt` plays no part: the store keeps `active` set during its billing grace period. */
export function getEntitlementStatus(
  entitlement: Entitlement | null,
  nowMs: number,
): EntitlementStatus {
  if (!entitlement?.active) return 'inactive';
  const { lastCheckedAt, lastFailedAt = lastCheckedAt } = entitlement;
  const latestMs = Math.max(nowMs, lastFailedAt);
  const isClockSetBack = latestMs - nowMs > CLOCK_TOLERANCE_MS;
  const isTooOld = latestMs - lastCheckedAt > OFFLINE_GRACE_MS;
  return isClockSetBack || isTooOld ? 'unverified' : 'active';
}

/** Decides every lock. */
export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  return getEntitlementStatus(entitlement, nowMs) === 'active';
}

/** Keeps the saved state and the latest time seen, so that a clock set back gains no time. */
export function markCheckFailed(entitlement: Entitlement, nowMs: number): Entitlement {
  const { lastCheckedAt, lastFailedAt = lastCheckedAt } = entitlement;
  return { ...entitlement, lastFailedAt: Math.max(lastFailedAt, nowMs) };
}
