import type { WorkTerms } from '../../domain/schedules/workSchedule';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { AppText } from '../ui/AppText';
import { describeWeeklyTarget } from './describeTerms';

/** The weekly plan that a form results in. `terms` is `null` while a field is invalid. */
export function PlanPreview({ terms }: { terms: WorkTerms | null }) {
  const locale = useLocale();
  const { t } = locale;

  function describePlan(formatMinutes: (minutes: number) => string): string {
    if (!terms) return t('workTerms.planIncomplete');
    return t('workTerms.plan', { target: describeWeeklyTarget(terms, formatMinutes, locale) });
  }

  return (
    <AppText
      aria-live="polite"
      aria-label={describePlan(locale.formatSpokenDuration)}
      variant={terms ? 'headline' : 'callout'}
      tone={terms ? 'text' : 'secondaryText'}
      maxFontSizeMultiplier={1.6}
      isCentered
    >
      {describePlan(formatDuration)}
    </AppText>
  );
}
