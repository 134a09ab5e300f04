import type { Surface } from '../surface';
import { intentSurface } from './intentSurface';
import { createLiveActivitySurface } from './liveActivitySurface';
import { createWatchSurface } from './watchSurface';
import { createIosWidgetSurface } from './widgetSurface';

export function createIosSurfaces(): Surface[] {
  return [
    createIosWidgetSurface(),
    createLiveActivitySurface(),
    intentSurface,
    createWatchSurface(),
  ];
}
