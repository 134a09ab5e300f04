import { AbsenceBadges } from '../../components/absences/AbsenceBadges';
import { DayStrip } from '../../components/entries/DayStrip';
import { useSuggestedDays } from '../../components/timetable/useSuggestions';
import { Card } from '../../components/ui/Card';
import { getBalanceTone } from '../../components/ui/DurationText';
import { Stat, StatRow } from '../../components/ui/Stat';
import type { DayReport, Totals } from '../../domain/counting/report';
import { getDayRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function DaySummary({ day, totals }: { day: DayReport; totals: Totals }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const [suggestedDay] = useSuggestedDays(getDayRange(day.date));
  return (
    <Card tint={colors.accent}>
      <StatRow>
        <Stat variant="title" label={t('common.recorded')} minutes={day.recordedMinutes} />
        <Stat variant="title" label={t('common.planned')} minutes={day.plan.dueMinutes} />
        {totals.remainingMinutes > 0 ? (
          <Stat variant="title" label={t('balance.toGo')} minutes={totals.remainingMinutes} />
        ) : (
          <Stat
            variant="title"
            label={t('common.balance')}
            minutes={totals.balanceMinutes}
            isBalance
            tone={getBalanceTone(totals.balanceMinutes, totals.isInProgress)}
          />
        )}
      </StatRow>
      <DayStrip day={day} suggestions={suggestedDay?.suggestions ?? []} />
      <AbsenceBadges plan={day.plan} />
    </Card>
  );
}
