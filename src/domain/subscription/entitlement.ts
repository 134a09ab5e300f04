import { MS_PER_DAY, MS_PER_MINUTE } from '../time/calendarDate';

/** The subscription state that the billing service returns. */
export interface BillingEntitlement {
  active: boolean;
  productId: string | null;
  /** The end of the paid period. `null` if the billing service does not expose it. */
  expiresAt: number | null;
  /** The subscription exists but is not active: it is paused, or on hold after a failed payment. */
  isSuspended?: boolean;
}

export interface Entitlement extends BillingEntitlement {
  lastCheckedAt: number;
  /** The latest clock reading at a failed check since `lastCheckedAt`. */
  lastFailedAt?: number;
}

export const NO_ENTITLEMENT: BillingEntitlement = {
  active: false,
  productId: null,
  expiresAt: null,
};

/** How long the saved state is valid while the billing service is unreachable. */
export const OFFLINE_GRACE_MS = 7 * MS_PER_DAY;

/** Covers network time corrections, and callers that truncate `nowMs` to the minute. */
const CLOCK_TOLERANCE_MS = 5 * MS_PER_MINUTE;

/** `unverified`: the last billing response was active, but it is stale or its age is unknown. */
export type EntitlementStatus = 'active' | 'inactive' | 'suspended' | 'unverified';

/** `expiresAt` is ignored: the billing service keeps `active` set during its grace period. */
export function getEntitlementStatus(
  entitlement: Entitlement | null,
  nowMs: number,
): EntitlementStatus {
  if (!entitlement?.active) return entitlement?.isSuspended ? 'suspended' : 'inactive';
  const { lastCheckedAt, lastFailedAt = lastCheckedAt } = entitlement;
  const latestMs = Math.max(nowMs, lastFailedAt);
  const isClockSetBack = latestMs - nowMs > CLOCK_TOLERANCE_MS;
  const isStale = latestMs - lastCheckedAt > OFFLINE_GRACE_MS;
  return isClockSetBack || isStale ? 'unverified' : 'active';
}

/** The single entitlement check for all paid features. */
export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  return getEntitlementStatus(entitlement, nowMs) === 'active';
}

/**
 * Returns the instant until which a surface that cannot run a check stays unlocked: the grace after
 * the paid period. Returns 0 unless the user was entitled at the latest check, failed ones included.
 */
export function getUnlockedUntilMs(entitlement: Entitlement | null, nowMs: number): number {
  if (!entitlement) return 0;
  const { expiresAt, lastCheckedAt, lastFailedAt = lastCheckedAt } = entitlement;
  if (!isEntitled(entitlement, Math.min(nowMs, lastFailedAt))) return 0;
  return Math.max(lastCheckedAt, expiresAt ?? 0) + OFFLINE_GRACE_MS;
}

/** Keeps the saved state and the latest time seen, so that a clock rollback extends nothing. */
export function markCheckFailed(entitlement: Entitlement, nowMs: number): Entitlement {
  const { lastCheckedAt, lastFailedAt = lastCheckedAt } = entitlement;
  return { ...entitlement, lastFailedAt: Math.max(lastFailedAt, nowMs) };
}
