import { randomUUID } from 'expo-crypto';
import { clear, createStore } from 'idb-keyval';
import { createBrowserServices } from '../desktop/services/browserServices';
import { DATABASE_NAME, OBJECT_STORE_NAME } from '../desktop/services/browserStorage';
import { DialogHost } from '../desktop/services/DialogHost';
import { App } from '../src/App';
import { createAppStore } from '../src/store/appStore';
import { createFakeServices } from './fakeServices';
import { DataSection } from './menu/DataSection';
import { DevMenu } from './menu/DevMenu';

const services = {
  ...createBrowserServices(),
  ...createFakeServices(new URLSearchParams(location.search)),
};
const store = createAppStore({ storage: services.storage, createId: randomUUID });

export default function BrowserDevApp() {
  return (
    <App store={store} services={services}>
      <DialogHost />
      <DevMenu>
        <DataSection clearStorage={() => clear(createStore(DATABASE_NAME, OBJECT_STORE_NAME))} />
      </DevMenu>
    </App>
  );
}
