import type { TimeEntry } from '../../domain/records/records';
import { type EntryRow, listEntryRows } from '../../domain/reports/entryRows';
import { getRecordingMethod } from '../../domain/reports/recordingMethods';
import { formatDuration } from '../../domain/time/duration';
import { type Html, joinParts, renderUserText } from '../layout/html';
import { estimatePageCount, NO_VALUE, renderPagedTable, type TableRow } from '../layout/table';
import type { PdfContent, PdfOptions } from '../pdfContent';

/** Estimates the pages of the list of entries, without formatting a row. */
export function countEntryPages(entries: readonly TimeEntry[], options: PdfOptions): number {
  if (!options.includesEntries) return 0;
  const rows = entries.map(({ note }) => ({ cells: [], note: options.includesNotes ? note : '' }));
  return estimatePageCount(rows);
}

export function renderEntryTable(content: PdfContent): Html[] {
  const { report, nowMs, options, getCategory } = content;
  const { t, formatDate, formatTime } = content.locale;
  const formatClockTime = (minuteOfDay: number | null) =>
    minuteOfDay === null ? NO_VALUE : formatTime(minuteOfDay);

  function createRow({ entry, ...row }: EntryRow): TableRow {
    const names = [getCategory(entry.categoryId).name];
    if (options.includesClasses && entry.className) names.push(entry.className);
    return {
      cells: [
        formatDate(row.date, 'shortWithYear'),
        joinParts(names.map(renderUserText)),
        t(`common.places.${entry.place}`),
        t(`exports.pdf.entries.methods.${getRecordingMethod(entry)}`),
        formatClockTime(row.startMinuteOfDay),
        entry.end === null ? t('exports.pdf.entries.running') : formatClockTime(row.endMinuteOfDay),
        formatDuration(row.countedMinutes),
      ],
      wrappingText: names.join(' · '),
      note: options.includesNotes ? entry.note : '',
    };
  }

  const total = formatDuration(report.recordedMinutes);
  return renderPagedTable(t('exports.pdf.entries.title'), {
    columns: [
      { title: t('common.date'), widthPercent: 17 },
      { title: t('common.category') },
      { title: t('common.place'), widthPercent: 10 },
      { title: t('exports.pdf.entries.source'), widthPercent: 12 },
      { title: t('common.start'), widthPercent: 10, isNumeric: true },
      { title: t('common.end'), widthPercent: 10, isNumeric: true },
      { title: t('exports.pdf.entries.counted'), widthPercent: 9, isNumeric: true },
    ],
    rows: listEntryRows(report, nowMs).map(createRow),
    totalCells: [t('exports.pdf.total'), '', '', '', '', '', total],
  });
}
