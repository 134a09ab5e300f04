import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { requireStoreBilling } from './modules/store-billing';
import { App } from './src/App';
import { createPhoneServices } from './src/phoneServices';
import { createPhoneBilling } from './src/services/phone/phoneBilling';
import { createAppStore } from './src/store/appStore';
import { startPhoneSurfaces } from './src/surfaces/startPhoneSurfaces';

const phoneServices = createPhoneServices();
const billing = createPhoneBilling(requireStoreBilling(), phoneServices.logger);
const services = { ...phoneServices, billing };
const store = createAppStore({
  storage: services.storage,
  logger: services.logger,
  createId: randomUUID,
});
void startPhoneSurfaces(store, services);

function PhoneApp() {
  return createElement(App, { store, services, syncEngine: null });
}

registerRootComponent(PhoneApp);
