import {
  type AbsencePeriod,
  countAbsentWorkdays,
  listAbsencePeriods,
} from '../../domain/absences/absencePeriods';
import type { DayPlan } from '../../domain/counting/plannedTime';
import { sumBy } from '../../domain/counting/sum';
import { omitDeleted } from '../../domain/records/records';
import { formatDuration } from '../../domain/time/duration';
import { html, type HtmlValue } from '../layout/html';
import { renderPagedTable, renderSection } from '../layout/table';
import type { PdfContent } from '../pdfContent';

export function renderAbsenceTable({ report, absences, options, locale }: PdfContent): HtmlValue {
  const { t, formatDateRange, formatNumber } = locale;

  function getLabel({ absenceHalves }: DayPlan): string {
    const isHalfDay = absenceHalves.length === 1;
    if (!options.includesAbsenceTypes) {
      return t(isHalfDay ? 'exports.pdf.absences.halfDay' : 'exports.pdf.absences.wholeDay');
    }
    const typeNames = [...new Set(absenceHalves)].map((type) => t(`common.absenceTypes.${type}`));
    const label = typeNames.join(' / ');
    return isHalfDay ? t('common.halfDayOf', { type: label }) : label;
  }

  function getNote({ range, plans }: AbsencePeriod): string {
    // A note such as "Flu" reveals the absence type.
    if (!options.includesNotes || !options.includesAbsenceTypes) return '';
    return omitDeleted(absences)
      .filter(({ startDate, endDate }) => startDate <= range.toDate && endDate >= range.fromDate)
      .filter(({ type, note }) => note && plans.some((plan) => plan.absenceHalves.includes(type)))
      .map(({ note }) => note)
      .join('\n');
  }

  function formatMetrics(plans: readonly DayPlan[]): string[] {
    const minutes = sumBy(plans, (plan) => plan.baseMinutes - plan.dueMinutes);
    return [formatNumber(countAbsentWorkdays(plans)), formatDuration(minutes)];
  }

  const title = t('exports.pdf.absences.title');
  const allPlans = report.days.map(({ plan }) => plan);
  const periods = listAbsencePeriods(allPlans, getLabel);
  if (periods.length === 0) {
    return renderSection(title, html`<p class="muted">${t('exports.pdf.absences.none')}</p>`);
  }
  return renderPagedTable(title, {
    columns: [
      { title: t('exports.pdf.period'), widthPercent: 33 },
      { title: t('exports.pdf.absences.absence') },
      { title: t('workTerms.workdays'), widthPercent: 16, isNumeric: true },
      { title: t('exports.pdf.hours'), widthPercent: 16, isNumeric: true },
    ],
    rows: periods.map((period) => ({
      cells: [formatDateRange(period.range), period.label, ...formatMetrics(period.plans)],
      note: getNote(period),
    })),
    totalCells: [t('exports.pdf.total'), '', ...formatMetrics(allPlans)],
  });
}
