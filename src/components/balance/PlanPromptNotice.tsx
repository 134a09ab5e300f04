import { useNavigation } from '@react-navigation/native';
import { type PlanPrompt, setSchoolDayCount } from '../../domain/schedules/schoolYearPlan';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import { type CalendarDate, getSchoolYearRange } from '../../domain/time/calendarDate';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectSettings } from '../../store/selectors';
import { useSchedules } from '../schedules/useSchedules';
import { Notice } from '../ui/Notice';
import { useScheduleChange } from './useScheduleChange';

/** `prompt` is the result of `usePlanPrompt(date)`. */
export function PlanPromptNotice({ prompt, date }: { prompt: PlanPrompt; date: CalendarDate }) {
  const navigation = useNavigation();
  const store = useAppStore();
  const schedules = useSchedules();
  const { t, formatNumber } = useLocale();
  const { requestChange } = useScheduleChange();
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  const year = getSchoolYearRange(date, schoolYearStart);

  if (prompt.kind !== 'schoolDays') {
    const message =
      prompt.kind === 'holidays'
        ? t('balance.holidays.notice', { days: formatNumber(prompt.holidayCount) })
        : t('balance.dayCounts.notice', { year: formatSchoolYear(year) });
    const route = prompt.kind === 'holidays' ? 'HolidayPrompt' : 'DayCounts';
    const action = {
      label: t(`balance.${prompt.kind}.action`),
      onPress: () => navigation.navigate(route, { year }),
    };
    return <Notice kind="info" message={message} actions={[action]} />;
  }

  const schoolDayCount = prompt.calendarCount;
  const counts = {
    planned: formatNumber(prompt.plannedCount),
    calendar: formatNumber(schoolDayCount),
  };
  const requestCalendarCount = () =>
    requestChange(setSchoolDayCount(schedules, { year, newId: store.createId(), schoolDayCount }), {
      title: t('balance.schoolDays.title', counts),
      confirmLabel: t('balance.schoolDays.action', counts),
      toastMessage: t('balance.schoolDays.done', counts),
    });
  return (
    <Notice
      kind="info"
      message={t('balance.schoolDays.notice', counts)}
      actions={[
        {
          label: t('balance.schoolDays.addHolidays'),
          onPress: () => navigation.navigate('Absences', { date }),
        },
        { label: t('balance.schoolDays.action', counts), onPress: requestCalendarCount },
      ]}
    />
  );
}
