import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { DurationText, getBalanceTone } from '../../components/ui/DurationText';
import { Icon } from '../../components/ui/Icon';
import { Separator } from '../../components/ui/RowGroup';
import { Stat, StatRow } from '../../components/ui/Stat';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../components/ui/useLayout';
import type { WeekReport } from '../../domain/counting/report';
import { type CalendarDate, getIsoWeek, isInRange } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { useTabNavigation } from '../../navigation/useTabNavigation';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const COLUMN_KEYS = ['reports.chart.actual', 'common.planned', 'common.balance'] as const;

/** The sticky top of the table. Each row includes the labels too, so a screen reader skips them. */
export function WeekTableHeader() {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  return (
    // The page's background hides the rows that scroll behind the rounded corners.
    <View testID="week-table-header" style={{ backgroundColor: colors.background }}>
      <View
        aria-hidden
        style={[
          styles.header,
          !isLargeText && styles.underlined,
          { backgroundColor: colors.surface, borderColor: colors.separator },
        ]}
      >
        <View style={styles.weekCell} />
        {!isLargeText &&
          COLUMN_KEYS.map((key) => (
            <AppText key={key} variant="footnote" tone="secondaryText" style={styles.metricCell}>
              {t(key)}
            </AppText>
          ))}
      </View>
    </View>
  );
}

interface WeekTableRowProps {
  week: WeekReport;
  isLast: boolean;
  todayDate: CalendarDate;
}

/** Shows the balance so far, so that the column sums to the summary's primary metric. */
export const WeekTableRow = memo(function WeekTableRow(props: WeekTableRowProps) {
  const { week, isLast, todayDate } = props;
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { openWeek } = useTabNavigation();
  const { t, formatDateRange, formatSpokenBalance, formatSpokenDuration } = useLocale();
  const title = t('common.weekNumber', { number: getIsoWeek(week.range.fromDate).weekNumber });
  const isFuture = week.range.fromDate > todayDate;
  const isEmpty = week.actualMinutes === 0 && week.plannedMinutes === 0;
  const balanceLabel = t(week.isInProgress ? 'reports.balanceToDate' : 'common.balance');
  const balanceProps = {
    isBalance: true,
    minutes: week.balanceToDateMinutes,
    tone: getBalanceTone(week.balanceToDateMinutes, week.isInProgress),
  };

  function listDetails(format: (minutes: number) => string): string[] {
    const details = [formatDateRange(week.range)];
    // With large text, the balance has a label of its own.
    if (isInRange(todayDate, week.range) && !isLargeText)
      details.push(t('reports.table.inProgress'));
    if (week.creditedMinutes > 0) {
      details.push(t('reports.table.credit', { duration: format(week.creditedMinutes) }));
    }
    if (week.untrackedMinutes > 0) {
      details.push(t('reports.table.untracked', { duration: format(week.untrackedMinutes) }));
    }
    return details;
  }

  const spokenParts = [
    title,
    ...listDetails(formatSpokenDuration),
    `${t('reports.chart.actual')} ${formatSpokenDuration(week.actualMinutes)}`,
    `${t('common.planned')} ${formatSpokenDuration(week.plannedMinutes)}`,
    ...(isFuture ? [] : [`${balanceLabel} ${formatSpokenBalance(week.balanceToDateMinutes)}`]),
  ];

  const emptyText = (
    <AppText variant="callout" tone="secondaryText" style={!isLargeText && styles.emptyCell}>
      {t('balance.nothingPlanned')}
    </AppText>
  );

  return (
    <View style={[isLast && styles.lastRow, { backgroundColor: colors.surface }]}>
      <Touchable
        accessibilityLabel={spokenParts.join(', ')}
        onPress={() => openWeek(week.range.fromDate)}
        style={styles.row}
      >
        <View style={styles.line}>
          <AppText variant="calloutStrong" style={styles.weekCell}>
            {title}
          </AppText>
          {isEmpty && !isLargeText && emptyText}
          {!isEmpty && !isLargeText && (
            <>
              <DurationText
                variant="callout"
                minutes={week.actualMinutes}
                style={styles.metricCell}
              />
              <DurationText
                variant="callout"
                minutes={week.plannedMinutes}
                style={styles.metricCell}
              />
              {isFuture ? (
                <AppText variant="callout" tone="secondaryText" style={styles.metricCell}>
                  –
                </AppText>
              ) : (
                <DurationText variant="calloutStrong" {...balanceProps} style={styles.metricCell} />
              )}
            </>
          )}
        </View>
        <View style={styles.line}>
          <AppText variant="footnote" tone="secondaryText" style={styles.details}>
            {listDetails(formatDuration).join(' · ')}
          </AppText>
          <Icon name="forward" color={colors.muted} size={16} />
        </View>
        {isEmpty && isLargeText && emptyText}
        {!isEmpty && isLargeText && (
          <StatRow>
            <Stat
              variant="calloutStrong"
              label={t('reports.chart.actual')}
              minutes={week.actualMinutes}
            />
            <Stat
              variant="calloutStrong"
              label={t('common.planned')}
              minutes={week.plannedMinutes}
            />
            {!isFuture && <Stat variant="calloutStrong" label={balanceLabel} {...balanceProps} />}
          </StatRow>
        )}
      </Touchable>
      {!isLast && <Separator />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    minHeight: radius.card,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  underlined: { paddingBottom: spacing.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  line: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  weekCell: { flex: 1.15 },
  emptyCell: { flex: 1.5, textAlign: 'right' },
  metricCell: { flex: 1, textAlign: 'right' },
});
