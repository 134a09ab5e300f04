import { MAX_ANNUAL_MINUTES, MAX_LESSON_COUNT, MAX_WEEKLY_MINUTES } from '../records/recordSchemas';
import { formatDuration } from '../time/duration';
import { parseAnnualHours, parseDecimal, parseHours, validateRange } from '../time/numberInput';
import { calculateAnnualMinutes } from './annualHours';
import {
  type AnnualHours,
  getModelWeeklyMinutes,
  getWeeklyTargetMinutes,
  NO_ANNUAL_HOURS,
  type WorkTerms,
} from './workSchedule';
import {
  DEFAULT_WORK_TERMS,
  formatOwnHours,
  getHoursFields,
  hasTypedAnnualHours,
  type WorkTermsDraft,
  type WorkTermsTextField,
} from './workTermsDraft';

export type WorkTermsError =
  | 'invalidHours'
  | 'invalidAnnualHours'
  | 'invalidLessons'
  | 'invalidDays'
  | 'invalidSchoolDays'
  | 'noWorkdays'
  | 'noDaysLeft'
  | 'loadTooHigh'
  | 'tooFewSchoolDays';
export type WorkTermsErrors = Partial<Record<WorkTermsTextField | 'workdays', WorkTermsError>>;

export interface ParsedWorkTerms {
  /** `null` when there is an error. */
  terms: WorkTerms | null;
  errors: WorkTermsErrors;
}

/** Returns the terms without annual hours. An invalid field has its default value. */
function parseWeeklyFields(draft: WorkTermsDraft, allowsZero: boolean) {
  const weeklyMinutes = validateRange(
    parseHours(draft.weeklyHoursText),
    MAX_WEEKLY_MINUTES,
    allowsZero,
  );
  const fullTimeMinutes = validateRange(parseHours(draft.fullTimeHoursText), MAX_WEEKLY_MINUTES);
  const lessonCount = validateRange(parseDecimal(draft.lessonsText), MAX_LESSON_COUNT, allowsZero);
  const fullLoadLessonCount = validateRange(parseDecimal(draft.fullLoadText), MAX_LESSON_COUNT);
  const terms: WorkTerms = {
    model: draft.model,
    targetWeeklyMinutes: weeklyMinutes ?? DEFAULT_WORK_TERMS.targetWeeklyMinutes,
    workdays: draft.workdays.length > 0 ? draft.workdays : DEFAULT_WORK_TERMS.workdays,
    lessonsPerWeek: lessonCount ?? DEFAULT_WORK_TERMS.lessonsPerWeek,
    fullLoadLessons: fullLoadLessonCount ?? DEFAULT_WORK_TERMS.fullLoadLessons,
    fullTimeWeeklyMinutes: fullTimeMinutes ?? DEFAULT_WORK_TERMS.fullTimeWeeklyMinutes,
    ...NO_ANNUAL_HOURS,
  };

  const errors: WorkTermsErrors = {};
  const isLoad = draft.model === 'teachingLoad';
  if (isLoad) {
    if (getWeeklyTargetMinutes(terms) > MAX_WEEKLY_MINUTES) errors.lessonsText = 'loadTooHigh';
    if (lessonCount === null) errors.lessonsText = 'invalidLessons';
    if (fullLoadLessonCount === null) errors.fullLoadText = 'invalidLessons';
  }
  if ((isLoad ? fullTimeMinutes : weeklyMinutes) === null && !hasTypedAnnualHours(draft)) {
    errors[getHoursFields(draft).weeklyField] = 'invalidHours';
  }
  if (draft.model !== 'simple' && draft.workdays.length === 0) errors.workdays = 'noWorkdays';
  return { terms, errors };
}

function parseAnnualFields(
  draft: WorkTermsDraft,
  weeklyMinutes: number,
  allowsZero: boolean,
): { annualHours: AnnualHours; errors: WorkTermsErrors } {
  const { weekdayCount } = draft;
  const errors: WorkTermsErrors = {};
  const schoolDayCount = validateRange(parseDecimal(draft.schoolDaysText), weekdayCount);
  if (schoolDayCount === null || schoolDayCount < 1 || schoolDayCount % 0.5 !== 0) {
    errors.schoolDaysText = 'invalidSchoolDays';
  }

  if (draft.annualSource === 'typed') {
    const { annualField } = getHoursFields(draft);
    const minutes = parseAnnualHours(draft[annualField]);
    const annualMinutes = validateRange(minutes, MAX_ANNUAL_MINUTES, allowsZero);
    if (annualMinutes === null) errors[annualField] = 'invalidAnnualHours';
    return { annualHours: { annualMinutes, schoolDayCount, annualCalculation: null }, errors };
  }

  function parseDayCount(field: 'publicHolidaysText' | 'leaveDaysText'): number {
    const dayCount = validateRange(parseDecimal(draft[field]), weekdayCount, true);
    if (dayCount === null) errors[field] = 'invalidDays';
    return dayCount ?? 0;
  }
  const publicHolidayCount = parseDayCount('publicHolidaysText');
  const leaveDayCount = parseDayCount('leaveDaysText');
  if (publicHolidayCount + leaveDayCount >= weekdayCount) errors.leaveDaysText = 'noDaysLeft';
  const annualCalculation = { weeklyMinutes, weekdayCount, publicHolidayCount, leaveDayCount };
  const annualMinutes = calculateAnnualMinutes(annualCalculation);
  return { annualHours: { annualMinutes, schoolDayCount, annualCalculation }, errors };
}

/** Only the fields that the form displays can have errors. `allowsZero` accepts a plan of 0. */
export function parseWorkTermsDraft(draft: WorkTermsDraft, allowsZero = false): ParsedWorkTerms {
  const weekly = parseWeeklyFields(draft, allowsZero);
  const annual = draft.hasAnnualHours
    ? parseAnnualFields(draft, getModelWeeklyMinutes(weekly.terms), allowsZero)
    : undefined;
  const errors = { ...weekly.errors, ...annual?.errors };
  if (Object.keys(errors).length > 0) return { terms: null, errors };

  const terms = { ...weekly.terms, ...annual?.annualHours };
  return getWeeklyTargetMinutes(terms) > MAX_WEEKLY_MINUTES
    ? { terms: null, errors: { schoolDaysText: 'tooFewSchoolDays' } }
    : { terms, errors };
}

/** Returns `changes` with the values that they imply for the fields that are not displayed yet. */
export function completeDraftChanges(
  draft: WorkTermsDraft,
  changes: Partial<WorkTermsDraft>,
): Partial<WorkTermsDraft> {
  const nextDraft = { ...draft, ...changes };
  const { annualField } = getHoursFields(nextDraft);
  const isFieldRevealed = changes.annualSource !== undefined || changes.model !== undefined;
  if (isFieldRevealed && hasTypedAnnualHours(nextDraft) && nextDraft[annualField] === '') {
    const { terms } = parseWorkTermsDraft({ ...nextDraft, annualSource: 'calculated' });
    return {
      ...changes,
      [annualField]: terms?.annualMinutes ? formatDuration(terms.annualMinutes) : '',
    };
  }
  const isLoadEdited = nextDraft.model === 'teachingLoad' && changes.model === undefined;
  const terms = isLoadEdited ? parseWorkTermsDraft(nextDraft, true).terms : null;
  return terms ? { ...formatOwnHours(terms), ...changes } : changes;
}
