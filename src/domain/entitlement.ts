import { MS_PER_DAY } from './calendarDate';

export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: number | null;
  lastCheckedAt: number;
}

/** How long the saved state holds while the store cannot be reached. */
export const OFFLINE_GRACE_MS = 7 * MS_PER_DAY;

/** Decides every lock. `expiresAt` does not: the store keeps `active` set in a grace period. */
export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  return !!entitlement?.active && nowMs - entitlement.lastCheckedAt <= OFFLINE_GRACE_MS;
}
