export type CalendarErrorCode =
  'tooLarge' | 'notCalendar' | 'corrupt' | 'unsupportedRecurrence' | 'tooManyEvents' | 'noEvents';

export class CalendarError extends Error {
  override name = 'CalendarError';

  constructor(
    readonly code: CalendarErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
