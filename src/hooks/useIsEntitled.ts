import { isEntitled } from '../domain/entitlement';
import { useAppState } from './useAppState';
import { useNow } from './useClock';

export function useIsEntitled(): boolean {
  const entitlement = useAppState((state) => state.entitlement);
  return isEntitled(entitlement, useNow().timestampMs);
}
