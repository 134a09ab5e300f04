import { parseCommandId } from '../domain/timer/timerCommand';
import type { TimerSnapshot } from './timerSnapshot';

/** The transport to one widget, notification, assistant or watch. */
export interface Surface {
  /** Identifies the surface in a logged error. */
  name: string;
  /** Returns the queued commands, not validated yet, and leaves them in the queue. */
  readCommands?(): Promise<readonly unknown[]>;
  /** Shows the snapshot, and removes its `appliedCommandIds` from the queue. */
  publish(snapshot: TimerSnapshot): Promise<void>;
  /** `requestUpdate` is to be called when a command arrives while the app runs. */
  subscribe?(requestUpdate: () => void): void;
}

/** A value without an id can never be applied, so it does not stay in a queue either. */
export function isCommandPending(value: unknown, snapshot: TimerSnapshot): boolean {
  const id = parseCommandId(value);
  return id !== undefined && !snapshot.appliedCommandIds.includes(id);
}
