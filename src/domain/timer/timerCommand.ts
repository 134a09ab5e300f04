import * as z from 'zod/mini';
import { isRunning, isTimed } from '../entries/timeEntry';
import type { TimeEntry } from '../records/records';
import { MAX_OFFSET_MINUTES } from '../records/recordSchemas';
import { SUPPORTED_DATES } from '../time/calendarDate';

const MAX_ID_LENGTH = 100;

const idSchema = z.string().check(z.minLength(1), z.maxLength(MAX_ID_LENGTH));
const commandFields = {
  id: idSchema,
  timestampMs: z.int().check(z.gte(Date.parse(SUPPORTED_DATES.fromDate))),
  offsetMinutes: z.int().check(z.gte(-MAX_OFFSET_MINUTES), z.lte(MAX_OFFSET_MINUTES)),
  source: z.enum(['timer', 'widget', 'watch', 'voice']),
};
const commandSchema = z.discriminatedUnion('action', [
  z.object({ ...commandFields, action: z.literal('start'), categoryId: idSchema }),
  z.object({ ...commandFields, action: z.literal('stop'), entryId: z.optional(idSchema) }),
]);
const identifiedSchema = z.object({ id: idSchema });

/**
 * A start's `id` becomes its entry's id, so a surface can stop a timer that the app has not
 * received yet. A stop without `entryId` ends the timer that was running at `timestampMs`.
 */
export type TimerCommand = z.infer<typeof commandSchema>;

/** Returns the valid commands, oldest first. */
export function parseTimerCommands(values: readonly unknown[]): TimerCommand[] {
  return values
    .flatMap((value) => commandSchema.safeParse(value).data ?? [])
    .sort((left, right) => left.timestampMs - right.timestampMs);
}

/** Reads the id of a malformed command too, so that it can be removed from its queue. */
export function parseCommandId(value: unknown): string | undefined {
  return identifiedSchema.safeParse(value).data?.id;
}

/** Whether a command may end the entry. Times that the user typed are never changed. */
export function isTimerEntry(entry: TimeEntry): boolean {
  return isRunning(entry) || (!entry.deleted && isTimed(entry));
}

export interface AdjacentTimers {
  /** The timer that was running at the instant. */
  current: TimeEntry | null;
  /** The first timer that started after the instant. */
  next: TimeEntry | null;
}

export function findAdjacentTimers(
  entries: readonly TimeEntry[],
  timestampMs: number,
): AdjacentTimers {
  const timers = entries.filter(isTimerEntry).sort((left, right) => left.start - right.start);
  const currentTimers = timers.filter(
    ({ start, end }) => start <= timestampMs && (end === null || end > timestampMs),
  );
  return {
    current: currentTimers.find(isRunning) ?? currentTimers.pop() ?? null,
    next: timers.find(({ start }) => start > timestampMs) ?? null,
  };
}
