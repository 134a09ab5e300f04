import { type Action, setItems } from 'expo-quick-actions';
import { AppState, Platform } from 'react-native';
import {
  buildStartLink,
  QUICK_ACCESS_LINK,
  STOP_LINK,
  TODAY_LINK,
} from '../domain/timer/timerLink';
import { type IconGlyphs, ICONS } from '../theme/icons';
import type { Surface } from './surface';
import { isSnapshotLocked, type TimerSnapshot } from './timerSnapshot';

/** Android 7 to 9 reject more. iOS shows the first four. */
const MAX_ACTION_COUNT = 5;

/**
 * The id is the link that the action opens: see `plugins/withLinkLaunches.js`. `drawable` names a
 * file in `plugins/android-res/shortcuts/drawable`.
 */
function createAction(link: string, title: string, icon: IconGlyphs, drawable: string): Action {
  return { id: link, title, icon: Platform.OS === 'ios' ? `symbol:${icon.symbol}` : drawable };
}

function listActions(snapshot: TimerSnapshot): Action[] {
  const { running, texts } = snapshot;
  const stopActions = running
    ? [createAction(STOP_LINK, texts.stop, ICONS.stop, 'shortcut_stop')]
    : [];
  if (isSnapshotLocked(snapshot)) {
    const lockedAction = createAction(QUICK_ACCESS_LINK, texts.locked, ICONS.lock, 'shortcut_lock');
    return [...stopActions, lockedAction];
  }
  const startActions = snapshot.quickStartCategories
    .filter(({ id }) => id !== running?.category.id)
    .map((category) =>
      createAction(buildStartLink(category.id), category.startLabel, category, 'shortcut_start'),
    );
  const totalAction = createAction(TODAY_LINK, texts.todayTotal, ICONS.chart, 'shortcut_total');
  return [...stopActions, ...startActions, totalAction].slice(0, MAX_ACTION_COUNT);
}

export const appIconSurface: Surface = {
  name: 'appIcon',
  async publish(snapshot) {
    // On Android `setItems` needs an activity, which a widget's headless task does not have.
    if (Platform.OS === 'android' && AppState.currentState !== 'active') return;
    await setItems(listActions(snapshot));
  },
};
