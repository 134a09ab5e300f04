import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSyncEngine } from '../components/sync/useSync';
import { useTimerFeedback } from '../components/timer/useTimer';
import { useToast } from '../components/ui/useToast';
import { getEntitlementStatus } from '../domain/subscription/entitlement';
import type { TimerLink } from '../domain/timer/timerLink';
import { useServices } from '../hooks/useServices';
import { useAppStore } from '../hooks/useStoreState';
import { useLocale } from '../locales/LocaleProvider';
import { checkEntitlement } from '../store/actions/entitlementActions';
import { type LinkResult, startLinkedTimer, stopLinkedTimer } from '../store/actions/linkActions';
import { getCurrentMoment } from '../store/clock';
import { selectEntitlement, selectIsOnboarded } from '../store/selectors';
import { subscribeToLinks } from '../surfaces/linkInbox';
import { countTodayMinutes } from '../surfaces/timerSnapshot';
import { useTabNavigation } from './useTabNavigation';

/** Handles each `afterbell://` link, and displays the result. */
export function useTimerLinks(): void {
  const store = useAppStore();
  const { billing } = useServices();
  const navigation = useNavigation();
  const { openToday } = useTabNavigation();
  const showToast = useToast();
  const syncEngine = useSyncEngine();
  const showFeedback = useTimerFeedback();
  const { t, formatSpokenDuration } = useLocale();

  function openQuickAccess(): void {
    const params = { screen: 'QuickAccess', pop: true, initial: false } as const;
    navigation.navigate('Tabs', { screen: 'SettingsTab', params }, { pop: true });
  }

  function showResult(result: LinkResult): void {
    if (!('reason' in result)) return showFeedback(result);
    const message = t(`surfaces.links.${result.reason}`, { name: result.categoryName ?? '' });
    const onPress = () => navigation.navigate('Subscription');
    const action = { label: t('common.locked.action'), onPress };
    showToast(result.reason === 'locked' ? { message, action } : { message });
  }

  async function startTimer(categoryIdOrName: string): Promise<void> {
    // After 7 days without a launch, the link arrives before the response to the launch's check.
    const entitlement = selectEntitlement(store.getState(), Date.now());
    if (getEntitlementStatus(entitlement, Date.now()) === 'unverified') {
      const isOwn = entitlement === store.getState().entitlement;
      await (isOwn ? checkEntitlement(store, billing) : syncEngine?.requestSync());
    }
    showResult(startLinkedTimer(store, categoryIdOrName));
  }

  function showTodayTotal(): void {
    const duration = formatSpokenDuration(countTodayMinutes(store.getState(), getCurrentMoment()));
    showToast({ message: t('surfaces.links.total', { duration }) });
  }

  const handleLink = useEffectEvent((link: TimerLink) => {
    if (!selectIsOnboarded(store.getState())) return;
    if (link.action === 'unknown') return showToast({ message: t('surfaces.links.unknown') });
    if (link.action === 'quickAccess') return openQuickAccess();
    openToday();
    if (link.action === 'start') void startTimer(link.category);
    if (link.action === 'stop') showResult(stopLinkedTimer(store, link.entryId));
    if (link.action === 'today') showTodayTotal();
  });

  useEffect(() => subscribeToLinks((link) => handleLink(link)), []);
}
