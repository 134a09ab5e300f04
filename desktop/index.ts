import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { createAppStore } from '../src/store/appStore';
import { BrowserApp } from './BrowserApp';
import { createBrowserBilling } from './services/browserBilling';
import { createBrowserServices } from './services/browserServices';

const browserServices = createBrowserServices();
const services = { ...browserServices, billing: createBrowserBilling(browserServices.logger) };
const store = createAppStore({
  storage: services.storage,
  logger: services.logger,
  createId: randomUUID,
});

function DesktopApp() {
  return createElement(BrowserApp, { store, services, syncEngine: null });
}

registerRootComponent(DesktopApp);

// A private window can lack service workers. The app then works, but needs the network to start.
void navigator.serviceWorker?.register('/service-worker.js');
