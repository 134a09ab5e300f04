import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { startStoreAndSync } from '../src/startStoreAndSync';
import { createHttpTransport } from '../src/sync/httpTransport';
import { BrowserApp } from './BrowserApp';
import { createBrowserBilling } from './services/browserBilling';
import { createBrowserKeyStore } from './services/browserKeyStore';
import { createBrowserServices } from './services/browserServices';

const browserServices = createBrowserServices();
const services = { ...browserServices, billing: createBrowserBilling(browserServices.logger) };
const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL;
const transport = syncUrl ? createHttpTransport(syncUrl) : null;
const { store, syncEngine } = startStoreAndSync(services, createBrowserKeyStore(), transport);

function DesktopApp() {
  return createElement(BrowserApp, { store, services, syncEngine });
}

registerRootComponent(DesktopApp);

// A private window can lack service workers. The app then works, but needs the network to start.
void navigator.serviceWorker?.register('/service-worker.js');
