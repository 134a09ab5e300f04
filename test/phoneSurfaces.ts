import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { TimeEntry } from '../src/domain/records/records';
import type { KeyValueStorage } from '../src/services/storage';
import { subscribeToLinks } from '../src/surfaces/linkInbox';
import { startPhoneSurfaces } from '../src/surfaces/startPhoneSurfaces';
import { mockActivities, mockQueueFile, mockTimerBridge, mockWidgetTimeline } from './nativeState';
import { createEntry, parseTimestamp } from './records';
import { createSeededStore, createTestStore } from './stores';
import { createTestServices } from './testServices';
import { grantEntitlement } from './timerCommands';

export const onLink = jest.fn();

export const RUNNING_SCHOOL = createEntry('2027-01-14 08:00', null, { id: 'school' });
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Call it in `beforeEach`. The clock reads 2027-01-14 16:00. */
export function resetPhone(platform: 'ios' | 'android'): void {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') });
  Object.assign(Platform, { OS: platform });
  AppState.currentState = 'active';
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
  });
  mockTimerBridge.readCommands.mockResolvedValue([]);
  mockActivities.length = 0;
  mockWidgetTimeline.length = 0;
  Object.assign(mockQueueFile, { text: undefined, isDiskFull: false });
  subscribeToLinks(onLink);
}

/** Starts as the entry point does: with a store that is not loaded yet, and no screen. */
export async function launchWithStorage(storage: KeyValueStorage) {
  const store = createTestStore(storage);
  const services = createTestServices(storage);
  const requestSync = jest.fn().mockResolvedValue(undefined);
  const updateSurfaces = await startPhoneSurfaces(store, services, requestSync);
  await flushPromises();
  return { store, requestSync, updateSurfaces, ...services };
}

export async function launchSurfaces({
  entries = [] as TimeEntry[],
  isEntitled = true,
  isStorageFull = false,
} = {}) {
  const { store, storage } = await createSeededStore({ entries });
  if (isEntitled) await grantEntitlement(store);
  storage.isFull = isStorageFull;
  return launchWithStorage(storage);
}
