import {
  useEntitlement,
  useEntitlementStatus,
  useOwnEntitlementStatus,
} from '../../components/subscription/useIsEntitled';
import { findPlan } from '../../domain/subscription/plans';
import { deviceTimeZone, toLocalTime, toMoment } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';

/** Returns one line such as "Active · Yearly · paid until 14 Jan 2028". */
export function useSubscriptionSummary(): string {
  const { t, formatDate } = useLocale();
  const status = useEntitlementStatus();
  const entitlement = useEntitlement();
  const isFromLinkedDevice = useOwnEntitlementStatus() !== 'active';
  const nowMs = useNow().timestampMs;
  const parts = [t(`subscription.statuses.${status}`)];
  if (status === 'active' && entitlement) {
    if (isFromLinkedDevice) parts.push(t('subscription.link.source'));
    const plan = findPlan(entitlement.productId);
    if (plan) parts.push(t(`subscription.plans.${plan}`));
    // During the billing grace period, `expiresAt` is in the past.
    if (entitlement.expiresAt !== null && entitlement.expiresAt > nowMs) {
      const { date } = toLocalTime(toMoment(entitlement.expiresAt, deviceTimeZone));
      parts.push(t('subscription.paidUntil', { date: formatDate(date, 'medium') }));
    }
  }
  return parts.join(' · ');
}
