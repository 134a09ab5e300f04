import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useLocale } from '../../locales/LocaleProvider';
import type { BillingFlowOutcome } from '../../store/actions/entitlementActions';

const NOTICE_KINDS = {
  active: 'success',
  notFound: 'info',
  suspended: 'info',
  pending: 'info',
  cancelled: 'info',
  refused: 'error',
  unreachable: 'error',
} as const;

export function BillingFlowNotice({ outcome }: { outcome: BillingFlowOutcome }) {
  const { t } = useLocale();
  const kind = NOTICE_KINDS[outcome];
  const message = t(`subscription.outcomes.${outcome}`);
  // `Notice` announces an error itself.
  useAnnouncement(kind === 'error' ? null : message);
  return <Notice kind={kind} message={message} />;
}
