import { isTimed } from '../domain/entries/timeEntry';
import type { EntryRow } from '../domain/reports/entryRows';
import { formatDuration } from '../domain/time/duration';
import type { Html } from './html';
import type { PdfContent } from './pdfContent';
import { renderPagedTable, type TableRow } from './table';

export function renderEntryTable(content: PdfContent): Html[] {
  const { report, entryRows, options, getCategory } = content;
  const { t, formatDate, formatTime } = content.locale;
  const formatClockTime = (minuteOfDay: number | null) =>
    minuteOfDay === null ? '' : formatTime(minuteOfDay);

  function createRow({ entry, ...row }: EntryRow): TableRow {
    return {
      cells: [
        formatDate(row.date, 'shortWithYear'),
        getCategory(entry.categoryId).name,
        t(`common.places.${entry.place}`),
        t(isTimed(entry) ? 'exports.pdf.entries.timer' : 'exports.pdf.entries.manual'),
        formatClockTime(row.startMinuteOfDay),
        entry.end === null ? t('exports.pdf.entries.running') : formatClockTime(row.endMinuteOfDay),
        formatDuration(row.countedMinutes),
      ],
      note: options.includesNotes ? entry.note : '',
    };
  }

  return renderPagedTable(t('exports.pdf.entries.title'), {
    columns: [
      { title: t('common.date'), widthPercent: 17 },
      { title: t('common.category') },
      { title: t('common.place'), widthPercent: 10 },
      { title: t('exports.pdf.entries.source'), widthPercent: 9 },
      { title: t('common.start'), widthPercent: 10, isNumeric: true },
      { title: t('common.end'), widthPercent: 10, isNumeric: true },
      { title: t('exports.pdf.entries.counted'), widthPercent: 10, isNumeric: true },
    ],
    rows: entryRows.map(createRow),
    totalCells: [
      t('exports.pdf.total'),
      '',
      '',
      '',
      '',
      '',
      formatDuration(report.recordedMinutes),
    ],
  });
}
