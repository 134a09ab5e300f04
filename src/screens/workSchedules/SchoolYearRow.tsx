import { useState } from 'react';
import { DateRow } from '../../components/dates/DateTimeRows';
import { toSchoolYearStart } from '../../domain/schedules/schoolYearStart';
import { type CalendarDate, getSchoolYearRange } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveSettings } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';

export function SchoolYearRow() {
  const store = useAppStore();
  const { t } = useLocale();
  const { schoolYearStart } = useStoreState(selectSettings);
  const { fromDate } = getSchoolYearRange(useTodayDate(), schoolYearStart);
  const [rejectedDate, setRejectedDate] = useState<CalendarDate | null>(null);

  function changeDate(date: CalendarDate): void {
    const newStart = toSchoolYearStart(date);
    setRejectedDate(newStart ? null : date);
    if (newStart) void saveSettings(store, { schoolYearStart: newStart });
  }

  return (
    <DateRow
      title={t('settings.schoolYear.title')}
      subtitle={t('settings.schoolYear.hint')}
      value={rejectedDate ?? fromDate}
      error={rejectedDate ? t('settings.schoolYear.leapDay') : undefined}
      onChange={changeDate}
    />
  );
}
