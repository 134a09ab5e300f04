import {
  useIsEntitled,
  useOwnEntitlementStatus,
} from '../../components/subscription/useIsEntitled';
import { Button } from '../../components/ui/Button';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../locales/LocaleProvider';
import type { Storefront } from '../../services/billing';
import { BillingFlowNotice } from './BillingFlowNotice';
import { PurchaseForm } from './PurchaseForm';
import { useBillingFlow } from './useBillingFlow';

/**
 * A subscriber is offered no purchase, because Play would charge for both plans. A subscriber's
 * `storefront` is `null` while the desktop app cannot connect to it.
 */
export function BillingActions({ storefront }: { storefront: Storefront | null }) {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  const status = useOwnEntitlementStatus();
  const isEntitled = useIsEntitled();
  const flow = useBillingFlow();
  const isShownByForm = status === 'inactive' && flow.result?.kind === 'purchase';

  // Plus comes from a linked device, or cannot be bought on this one.
  if (status === 'inactive' && (isEntitled || !storefront)) return null;
  return (
    <>
      {status === 'inactive' && <PurchaseForm flow={flow} />}
      {flow.result && !isShownByForm && <BillingFlowNotice outcome={flow.result.outcome} />}
      {status === 'unverified' && (
        <Button
          label={t('common.retry')}
          isBusy={flow.runningKind === 'check'}
          onPress={flow.check}
        />
      )}
      {storefront && status !== 'inactive' && (
        <Button
          variant={status === 'suspended' ? 'primary' : 'secondary'}
          icon="external"
          label={t('subscription.manage')}
          onPress={() => openUrl(storefront.managementUrl)}
        />
      )}
      {storefront && status !== 'active' && (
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
