import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../src/components/ui/useToast';
import { useAppStore } from '../src/hooks/useStoreState';
import { useLocale } from '../src/locales/LocaleProvider';

/** Shows a toast when a new version is downloaded, and at each start while that version waits. */
export function UpdateAnnouncement() {
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();

  async function restartWith(worker: ServiceWorker): Promise<void> {
    await store.flushWrites();
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    // Workbox's generated service worker activates on this message.
    worker.postMessage({ type: 'SKIP_WAITING' });
  }

  const announceUpdate = useEffectEvent(({ waiting }: ServiceWorkerRegistration) => {
    if (!waiting) return;
    showToast({
      message: t('desktopApp.update.message'),
      action: { label: t('desktopApp.update.action'), onPress: () => void restartWith(waiting) },
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    // `ready` resolves once a version is active, so the first installation is not announced.
    void navigator.serviceWorker?.ready.then((registration) => {
      function observeRegistration(): void {
        announceUpdate(registration);
        const handleStateChange = () => announceUpdate(registration);
        registration.installing?.addEventListener('statechange', handleStateChange, { signal });
      }
      observeRegistration();
      registration.addEventListener('updatefound', observeRegistration, { signal });
    });
    return () => controller.abort();
  }, []);
  return null;
}
