import { truncateText } from '../../imports/truncateText';
import { MAX_NOTE_LENGTH } from '../../records/records';
import { countPeriodDates } from '../absence';
import type { HolidaySuggestion } from '../holidayCandidates';
import type { HolidayPeriod } from './holidayCalendar';
import { classifyPeriod, isHolidayName } from './holidayNames';

/** A calendar with more periods in one year also lists observances. */
const MAX_HOLIDAY_CALENDAR_PERIOD_COUNT = 20;
/** A longer period without a holiday's name may be a term. */
const MAX_UNNAMED_HOLIDAY_DATE_COUNT = 23;

export type CalendarType = 'holiday' | 'publicHoliday';

/**
 * Selects the likely holidays. A period with an unknown name is one only in a calendar that is
 * named for holidays and lists no work.
 */
export function suggestCalendarHolidays(
  periods: readonly HolidayPeriod[],
  calendarName: string,
): HolidaySuggestion[] {
  const kinds = periods.map(classifyPeriod);
  const isHolidayCalendar =
    isHolidayName(calendarName) &&
    periods.length <= MAX_HOLIDAY_CALENDAR_PERIOD_COUNT &&
    !kinds.includes('work');
  const hasSchoolHolidays = periods.some(
    (period, index) => kinds[index] === 'holiday' && countPeriodDates(period) > 2,
  );
  const type = kinds.includes('publicHoliday') && !hasSchoolHolidays ? 'publicHoliday' : 'holiday';

  return periods.map((period, index) => {
    const { name, startDate, endDate, times } = period;
    const note = truncateText(name, MAX_NOTE_LENGTH).trim();
    return {
      key: JSON.stringify(period),
      draft: { type, startDate, endDate, halfDay: false, note },
      times,
      isSelected:
        kinds[index] === 'unknown'
          ? isHolidayCalendar && countPeriodDates(period) <= MAX_UNNAMED_HOLIDAY_DATE_COUNT
          : kinds[index] !== 'work',
    };
  });
}

export function setSuggestionType(
  suggestions: readonly HolidaySuggestion[],
  type: CalendarType,
): HolidaySuggestion[] {
  return suggestions.map((suggestion) => ({ ...suggestion, draft: { ...suggestion.draft, type } }));
}
