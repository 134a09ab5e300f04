import { addUserInteractionListener, createWidget } from 'expo-widgets';
import { QUICK_ACCESS_LINK, TODAY_LINK } from '../../domain/timer/timerLink';
import { THEME_COLORS } from '../../theme/palette';
import { isCommandPending, type Surface } from '../surface';
import { IosTimerWidget, type IosTimerWidgetProps } from './IosTimerWidget';

/** The widget's name in `app.config.ts`. */
const WIDGET_NAME = 'TimerWidget';

/** A press runs without the app's JavaScript, and appends a command to the widget's stored props. */
export function createIosWidgetSurface(): Surface {
  const widget = createWidget<IosTimerWidgetProps>(WIDGET_NAME, IosTimerWidget);

  async function readCommands() {
    return (await widget.getTimeline()).flatMap(({ props }) => props.pendingCommands);
  }

  return {
    name: 'iosWidget',
    readCommands,
    subscribe: (requestUpdate) => void addUserInteractionListener(requestUpdate),

    async publish(snapshot) {
      // `updateSnapshot` replaces the props, so a press since the last read is preserved.
      const commands = await readCommands();
      // One timeline entry only: a press changes the props of the entry that is showing.
      widget.updateSnapshot({
        snapshot,
        pendingCommands: commands.filter((command) => isCommandPending(command, snapshot)),
        themeColors: THEME_COLORS,
        links: { today: TODAY_LINK, locked: QUICK_ACCESS_LINK },
      });
    },
  };
}
