import type { DayPlan } from '../counting/plannedTime';
import { sumBy } from '../counting/sum';
import type { DateRange } from '../time/calendarDate';

/** Consecutive workdays with absences of the same label. */
export interface AbsencePeriod {
  range: DateRange;
  label: string;
  plans: DayPlan[];
}

function isWorkday(plan: DayPlan): boolean {
  return plan.baseMinutes > 0;
}

/** A half day counts as 0.5. */
export function countAbsentWorkdays(plans: readonly DayPlan[]): number {
  return sumBy(plans.filter(isWorkday), (plan) => plan.absenceHalves.length / 2);
}

/** Groups the absent workdays. Days off do not end a period, and periods never overlap. */
export function listAbsencePeriods(
  plans: readonly DayPlan[],
  getLabel: (plan: DayPlan) => string,
): AbsencePeriod[] {
  const periods: AbsencePeriod[] = [];
  let openPeriod: AbsencePeriod | undefined;
  for (const plan of plans.filter(isWorkday)) {
    if (plan.absenceHalves.length === 0) {
      openPeriod = undefined;
      continue;
    }
    const label = getLabel(plan);
    if (openPeriod?.label !== label) {
      openPeriod = { range: { fromDate: plan.date, toDate: plan.date }, label, plans: [] };
      periods.push(openPeriod);
    }
    openPeriod.range.toDate = plan.date;
    openPeriod.plans.push(plan);
  }
  return periods;
}
