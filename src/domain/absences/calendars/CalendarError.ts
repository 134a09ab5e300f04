export const MAX_CALENDAR_BYTES = 5 * 1024 * 1024;

export type CalendarErrorCode = 'tooLarge' | 'notCalendar' | 'truncated' | 'tooManyEvents';

/** An error of the whole file. An error of one event is a `SkippedEvent`. */
export class CalendarError extends Error {
  override name = 'CalendarError';

  constructor(
    readonly code: CalendarErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface SkippedEvent {
  /** Empty if the event has no SUMMARY. */
  name: string;
  reason: 'unreadable' | 'endBeforeStart' | 'unsupportedRecurrence' | 'tooManyRepeats';
}

export class EventError extends Error {
  override name = 'EventError';

  constructor(
    readonly reason: SkippedEvent['reason'],
    message: string,
  ) {
    super(message);
  }
}

export function toSkippedEvent(name: string, error: unknown): SkippedEvent {
  return { name, reason: error instanceof EventError ? error.reason : 'unreadable' };
}
