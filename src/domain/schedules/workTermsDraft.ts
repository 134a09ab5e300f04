import type { WorkModel } from '../records/records';
import { MONDAY_TO_FRIDAY } from '../time/calendarDate';
import { formatDuration } from '../time/duration';
import type { DayCounts } from './dayCounts';
import {
  getAnnualTargetMinutes,
  getWeeklyTargetMinutes,
  NO_ANNUAL_HOURS,
  type WorkTerms,
} from './workSchedule';

export const ANNUAL_SOURCES = ['calculated', 'typed'] as const;

/** The working-time form as the user has typed it. */
export interface WorkTermsDraft {
  model: WorkModel;
  workdays: readonly number[];
  weeklyHoursText: string;
  annualHoursText: string;
  lessonsText: string;
  fullLoadText: string;
  fullTimeHoursText: string;
  fullTimeAnnualHoursText: string;
  hasAnnualHours: boolean;
  annualSource: (typeof ANNUAL_SOURCES)[number];
  weekdayCount: number;
  publicHolidaysText: string;
  leaveDaysText: string;
  schoolDaysText: string;
}

export type WorkTermsTextField = Extract<keyof WorkTermsDraft, `${string}Text`>;

export const DEFAULT_WORK_TERMS: WorkTerms = {
  model: 'simple',
  targetWeeklyMinutes: 40 * 60,
  workdays: MONDAY_TO_FRIDAY,
  lessonsPerWeek: 25,
  fullLoadLessons: 25,
  fullTimeWeeklyMinutes: 40 * 60,
  ...NO_ANNUAL_HOURS,
};

/** Returns the fields that hold the selected model's hours per week and per year. */
export function getHoursFields({ model }: Pick<WorkTermsDraft, 'model'>) {
  return model === 'teachingLoad'
    ? ({ weeklyField: 'fullTimeHoursText', annualField: 'fullTimeAnnualHoursText' } as const)
    : ({ weeklyField: 'weeklyHoursText', annualField: 'annualHoursText' } as const);
}

export function hasTypedAnnualHours(draft: WorkTermsDraft): boolean {
  return draft.hasAnnualHours && draft.annualSource === 'typed';
}

/** Returns the user's own hours, so that a switch away from a teaching load keeps the plan. */
export function formatOwnHours(terms: WorkTerms) {
  const annualMinutes = terms.annualCalculation ? null : getAnnualTargetMinutes(terms);
  return {
    weeklyHoursText: formatDuration(getWeeklyTargetMinutes({ ...terms, ...NO_ANNUAL_HOURS })),
    annualHoursText: annualMinutes === null ? '' : formatDuration(annualMinutes),
  };
}

export function createWorkTermsDraft(
  terms: WorkTerms,
  dayCounts: DayCounts,
  formatNumber: (value: number) => string,
): WorkTermsDraft {
  const typedMinutes = terms.annualCalculation ? null : terms.annualMinutes;
  return {
    model: terms.model,
    workdays: terms.workdays,
    ...formatOwnHours(terms),
    lessonsText: formatNumber(terms.lessonsPerWeek),
    fullLoadText: formatNumber(terms.fullLoadLessons),
    fullTimeHoursText: formatDuration(terms.fullTimeWeeklyMinutes),
    fullTimeAnnualHoursText: typedMinutes ? formatDuration(typedMinutes) : '',
    hasAnnualHours: terms.annualMinutes !== null,
    annualSource: typedMinutes === null ? 'calculated' : 'typed',
    weekdayCount: dayCounts.weekdayCount,
    publicHolidaysText: formatNumber(dayCounts.publicHolidayCount),
    leaveDaysText: formatNumber(dayCounts.leaveDayCount),
    schoolDaysText: formatNumber(dayCounts.schoolDayCount),
  };
}

/** Returns the fields for the user's own `contractMinutes` a year. `terms` plans more than 0. */
export function createContractHoursFields(
  terms: WorkTerms,
  contractMinutes: number,
): Partial<WorkTermsDraft> {
  const fullTimeRatio =
    terms.model === 'teachingLoad' ? terms.fullLoadLessons / terms.lessonsPerWeek : 1;
  return {
    annualSource: 'typed',
    [getHoursFields(terms).annualField]: formatDuration(
      Math.round(contractMinutes * fullTimeRatio),
    ),
  };
}
