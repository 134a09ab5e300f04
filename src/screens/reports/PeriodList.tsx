import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DurationText } from '../../components/ui/DurationText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Touchable } from '../../components/ui/Touchable';
import type { PeriodDuration } from '../../domain/reports/workPatterns';
import type { DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const PAGE_SIZE = 10;
const ICON_SIZE = 16;

interface PeriodListProps {
  title: string;
  periods: readonly PeriodDuration[];
  formatPeriod: (range: DateRange) => string;
  onOpen: (range: DateRange) => void;
}

/** Shows the number of `periods`, and expands to list them a page at a time. */
export function PeriodList({ title, periods, formatPeriod, onOpen }: PeriodListProps) {
  const { colors } = useTheme();
  const { t, formatSpokenDuration } = useLocale();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0 && periods.length > 0;

  const summary = (
    <>
      <AppText variant="callout" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="headline" isTabular>
        {periods.length}
      </AppText>
    </>
  );
  const summaryLabel = `${title}, ${periods.length}`;
  if (periods.length === 0) {
    return (
      <View
        accessible
        role="group"
        aria-label={summaryLabel}
        style={[styles.summary, styles.empty]}
      >
        {summary}
      </View>
    );
  }

  return (
    <View>
      <Touchable
        accessibilityLabel={summaryLabel}
        aria-expanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
        style={styles.summary}
      >
        {summary}
        <Icon name={isExpanded ? 'down' : 'forward'} color={colors.muted} size={ICON_SIZE} />
      </Touchable>
      {isExpanded && (
        <View style={[styles.periods, { backgroundColor: colors.fill }]}>
          {periods.slice(0, visibleCount).map(({ range, minutes }) => (
            <Row
              key={range.fromDate}
              title={formatPeriod(range)}
              accessibilityLabel={`${formatPeriod(range)}, ${formatSpokenDuration(minutes)}`}
              onPress={() => onOpen(range)}
            >
              <DurationText variant="calloutStrong" minutes={minutes} />
            </Row>
          ))}
          {periods.length > visibleCount && (
            <Button
              variant="plain"
              isSmall
              label={t('reports.longHours.showMore')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  // Aligns the count with the counts of rows that have a trailing icon.
  empty: { paddingRight: spacing.lg + spacing.sm + ICON_SIZE },
  title: { flex: 1 },
  periods: { marginHorizontal: spacing.sm, marginBottom: spacing.sm, borderRadius: radius.field },
});
