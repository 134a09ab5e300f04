import '../../../test/mockNativeModules';
import { setItems } from 'expo-quick-actions';
import { AppState, NativeModules } from 'react-native';
import { listWidgetTexts, pressWidget, runHeadlessTask } from '../../../test/androidWidget';
import { mockQueueFile } from '../../../test/nativeState';
import {
  launchSurfaces,
  launchWithStorage,
  resetPhone,
  RUNNING_SCHOOL,
} from '../../../test/phoneSurfaces';
import { CATEGORY_IDS, parseTimestamp } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { describeEntries } from '../../../test/timerCommands';

beforeEach(() => resetPhone('android'));

/** Returns the storage once the headless task has ended. */
async function pressStartOnColdStart() {
  const { storage } = await createSeededStore({ entries: [RUNNING_SCHOOL] });
  AppState.currentState = 'background';
  void launchWithStorage(storage);
  const clickActionData = JSON.stringify({ categoryId: CATEGORY_IDS.marking });
  await runHeadlessTask({ widgetAction: 'WIDGET_CLICK', clickAction: 'start', clickActionData });
  return storage;
}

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

it('stops a timer without an entitlement', async () => {
  const { store } = await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

  await pressWidget('Stop School');

  expect(describeEntries(store)).toEqual(['School 08:00–16:00']);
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

  await launchWithStorage(storage);

  expect(describeEntries(await loadStore(storage))).toEqual(['Marking 16:00–']);
  expect(mockQueueFile.text).toBe('[]');
});

it('applies a press at its own time when Android delays the task', async () => {
  const { store } = await launchSurfaces({ entries: [RUNNING_SCHOOL] });

  await pressWidget('Stop School', parseTimestamp('2027-01-14 15:48'));

  expect(describeEntries(store)).toEqual(['School 08:00–15:48']);
});

it('stores a press when only the queue file cannot be written', async () => {
  const { storage } = await launchSurfaces();
  mockQueueFile.isDiskFull = true;

  await pressWidget('Start Marking');

  expect(describeEntries(await loadStore(storage))).toEqual(['Marking 16:00–']);
});

it('displays an error at each update while neither write of a press has succeeded', async () => {
  await launchSurfaces({ isStorageFull: true });
  mockQueueFile.isDiskFull = true;
  await pressWidget('Start Marking');

  await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });

  const drawings = NativeModules.AndroidWidget.drawWidgetById.mock.calls;
  expect(JSON.stringify(drawings)).not.toContain('Since 16:00');
  expect(listWidgetTexts()).toEqual([expect.stringContaining('could not be loaded or saved')]);
});
