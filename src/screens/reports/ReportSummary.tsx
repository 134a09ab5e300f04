import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BalanceStat } from '../../components/balance/BalanceStat';
import { describeRemainingTime } from '../../components/balance/describeBalance';
import { PlanPromptNotice } from '../../components/balance/PlanPromptNotice';
import { useStatement } from '../../components/balance/useBalance';
import { usePlanPrompt } from '../../components/balance/usePlanPrompt';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { Stat } from '../../components/ui/Stat';
import type { Report } from '../../domain/counting/report';
import { sumPlannedToDateMinutes } from '../../domain/reports/reportMetrics';
import { findRangePreset } from '../../domain/reports/reportRange';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectSettings } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { StatementLines } from './StatementLines';

/** The two totals whose difference is the balance, and the hours to go. */
function BalanceDetails({ report, todayDate }: { report: Report; todayDate: CalendarDate }) {
  const locale = useLocale();
  const { t } = locale;
  const plannedMinutes = sumPlannedToDateMinutes(report.days, todayDate);

  function listLines(formatMinutes: (minutes: number) => string): string[] {
    const lines = [
      t('balance.workedOfPlanned', {
        worked: formatMinutes(plannedMinutes + report.balanceToDateMinutes),
        planned: formatMinutes(plannedMinutes),
      }),
    ];
    if (report.creditedMinutes > 0) {
      lines.push(t('reports.table.credit', { duration: formatMinutes(report.creditedMinutes) }));
    }
    if (report.remainingMinutes > 0) {
      lines.push(describeRemainingTime(report, formatMinutes, locale));
    }
    return lines;
  }

  return (
    <AppText
      variant="footnote"
      tone="secondaryText"
      aria-label={listLines(locale.formatSpokenDuration).join(', ')}
    >
      {listLines(formatDuration).join('\n')}
    </AppText>
  );
}

function SchoolYearNotice({ date }: { date: CalendarDate }) {
  const prompt = usePlanPrompt(date);
  return prompt && <PlanPromptNotice prompt={prompt} date={date} />;
}

export function ReportSummary({ report }: { report: Report }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useLocale();
  const todayDate = useTodayDate();
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  const statement = useStatement(report);
  const preset = findRangePreset(report.range, schoolYearStart);
  const hasPlan = report.days.some(({ plan }) => plan.isTracked);
  const hasStarted = report.range.fromDate <= todayDate;
  const hasStatement = statement.broughtForwardMinutes !== 0 || statement.adjustments.length > 0;

  const headline = (
    <View style={styles.headline}>
      <View style={styles.header}>
        {hasPlan ? (
          <BalanceStat
            report={report}
            label={t(report.isInProgress ? 'reports.balanceToDate' : 'common.balance')}
          />
        ) : (
          <Stat variant="display" label={t('common.recorded')} minutes={report.recordedMinutes} />
        )}
        <Button
          variant="onTint"
          isSmall
          label={t('balance.adjustments.adjust')}
          accessibilityLabel={t('balance.adjustments.adjustLabel')}
          onPress={() => navigation.navigate('AdjustmentEditor', {})}
        />
      </View>
      {hasPlan && hasStarted && <BalanceDetails report={report} todayDate={todayDate} />}
    </View>
  );

  return (
    <>
      <Card tint={colors.accent}>
        {hasStatement ? (
          <Columns
            leading={headline}
            trailing={<StatementLines statement={statement} preset={preset} />}
          />
        ) : (
          headline
        )}
      </Card>
      {preset === 'schoolYear' && <SchoolYearNotice date={report.range.fromDate} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
});
