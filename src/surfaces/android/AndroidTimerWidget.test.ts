import '../../../test/mockNativeModules';
import { PixelRatio } from 'react-native';
import {
  listWidgetNodes,
  listWidgetTexts,
  pressWidget,
  runHeadlessTask,
} from '../../../test/androidWidget';
import { launchSurfaces, resetPhone, RUNNING_SCHOOL } from '../../../test/phoneSurfaces';
import { createEntry, parseTimestamp } from '../../../test/records';

beforeEach(() => {
  resetPhone('android');
  PixelRatio.getFontScale.mockReturnValue(1);
});

it.each([
  [128, 1, [4]],
  [200, 1, [2, 2]],
  [200, 2, [4]],
])('at %i dp and font scale %i, renders tile rows of %j', async (height, fontScale, expected) => {
  PixelRatio.getFontScale.mockReturnValue(fontScale);
  await launchSurfaces();

  await runHeadlessTask({ widgetAction: 'WIDGET_RESIZED', height });

  const tileCounts = listWidgetNodes()
    .map(({ children = [] }) => children.filter(({ props }) => props.clickAction === 'start'))
    .map((tiles) => tiles.length);
  expect(tileCounts.filter((count) => count > 0)).toEqual(expected);
});

it('displays no start button after a stop without an entitlement', async () => {
  await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

  await pressWidget('Stop School');

  expect(listWidgetTexts()).toEqual(['Afterbell Plus', 'Open Afterbell to unlock timers here.']);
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
    (scheme) => listWidgetNodes(scheme)[0].props.backgroundColor,
  );
  expect(backgrounds).toEqual(['#FFFFFF', '#1C1C1E']);
});
