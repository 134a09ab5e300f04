import type { Report } from '../../domain/counting/report';
import { getWeekRange } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { useScheduleChange } from '../balance/useScheduleChange';
import { Notice } from '../ui/Notice';

/** Displays the time recorded before the first schedule, and offers to count from its week. */
export function UntrackedTimeNotice({ report }: { report: Report }) {
  const { requestTrackingStart } = useScheduleChange();
  const { t, formatDate } = useLocale();
  const firstDay = report.days.find((day) => !day.plan.isTracked && day.recordedMinutes > 0);
  if (!firstDay) return null;
  const { fromDate } = getWeekRange(firstDay.date);
  return (
    <Notice
      kind="info"
      message={t('common.untracked.message', { duration: formatDuration(report.untrackedMinutes) })}
      actions={[
        {
          label: t('common.untracked.action', { date: formatDate(fromDate, 'medium') }),
          onPress: () => requestTrackingStart(fromDate),
        },
      ]}
    />
  );
}
