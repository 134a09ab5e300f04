import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useScheduleChange } from '../../components/balance/useScheduleChange';
import { Notice } from '../../components/ui/Notice';
import type { Report } from '../../domain/counting/report';
import { listEffectiveSchedules } from '../../domain/schedules/workSchedule';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';

/** Returns a notice in the first tracked week, while the days before today have a plan but no time. */
export function useEarlierDaysNotice(week: Report, todayDate: CalendarDate): ReactNode {
  const navigation = useNavigation();
  const { requestTrackingStart } = useScheduleChange();
  const { t } = useLocale();
  const trackingStart = useStoreState(
    (state) => listEffectiveSchedules(state.workSchedules)[0]?.validFromDate,
  );
  const earlierDays = week.days.filter((day) => day.date < todayDate);
  const isRelevant =
    trackingStart === week.range.fromDate &&
    earlierDays.some((day) => day.plan.dueMinutes > 0) &&
    earlierDays.every((day) => day.recordedMinutes === 0);
  if (!isRelevant) return null;
  return (
    <Notice
      kind="info"
      message={t('today.earlierDays.message')}
      actions={[
        { label: t('today.earlierDays.fillIn'), onPress: () => navigation.navigate('CatchUp') },
        {
          label: t('today.earlierDays.countFromToday'),
          onPress: () => requestTrackingStart(todayDate),
        },
      ]}
    />
  );
}
