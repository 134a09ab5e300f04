import {
  type Entitlement,
  type EntitlementStatus,
  getEntitlementStatus,
} from '../../domain/subscription/entitlement';
import { useNow } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { selectEntitlement } from '../../store/selectors';

/** Returns the entitlement that applies: the device's own, or a linked device's. */
export function useEntitlement(): Entitlement | null {
  const nowMs = useNow().timestampMs;
  return useStoreState((state) => selectEntitlement(state, nowMs));
}

export function useEntitlementStatus(): EntitlementStatus {
  return getEntitlementStatus(useEntitlement(), useNow().timestampMs);
}

/** The status with this device's storefront, which alone can manage or renew a subscription. */
export function useOwnEntitlementStatus(): EntitlementStatus {
  const entitlement = useStoreState((state) => state.entitlement);
  return getEntitlementStatus(entitlement, useNow().timestampMs);
}

export function useIsEntitled(): boolean {
  return useEntitlementStatus() === 'active';
}
