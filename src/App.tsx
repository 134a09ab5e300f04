import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SyncEngineContext } from './components/sync/useSync';
import { ServicesContext } from './hooks/useServices';
import { AppStoreContext } from './hooks/useStoreState';
import { LocaleProvider } from './locales/LocaleProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services/services';
import type { AppStore } from './store/appStore';
import type { SyncEngine } from './sync/syncEngine';
import { FONT_ASSETS } from './theme/fonts';
import { SystemAppearance } from './theme/SystemAppearance';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  /** The entry point owns the store, because widgets also use it while no screen is mounted. */
  store: AppStore;
  services: Services;
  /** `null` in a build without a sync server. */
  syncEngine: SyncEngine | null;
  /** The browser's text size setting, where 1 is the default. A phone scales text itself. */
  textScale?: number;
  /** The entry point's own UI, rendered inside every provider. */
  children?: ReactNode;
}

export function App({ store, services, syncEngine, textScale = 1, children }: AppProps) {
  const status = useStore(store, (state) => state.status);
  const appearance = useStore(store, (state) => state.preferences.appearance);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => void store.load(), [store]);
  useEffect(() => {
    if (fontError) services.logger.logError('Loading the fonts failed', fontError);
  }, [fontError, services]);

  // The splash screen stays until the first view is rendered.
  if (status === 'loading' || (!areFontsLoaded && !fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppStoreContext value={store}>
          <ServicesContext value={services}>
            <LocaleProvider>
              <ThemeProvider appearance={appearance} textScale={textScale}>
                <SystemAppearance appearance={appearance} />
                <ErrorBoundary>
                  {status === 'ready' ? (
                    <SyncEngineContext value={syncEngine}>
                      <AppNavigation>{children}</AppNavigation>
                    </SyncEngineContext>
                  ) : (
                    <RecoveryScreen />
                  )}
                </ErrorBoundary>
              </ThemeProvider>
            </LocaleProvider>
          </ServicesContext>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
