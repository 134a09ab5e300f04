import { isNewerVersion } from '../records/merge';
import type { TimeEntry } from '../records/records';
import { isRunning } from './timeEntry';

/**
 * An edit on a device that still showed a timer as running is newer than the stop on another
 * device, but did not decide to run it again. Returns that edit with the stop's end, or `null` for
 * any other two versions. `updatedAt` is incremented by 1 only, so that any later decision wins.
 */
export function combineEditWithStop(left: TimeEntry, right: TimeEntry): TimeEntry | null {
  if ((left.end === null) === (right.end === null)) return null;
  const [edit, stop] = isNewerVersion(left, right) ? [left, right] : [right, left];
  if (!isRunning(edit) || stop.deleted || stop.end === null || stop.end <= edit.start) return null;
  if (stop.updatedAt <= (edit.undoneStopAt ?? 0)) return null;
  const { end, endOffsetMinutes } = stop;
  return { ...edit, end, endOffsetMinutes, updatedAt: edit.updatedAt + 1 };
}
