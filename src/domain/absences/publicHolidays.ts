// date-holidays is several megabytes of code and data. Load this module with `import()` only.
import Holidays, { type HolidaysTypes } from 'date-holidays';
import { addDays, type DateRange, MS_PER_DAY } from '../time/calendarDate';
import { overlapsRange } from './absence';
import type { HolidayCandidate } from './holidayCandidates';

/** The codes of a country, then optionally of a region in it, then of a district in that. */
export type AreaPath = readonly string[];

export interface Area {
  code: string;
  name: string;
}

const areaCatalog = new Holidays();

function findAreaNames([country, state, district]: AreaPath, language: string) {
  if (!country) return areaCatalog.getCountries(language);
  if (!state) return areaCatalog.getStates(country, language);
  return district ? undefined : areaCatalog.getRegions(country, state, language);
}

/** Returns the areas one level below `path`, sorted by name. For `[]`, returns the countries. */
export function listAreas(path: AreaPath, language: string): Area[] {
  const { compare } = new Intl.Collator(language);
  return Object.entries(findAreaNames(path, language) ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((left, right) => compare(left.name, right.name));
}

function toCandidate({ date, start, end, name, type }: HolidaysTypes.Holiday): HolidayCandidate {
  // `date` is the first daytime, also for a holiday that starts at sunset on the day before.
  const startDate = date.slice(0, 10);
  const durationDays = (end.getTime() - start.getTime()) / MS_PER_DAY;
  const endDate = addDays(startDate, Math.ceil(durationDays) - 1);
  return {
    key: `${date}/${type}/${name}`,
    draft: { type: 'publicHoliday', startDate, endDate, halfDay: durationDays <= 0.5, note: name },
    isSelected: type === 'public',
  };
}

/** Statutory holidays are selected. Bank and optional holidays are offered unselected. */
export function listPublicHolidays(
  [country, state, region]: AreaPath,
  range: DateRange,
  language: string,
): HolidayCandidate[] {
  if (!country) return [];
  // In UTC every day has 24 hours.
  const holidays = new Holidays(
    { country, state, region },
    { timezone: 'UTC', types: ['public', 'bank', 'optional'] },
  );
  const years = new Set([range.fromDate.slice(0, 4), range.toDate.slice(0, 4)]);
  const candidates = [...years]
    .flatMap((year) => holidays.getHolidays(year, language))
    .map(toCandidate)
    .filter(({ draft }) => overlapsRange(draft, range));
  return [...new Map(candidates.map((candidate) => [candidate.key, candidate])).values()];
}
