import { type NativeModule, requireNativeModule } from 'expo';
import type { Surface } from '../surface';

/** `app-intents/TimerBridgeModule.swift`. */
declare class TimerBridgeModule extends NativeModule<{ onEnqueue(): void }> {
  readCommands(): Promise<unknown[]>;
  /** Also removes the snapshot's `appliedCommandIds` from the queue. */
  publishSnapshot(snapshotJson: string): Promise<void>;
}

/** The native queue of Siri, Shortcuts, the Action button and the watch. */
export function createBridgeSurface(): Surface {
  const bridge = requireNativeModule<TimerBridgeModule>('TimerBridgeModule');
  return {
    name: 'timerBridge',
    readCommands: () => bridge.readCommands(),
    subscribe: (requestUpdate) => void bridge.addListener('onEnqueue', requestUpdate),
    publish: (snapshot) => bridge.publishSnapshot(JSON.stringify(snapshot)),
  };
}
