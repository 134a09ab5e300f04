import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Storefront } from '../../services/billing';

/** Returns `undefined` until it is known, and `null` on a device without a storefront. */
export function useStorefront(): Storefront | null | undefined {
  const { billing } = useServices();
  const [storefront, setStorefront] = useState<Storefront | null>();
  useEffect(() => {
    const loadStorefront = () => void billing.getStorefront().then(setStorefront);
    loadStorefront();
    return billing.subscribeToUpdates(loadStorefront);
  }, [billing]);
  return storefront;
}
