import { useNavigation } from '@react-navigation/native';
import {
  useIsEntitled,
  useOwnEntitlementStatus,
} from '../../components/subscription/useIsEntitled';
import { useIsLinked, useSyncEngine } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useLocale } from '../../locales/LocaleProvider';

/** Leads to the subscription of another device, which is the only one without a storefront. */
export function LinkOffer({ hasStorefront }: { hasStorefront: boolean }) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const isLinked = useIsLinked();
  const isEntitled = useIsEntitled();
  const hasOwnSubscription = useOwnEntitlementStatus() !== 'inactive';
  const { t } = useLocale();
  const openJoinSheet = () => navigation.navigate('JoinSync');

  if (isEntitled || hasOwnSubscription) return null;
  if (hasStorefront) {
    if (!engine || isLinked) return null;
    const label = t('subscription.link.elsewhere');
    return <Button isSmall variant="plain" label={label} onPress={openJoinSheet} />;
  }
  if (!engine) return <Notice kind="info" message={t('subscription.noStorefront')} />;
  if (isLinked) {
    const actions = [{ label: t('common.retry'), onPress: engine.requestSync }];
    return <Notice kind="info" message={t('subscription.link.waiting')} actions={actions} />;
  }
  return (
    <>
      <Notice kind="info" message={t('subscription.link.explanation')} />
      <Button icon="link" label={t('subscription.link.action')} onPress={openJoinSheet} />
    </>
  );
}
