import * as AppIntents from 'expo-app-intents';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { setItems } from 'expo-quick-actions';
import { AppRegistry, AppState, NativeModules, PixelRatio, Platform } from 'react-native';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { createTestLogger } from '../../test/logger';
import { CATEGORY_IDS, createEntry, parseTimestamp } from '../../test/records';
import { createSeededStore, loadStore, createTestStore } from '../../test/stores';
import { createTestServices } from '../../test/testServices';
import {
  createStartCommand,
  createStopCommand,
  describeEntries,
  grantEntitlement,
} from '../../test/timerCommands';
import { readQueueFile, writeQueueFile } from './android/widgetQueueFile';
import { subscribeToLinks } from './linkInbox';
import { startPhoneSurfaces } from './startPhoneSurfaces';

// Only the widget library's native module is replaced, so its headless task and tree builder run.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1, height: 200 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-widgets', () => ({
  addUserInteractionListener: jest.fn(),
  createWidget: () => ({ getTimeline: async () => [], updateSnapshot: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [], start: jest.fn() }),
}));
jest.mock('expo-app-intents', () => ({
  addAppIntentListener: jest.fn(),
  getPendingInvocationsAsync: jest.fn(),
  removePendingInvocationAsync: jest.fn(),
  setEntityCatalogAsync: jest.fn(),
}));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const RUNNING_SCHOOL = createEntry('2027-01-14 08:00', null, { id: 'school' });
const START_MARKING = createStartCommand('marking', 'marking', '09:00');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const onLink = jest.fn();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') });
  AppState.currentState = 'active';
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  AppIntents.getPendingInvocationsAsync.mockResolvedValue([]);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  subscribeToLinks(onLink);
  writeQueueFile([], createTestLogger());
});

/** Starts as the entry point does: with a store that is not loaded yet, and no screen. */
async function launchSurfaces({ entries = [], isEntitled = true, isStorageFull = false } = {}) {
  const { store: previousStore, storage } = await createSeededStore({ entries });
  if (isEntitled) await grantEntitlement(previousStore);
  storage.isFull = isStorageFull;
  const store = createTestStore(storage);
  const services = createTestServices(storage);
  const requestSync = jest.fn().mockResolvedValue(undefined);
  await startPhoneSurfaces(store, services, requestSync);
  await flushPromises();
  return { store, requestSync, ...services };
}

const listActionTitles = () => setItems.mock.lastCall[0].map(({ title }) => title);

describe('the app icon', () => {
  it('lists four start actions and the total', async () => {
    await launchSurfaces();

    expect(listActionTitles()).toEqual([
      'Start School',
      'Start Lesson preparation',
      'Start Marking',
      'Start Tests',
      'Today’s total',
    ]);
  });

  it('uses the start link as the id of a start action', async () => {
    await launchSurfaces();

    expect(setItems.mock.lastCall[0][2].id).toBe(`afterbell://start/${CATEGORY_IDS.marking}`);
  });

  it('keeps Stop without an entitlement', async () => {
    await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

    expect(listActionTitles()).toEqual(['Stop timer', 'Afterbell Plus']);
  });
});

it('delivers the link that launched the app once', async () => {
  Linking.getLinkingURL.mockReturnValue('afterbell://today');
  await launchSurfaces();

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await flushPromises();

  expect(onLink.mock.calls).toEqual([[{ action: 'today' }]]);
});

if (Platform.OS === 'ios') {
  const emitWatchEvent = (name, payload) =>
    watchEvents.addListener.mock.calls.find(([event]) => event === name)[1](payload);
  const getWatchSnapshot = () => JSON.parse(updateApplicationContext.mock.lastCall[0].snapshot);

  describe('App Intents', () => {
    beforeEach(() => {
      AppIntents.getPendingInvocationsAsync.mockResolvedValue([
        { id: 'invocation', params: START_MARKING },
      ]);
    });

    it('stores a command from before the launch', async () => {
      const { storage } = await launchSurfaces();

      expect(describeEntries(await loadStore(storage))).toEqual(['Marking 09:00–']);
    });

    it('removes the invocation of a stored command', async () => {
      await launchSurfaces();

      expect(AppIntents.removePendingInvocationAsync).toHaveBeenCalledWith('invocation');
    });

    it('keeps the invocation when the write fails', async () => {
      await launchSurfaces({ isStorageFull: true });

      expect(AppIntents.removePendingInvocationAsync).not.toHaveBeenCalled();
    });

    it('applies the queue before the link that launched the app', async () => {
      Linking.getLinkingURL.mockReturnValue('afterbell://stop');

      await launchSurfaces();

      const [removalOrder] = AppIntents.removePendingInvocationAsync.mock.invocationCallOrder;
      expect(onLink.mock.invocationCallOrder[0]).toBeGreaterThan(removalOrder);
    });

    it('publishes every active category to Siri', async () => {
      await launchSurfaces();

      const [kind, entities] = AppIntents.setEntityCatalogAsync.mock.lastCall;
      expect([kind, entities.length, entities[5].title]).toEqual([
        'category',
        6,
        'Outside lessons',
      ]);
    });
  });

  describe('the watch surface', () => {
    const payload = { commands: [START_MARKING, createStopCommand('marking', '10:00')] };

    async function receiveAsMessageAndTransfer() {
      emitWatchEvent('message', payload);
      await flushPromises();
      emitWatchEvent('user-info', [payload, { commands: 'malformed' }]);
      await flushPromises();
    }

    it('applies a queue once that arrives as message and as transfer', async () => {
      const { store } = await launchSurfaces();

      await receiveAsMessageAndTransfer();

      expect(describeEntries(store)).toEqual(['Marking 09:00–10:00']);
    });

    it('acknowledges each command of that queue once', async () => {
      await launchSurfaces();

      await receiveAsMessageAndTransfer();

      expect(getWatchSnapshot().appliedCommandIds).toEqual(['marking', 'stop-marking-10:00']);
    });

    it('acknowledges no command when the write fails', async () => {
      await launchSurfaces({ isStorageFull: true });

      emitWatchEvent('message', payload);
      await flushPromises();

      expect(getWatchSnapshot().appliedCommandIds).toEqual([]);
    });
  });
} else {
  const listNodes = (node) => [node, ...(node.children ?? []).flatMap(listNodes)];
  const getWidgetProps = (scheme = 'light') =>
    listNodes(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0][scheme]).map(
      ({ props }) => props,
    );
  const listWidgetTexts = () => getWidgetProps().flatMap(({ text }) => text ?? []);
  const runHeadlessTask = (task) =>
    registerHeadlessTask.mock.lastCall[1]()({
      widgetName: 'TimerWidget',
      widgetId: 1,
      height: 200,
      ...task,
    });

  function pressWidget(label) {
    const { clickAction, clickActionData } = getWidgetProps().find(
      ({ accessibilityLabel }) => accessibilityLabel === label,
    );
    return runHeadlessTask({
      widgetAction: 'WIDGET_CLICK',
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    });
  }

  /** Returns the storage once the headless task has ended. */
  async function pressStartOnColdStart() {
    const { storage } = await createSeededStore({ entries: [RUNNING_SCHOOL] });
    AppState.currentState = 'background';
    void startPhoneSurfaces(createTestStore(storage), createTestServices(storage));
    const clickActionData = JSON.stringify({ categoryId: CATEGORY_IDS.marking });
    await runHeadlessTask({ widgetAction: 'WIDGET_CLICK', clickAction: 'start', clickActionData });
    return storage;
  }

  describe('the widget', () => {
    it('has stored a press on a cold start when its task ends', async () => {
      const storage = await pressStartOnColdStart();

      expect(describeEntries(await loadStore(storage))).toEqual([
        'School 08:00–16:00',
        'Marking 16:00–',
      ]);
    });

    it('does not update the app icon from the background', async () => {
      await pressStartOnColdStart();

      expect(setItems).not.toHaveBeenCalled();
    });

    it('changes the store of the open app', async () => {
      const { store } = await launchSurfaces();

      await pressWidget('Start Marking');

      expect(store.getState().entries.running).toMatchObject({
        categoryId: CATEGORY_IDS.marking,
        source: 'widget',
      });
    });

    it('displays the timer that a press started', async () => {
      await launchSurfaces();

      await pressWidget('Start Marking');

      expect(listWidgetTexts().slice(0, 2)).toEqual(['Marking', 'Since 16:00']);
    });

    it('schedules the forgotten-timer reminder without a screen', async () => {
      const { notifications } = await launchSurfaces();

      await pressWidget('Start Marking');

      expect(notifications.scheduleReminder.mock.lastCall[0].dueAtMs).toBe(
        parseTimestamp('2027-01-15 04:00'),
      );
    });

    it('cancels the reminder when a press stops the timer', async () => {
      const { notifications } = await launchSurfaces({ entries: [RUNNING_SCHOOL] });

      await pressWidget('Stop School');

      expect(notifications.cancelReminder).toHaveBeenCalled();
    });

    it('syncs with its periodic update', async () => {
      const { requestSync } = await launchSurfaces();

      await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

      expect(requestSync).toHaveBeenCalledTimes(1);
    });

    it('stays unlocked through its periodic update while the app is not opened', async () => {
      await launchSurfaces();
      jest.setSystemTime(parseTimestamp('2027-01-22 16:00'));

      await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

      expect(listWidgetTexts()).toContain('Marking');
    });

    it.each([
      [128, 1, [4]],
      [200, 1, [2, 2]],
      [200, 2, [4]],
    ])(
      'at %i dp and font scale %i, renders tile rows of %j',
      async (height, fontScale, expected) => {
        jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
        await launchSurfaces();

        await runHeadlessTask({ widgetAction: 'WIDGET_RESIZED', height });

        const tileCounts = listNodes(
          NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light,
        )
          .map(({ children = [] }) => children.filter(({ props }) => props.clickAction === 'start'))
          .map((tiles) => tiles.length);
        expect(tileCounts.filter((count) => count > 0)).toEqual(expected);
      },
    );

    it('stops a timer without an entitlement', async () => {
      const { store } = await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

      await pressWidget('Stop School');

      expect(describeEntries(store)).toEqual(['School 08:00–16:00']);
    });

    it('displays no start button after a stop without an entitlement', async () => {
      await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

      await pressWidget('Stop School');

      expect(listWidgetTexts()).toEqual([
        'Afterbell Plus',
        'Open Afterbell to unlock timers here.',
      ]);
    });

    it('displays an error when the write fails', async () => {
      await launchSurfaces({ isStorageFull: true });

      await pressWidget('Start Marking');

      expect(listWidgetTexts()).toEqual([expect.stringContaining('could not be loaded or saved')]);
    });

    it('retries a failed write at the next update, with the time of the press', async () => {
      const { storage } = await launchSurfaces({ isStorageFull: true });
      await pressWidget('Start Marking');

      storage.isFull = false;
      jest.setSystemTime(parseTimestamp('2027-01-14 16:30'));
      await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

      expect(describeEntries(await loadStore(storage))).toEqual(['Marking 16:00–']);
    });

    it('applies a press once after a failed write and a restart', async () => {
      const { storage } = await launchSurfaces({ isStorageFull: true });
      await pressWidget('Start Marking');
      storage.isFull = false;
      jest.setSystemTime(parseTimestamp('2027-01-14 16:30'));

      await startPhoneSurfaces(createTestStore(storage), createTestServices(storage));
      await flushPromises();

      expect(describeEntries(await loadStore(storage))).toEqual(['Marking 16:00–']);
      expect(readQueueFile(createTestLogger())).toEqual([]);
    });

    it('displays the total with its date', async () => {
      await launchSurfaces({ entries: [createEntry('2027-01-14 08:00', '13:05')] });

      expect(listWidgetTexts().slice(2, 4)).toEqual(['5:05 h', 'Thu 14 Jan']);
    });

    it('displays the total of the next day after midnight', async () => {
      await launchSurfaces({ entries: [createEntry('2027-01-14 08:00', '13:05')] });

      jest.setSystemTime(parseTimestamp('2027-01-15 00:20'));
      await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

      expect(listWidgetTexts().slice(2, 4)).toEqual(['0:00 h', 'Fri 15 Jan']);
    });

    it.each([
      ['2027-01-15 00:20', 'Week so far −32:00'],
      ['2027-01-18 00:20', 'Week so far 0:00'],
    ])('recomputes the week balance in an update at %s', async (time, expectedText) => {
      await launchSurfaces();

      jest.setSystemTime(parseTimestamp(time));
      await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

      expect(listWidgetTexts()).toContain(expectedText);
    });

    it('has a light and a dark rendering', async () => {
      await launchSurfaces();

      const backgrounds = ['light', 'dark'].map(
        (scheme) => getWidgetProps(scheme)[0].backgroundColor,
      );
      expect(backgrounds).toEqual(['#FFFFFF', '#1C1C1E']);
    });
  });

  describe('the notification', () => {
    it('is posted once for a running timer', async () => {
      await launchSurfaces({ entries: [RUNNING_SCHOOL] });

      await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

      const contents = Notifications.scheduleNotificationAsync.mock.calls.map(
        ([{ content }]) => content,
      );
      expect(contents).toMatchObject([{ title: 'School', body: 'Since 08:00', sticky: true }]);
    });

    it('maps Stop to a link that stops only its timer', async () => {
      await launchSurfaces({ entries: [RUNNING_SCHOOL] });
      const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
      const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

      emitResponse({ actionIdentifier: 'default', notification: { request } });
      emitResponse({ actionIdentifier: 'stop', notification: { request } });
      await flushPromises();

      expect(onLink.mock.calls).toEqual([[{ action: 'stop', entryId: 'school' }]]);
    });

    it('is dismissed when the timer stops', async () => {
      await launchSurfaces({ entries: [RUNNING_SCHOOL] });

      await pressWidget('Stop School');

      expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('running-timer');
    });

    it('is not posted without the permission', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

      await launchSurfaces({ entries: [RUNNING_SCHOOL] });

      expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    });
  });
}
