import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { App } from '../src/App';
import { createPhoneServices } from '../src/phoneServices';
import { phoneKeyStore } from '../src/services/phone/phoneKeyStore';
import { startStoreAndSync } from '../src/startStoreAndSync';
import { createFakeServices } from './fakeServices';
import { DataSection } from './menu/DataSection';
import { DevMenu } from './menu/DevMenu';
import { FakeServiceSections } from './menu/FakeServiceSections';

const services = { ...createPhoneServices(), ...createFakeServices() };
const { store, syncEngine } = startStoreAndSync(services, phoneKeyStore, services.syncTransport);

// Expo Go lacks the surfaces' native modules.
if (!isRunningInExpoGo()) {
  void import('../src/surfaces/startPhoneSurfaces').then(({ startPhoneSurfaces }) =>
    startPhoneSurfaces(store, services, syncEngine?.requestSync),
  );
}

export default function PhoneDevApp() {
  return (
    <App store={store} services={services} syncEngine={syncEngine}>
      <DevMenu>
        <DataSection clearStorage={() => AsyncStorage.clear()} />
        <FakeServiceSections services={services} />
      </DevMenu>
    </App>
  );
}
