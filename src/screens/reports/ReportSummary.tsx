import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { getBalanceTone } from '../../components/ui/DurationText';
import { Stat, StatRow } from '../../components/ui/Stat';
import type { Report } from '../../domain/counting/report';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function ReportSummary({ report }: { report: Report }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { isInProgress, balanceToDateMinutes } = report;

  const balances = (
    <StatRow>
      <Stat
        label={t(isInProgress ? 'reports.balanceToDate' : 'common.balance')}
        minutes={balanceToDateMinutes}
        isBalance
        variant="display"
        tone={getBalanceTone(balanceToDateMinutes, isInProgress)}
      />
      {isInProgress && (
        <Stat
          label={t('reports.periodBalance')}
          minutes={report.balanceMinutes}
          isBalance
          variant="subtitle"
        />
      )}
    </StatRow>
  );
  const totals = (
    <StatRow>
      <Stat variant="subtitle" label={t('common.recorded')} minutes={report.recordedMinutes} />
      <Stat variant="subtitle" label={t('common.credited')} minutes={report.creditedMinutes} />
      <Stat variant="subtitle" label={t('common.planned')} minutes={report.plannedMinutes} />
    </StatRow>
  );

  return (
    <Card tint={colors.accent}>
      <Columns leading={balances} trailing={totals} />
    </Card>
  );
}
