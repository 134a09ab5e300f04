import type { Totals } from '../../domain/counting/report';
import { formatBalance } from '../../domain/time/duration';
import type { Locale } from '../../locales/locale';
import type { BalanceEffect } from '../../store/balanceSelectors';

export function describeBalanceEffect(effect: BalanceEffect, { t }: Locale): string {
  const { previousMinutes, nextMinutes } = effect;
  return t(`balance.effect.${previousMinutes === nextMinutes ? 'unchanged' : 'changed'}`, {
    previous: formatBalance(previousMinutes),
    next: formatBalance(nextMinutes),
  });
}

/** Returns "12:45 to go", or why there is nothing to go. */
export function describeRemainingTime(
  { remainingMinutes, plannedMinutes }: Totals,
  formatMinutes: (minutes: number) => string,
  { t }: Locale,
): string {
  if (plannedMinutes === 0) return t('balance.nothingPlanned');
  if (remainingMinutes === 0) return t('balance.planMet');
  return t('balance.durationToGo', { duration: formatMinutes(remainingMinutes) });
}
