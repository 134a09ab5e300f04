import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { createDeviceLocale } from '../../locales/deviceLocale';
import { getCurrentMoment } from '../../store/clock';
import { AndroidFailureWidget, AndroidTimerWidget } from '../../widgets/AndroidTimerWidget';
import { isCommandPending, type Surface } from '../surface';
import type { SyncSurfaces } from '../surfaceSync';
import type { TimerSnapshot } from '../timerSnapshot';

/** The widget's name in `app.config.ts`. */
const WIDGET_NAME = 'TimerWidget';

interface AndroidWidgetSurface extends Surface {
  /** The headless task. It runs in the open app's runtime, or in a new one without a screen. */
  handleTask(task: WidgetTaskHandlerProps, sync: SyncSurfaces): Promise<void>;
}

function renderSnapshot(snapshot: TimerSnapshot) {
  return {
    light: <AndroidTimerWidget snapshot={snapshot} scheme="light" />,
    dark: <AndroidTimerWidget snapshot={snapshot} scheme="dark" />,
  };
}

function renderFailure() {
  const message = createDeviceLocale().t('surfaces.storageFailed');
  return {
    light: <AndroidFailureWidget message={message} scheme="light" />,
    dark: <AndroidFailureWidget message={message} scheme="dark" />,
  };
}

export function createAndroidWidgetSurface(createId: () => string): AndroidWidgetSurface {
  let queuedCommands: unknown[] = [];
  return {
    name: 'androidWidget',
    readCommands: async () => queuedCommands,

    async publish(snapshot) {
      queuedCommands = queuedCommands.filter((command) => isCommandPending(command, snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => renderSnapshot(snapshot),
      });
    },

    async handleTask({ widgetAction, clickAction, clickActionData, renderWidget }, sync) {
      if (widgetAction === 'WIDGET_CLICK') {
        const fields = { id: createId(), action: clickAction, source: 'widget' };
        queuedCommands.push({ ...clickActionData, ...fields, ...getCurrentMoment() });
      }
      const snapshot = await sync();
      renderWidget(snapshot ? renderSnapshot(snapshot) : renderFailure());
    },
  };
}
