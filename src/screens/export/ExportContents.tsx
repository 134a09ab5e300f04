import { useMemo } from 'react';
import { LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { listElapsedSegments } from '../../domain/counting/elapsedTime';
import type { Report } from '../../domain/counting/report';
import { sumBy } from '../../domain/counting/sum';
import { listEntryRows } from '../../domain/reports/entryRows';
import { sumIntervalMinutes } from '../../domain/time/dayInterval';
import { formatDuration } from '../../domain/time/duration';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../locales/LocaleProvider';
import type { ExportFormat } from './createExportFile';
import { DocumentCard } from './DocumentCard';

interface ExportContentsProps {
  format: ExportFormat;
  report: Report;
}

/** Displays the file's contents, and why its rows may show less than end minus start. */
export function ExportContents({ format, report }: ExportContentsProps) {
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
      <DocumentCard
        icon={isPdf ? 'document' : 'grid'}
        title={t(`exports.contents.${format}Title`)}
        subtitle={formatDateRange(report.range)}
        description={t(`exports.contents.${format}`)}
      >
        <AppText
          variant="calloutStrong"
          accessibilityLabel={formatTotal(formatSpokenDuration(minutes))}
        >
          {formatTotal(formatDuration(minutes))}
        </AppText>
      </DocumentCard>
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
