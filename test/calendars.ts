/** Returns an iCalendar file with one event for each list of content lines. */
export function createCalendar(...events: string[][]): string {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

/** Returns the lines of an all-day event. Dates are `YYYYMMDD`, and the end is exclusive. */
export function createEvent(name: string, start: string, end: string): string[] {
  return [`SUMMARY:${name}`, `DTSTART;VALUE=DATE:${start}`, `DTEND;VALUE=DATE:${end}`];
}

export const SCHOOL_CALENDAR = createCalendar(
  createEvent('Autumn break', '20261026', '20261031'),
  createEvent('Winter break', '20261221', '20270102'),
  createEvent('Spring break', '20270329', '20270410'),
  createEvent('Next autumn break', '20271025', '20271030'),
);
