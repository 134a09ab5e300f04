import { StyleSheet, View } from 'react-native';
import { BalanceToDateBadge } from '../../components/reports/BalanceToDateBadge';
import { Card } from '../../components/ui/Card';
import { getBalanceTone } from '../../components/ui/DurationText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Stat, StatRow } from '../../components/ui/Stat';
import type { Report } from '../../domain/counting/report';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function WeekSummary({ week, isThisWeek }: { week: Report; isThisWeek: boolean }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <Card tint={colors.accent}>
      <View style={styles.balance}>
        <Stat
          label={t('common.weekBalance')}
          minutes={week.balanceMinutes}
          isBalance
          variant="display"
          tone={getBalanceTone(week.balanceMinutes, week.isInProgress)}
        />
        {isThisWeek && (
          <View>
            <BalanceToDateBadge minutes={week.balanceToDateMinutes} />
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
