import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { expoCipher } from '../src/services/expoCipher';
import { createAppStore } from '../src/store/appStore';
import { createHttpTransport } from '../src/sync/httpTransport';
import { createSyncEngine } from '../src/sync/syncEngine';
import { BrowserApp } from './BrowserApp';
import { createBrowserBilling } from './services/browserBilling';
import { createBrowserKeyStore } from './services/browserKeyStore';
import { createBrowserServices } from './services/browserServices';

const browserServices = createBrowserServices();
const services = { ...browserServices, billing: createBrowserBilling(browserServices.logger) };
const store = createAppStore({
  storage: services.storage,
  logger: services.logger,
  createId: randomUUID,
});
const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL;
const syncEngine = syncUrl
  ? createSyncEngine(store, {
      transport: createHttpTransport(syncUrl),
      cipher: expoCipher,
      keyStore: createBrowserKeyStore(),
    })
  : null;
syncEngine?.start();

function DesktopApp() {
  return createElement(BrowserApp, { store, services, syncEngine });
}

registerRootComponent(DesktopApp);

// A private window can lack service workers. The app then works, but needs the network to start.
void navigator.serviceWorker?.register('/service-worker.js');
