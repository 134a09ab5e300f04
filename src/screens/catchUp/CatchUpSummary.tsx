import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useLocale } from '../../locales/LocaleProvider';
import type { MissedDay } from '../../store/missedDays';
import { useTheme } from '../../theme/ThemeProvider';

export function CatchUpSummary({ days }: { days: readonly MissedDay[] }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const slotDayCount = days.filter((day) => day.suggestions.length > 0).length;
  const fillableKey = slotDayCount === days.length ? 'catchUp.allFillable' : 'catchUp.someFillable';
  return (
    <Card tint={colors.accent} style={styles.card}>
      <AppText variant="footnote" tone="secondaryText">
        {t('catchUp.missing')}
      </AppText>
      <AppText variant="largeTitle">{t('catchUp.dayCount', { count: days.length })}</AppText>
      <AppText variant="footnote" tone="secondaryText">
        {slotDayCount > 0 ? t(fillableKey, { count: slotDayCount }) : t('catchUp.noneFillable')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
