import type { WorkSchedule } from '../../domain/records/records';
import { findFirstPlanChange } from '../../domain/schedules/scheduleHistory';
import { toLocalTime } from '../../domain/time/localTime';
import { useLocale } from '../../locales/LocaleProvider';
import { selectBalanceEffect } from '../../store/balanceSelectors';
import { AppText } from '../ui/AppText';
import { describeBalanceEffect } from './describeBalance';
import { useBalanceInput } from './useBalance';

/** Displays the effect of saving `workSchedules`, if they change the plan of an earlier date. */
export function PlanEffectNotice({ workSchedules }: { workSchedules: readonly WorkSchedule[] }) {
  const locale = useLocale();
  const { state, now } = useBalanceInput();
  const changeDate = findFirstPlanChange(state.workSchedules, workSchedules);
  if (changeDate === null || changeDate >= toLocalTime(now).date) return null;
  const sentences = [
    locale.t('balance.effect.earlierDays', { date: locale.formatDate(changeDate, 'medium') }),
    describeBalanceEffect(selectBalanceEffect(state, { workSchedules }, now), locale),
  ];
  // It is compact, because a sheet's footer shares the screen with the keyboard.
  return (
    <AppText
      aria-live="polite"
      variant="footnote"
      tone="warning"
      maxFontSizeMultiplier={1.4}
      isCentered
    >
      {sentences.join(' ')}
    </AppText>
  );
}
