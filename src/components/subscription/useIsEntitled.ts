import {
  type EntitlementStatus,
  getEntitlementStatus,
} from '../../domain/subscription/entitlement';
import { useAppState } from '../../hooks/useAppState';
import { useNow } from '../../hooks/useClock';

export function useEntitlementStatus(): EntitlementStatus {
  const entitlement = useAppState((state) => state.entitlement);
  return getEntitlementStatus(entitlement, useNow().timestampMs);
}

export function useIsEntitled(): boolean {
  return useEntitlementStatus() === 'active';
}
