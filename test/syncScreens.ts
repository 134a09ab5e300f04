import { act } from '@testing-library/react-native';
import { createFakeSyncBackend } from '../dev/syncBackend.fake';
import type { RecordChanges } from '../src/store/appStore';
import { parseTimestamp } from './records';
import { advanceTime, press, renderApp } from './renderApp';
import { createSyncedDevice } from './syncDevices';

/** Returns a server with the sample code's account, and the subscribed phone that created it. */
export async function createServerWithAccount(records: RecordChanges = {}) {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') });
  const server = createFakeSyncBackend();
  return { server, phone: await createSyncedDevice(server, records) };
}

/** Renders the app on a device that is in sync with the sample code's account. */
export async function renderLinkedApp() {
  const { server, phone } = await createServerWithAccount();
  const { storage, keyStore, transport } = phone;
  const app = await renderApp({ storage, keyStore, syncTransport: transport });
  return { ...app, server, transport };
}

export async function openSyncScreen(): Promise<void> {
  await press('Settings', 'tab');
  await press(/^Sync,/);
}

/** Runs `steps`, and then the 2 seconds within which the rendered app must react. */
export async function runOnOtherDevice<Result>(steps: () => Promise<Result>): Promise<Result> {
  const result = await act(steps);
  await advanceTime(2000);
  return result;
}
