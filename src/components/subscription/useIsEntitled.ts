import {
  type EntitlementStatus,
  getEntitlementStatus,
} from '../../domain/subscription/entitlement';
import { useNow } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';

export function useEntitlementStatus(): EntitlementStatus {
  const entitlement = useStoreState((state) => state.entitlement);
  return getEntitlementStatus(entitlement, useNow().timestampMs);
}

export function useIsEntitled(): boolean {
  return useEntitlementStatus() === 'active';
}
