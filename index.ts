import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone/phoneServices';
import { createAppStore } from './src/store/appStore';

const services = createPhoneServices();
const store = createAppStore({ storage: services.storage, createId: randomUUID });

function PhoneApp() {
  return createElement(App, { store, services });
}

registerRootComponent(PhoneApp);
