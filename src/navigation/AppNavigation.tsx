import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useDailyBackup } from '../components/backups/useDailyBackup';
import { useDailyReminders } from '../components/entries/useDailyReminders';
import { useEntitlementCheck } from '../components/subscription/useEntitlementCheck';
import { useSync } from '../components/sync/useSync';
import { useTimerReminder } from '../components/timer/useTimerReminder';
import { ToastProvider } from '../components/ui/ToastProvider';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';
import { useTimerLinks } from './useTimerLinks';

function BackgroundTasks() {
  useDailyBackup();
  useDailyReminders();
  useEntitlementCheck();
  useSync();
  useTimerLinks();
  useTimerReminder();
  return null;
}

/** The app once its data is loaded. `children` mount when the navigator accepts actions. */
export function AppNavigation({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const { linking } = useServices();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ToastProvider>
        <RootNavigator />
        {isReady && <BackgroundTasks />}
        {isReady && children}
      </ToastProvider>
    </NavigationContainer>
  );
}
