import type { WorkModel } from '../records/records';
import { MAX_LESSON_COUNT, MAX_WEEKLY_MINUTES } from '../records/recordSchemas';
import { MONDAY_TO_FRIDAY } from '../time/calendarDate';
import { formatDuration } from '../time/duration';
import { parseDecimal, parseHours } from '../time/numberInput';
import { getWeeklyTargetMinutes, NO_ANNUAL_HOURS, type WorkTerms } from './workSchedule';

/** The working-time form as the user has typed it. */
export interface WorkTermsDraft {
  model: WorkModel;
  workdays: readonly number[];
  weeklyHoursText: string;
  lessonsText: string;
  fullLoadText: string;
  fullTimeHoursText: string;
}

export type WorkTermsField = Exclude<keyof WorkTermsDraft, 'model'>;
export type WorkTermsError = 'invalidHours' | 'invalidLessons' | 'noWorkdays' | 'loadTooHigh';
export type WorkTermsErrors = Partial<Record<WorkTermsField, WorkTermsError>>;

export const DEFAULT_WORK_TERMS: WorkTerms = {
  model: 'simple',
  targetWeeklyMinutes: 40 * 60,
  workdays: MONDAY_TO_FRIDAY,
  lessonsPerWeek: 25,
  fullLoadLessons: 25,
  fullTimeWeeklyMinutes: 40 * 60,
  ...NO_ANNUAL_HOURS,
};

export function createWorkTermsDraft(
  terms: WorkTerms,
  formatNumber: (value: number) => string,
): WorkTermsDraft {
  return {
    model: terms.model,
    workdays: terms.workdays,
    weeklyHoursText: formatDuration(terms.targetWeeklyMinutes),
    lessonsText: formatNumber(terms.lessonsPerWeek),
    fullLoadText: formatNumber(terms.fullLoadLessons),
    fullTimeHoursText: formatDuration(terms.fullTimeWeeklyMinutes),
  };
}

function validateRange(value: number | null, maximum: number): number | null {
  return value !== null && value > 0 && value <= maximum ? value : null;
}

/** Only the selected model's fields can have errors. `terms` is `null` when there is one. */
export function parseWorkTermsDraft(draft: WorkTermsDraft): {
  terms: WorkTerms | null;
  errors: WorkTermsErrors;
} {
  const weeklyMinutes = validateRange(parseHours(draft.weeklyHoursText), MAX_WEEKLY_MINUTES);
  const fullTimeMinutes = validateRange(parseHours(draft.fullTimeHoursText), MAX_WEEKLY_MINUTES);
  const lessonCount = validateRange(parseDecimal(draft.lessonsText), MAX_LESSON_COUNT);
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
  if (draft.model === 'teachingLoad') {
    if (getWeeklyTargetMinutes(terms) > MAX_WEEKLY_MINUTES) errors.lessonsText = 'loadTooHigh';
    if (lessonCount === null) errors.lessonsText = 'invalidLessons';
    if (fullLoadLessonCount === null) errors.fullLoadText = 'invalidLessons';
    if (fullTimeMinutes === null) errors.fullTimeHoursText = 'invalidHours';
  } else if (weeklyMinutes === null) {
    errors.weeklyHoursText = 'invalidHours';
  }
  if (draft.model !== 'simple' && draft.workdays.length === 0) errors.workdays = 'noWorkdays';

  return { terms: Object.keys(errors).length === 0 ? terms : null, errors };
}
