import { useState } from 'react';
import { useEntitlementStatus } from '../../components/subscription/useIsEntitled';
import { Button } from '../../components/ui/Button';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { Storefront } from '../../services/billing';
import { checkEntitlement } from '../../store/actions/entitlementActions';
import { BillingFlowNotice } from './BillingFlowNotice';
import { PurchaseForm } from './PurchaseForm';
import { useBillingFlow } from './useBillingFlow';

/** A subscriber is offered no purchase, because Play would charge for both plans. */
export function BillingActions({ storefront }: { storefront: Storefront }) {
  const store = useAppStore();
  const { billing } = useServices();
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  const status = useEntitlementStatus();
  const flow = useBillingFlow();
  const [isChecking, setIsChecking] = useState(false);
  const isShownByForm = status === 'inactive' && flow.attempt?.kind === 'purchase';
  const outcome = isShownByForm ? null : flow.attempt?.outcome;

  async function retryEntitlementCheck(): Promise<void> {
    setIsChecking(true);
    await checkEntitlement(store, billing);
    setIsChecking(false);
  }

  return (
    <>
      {status === 'unverified' && (
        <Button label={t('common.retry')} isBusy={isChecking} onPress={retryEntitlementCheck} />
      )}
      {status === 'inactive' ? (
        <PurchaseForm flow={flow} />
      ) : (
        <Button
          variant="secondary"
          icon="external"
          label={t('subscription.manage')}
          onPress={() => openUrl(storefront.managementUrl)}
        />
      )}
      {outcome && <BillingFlowNotice outcome={outcome} />}
      {status !== 'active' && (
        <Button
          isSmall
          variant="plain"
          label={t('subscription.restore')}
          isBusy={flow.runningKind === 'restore'}
          isDisabled={flow.runningKind === 'purchase'}
          onPress={flow.restore}
        />
      )}
    </>
  );
}
