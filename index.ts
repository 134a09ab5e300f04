import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { requireStoreBilling } from './modules/store-billing';
import { requireSystemTimeZone } from './modules/system-time-zone';
import { App } from './src/App';
import { setDeviceTimeZone } from './src/domain/time/localTime';
import { createPhoneServices } from './src/phoneServices';
import { expoCipher } from './src/services/expoCipher';
import { createPhoneBilling } from './src/services/phone/phoneBilling';
import { phoneKeyStore } from './src/services/phone/phoneKeyStore';
import { createAppStore } from './src/store/appStore';
import { deferReminderPresses } from './src/surfaces/reminderPresses';
import { startPhoneSurfaces } from './src/surfaces/startPhoneSurfaces';
import { createHttpTransport } from './src/sync/httpTransport';
import { createSyncEngine } from './src/sync/syncEngine';

setDeviceTimeZone(requireSystemTimeZone());

const phoneServices = createPhoneServices();
const billing = createPhoneBilling(requireStoreBilling(), phoneServices.logger);
const store = createAppStore({
  storage: phoneServices.storage,
  logger: phoneServices.logger,
  createId: randomUUID,
});
const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL;
const syncEngine = syncUrl
  ? createSyncEngine(store, {
      transport: createHttpTransport(syncUrl),
      cipher: expoCipher,
      keyStore: phoneKeyStore,
    })
  : null;
syncEngine?.start();
const surfacesStarted = startPhoneSurfaces(
  store,
  { ...phoneServices, billing },
  syncEngine?.requestSync,
);
const notifications = deferReminderPresses(phoneServices.notifications, () =>
  surfacesStarted.then((updateSurfaces) => updateSurfaces()),
);
const services = { ...phoneServices, billing, notifications };

function PhoneApp() {
  return createElement(App, { store, services, syncEngine });
}

registerRootComponent(PhoneApp);
