import { upsertRecords } from '../records/merge';
import {
  type Absence,
  type HolidayRule,
  type RecordLists,
  type RotationChange,
  type RotationWeek,
  ROTATION_WEEKS,
} from '../records/records';
import {
  addDays,
  type CalendarDate,
  getDayDifference,
  getWeekday,
  getWeekRange,
  listDates,
} from '../time/calendarDate';
import type { ChangeDates } from './timetable';

export type RotationRecords = Pick<RecordLists, 'rotationChanges' | 'absences'>;

/** A week whose letter is known. `validFromDate` is its Monday. */
interface ReferenceWeek {
  validFromDate: CalendarDate;
  week: RotationWeek;
}

/** Consecutive whole holiday weeks, by the Monday of the first one and of the week after them. */
interface HolidayBreak {
  firstMonday: CalendarDate;
  resumeMonday: CalendarDate;
}

/** Applies until the user names a week. It precedes every supported date. */
const INITIAL_REFERENCE_WEEK: ReferenceWeek = { validFromDate: '1999-12-20', week: 'a' };

/** Counts weeks from `reference`, since ISO week numbers do not alternate after week 53. */
function getAlternatingWeek(reference: ReferenceWeek, date: CalendarDate): RotationWeek {
  const weekCount = Math.floor(getDayDifference(reference.validFromDate, date) / 7);
  if (weekCount % 2 === 0) return reference.week;
  return reference.week === 'a' ? 'b' : 'a';
}

/** Names the week of `date`. The id is derived, so a week has one letter on every device. */
export function createWeekChange(date: CalendarDate, week: RotationWeek): RotationChange {
  const validFromDate = getWeekRange(date).fromDate;
  return { id: `week_${validFromDate}`, updatedAt: 0, deleted: false, validFromDate, week };
}

/** Returns the change that makes the week of `weekAMonday` an A week, and applies to all dates. */
export function createInitialWeekChange(weekAMonday: CalendarDate): RotationChange {
  const { validFromDate } = INITIAL_REFERENCE_WEEK;
  const week = getAlternatingWeek({ validFromDate: weekAMonday, week: 'a' }, validFromDate);
  return createWeekChange(validFromDate, week);
}

/** The rule applies to each holiday break that ends on or after `validFromDate`. */
export function createRuleChange(
  validFromDate: CalendarDate,
  holidayRule: HolidayRule,
): RotationChange {
  return { id: `rule_${validFromDate}`, updatedAt: 0, deleted: false, validFromDate, holidayRule };
}

/** Returns the item with the latest `validFromDate` that is not after `date`. */
export function findLatestOn<Item extends { validFromDate: CalendarDate }>(
  items: readonly Item[],
  date: CalendarDate,
): Item | undefined {
  let latest: Item | undefined;
  for (const item of items) {
    if (item.validFromDate > date) continue;
    if (!latest || item.validFromDate > latest.validFromDate) latest = item;
  }
  return latest;
}

export function getHolidayRule(changes: readonly RotationChange[], date: CalendarDate) {
  const ruleChanges = changes.filter((change) => change.holidayRule);
  return findLatestOn(ruleChanges, date)?.holidayRule ?? 'alternate';
}

/** A whole holiday week has no school from Monday to Friday. The teacher's own leave is ignored. */
function listHolidayBreaks(absences: readonly Absence[]): HolidayBreak[] {
  const holidayDates = new Set(
    absences
      .filter(({ type, halfDay }) => !halfDay && (type === 'holiday' || type === 'publicHoliday'))
      .flatMap(({ startDate, endDate }) => listDates({ fromDate: startDate, toDate: endDate })),
  );
  const mondays = [...holidayDates]
    .filter((date) => getWeekday(date) === 1)
    .filter((monday) => [1, 2, 3, 4].every((offset) => holidayDates.has(addDays(monday, offset))));
  const breaks: HolidayBreak[] = [];
  for (const monday of mondays.sort()) {
    const previous = breaks.at(-1);
    const resumeMonday = addDays(monday, 7);
    if (previous?.resumeMonday === monday) previous.resumeMonday = resumeMonday;
    else breaks.push({ firstMonday: monday, resumeMonday });
  }
  return breaks;
}

/** Returns the weeks that the user named, and those that follow a pause or a restart. */
function listReferenceWeeks({ rotationChanges, absences }: RotationRecords): ReferenceWeek[] {
  const references = rotationChanges.flatMap(({ validFromDate, week }) =>
    week ? { validFromDate, week } : [],
  );
  if (!rotationChanges.some((change) => change.holidayRule)) return references;
  for (const { firstMonday, resumeMonday } of listHolidayBreaks(absences)) {
    const rule = getHolidayRule(rotationChanges, addDays(resumeMonday, -1));
    const reference = findLatestOn(references, resumeMonday) ?? INITIAL_REFERENCE_WEEK;
    if (rule === 'alternate' || reference.validFromDate === resumeMonday) continue;
    const isNamedInBreak = reference.validFromDate >= firstMonday;
    const pausedMonday = isNamedInBreak ? addDays(reference.validFromDate, 7) : firstMonday;
    const week = rule === 'restart' ? 'a' : getAlternatingWeek(reference, pausedMonday);
    references.push({ validFromDate: resumeMonday, week });
  }
  return references;
}

/** Returns the function that determines whether a date is in week A or B. */
export function createWeekLookup(records: RotationRecords): (date: CalendarDate) => RotationWeek {
  const references = listReferenceWeeks(records);
  return (date) =>
    getAlternatingWeek(findLatestOn(references, date) ?? INITIAL_REFERENCE_WEEK, date);
}

/**
 * Returns the changes that make the week of `todayDate` a `week` week. If `fromDate` is in an
 * earlier week, that one gets the letter that leads to `week`.
 */
export function planCurrentWeek(
  records: RotationRecords,
  week: RotationWeek,
  { fromDate, todayDate }: ChangeDates,
): RotationChange[] {
  const current = createWeekChange(todayDate, week);
  if (fromDate >= current.validFromDate) return [current];
  const otherChanges = records.rotationChanges.filter(({ id }) => id !== current.id);
  const first = ROTATION_WEEKS.map((letter) => createWeekChange(fromDate, letter)).find(
    (change) => {
      const rotationChanges = upsertRecords(otherChanges, [change]);
      return createWeekLookup({ ...records, rotationChanges })(todayDate) === week;
    },
  );
  return first ? [first, current] : [current];
}
