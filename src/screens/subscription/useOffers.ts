import { useCallback, useEffect, useState } from 'react';
import { listOffers, type Offer } from '../../domain/subscription/plans';
import { useServices } from '../../hooks/useServices';
import { withTimeout } from '../../services/withTimeout';
import { BILLING_TIMEOUT_MS } from '../../store/actions/entitlementActions';

type Offers = readonly Offer[] | 'loading' | 'unreachable';

export function useOffers(): { offers: Offers; reloadOffers: () => void } {
  const { billing, logger } = useServices();
  const [offers, setOffers] = useState<Offers>('loading');
  const loadOffers = useCallback(() => {
    withTimeout(billing.listProducts(), BILLING_TIMEOUT_MS).then(
      (products) => setOffers(listOffers(products)),
      (error: unknown) => {
        logger.logError('Listing the billing products failed', error);
        setOffers('unreachable');
      },
    );
  }, [billing, logger]);
  useEffect(loadOffers, [loadOffers]);

  function reloadOffers(): void {
    setOffers('loading');
    loadOffers();
  }

  return { offers, reloadOffers };
}
