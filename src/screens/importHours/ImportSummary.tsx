import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { DurationText } from '../../components/ui/DurationText';
import { StatRow } from '../../components/ui/Stat';
import type { ImportPlan } from '../../domain/imports/importPlan';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

function RowCount({ label, count }: { label: string; count: number }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${count}`} style={styles.count}>
      <AppText variant="footnote" tone="secondaryText">
        {label}
      </AppText>
      <AppText variant="headline" isTabular>
        {count}
      </AppText>
    </View>
  );
}

export function ImportSummary({
  plan,
  skippedRowCount,
}: {
  plan: ImportPlan;
  skippedRowCount: number;
}) {
  const { t, formatDateRange } = useLocale();
  const { colors } = useTheme();
  return (
    <Card tint={colors.accent}>
      {plan.range ? (
        <View>
          <AppText variant="footnote" tone="secondaryText">
            {formatDateRange(plan.range)}
          </AppText>
          <DurationText variant="largeTitle" minutes={plan.totalMinutes} />
        </View>
      ) : (
        <AppText role="heading" variant="subtitle">
          {t(
            plan.noteAdditions.length > 0
              ? 'imports.summary.onlyNotes'
              : 'imports.summary.nothingNew',
          )}
        </AppText>
      )}
      <StatRow>
        <RowCount label={t('imports.summary.new')} count={plan.entries.length} />
        <RowCount label={t('imports.summary.existing')} count={plan.existingRowCount} />
        <RowCount label={t('imports.summary.skipped')} count={skippedRowCount} />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, gap: 2 } });
