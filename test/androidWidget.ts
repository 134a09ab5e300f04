import { AppRegistry, NativeModules } from 'react-native';

interface AndroidWidgetNode {
  props: Record<string, unknown>;
  children?: AndroidWidgetNode[];
}

function listNodes(node: AndroidWidgetNode): AndroidWidgetNode[] {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

/** Returns the nodes of the latest drawing, in document order. */
export function listWidgetNodes(scheme = 'light'): AndroidWidgetNode[] {
  return listNodes(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0][scheme]);
}

export function listWidgetTexts(): unknown[] {
  return listWidgetNodes().flatMap(({ props }) => props.text ?? []);
}

export function runHeadlessTask(task: object): Promise<void> {
  const [, getTask] = (AppRegistry.registerHeadlessTask as jest.Mock).mock.lastCall;
  return getTask()({ widgetName: 'TimerWidget', widgetId: 1, height: 200, ...task });
}

/** Adds `timestampMs` to the press's data, as the library's patch does. */
export function pressWidget(label: string, timestampMs = Date.now()): Promise<void> {
  const { props } = listWidgetNodes().find((node) => node.props.accessibilityLabel === label)!;
  return runHeadlessTask({
    widgetAction: 'WIDGET_CLICK',
    clickAction: props.clickAction,
    clickActionData: JSON.stringify({ ...(props.clickActionData as object), timestampMs }),
  });
}
