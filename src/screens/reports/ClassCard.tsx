import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ReportCard } from '../../components/reports/ReportCard';
import { AppText } from '../../components/ui/AppText';
import { DurationText } from '../../components/ui/DurationText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Touchable } from '../../components/ui/Touchable';
import type { Report } from '../../domain/counting/report';
import { sumBy } from '../../domain/counting/sum';
import { listClassTotals } from '../../domain/reports/classTotals';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

/** Renders nothing for a period without classes. */
export function ClassCard({ report: { segments, range, recordedMinutes } }: { report: Report }) {
  const navigation = useNavigation();
  const { t, formatSpokenDuration } = useLocale();
  const totals = listClassTotals(segments);
  const [largest] = totals;
  if (!largest) return null;

  const otherMinutes = recordedMinutes - sumBy(totals, (total) => total.recordedMinutes);
  return (
    <ReportCard
      title={t('entryList.byClass')}
      footnote={
        otherMinutes > 0
          ? t('entryList.withoutClass', { duration: formatDuration(otherMinutes) })
          : undefined
      }
    >
      <View>
        {totals.map(({ className, recordedMinutes: minutes }) => (
          <Touchable
            key={className}
            accessibilityLabel={`${className}, ${formatSpokenDuration(minutes)}`}
            onPress={() =>
              navigation.navigate('EntryList', {
                reportRange: range,
                filters: { range, className },
              })
            }
            style={styles.total}
          >
            <View style={styles.line}>
              <AppText variant="callout" style={styles.name}>
                {className}
              </AppText>
              <DurationText variant="calloutStrong" minutes={minutes} />
            </View>
            <ProgressBar value={minutes} maximum={largest.recordedMinutes} />
          </Touchable>
        ))}
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  total: { gap: 6, paddingVertical: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
