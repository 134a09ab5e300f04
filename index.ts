import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { requireStoreBilling } from './modules/store-billing';
import { requireSystemTimeZone } from './modules/system-time-zone';
import { App } from './src/App';
import { setDeviceTimeZone } from './src/domain/time/localTime';
import { createPhoneServices } from './src/phoneServices';
import { createPhoneBilling } from './src/services/phone/phoneBilling';
import { phoneKeyStore } from './src/services/phone/phoneKeyStore';
import { startStoreAndSync } from './src/startStoreAndSync';
import { deferReminderPresses } from './src/surfaces/reminderPresses';
import { startPhoneSurfaces } from './src/surfaces/startPhoneSurfaces';
import { createHttpTransport } from './src/sync/httpTransport';

setDeviceTimeZone(requireSystemTimeZone());

const phoneServices = createPhoneServices();
const billing = createPhoneBilling(requireStoreBilling(), phoneServices.logger);
const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL;
const transport = syncUrl ? createHttpTransport(syncUrl) : null;
const { store, syncEngine } = startStoreAndSync(phoneServices, phoneKeyStore, transport);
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
