import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { requireStoreBilling } from './modules/store-billing';
import { App } from './src/App';
import { createPhoneBilling } from './src/services/phone/phoneBilling';
import { createPhoneServices } from './src/services/phone/phoneServices';
import { createAppStore } from './src/store/appStore';
import { startPhoneSurfaces } from './src/surfaces/startPhoneSurfaces';

const services = {
  ...createPhoneServices(),
  billing: createPhoneBilling(requireStoreBilling()),
  syncClient: null,
};
const store = createAppStore({ storage: services.storage, createId: randomUUID });
void startPhoneSurfaces(store, services);

function PhoneApp() {
  return createElement(App, { store, services });
}

registerRootComponent(PhoneApp);
