import { StyleSheet, View } from 'react-native';
import type { BarColumn } from '../../charts/barChart';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const MAX_TEXT_SCALE = 1.6;

export interface ColumnValuesProps {
  column: BarColumn;
  isAverage: boolean;
  formatValues: (column: BarColumn, formatMinutes: (minutes: number) => string) => string;
  previousColumn: BarColumn | undefined;
  nextColumn: BarColumn | undefined;
  onSelect: (column: BarColumn) => void;
}

/** The exact values of the selected bar. Its buttons select bars that are too narrow to tap. */
export function ColumnValues({ column, previousColumn, nextColumn, ...props }: ColumnValuesProps) {
  const { colors } = useTheme();
  const { t, formatDate, formatDateRange, formatSpokenDuration } = useLocale();
  const formatValues = (format: (minutes: number) => string) => {
    const values = props.formatValues(column, format);
    return props.isAverage ? t('reports.chart.averageValues', { values }) : values;
  };
  const { fromDate, toDate } = column.range;
  const period =
    fromDate === toDate ? formatDate(fromDate, 'shortWithYear') : formatDateRange(column.range);
  return (
    <View style={[styles.container, { backgroundColor: colors.fill }]}>
      <IconButton
        isPlain
        isStepper
        icon="back"
        accessibilityLabel={t('reports.chart.previousBar')}
        isDisabled={!previousColumn}
        onPress={() => previousColumn && props.onSelect(previousColumn)}
      />
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={`${period}, ${formatValues(formatSpokenDuration)}`}
        style={styles.texts}
      >
        <AppText
          variant="footnote"
          tone="secondaryText"
          isCentered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {period}
        </AppText>
        <AppText
          variant="calloutStrong"
          isTabular
          isCentered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {formatValues(formatDuration)}
        </AppText>
      </View>
      <IconButton
        isPlain
        isStepper
        icon="forward"
        accessibilityLabel={t('reports.chart.nextBar')}
        isDisabled={!nextColumn}
        onPress={() => nextColumn && props.onSelect(nextColumn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
