import type { Surface } from '../surface';
import { createBridgeSurface } from './bridgeSurface';
import { createLiveActivitySurface } from './liveActivitySurface';
import { createIosWidgetSurface } from './widgetSurface';

export function createIosSurfaces(): Surface[] {
  return [createIosWidgetSurface(), createLiveActivitySurface(), createBridgeSurface()];
}
