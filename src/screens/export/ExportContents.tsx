import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { useLayout } from '../../components/ui/useLayout';
import { listElapsedSegments } from '../../domain/counting/elapsedTime';
import type { Report } from '../../domain/counting/report';
import { sumBy } from '../../domain/counting/sum';
import { listEntryRows } from '../../domain/reports/entryRows';
import { sumIntervalMinutes } from '../../domain/time/dayInterval';
import { formatDuration } from '../../domain/time/duration';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import type { ExportFormat } from './createExportFile';

interface ExportContentsProps {
  format: ExportFormat;
  report: Report;
}

/** Displays the file's contents, and why its rows may show less than end minus start. */
export function ExportContents({ format, report }: ExportContentsProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { t, formatDateRange, formatSpokenDuration } = useLocale();
  const nowMs = useNow().timestampMs;
  const overlapMinutes = useMemo(
    () => sumBy(listEntryRows(report, nowMs), (row) => row.overlapMinutes),
    [report, nowMs],
  );
  // The PDF ends now, whereas the CSV also lists what is entered for later.
  const isPdf = format === 'pdf';
  const count = report.entries.filter(({ start }) => !isPdf || start < nowMs).length;
  const minutes = sumIntervalMinutes(isPdf ? listElapsedSegments(report, nowMs) : report.segments);
  const laterMinutes = report.recordedMinutes - minutes;
  const formatTotal = (duration: string) => t('exports.contents.total', { count, duration });

  return (
    <>
      <Card tint={colors.accent}>
        <View style={styles.heading}>
          {!isLargeText && <IconChip icon={isPdf ? 'document' : 'grid'} color={colors.accent} />}
          <View style={styles.texts}>
            <AppText role="heading" variant="headline">
              {t(`exports.contents.${format}Title`)}
            </AppText>
            <AppText variant="footnote" tone="secondaryText">
              {formatDateRange(report.range)}
            </AppText>
          </View>
        </View>
        <AppText variant="callout">{t(`exports.contents.${format}`)}</AppText>
        <AppText
          variant="calloutStrong"
          accessibilityLabel={formatTotal(formatSpokenDuration(minutes))}
        >
          {formatTotal(formatDuration(minutes))}
        </AppText>
      </Card>
      {count === 0 && <Notice kind="info" message={t('exports.contents.empty')} />}
      {laterMinutes > 0 && (
        <Notice
          kind="info"
          message={t('exports.contents.later', { duration: formatDuration(laterMinutes) })}
        />
      )}
      <LongEntryNotice entries={report.entries} />
      {overlapMinutes > 0 && (
        <Notice
          kind="info"
          message={t('exports.contents.overlap', { duration: formatDuration(overlapMinutes) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
