import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { getDeviceLocale } from '../../locales/deviceLocale';
import type { AppStore } from '../../store/appStore';
import { getCurrentMoment } from '../../store/clock';
import { isCommandPending, type Surface } from '../surface';
import type { UpdateSurfaces } from '../surfaceUpdates';
import type { TimerSnapshot } from '../timerSnapshot';
import { AndroidFailureWidget } from './AndroidFailureWidget';
import { AndroidTimerWidget } from './AndroidTimerWidget';
import { readQueueFile, writeQueueFile } from './widgetQueueFile';

/** The widget's name in `app.config.ts`. */
const WIDGET_NAME = 'TimerWidget';

interface AndroidWidgetSurface extends Surface {
  /** The headless task. It runs in the open app's runtime, or in a new one without a screen. */
  handleTask(task: WidgetTaskHandlerProps, updateSurfaces: UpdateSurfaces): Promise<void>;
}

function renderSnapshot(snapshot: TimerSnapshot, { height }: WidgetInfo) {
  return {
    light: <AndroidTimerWidget snapshot={snapshot} heightDp={height} scheme="light" />,
    dark: <AndroidTimerWidget snapshot={snapshot} heightDp={height} scheme="dark" />,
  };
}

function renderFailure() {
  const message = getDeviceLocale().t('surfaces.storageFailed');
  return {
    light: <AndroidFailureWidget message={message} scheme="light" />,
    dark: <AndroidFailureWidget message={message} scheme="dark" />,
  };
}

export function createAndroidWidgetSurface({
  createId,
  logger,
}: Pick<AppStore, 'createId' | 'logger'>): AndroidWidgetSurface {
  let queuedCommands = readQueueFile(logger);

  function saveQueue(commands: unknown[]): void {
    queuedCommands = commands;
    writeQueueFile(commands, logger);
  }

  return {
    name: 'androidWidget',
    readCommands: async () => queuedCommands,

    async publish(snapshot) {
      const pendingCommands = queuedCommands.filter((command) =>
        isCommandPending(command, snapshot),
      );
      if (pendingCommands.length < queuedCommands.length) saveQueue(pendingCommands);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      });
    },

    async handleTask(task, updateSurfaces) {
      const { widgetAction, widgetInfo, clickAction, clickActionData, renderWidget } = task;
      if (widgetAction === 'WIDGET_CLICK') {
        const fields = { id: createId(), action: clickAction, source: 'widget' };
        // Android can delay this task, so `patches/` adds the press's `timestampMs` to the data.
        saveQueue([...queuedCommands, { ...getCurrentMoment(), ...clickActionData, ...fields }]);
      }
      const snapshot = await updateSurfaces();
      renderWidget(snapshot ? renderSnapshot(snapshot, widgetInfo) : renderFailure());
    },
  };
}
