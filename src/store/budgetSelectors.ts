import { getYearRange, listYearBudgets } from '../domain/budgets/budget';
import { type BudgetStatus, buildBudgetStatuses } from '../domain/budgets/budgetStatus';
import { listRemainingSlots } from '../domain/budgets/remainingSlots';
import { buildReport } from '../domain/counting/report';
import { toSettings } from '../domain/records/settings';
import { type Moment, toLocalTime } from '../domain/time/localTime';
import { createSlotLookup } from '../domain/timetable/slotLookup';
import { selectReportInput } from './selectors';
import type { StoreState } from './storeState';

/** Returns the parts of the state on which budget statuses depend. */
export function selectBudgetRecords(state: StoreState) {
  const { budgets, entries, absences, workSchedules, settings, categories } = state;
  const { timetables, timetableSlots, rotationChanges } = state;
  return {
    budgets,
    entries,
    absences,
    workSchedules,
    settings,
    categories,
    timetables,
    timetableSlots,
    rotationChanges,
  };
}

export function selectBudgetStatuses(
  state: ReturnType<typeof selectBudgetRecords>,
  startYear: number,
  now: Moment,
): BudgetStatus[] {
  const budgets = listYearBudgets(state.budgets, startYear);
  if (budgets.length === 0) return [];
  const range = getYearRange(startYear, toSettings(state.settings).schoolYearStart);
  const report = buildReport(selectReportInput(state, range, now));
  return buildBudgetStatuses(budgets, {
    report,
    workSchedules: state.workSchedules,
    remainingSlots: listRemainingSlots(report.days, createSlotLookup(state), toLocalTime(now)),
    nowMs: now.timestampMs,
  });
}
