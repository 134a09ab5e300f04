import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { App } from '../src/App';
import { createPhoneServices } from '../src/phoneServices';
import { expoCipher } from '../src/services/expoCipher';
import { phoneKeyStore } from '../src/services/phone/phoneKeyStore';
import { createAppStore } from '../src/store/appStore';
import { createSyncEngine } from '../src/sync/syncEngine';
import { createFakeServices } from './fakeServices';
import { DataSection } from './menu/DataSection';
import { DevMenu } from './menu/DevMenu';
import { FakeServiceSections } from './menu/FakeServiceSections';

const services = { ...createPhoneServices(), ...createFakeServices() };
const store = createAppStore({
  storage: services.storage,
  logger: services.logger,
  createId: randomUUID,
});
const transport = services.syncTransport;
const syncEngine =
  transport && createSyncEngine(store, { transport, cipher: expoCipher, keyStore: phoneKeyStore });
syncEngine?.start();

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
