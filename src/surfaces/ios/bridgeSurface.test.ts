import '../../../test/mockNativeModules';
import * as Linking from 'expo-linking';
import { mockTimerBridge, mockWidgetTimeline } from '../../../test/nativeState';
import { flushPromises, launchSurfaces, onLink, resetPhone } from '../../../test/phoneSurfaces';
import { loadStore } from '../../../test/stores';
import {
  createStartCommand,
  createStopCommand,
  describeEntries,
} from '../../../test/timerCommands';

const START_MARKING = createStartCommand('marking', 'marking', '09:00');
const STOP_MARKING = createStopCommand('marking', '10:00');

beforeEach(() => resetPhone('ios'));

const getPublishedSnapshot = () => JSON.parse(mockTimerBridge.publishSnapshot.mock.lastCall[0]);

async function emitEnqueue(commands) {
  mockTimerBridge.readCommands.mockResolvedValue(commands);
  const [, listener] = mockTimerBridge.addListener.mock.calls.find(
    ([name]) => name === 'onEnqueue',
  );
  listener();
  await flushPromises();
}

describe('with a command from before the launch', () => {
  beforeEach(() => {
    mockTimerBridge.readCommands.mockResolvedValue([START_MARKING]);
  });

  it('stores the command', async () => {
    const { storage } = await launchSurfaces();

    expect(describeEntries(await loadStore(storage))).toEqual(['Marking 09:00–']);
  });

  it('acknowledges the command', async () => {
    await launchSurfaces();

    expect(getPublishedSnapshot().appliedCommandIds).toEqual(['marking']);
  });

  it('publishes nothing when the write fails', async () => {
    await launchSurfaces({ isStorageFull: true });

    expect(mockTimerBridge.publishSnapshot).not.toHaveBeenCalled();
  });

  it('applies the command before the link that launched the app', async () => {
    Linking.getLinkingURL.mockReturnValue('afterbell://stop');

    await launchSurfaces();

    const [publishOrder] = mockTimerBridge.publishSnapshot.mock.invocationCallOrder;
    expect(onLink.mock.invocationCallOrder[0]).toBeGreaterThan(publishOrder);
  });
});

describe('with commands that arrive while the app runs', () => {
  it('applies a command once that the widget’s props hold too', async () => {
    const { store } = await launchSurfaces();
    mockWidgetTimeline.push({ props: { pendingCommands: [START_MARKING, STOP_MARKING] } });

    await emitEnqueue([START_MARKING, STOP_MARKING]);

    expect(describeEntries(store)).toEqual(['Marking 09:00–10:00']);
  });

  it('acknowledges each command once when it is delivered twice', async () => {
    await launchSurfaces();

    await emitEnqueue([START_MARKING, STOP_MARKING]);
    await emitEnqueue([START_MARKING, STOP_MARKING]);

    expect(getPublishedSnapshot().appliedCommandIds).toEqual(['marking', 'stop-marking-10:00']);
  });

  it('acknowledges no command when the write fails', async () => {
    await launchSurfaces({ isStorageFull: true });

    await emitEnqueue([START_MARKING]);

    expect(getPublishedSnapshot().appliedCommandIds).toEqual([]);
  });

  it('stores and acknowledges a queue of 250 commands', async () => {
    const { store } = await launchSurfaces();
    const commands = Array.from({ length: 250 }, (_, index) => ({
      ...createStartCommand(`start-${index}`, index % 2 ? 'school' : 'marking', '09:00'),
      timestampMs: START_MARKING.timestampMs + index * 60_000,
    }));

    await emitEnqueue(commands);

    expect(describeEntries(store)).toHaveLength(250);
    expect(getPublishedSnapshot().appliedCommandIds).toHaveLength(250);
  });
});

describe('the snapshot', () => {
  it('lists every active category', async () => {
    await launchSurfaces();

    const { activeCategories } = getPublishedSnapshot();
    expect([activeCategories.length, activeCategories[5].name]).toEqual([6, 'Outside lessons']);
  });

  it('holds the texts for the Live Activity and the daily reminder', async () => {
    await launchSurfaces();

    expect(getPublishedSnapshot().texts).toMatchObject({
      sinceFormat: 'Since %@',
      nothingRecorded: 'Nothing is recorded for today yet. Add your hours now.',
    });
  });
});
