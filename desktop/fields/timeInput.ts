const TIME = /^(\d{1,2})(?:[:., h]?(\d{2}))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/i;
/** On a 12-hour clock, 1 to this hour without a suffix is in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;

/** Returns the minute of the day for `9`, `915`, `9:15`, `9.15` or `2:30 pm`, otherwise `null`. */
export function parseTimeInput(input: string, uses24HourClock: boolean): number | null {
  const match = TIME.exec(input.trim());
  if (!match) return null;
  const [, hourText = '', minuteText = '0', suffix] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59) return null;
  if (suffix) {
    if (hour < 1 || hour > 12) return null;
    return ((hour % 12) + (suffix.toLowerCase() === 'p' ? 12 : 0)) * 60 + minute;
  }
  if (hour > 23) return hour === 24 && minute === 0 ? 0 : null;
  const isAfternoon = !uses24HourClock && !hourText.startsWith('0') && hour <= LAST_AFTERNOON_HOUR;
  return (isAfternoon ? hour + 12 : hour) * 60 + minute;
}
