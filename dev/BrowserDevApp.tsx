import { clear, createStore } from 'idb-keyval';
import { BrowserApp } from '../desktop/BrowserApp';
import { createBrowserKeyStore } from '../desktop/services/browserKeyStore';
import { createBrowserServices } from '../desktop/services/browserServices';
import { DATABASE_NAME, OBJECT_STORE_NAME } from '../desktop/services/browserStorage';
import { MIN_WIDE_WIDTH } from '../src/components/ui/useLayout';
import { startStoreAndSync } from '../src/startStoreAndSync';
import { createFakeServices } from './fakeServices';
import { DataSection } from './menu/DataSection';
import { DevMenu } from './menu/DevMenu';
import { FakeServiceSections } from './menu/FakeServiceSections';

// A window that starts at phone width previews the phone app, which has no desktop controls.
const isPhonePreview = window.innerWidth < MIN_WIDE_WIDTH;
const services = {
  ...createBrowserServices(),
  ...(isPhonePreview && { FloatingWindowButton: null, ShortcutSection: undefined }),
  ...createFakeServices(new URLSearchParams(location.search)),
};
const { store, syncEngine } = startStoreAndSync(
  services,
  createBrowserKeyStore(),
  services.syncTransport,
);

export default function BrowserDevApp() {
  return (
    <BrowserApp store={store} services={services} syncEngine={syncEngine}>
      <DevMenu>
        <DataSection clearStorage={() => clear(createStore(DATABASE_NAME, OBJECT_STORE_NAME))} />
        <FakeServiceSections services={services} />
      </DevMenu>
    </BrowserApp>
  );
}
