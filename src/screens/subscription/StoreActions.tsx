import { openURL } from 'expo-linking';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../hooks/useAppState';
import { useEntitlementStatus } from '../../hooks/useIsEntitled';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import type { Storefront } from '../../services/billing';
import { checkEntitlement } from '../../store/entitlementActions';
import { BillingFlowNotice } from './BillingFlowNotice';
import { PurchaseForm } from './PurchaseForm';
import { useBillingFlow } from './useBillingFlow';

/** A subscriber is offered no purchase, because Play would charge for both plans. */
export function StoreActions({ storefront }: { storefront: Storefront }) {
  const store = useAppStore();
  const { billing } = useServices();
  const { t } = useLocale();
  const status = useEntitlementStatus();
  const flow = useBillingFlow();
  return (
    <>
      {status === 'unverified' && (
        <Notice
          kind="warning"
          message={t('subscription.unverified')}
          actions={[{ label: t('common.retry'), onPress: () => checkEntitlement(store, billing) }]}
        />
      )}
      {status === 'inactive' ? (
        <PurchaseForm flow={flow} />
      ) : (
        <Button
          variant="secondary"
          icon="external"
          label={t('subscription.manage')}
          onPress={() => openURL(storefront.managementUrl)}
        />
      )}
      {flow.outcome && <BillingFlowNotice outcome={flow.outcome} />}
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
