import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Dimensions } from 'react-native';
import { App } from '../src/App';
import type { KeyStore } from '../src/services/keyStore';
import type { Services } from '../src/services/services';
import { createAppStore, type RecordChanges } from '../src/store/appStore';
import { createSyncEngine } from '../src/sync/syncEngine';
import type { SyncTransport } from '../src/sync/transport';
import { createMemoryKeyStore } from './memoryKeyStore';
import type { MemoryStorage } from './memoryStorage';
import { nodeCipher } from './nodeCipher';
import { parseTimestamp } from './records';
import { createSeededStore } from './stores';
import { createTestServices } from './testServices';

const DEVICE_LOCALES = {
  en: { languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' },
  de: { languageCode: 'de', regionCode: 'DE', decimalSeparator: ',' },
};
const mockDevice = { locales: [DEVICE_LOCALES.en], calendars: [{ uses24hourClock: true }] };

jest.mock('expo-localization', () => ({
  getLocales: () => mockDevice.locales,
  useLocales: () => mockDevice.locales,
  getCalendars: () => mockDevice.calendars,
  useCalendars: () => mockDevice.calendars,
}));

interface RenderOptions {
  /** Added to an onboarded store: see `createSeededStore`. */
  records?: RecordChanges;
  /** Used instead of `records`. An empty one is a fresh install; a used one is a restart. */
  storage?: MemoryStorage;
  /** Berlin time. */
  now?: string;
  language?: keyof typeof DEVICE_LOCALES;
  services?: Partial<Services>;
  /** Without it, the build has no sync server. */
  syncTransport?: SyncTransport;
  /** Pass a used one with `storage` to restart a linked device. */
  keyStore?: KeyStore;
}

/** Renders the whole app at phone size, with the real navigator and store, on a fake clock. */
export async function renderApp(options: RenderOptions = {}) {
  jest.useFakeTimers({ now: parseTimestamp(options.now ?? '2027-01-14 16:42') });
  mockDevice.locales = [DEVICE_LOCALES[options.language ?? 'en']];
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const storage = options.storage ?? (await createSeededStore(options.records)).storage;
  const services = { ...createTestServices(storage), ...options.services };
  const store = createAppStore({ storage, logger: services.logger, createId: randomUUID });
  const { syncTransport: transport, keyStore = createMemoryKeyStore() } = options;
  const syncEngine = transport
    ? createSyncEngine(store, { transport, cipher: nodeCipher, keyStore })
    : null;
  syncEngine?.start();
  await render(<App store={store} services={services} syncEngine={syncEngine} />);
  await advanceTime(0);
  return { store, storage, services };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with that role and accessible name, and waits for the writes it starts. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime(0);
}
