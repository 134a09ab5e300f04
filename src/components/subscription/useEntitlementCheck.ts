import { useCallback, useEffect } from 'react';
import { MS_PER_HOUR } from '../../domain/time/calendarDate';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { checkEntitlement } from '../../store/actions/entitlementActions';

/** A desktop window can stay in the foreground for longer than the saved state is valid. */
const RECHECK_INTERVAL_MS = 6 * MS_PER_HOUR;

export function useEntitlementCheck(): void {
  const store = useAppStore();
  const { billing } = useServices();
  const runCheck = useCallback(() => void checkEntitlement(store, billing), [store, billing]);

  useForegroundEffect(runCheck);
  useEffect(() => billing.subscribeToUpdates(runCheck), [billing, runCheck]);
  useEffect(() => {
    const intervalId = setInterval(runCheck, RECHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [runCheck]);
}
