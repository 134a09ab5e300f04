import { StyleSheet, View } from 'react-native';
import { useCategoryLookup } from '../../../components/categories/useCategoryLookup';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { DurationText } from '../../../components/ui/DurationText';
import { Icon } from '../../../components/ui/Icon';
import type { Report } from '../../../domain/counting/report';
import { useLocale } from '../../../locales/LocaleProvider';
import { spacing } from '../../../theme/tokens';

/** The week's hours by category, in the colors of the calendar's blocks. */
export function CategoryLegend({ week }: { week: Report }) {
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  return (
    <Card role="group" aria-label={t('week.byCategory')} style={styles.card}>
      <AppText variant="footnote" tone="secondaryText" style={styles.line}>
        {t(week.categories.length > 0 ? 'week.byCategory' : 'week.calendar.empty')}
      </AppText>
      {week.categories.map(({ categoryId, recordedMinutes }) => {
        const { name, icon, color } = getCategory(categoryId);
        return (
          <View key={categoryId} style={styles.item}>
            <Icon name={icon} color={color} size={16} />
            <AppText variant="footnote" style={styles.name}>
              {name}
            </AppText>
            <DurationText variant="footnoteStrong" minutes={recordedMinutes} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  line: { width: '100%' },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
