import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRemainingTime } from '../../components/balance/describeBalance';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { DurationText, getBalanceTone } from '../../components/ui/DurationText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../components/ui/useLayout';
import type { DayReport, Report } from '../../domain/counting/report';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

interface TotalCardProps {
  title: string;
  spokenValues: string[];
  onPress: () => void;
  children: ReactNode;
}

function TotalCard({ title, spokenValues, onPress, children }: TotalCardProps) {
  const { isLargeText } = useLayout();
  return (
    <Touchable
      accessibilityLabel={[title, ...spokenValues].join(', ')}
      onPress={onPress}
      style={!isLargeText && styles.half}
    >
      <Card style={styles.card}>
        <AppText variant="footnote" tone="secondaryText">
          {title}
        </AppText>
        {children}
      </Card>
    </Touchable>
  );
}

interface TodayTotalsProps {
  day: DayReport;
  week: Report;
  onOpenDay: () => void;
  onOpenWeek: () => void;
}

export function TodayTotals({ day, week, onOpenDay, onOpenWeek }: TodayTotalsProps) {
  const locale = useLocale();
  const { t, formatSpokenBalance, formatSpokenDuration } = locale;
  const { isLargeText } = useLayout();
  const { dueMinutes } = day.plan;
  return (
    <View style={[styles.totals, !isLargeText && styles.sideBySide]}>
      <TotalCard
        title={t('common.tabs.today')}
        spokenValues={[
          formatSpokenDuration(day.recordedMinutes),
          t('common.ofPlanned', { duration: formatSpokenDuration(dueMinutes) }),
        ]}
        onPress={onOpenDay}
      >
        <View style={styles.metrics}>
          <DurationText variant="title" minutes={day.recordedMinutes} />
          {dueMinutes > 0 && (
            <AppText variant="footnote" tone="secondaryText" isTabular>
              {t('common.ofPlanned', { duration: formatDuration(dueMinutes) })}
            </AppText>
          )}
        </View>
        <View style={styles.progress}>
          <ProgressBar value={day.recordedMinutes} maximum={dueMinutes} height={6} />
        </View>
      </TotalCard>
      <TotalCard
        title={t('balance.weekSoFar')}
        spokenValues={[
          formatSpokenBalance(week.balanceToDateMinutes),
          describeRemainingTime(week, formatSpokenDuration, locale),
        ]}
        onPress={onOpenWeek}
      >
        <DurationText
          variant="title"
          isBalance
          minutes={week.balanceToDateMinutes}
          tone={getBalanceTone(week.balanceToDateMinutes, true)}
        />
        <AppText variant="footnote" tone="secondaryText" isTabular>
          {describeRemainingTime(week, formatDuration, locale)}
        </AppText>
      </TotalCard>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  progress: { paddingVertical: 6 },
});
