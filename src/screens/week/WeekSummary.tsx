import { StyleSheet, View } from 'react-native';
import { BalanceStat } from '../../components/balance/BalanceStat';
import { describeRemainingTime } from '../../components/balance/describeBalance';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Stat, StatRow } from '../../components/ui/Stat';
import type { Report } from '../../domain/counting/report';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function WeekSummary({ week, isThisWeek }: { week: Report; isThisWeek: boolean }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { t, formatSpokenDuration } = locale;
  return (
    <Card tint={colors.accent}>
      <View style={styles.balance}>
        <BalanceStat
          report={week}
          label={t(isThisWeek ? 'balance.weekSoFar' : 'common.weekBalance')}
        />
        {isThisWeek && week.plannedMinutes > 0 && (
          <View>
            <Badge
              label={describeRemainingTime(week, formatDuration, locale)}
              accessibilityLabel={describeRemainingTime(week, formatSpokenDuration, locale)}
              color={week.remainingMinutes > 0 ? colors.secondaryText : colors.positive}
            />
          </View>
        )}
      </View>
      <ProgressBar
        value={week.actualMinutes - week.untrackedMinutes}
        maximum={week.plannedMinutes}
      />
      <StatRow>
        <Stat label={t('common.recorded')} minutes={week.recordedMinutes} />
        {week.creditedMinutes > 0 && (
          <Stat label={t('common.credited')} minutes={week.creditedMinutes} />
        )}
        <Stat label={t('common.planned')} minutes={week.plannedMinutes} />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
