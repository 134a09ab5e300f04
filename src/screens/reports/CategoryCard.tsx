import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildPieSlices, getRingPath } from '../../charts/pieChart';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { CategoryShareRow } from '../../components/reports/CategoryShareRow';
import { ReportCard } from '../../components/reports/ReportCard';
import { AppText } from '../../components/ui/AppText';
import { DurationText } from '../../components/ui/DurationText';
import { useLayout } from '../../components/ui/useLayout';
import type { Report } from '../../domain/counting/report';
import { addPercentages } from '../../domain/reports/percentages';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

const PIE_SIZE = 156;
const SLICE_GAP = 2;
const MIN_LEGEND_WIDTH = 260;

export function CategoryCard({ report }: { report: Report }) {
  const { range } = report;
  const { colors } = useTheme();
  const { t, formatSpokenDuration } = useLocale();
  const { fontScale } = useLayout();
  const getCategory = useCategoryLookup();
  const slices = buildPieSlices(addPercentages(report.categories), PIE_SIZE).map((slice) => ({
    ...slice,
    ...getCategory(slice.categoryId),
  }));

  return (
    <ReportCard title={t('reports.categories.title')}>
      <View style={styles.content}>
        <View
          accessible
          role="img"
          aria-label={t('reports.categories.description', {
            duration: formatSpokenDuration(report.recordedMinutes),
          })}
          style={styles.pie}
        >
          <Svg width={PIE_SIZE} height={PIE_SIZE} style={StyleSheet.absoluteFill}>
            {slices.length === 0 && <Path d={getRingPath(PIE_SIZE)} fill={colors.fill} />}
            {slices.map(({ categoryId, path, color }) => (
              <Path
                key={categoryId}
                testID="pie-slice"
                d={path}
                fill={color}
                stroke={colors.surface}
                strokeWidth={SLICE_GAP}
              />
            ))}
          </Svg>
          <DurationText
            variant="headline"
            minutes={report.recordedMinutes}
            maxFontSizeMultiplier={1.1}
          />
        </View>
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {slices.length === 0 && (
            <AppText variant="callout" tone="secondaryText" isCentered>
              {t('reports.categories.empty')}
            </AppText>
          )}
          {slices.map((share) => (
            <CategoryShareRow key={share.categoryId} share={share} range={range} />
          ))}
        </View>
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  pie: { width: PIE_SIZE, height: PIE_SIZE, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
});
