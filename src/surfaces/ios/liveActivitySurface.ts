import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import { buildStopLink, TODAY_LINK } from '../../domain/timer/timerLink';
import type { Surface } from '../surface';
import { isSnapshotLocked } from '../timerSnapshot';
import { IosTimerActivity } from './IosTimerActivity';

export function createLiveActivitySurface(): Surface {
  const factory = createLiveActivity('TimerActivity', IosTimerActivity);
  // An activity that the user dismissed is not restarted for the same timer.
  let shownEntryId: string | null = null;
  return {
    name: 'liveActivity',
    async publish(snapshot) {
      const { running } = snapshot;
      const activities = factory.getInstances();
      if (!running || isSnapshotLocked(snapshot)) {
        shownEntryId = null;
        await Promise.all(activities.map((activity) => activity.end('immediate')));
        return;
      }
      const props = { ...running, stopLink: buildStopLink(running.entryId) };
      if (activities.length > 0) {
        shownEntryId = running.entryId;
        await Promise.all(activities.map((activity) => activity.update(props)));
      } else if (shownEntryId !== running.entryId && AppState.currentState === 'active') {
        // ActivityKit rejects a start from the background.
        shownEntryId = running.entryId;
        factory.start(props, TODAY_LINK);
      }
    },
  };
}
