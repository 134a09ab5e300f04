import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { requireStoreBilling } from './modules/store-billing';
import { App } from './src/App';
import { createPhoneServices } from './src/phoneServices';
import { expoCipher } from './src/services/expoCipher';
import { createPhoneBilling } from './src/services/phone/phoneBilling';
import { phoneKeyStore } from './src/services/phone/phoneKeyStore';
import { createAppStore } from './src/store/appStore';
import { startPhoneSurfaces } from './src/surfaces/startPhoneSurfaces';
import { createHttpTransport } from './src/sync/httpTransport';
import { parseServerUrl } from './src/sync/serverUrl';
import { createSyncEngine } from './src/sync/syncEngine';

const phoneServices = createPhoneServices();
const billing = createPhoneBilling(requireStoreBilling(), phoneServices.logger);
const services = { ...phoneServices, billing };
const store = createAppStore({
  storage: services.storage,
  logger: services.logger,
  createId: randomUUID,
});
const syncUrl = parseServerUrl(process.env.EXPO_PUBLIC_SYNC_URL);
const syncEngine = syncUrl
  ? createSyncEngine(store, {
      transport: createHttpTransport(syncUrl),
      cipher: expoCipher,
      keyStore: phoneKeyStore,
    })
  : null;
syncEngine?.start();
void startPhoneSurfaces(store, services);

function PhoneApp() {
  return createElement(App, { store, services, syncEngine });
}

registerRootComponent(PhoneApp);
