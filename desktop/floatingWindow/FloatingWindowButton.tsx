import { useStore } from 'zustand';
import { Button } from '../../src/components/ui/Button';
import { IconButton } from '../../src/components/ui/IconButton';
import { useLayout } from '../../src/components/ui/useLayout';
import { useToast } from '../../src/components/ui/useToast';
import { useLocale } from '../../src/locales/LocaleProvider';
import { floatingWindowStore, openFloatingWindow } from './floatingWindowStore';

/** Returns the function that opens or closes the floating window, or shows a toast on failure. */
export function useFloatingWindowToggle(): () => void {
  const showToast = useToast();
  const { t } = useLocale();
  return async () => {
    const { floatingWindow } = floatingWindowStore.getState();
    if (floatingWindow) return floatingWindow.close();
    // A browser that has the API can still reject, as under an administrator's policy.
    const isOpen = await openFloatingWindow().catch(() => false);
    if (!isOpen) showToast({ message: t('desktopApp.floatingWindow.unavailable') });
  };
}

export function FloatingWindowButton() {
  const { t } = useLocale();
  const { floatingWindow } = useStore(floatingWindowStore);
  const { isWide } = useLayout();
  const props = {
    icon: 'floatingWindow',
    accessibilityLabel: t(`desktopApp.floatingWindow.${floatingWindow ? 'close' : 'open'}`),
    onPress: useFloatingWindowToggle(),
  } as const;
  if (!isWide) return <IconButton {...props} />;
  return (
    <Button {...props} variant="secondary" isSmall label={t('desktopApp.floatingWindow.title')} />
  );
}
