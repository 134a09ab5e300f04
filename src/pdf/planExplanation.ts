import type { WorkSchedule } from '../domain/records/records';
import {
  findScheduleOn,
  getWeeklyTargetMinutes,
  getWorkdays,
  listEffectiveSchedules,
} from '../domain/schedules/workSchedule';
import type { DateRange } from '../domain/time/calendarDate';
import { formatDuration } from '../domain/time/duration';
import type { Locale } from '../locales/locale';
import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';
import { renderSection } from './table';

function listSchedulesInRange(schedules: readonly WorkSchedule[], range: DateRange) {
  const fromDate = findScheduleOn(schedules, range.fromDate)?.validFromDate ?? range.fromDate;
  return listEffectiveSchedules(schedules).filter(
    ({ validFromDate }) => validFromDate >= fromDate && validFromDate <= range.toDate,
  );
}

function describeSchedule(schedule: WorkSchedule, locale: Locale): string {
  const { t, formatNumber, formatWeekday } = locale;
  const key = schedule.model === 'teachingLoad' ? 'teachingLoad' : 'weeklyHours';
  return t(`exports.pdf.plan.${key}`, {
    duration: formatDuration(getWeeklyTargetMinutes(schedule)),
    fullTime: formatDuration(schedule.fullTimeWeeklyMinutes),
    lessons: formatNumber(schedule.lessonsPerWeek),
    fullLoad: formatNumber(schedule.fullLoadLessons),
    workdays: getWorkdays(schedule)
      .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
      .join(', '),
  });
}

export function renderPlanExplanation(content: PdfContent): Html {
  const { workSchedules, range, options, locale } = content;
  const { t, formatDate } = locale;
  const schedules = listSchedulesInRange(workSchedules, range);

  function renderSchedule(schedule: WorkSchedule): Html {
    const startDate = schedule.validFromDate;
    const prefix = t('exports.pdf.plan.from', { date: formatDate(startDate, 'medium') });
    return html`<p>
      ${startDate > range.fromDate && html`<b>${prefix}</b>`} ${describeSchedule(schedule, locale)}
    </p>`;
  }

  const absenceKey = options.includesAbsenceTypes ? 'absenceTypes' : 'absences';
  const ruleText = t(`exports.pdf.plan.${schedules.length > 0 ? absenceKey : 'none'}`);
  return renderSection(t('exports.pdf.plan.title'), [
    schedules.map(renderSchedule),
    html`<p>${ruleText}</p>`,
  ]);
}
