import '../../../test/mockNativeModules';
import { AppState } from 'react-native';
import { mockActivities, mockTimerBridge } from '../../../test/nativeState';
import { launchSurfaces, resetPhone, RUNNING_SCHOOL } from '../../../test/phoneSurfaces';
import { createStartCommand } from '../../../test/timerCommands';
import { stopTimer } from '../../store/actions/timerActions';
import { getCurrentMoment } from '../../store/clock';

beforeEach(() => resetPhone('ios'));

it('updates after a switch', async () => {
  const { updateSurfaces } = await launchSurfaces({ entries: [RUNNING_SCHOOL] });
  mockTimerBridge.readCommands.mockResolvedValue([createStartCommand('tests', 'tests', '15:00')]);

  await updateSurfaces();

  expect(mockActivities.map(({ props }) => props.category.name)).toEqual(['Tests']);
});

it('ends with the timer', async () => {
  const { store, updateSurfaces } = await launchSurfaces({ entries: [RUNNING_SCHOOL] });

  stopTimer(store, getCurrentMoment());
  await updateSurfaces();

  expect(mockActivities).toEqual([]);
});

it('starts only once the app is in the foreground', async () => {
  AppState.currentState = 'background';
  const { updateSurfaces } = await launchSurfaces({ entries: [RUNNING_SCHOOL] });
  expect(mockActivities).toHaveLength(0);

  AppState.currentState = 'active';
  await updateSurfaces();

  expect(mockActivities).toHaveLength(1);
});

it('is not restarted after the user dismissed it', async () => {
  const { updateSurfaces } = await launchSurfaces({ entries: [RUNNING_SCHOOL] });
  mockActivities.length = 0;

  await updateSurfaces();

  expect(mockActivities).toEqual([]);
});

it('does not start without an entitlement', async () => {
  await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

  expect(mockActivities).toEqual([]);
});
