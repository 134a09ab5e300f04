import { CATEGORIES, CATEGORY_IDS, createEntry, parseTimestamp } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import {
  createStartCommand,
  createStopCommand,
  describeEntries,
  grantEntitlement,
} from '../../../test/timerCommands';
import { findModifier, listNodes, loadWidgetRuntime } from '../../../test/widgetRuntime';
import { createLocale } from '../../locales/locale';
import { startSurfaceUpdates } from '../surfaceUpdates';
import { createLiveActivitySurface } from './liveActivitySurface';
import { createIosWidgetSurface } from './widgetSurface';

// What the native module stores. The layouts are the strings that Babel compiled them to.
const mockNative = { widgetLayout: '', widgetProps: undefined, activityLayout: '' };

jest.mock('react-native', () => ({ AppState: { currentState: 'active' } }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  addUserInteractionListener: jest.fn(),
  createWidget(_name, layout) {
    mockNative.widgetLayout = layout;
    return {
      getTimeline: async () => (mockNative.widgetProps ? [{ props: mockNative.widgetProps }] : []),
      updateSnapshot: (props) => (mockNative.widgetProps = props),
    };
  },
  createLiveActivity(_name, layout) {
    mockNative.activityLayout = layout;
    return {
      getInstances: () => [],
      start: (props) => (mockNative.activityProps = props),
    };
  },
}));

const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];
const MORNING_ENTRY = createEntry('2027-01-14 08:00', '13:00');
const RUNNING_MARKING = createEntry('2027-01-14 15:00', null, {
  id: 'marking',
  categoryId: CATEGORY_IDS.marking,
});
let runtime;

beforeAll(() => {
  runtime = loadWidgetRuntime();
}, 300_000);

beforeEach(() => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') });
  Object.assign(mockNative, { widgetProps: undefined, activityProps: undefined });
});

async function launchApp(records = {}, { isEntitled = true, language = 'en' } = {}) {
  const { store, storage } = await createSeededStore(records);
  if (isEntitled) await grantEntitlement(store);
  const locale = createLocale({
    languageCodes: [language],
    regionCode: 'GB',
    decimalSeparator: '.',
    uses24hourClock: true,
  });
  const surfaces = [createIosWidgetSurface(), createLiveActivitySurface()];
  const updateSurfaces = startSurfaceUpdates(store, surfaces, () => locale);
  await updateSurfaces();
  return { store, storage, updateSurfaces };
}

function renderWidget(widgetFamily = 'systemMedium', colorScheme = 'light') {
  const environment = { widgetFamily, colorScheme, widgetRenderingMode: 'fullColor' };
  return listNodes(runtime.render(mockNative.widgetLayout, mockNative.widgetProps, environment));
}

const listTexts = (nodes) => nodes.flatMap(({ props }) => props.text ?? []);
const getLabel = (node) => findModifier(node, 'accessibilityLabel')?.label;
const listButtonLabels = (nodes) => nodes.filter(({ type }) => type === 'Button').map(getLabel);

/** Merges the result into the stored props, as the extension does. */
function pressWidget(label, time) {
  jest.setSystemTime(parseTimestamp(time));
  const { target } = renderWidget().find((node) => getLabel(node) === label).props;
  const environment = { widgetFamily: 'systemMedium', target };
  const changes = runtime.press(mockNative.widgetLayout, mockNative.widgetProps, environment);
  mockNative.widgetProps = { ...mockNative.widgetProps, ...changes };
}

describe('the widget’s week balance', () => {
  it('is displayed with its date', async () => {
    await launchApp();

    expect(listTexts(renderWidget())).toEqual(
      expect.arrayContaining(['Thu 14 Jan', 'Week so far −24:00']),
    );
  });

  it('is omitted on a later day', async () => {
    await launchApp();

    jest.setSystemTime(parseTimestamp('2027-01-15 00:20'));

    expect(listTexts(renderWidget()).join()).not.toContain('Week so far');
  });

  it('is omitted while a command waits', async () => {
    await launchApp({ entries: [RUNNING_MARKING] });

    pressWidget('Stop Marking', '2027-01-14 17:00');

    expect(listTexts(renderWidget()).join()).not.toContain('Week so far');
  });
});

describe('the widget', () => {
  it.each([
    [0, []],
    [parseTimestamp('2029-02-01 08:00'), ['Start School']],
  ])(
    'is unlocked after the snapshot’s paid period by renewedUntilMs %i',
    async (renewedUntilMs, expected) => {
      await launchApp();
      mockNative.widgetProps = { ...mockNative.widgetProps, renewedUntilMs };

      jest.setSystemTime(parseTimestamp('2029-01-14 08:00'));

      expect(listButtonLabels(renderWidget('accessoryCircular'))).toEqual(expected);
    },
  );

  it.each([
    ['systemSmall', ['Start School', 'Start Lesson preparation', 'Start Marking', 'Start Tests']],
    ['systemMedium', ['Start School', 'Start Lesson preparation', 'Start Marking', 'Start Tests']],
    ['accessoryCircular', ['Start School']],
    ['accessoryRectangular', ['Start School']],
  ])('displays its start buttons as %s', async (family, expected) => {
    await launchApp();

    expect(listButtonLabels(renderWidget(family))).toEqual(expected);
  });

  it.each(FAMILIES.filter((family) => family !== 'accessoryCircular'))(
    'displays the time since the timer’s start as %s',
    async (family) => {
      await launchApp({ entries: [RUNNING_MARKING] });

      const timerText = renderWidget(family).find(({ props }) => props.dateStyle === 'timer');
      expect(timerText.props.date).toBe(parseTimestamp('2027-01-14 15:00'));
    },
  );

  it.each(FAMILIES.filter((family) => family !== 'accessoryInline'))(
    'displays only Stop as %s without an entitlement',
    async (family) => {
      await launchApp({ entries: [RUNNING_MARKING] }, { isEntitled: false });

      expect(listButtonLabels(renderWidget(family))).toEqual(['Stop Marking']);
    },
  );

  it.each(FAMILIES)(
    'opens the app as %s once the last entitlement check is 7 days old',
    async (family) => {
      await launchApp();
      jest.setSystemTime(parseTimestamp('2027-01-21 16:01'));

      const nodes = renderWidget(family);

      expect(listButtonLabels(nodes)).toEqual([]);
      expect(findModifier(nodes[0], 'widgetURL').url).toBe('afterbell://quick-access');
    },
  );

  it('renders before the first snapshot', () => {
    createIosWidgetSurface();

    expect(renderWidget()[0].props.systemName).toBe('bell.fill');
  });

  it('displays a hint without quick-start categories', async () => {
    await launchApp({
      categories: CATEGORIES.map((category) => ({ ...category, quickStart: false })),
    });

    expect(listTexts(renderWidget())).toContain('Choose your quick-start categories in Afterbell.');
  });

  it('uses the dark colors and the app’s language', async () => {
    await launchApp({}, { language: 'de' });

    const nodes = renderWidget('systemMedium', 'dark');

    expect(findModifier(nodes[0], 'containerBackground').style.color).toBe('#1C1C1E');
    expect(listButtonLabels(nodes)[0]).toBe('School starten');
  });

  it('stores no null or undefined, which a property list rejects', async () => {
    await launchApp();
    const values = [];

    JSON.stringify(mockNative.widgetProps, (_key, value) => (values.push(value), value));

    expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
  });

  it('adds the pending commands to the total', async () => {
    await launchApp({ entries: [MORNING_ENTRY] });

    pressWidget('Start Marking', '2027-01-14 17:00');
    pressWidget('Stop Marking', '2027-01-14 17:45');

    expect(listTexts(renderWidget()).slice(0, 2)).toEqual(['Thu 14 Jan', '5:45 h']);
  });

  it('does not show yesterday’s total as today’s', async () => {
    await launchApp({ entries: [MORNING_ENTRY] });

    jest.setSystemTime(parseTimestamp('2027-01-15 00:01'));

    expect(listTexts(renderWidget()).slice(0, 2)).toEqual(['Fri 15 Jan', '0:00 h']);
  });

  it('counts a timer from yesterday from midnight to midnight', async () => {
    await launchApp({ entries: [MORNING_ENTRY, RUNNING_MARKING] });

    jest.setSystemTime(parseTimestamp('2027-01-15 00:30'));

    expect(renderWidget().find(({ props }) => props.timerInterval).props.timerInterval).toEqual({
      lower: parseTimestamp('2027-01-15 00:00'),
      upper: parseTimestamp('2027-01-16 00:00'),
    });
  });

  it('delivers a day of presses at their own times when the app opens', async () => {
    const { store, updateSurfaces } = await launchApp({ entries: [RUNNING_MARKING] });
    pressWidget('Start Tests', '2027-01-14 17:00');
    pressWidget('Stop Tests', '2027-01-14 17:30');
    pressWidget('Start School', '2027-01-14 18:00');
    jest.setSystemTime(parseTimestamp('2027-01-14 21:00'));

    await updateSurfaces();

    expect(describeEntries(store)).toEqual([
      'Marking 15:00–17:00',
      'Tests 17:00–17:30',
      'School 18:00–',
    ]);
    expect(mockNative.widgetProps.pendingCommands).toEqual([]);
  });

  it('keeps a press that arrives while the open app writes', async () => {
    const { storage, updateSurfaces } = await launchApp();
    pressWidget('Start Tests', '2027-01-14 17:00');
    const { writeValue } = storage;
    storage.writeValue = (key, value) => {
      storage.writeValue = writeValue;
      pressWidget('Stop Tests', '2027-01-14 17:01');
      return writeValue(key, value);
    };

    await updateSurfaces();

    expect(listButtonLabels(renderWidget())).not.toContain('Stop Tests');
  });
});

describe('the widget with a command from Siri or the watch', () => {
  it.each([
    ['a stop of the timer', createStopCommand('marking', '15:30'), 'Thu 14 Jan'],
    ['a stop without entryId', createStopCommand(undefined, '15:30'), 'Thu 14 Jan'],
    ['a stop from before the timer', createStopCommand('marking', '14:00'), 'Marking'],
    ['a stop of another timer', createStopCommand('school', '15:30'), 'Marking'],
    ['a start from before the timer', createStartCommand('late', 'school', '14:00'), 'Marking'],
    [
      'a start of a category without a tile',
      createStartCommand('other', 'outsideLessons', '15:30'),
      'Outside lessons',
    ],
  ])('displays the status after %s', async (_title, command, expectedCaption) => {
    await launchApp({ entries: [RUNNING_MARKING] });

    mockNative.widgetProps = { ...mockNative.widgetProps, pendingCommands: [command] };

    expect(listTexts(renderWidget())[0]).toBe(expectedCaption);
  });

  it('displays no timer after a start from before a timer that has ended', async () => {
    const entry = createEntry('2027-01-14 15:00', '15:30', { source: 'timer' });
    await launchApp({ entries: [entry] });

    const pendingCommands = [createStartCommand('late', 'school', '14:00')];
    mockNative.widgetProps = { ...mockNative.widgetProps, pendingCommands };

    expect(listButtonLabels(renderWidget())).toContain('Start School');
  });
});

describe('the Live Activity’s layout', () => {
  it('shows the timer in every section, with a link that stops only that timer', async () => {
    await launchApp({ entries: [RUNNING_MARKING] });

    const props = mockNative.activityProps;
    const sections = runtime.render(mockNative.activityLayout, props, { colorScheme: 'light' });

    const banner = listNodes(sections.banner);
    expect(listTexts(banner)).toEqual(['Marking', 'Since 15:00']);
    expect(banner.find(({ type }) => type === 'LinkView').props.destination).toBe(
      'afterbell://stop/marking',
    );
    expect(sections.compactTrailing.props.date).toBe(parseTimestamp('2027-01-14 15:00'));
    expect(sections.minimal.props.systemName).toBe('square.and.pencil');
  });
});
