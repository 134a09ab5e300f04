import { type ReactNode, useEffect, useState } from 'react';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import { App } from '../src/App';
import { MouseDragContext } from '../src/hooks/useMouseDragHandler';
import { LocaleProvider, useLocale } from '../src/locales/LocaleProvider';
import type { Services } from '../src/services/services';
import type { AppStore } from '../src/store/appStore';
import type { SyncEngine } from '../src/sync/syncEngine';
import { ThemeProvider, useTheme } from '../src/theme/ThemeProvider';
import { FloatingWindow } from './floatingWindow/FloatingWindow';
import { handleControlKey } from './keyboard/controlKeys';
import { useFocusRecovery } from './keyboard/focusRecovery';
import { KeyboardShortcuts } from './keyboard/KeyboardShortcuts';
import { useKeyDown } from './keyboard/useKeyDown';
import { PageStyle } from './PageStyle';
import { DialogHost } from './services/DialogHost';
import { suppressNextClick } from './suppressNextClick';
import { getTextScale } from './textScale';
import { useUnloadWarning } from './unsavedWork';
import { UpdateAnnouncement } from './UpdateAnnouncement';
import { WindowTitle } from './WindowTitle';
import { AlreadyOpenScreen } from './writerLock/AlreadyOpenScreen';
import { createWriterLock } from './writerLock/writerLock';

// Without this, the Tab key reaches the controls of the tabs behind the selected one.
enableScreens();

/** Sets the page's language and the color of an installed app's title bar. */
function PageMetadata() {
  const { language } = useLocale();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return <meta name="theme-color" content={useTheme().colors.surface} />;
}

interface BrowserAppProps {
  store: AppStore;
  services: Services;
  syncEngine: SyncEngine | null;
  children?: ReactNode;
}

/** `App` with everything that a browser window adds to it. */
export function BrowserApp({ store, services, syncEngine, children }: BrowserAppProps) {
  const [writerLock] = useState(() => createWriterLock(store));
  const [textScale] = useState(getTextScale);
  const lockStatus = useStore(writerLock.status);
  const appearance = useStore(store, (state) => state.preferences.appearance);
  useUnloadWarning(store);
  useKeyDown(window, handleControlKey);
  useFocusRecovery();

  if (lockStatus === 'requesting') return null;
  // These providers serve what must also work without loaded data, as on the recovery screen.
  return (
    <LocaleProvider>
      <ThemeProvider appearance={appearance} textScale={textScale}>
        <PageMetadata />
        <PageStyle />
        <DialogHost />
        {lockStatus === 'held' ? (
          <MouseDragContext value={suppressNextClick}>
            <App store={store} services={services} syncEngine={syncEngine} textScale={textScale}>
              <WindowTitle />
              <UpdateAnnouncement />
              <KeyboardShortcuts targetWindow={window} />
              <FloatingWindow />
              {children}
            </App>
          </MouseDragContext>
        ) : (
          <AlreadyOpenScreen status={lockStatus} onTakeOver={writerLock.takeOver} />
        )}
      </ThemeProvider>
    </LocaleProvider>
  );
}
