import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

export interface WidgetNode {
  type: string;
  props: { children?: unknown; modifiers?: Record<string, unknown>[]; [name: string]: unknown };
}

/** Builds the JavaScript that expo-widgets runs in the iOS extension, and loads it in a new realm. */
export function loadWidgetRuntime() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'afterbell-widgets-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const scriptPath = path.join(packageDirectory, 'scripts', 'build-bundle.mjs');
  execFileSync(process.execPath, [scriptPath, path.join(__dirname, '..'), 'ios', bundlePath], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const context = vm.createContext({});
  vm.runInContext(readFileSync(bundlePath, 'utf8'), context);
  rmSync(outputDirectory, { recursive: true });

  function callRuntime(functionName: string, layout: string, props: unknown, environment: object) {
    // The layout reads the test's fake clock.
    context.Date = Date;
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    const result = context[functionName](props, environment);
    return result && JSON.parse(JSON.stringify(result));
  }
  return {
    render: callRuntime.bind(null, '__expoWidgetRender'),
    /** `environment.target` names the button. Returns the props that the press changes. */
    press: callRuntime.bind(null, '__expoWidgetHandlePress'),
  };
}

/** Returns the node and its descendants, in document order. */
export function listNodes(node: unknown): WidgetNode[] {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  if (!node || typeof node !== 'object') return [];
  return [node as WidgetNode, ...listNodes((node as WidgetNode).props.children)];
}

export function findModifier(node: WidgetNode, type: string) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
