export type CalendarProblem =
  'tooLarge' | 'notCalendar' | 'damaged' | 'unsupportedRecurrence' | 'tooManyEvents' | 'noEvents';

export class CalendarError extends Error {
  override name = 'CalendarError';

  constructor(
    readonly problem: CalendarProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
