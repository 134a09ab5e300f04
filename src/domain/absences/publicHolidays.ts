// date-holidays is several megabytes of code and data. Load this module with `import()` only.
import Holidays, { type HolidaysTypes } from 'date-holidays';
import { addDays, type DateRange, MS_PER_DAY } from '../time/calendarDate';
import { comparePeriods, overlapsRange } from './absence';
import germanCountryNames from './germanCountryNames.json';
import type { HolidaySuggestion } from './holidayCandidates';

/** The codes of a country, then optionally of a region in it, then of a district in that. */
export type AreaPath = readonly string[];

export interface Area {
  code: string;
  name: string;
  /** Its names in the app's languages and in its own. */
  searchNames: string[];
}

/** A later query's holiday replaces an earlier one's with the same date and name. */
const HOLIDAY_TYPE_QUERIES: HolidaysTypes.HolidayType[][] = [['bank', 'optional'], ['public']];

const areaCatalog = new Holidays();

/** Without `language`, the names are in the area's own language. */
function getAreaNames(
  [country, state, district]: AreaPath,
  language?: string,
): Record<string, string> {
  if (!country) {
    // date-holidays has a German name for only a few countries.
    const countries = areaCatalog.getCountries(language);
    return language === 'de' ? { ...countries, ...germanCountryNames } : countries;
  }
  if (!state) return areaCatalog.getStates(country, language) ?? {};
  return district ? {} : (areaCatalog.getRegions(country, state, language) ?? {});
}

/** Returns the areas one level below `path`, sorted by name. For `[]`, returns the countries. */
export function listAreas(path: AreaPath, language: string): Area[] {
  const { compare } = new Intl.Collator(language);
  const translations = ['en', 'de', undefined].map((code) => getAreaNames(path, code));
  return Object.entries(getAreaNames(path, language))
    .map(([code, name]) => ({
      code,
      name,
      searchNames: translations.map((names) => names[code] ?? name),
    }))
    .sort((left, right) => compare(left.name, right.name));
}

function toSuggestion({ date, start, end, name, type }: HolidaysTypes.Holiday): HolidaySuggestion {
  // `date` is the first daytime, also for a holiday that starts at sunset on the day before.
  const startDate = date.slice(0, 10);
  const durationDays = (end.getTime() - start.getTime()) / MS_PER_DAY;
  const endDate = addDays(startDate, Math.ceil(durationDays) - 1);
  return {
    key: `${date}/${name}`,
    draft: { type: 'publicHoliday', startDate, endDate, halfDay: durationDays <= 0.5, note: name },
    isSelected: type === 'public',
  };
}

/** Statutory holidays are selected. Bank and optional holidays are offered unselected. */
export function listPublicHolidays(
  [country, state, region]: AreaPath,
  range: DateRange,
  language: string,
): HolidaySuggestion[] {
  if (!country) return [];
  const years = [...new Set([range.fromDate.slice(0, 4), range.toDate.slice(0, 4)])];
  const suggestionsByKey = new Map<string, HolidaySuggestion>();
  // In one query, a bank holiday rule replaces the statutory holiday on its date, as in Ireland.
  for (const types of HOLIDAY_TYPE_QUERIES) {
    // In UTC every day has 24 hours.
    const holidays = new Holidays({ country, state, region }, { timezone: 'UTC', types });
    for (const holiday of years.flatMap((year) => holidays.getHolidays(year, language))) {
      const suggestion = toSuggestion(holiday);
      suggestionsByKey.set(suggestion.key, suggestion);
    }
  }
  return [...suggestionsByKey.values()]
    .filter(({ draft }) => overlapsRange(draft, range))
    .sort((left, right) => comparePeriods(left.draft, right.draft));
}
