import type { BudgetStatus } from '../domain/budgets/budgetStatus';
import { type CategoryDeletion, findDeletionEffect } from '../domain/budgets/categoryDeletion';
import type { Budget } from '../domain/records/records';
import { formatDuration } from '../domain/time/duration';
import type { Locale } from './locale';

type FormatMinutes = (minutes: number) => string;

export function getBudgetName({ name }: Pick<Budget, 'name'>, { t }: Locale): string {
  return name || t('budgets.contractHours');
}

export function describeLeft(
  { budget, leftMinutes }: BudgetStatus,
  { t }: Locale,
  format: FormatMinutes = formatDuration,
): string {
  if (leftMinutes === null) return t('budgets.needsAnnualHours');
  if (leftMinutes === 0) return t(`budgets.reached.${budget.kind}`);
  const duration = format(Math.abs(leftMinutes));
  return t(leftMinutes > 0 ? 'budgets.leftDuration' : 'budgets.overDuration', { duration });
}

/** Returns `null` if no time is upcoming. */
export function describeForecast(
  { usedMinutes, forecastMinutes }: BudgetStatus,
  { t }: Locale,
  format: FormatMinutes = formatDuration,
): string | null {
  if (forecastMinutes === usedMinutes) return null;
  return t('budgets.forecastDuration', { duration: format(forecastMinutes) });
}

export function isLimitExceeded({ budget, leftMinutes }: BudgetStatus): boolean {
  return budget.kind === 'limit' && leftMinutes !== null && leftMinutes < 0;
}

/** Returns `null` unless the limit is passed, or forecast to be. */
export function describeLimitDate(status: BudgetStatus, { t, formatDate }: Locale): string | null {
  if (status.limitPassedDate === null) return null;
  const values = { date: formatDate(status.limitPassedDate, 'dayMonthLong') };
  if (isLimitExceeded(status)) return t('budgets.limitDate.passed', values);
  return t(`budgets.limitDate.${status.hasRemainingSlots ? 'timetable' : 'entries'}`, values);
}

/** Returns one sentence for each budget that the deletion changes, once for all its school years. */
export function describeDeletionEffects(
  budgets: readonly Budget[],
  deletion: CategoryDeletion,
  locale: Locale,
): string[] {
  const sentences = budgets.flatMap((budget) => {
    const effect = findDeletionEffect(budget, deletion);
    const values = { name: getBudgetName(budget, locale), target: deletion.target?.name ?? '' };
    return effect ? locale.t(`budgets.categoryDeletion.${effect}`, values) : [];
  });
  return [...new Set(sentences)];
}
