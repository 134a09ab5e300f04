import type { GridLine, TimeLabel } from '../charts/chartFrame';
import { getIsoWeek } from '../domain/time/calendarDate';
import type { Locale } from './locale';

export function formatGridLabel({ hours }: GridLine): string {
  return `${hours}h`.replace('-', '\u2212');
}

export function formatTimeLabel({ unit, date }: TimeLabel, { t, formatDate }: Locale): string {
  if (unit === 'day') return formatDate(date, 'weekdayShort');
  if (unit === 'week') return t('reports.chart.weekLabel', { number: getIsoWeek(date).weekNumber });
  return unit === 'month' ? formatDate(date, 'monthShort') : date.slice(0, 4);
}
