import { type AbsenceDraft, toDateRange } from '../domain/absences/absence';
import type { Locale } from './locale';

/** A single date has its weekday, which shows whether it falls on a workday. */
export function formatAbsenceDates(draft: AbsenceDraft, locale: Locale): string {
  return draft.startDate === draft.endDate
    ? locale.formatDate(draft.startDate, 'shortWithYear')
    : locale.formatDateRange(toDateRange(draft));
}

export function formatAbsenceType({ type, halfDay }: AbsenceDraft, { t }: Locale): string {
  const name = t(`common.absenceTypes.${type}`);
  return halfDay ? t('common.halfDayOf', { type: name }) : name;
}
