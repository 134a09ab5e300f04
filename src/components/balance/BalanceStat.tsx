import type { Report } from '../../domain/counting/report';
import { useTodayDate } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { getBalanceTone } from '../ui/DurationText';
import { Stat } from '../ui/Stat';

/** The leading metric of a period: its balance so far, or its hours to go before it starts. */
export function BalanceStat({ report, label }: { report: Report; label: string }) {
  const { t } = useLocale();
  const todayDate = useTodayDate();
  if (report.range.fromDate > todayDate) {
    return <Stat variant="display" label={t('balance.toGo')} minutes={report.remainingMinutes} />;
  }
  return (
    <Stat
      label={label}
      minutes={report.balanceToDateMinutes}
      isBalance
      variant="display"
      tone={getBalanceTone(report.balanceToDateMinutes, report.isInProgress)}
    />
  );
}
