import { useState } from 'react';
import { DateRow } from '../../components/DateTimeRows';
import { type CalendarDate, isInRange, SUPPORTED_DATES } from '../../domain/calendarDate';
import { getFirstSchedule, listSchedulesEndingBefore } from '../../domain/scheduleHistory';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppState';
import { useSchedules } from '../../hooks/useSchedules';
import { useLocale } from '../../locales/LocaleProvider';
import { setTrackingStart } from '../../store/settingsActions';
import { RowNotice } from './RowNotice';

/** Asks inline, because a date field reports each intermediate date and a dialog would interrupt. */
export function TrackingStartRow() {
  const store = useAppStore();
  const schedules = useSchedules();
  const { t, formatDate } = useLocale();
  const [unsavedDate, setUnsavedDate] = useState<CalendarDate | null>(null);
  const date = unsavedDate ?? getFirstSchedule(schedules).validFromDate;
  const isSupported = isInRange(date, SUPPORTED_DATES);
  const question =
    unsavedDate && isSupported
      ? t('settings.trackingStart.deletesSchedules', {
          count: listSchedulesEndingBefore(schedules, date).length,
          date: formatDate(date, 'medium'),
        })
      : null;
  useAnnouncement(question);

  function saveDate(newDate: CalendarDate): void {
    setUnsavedDate(null);
    void setTrackingStart(store, newDate);
  }

  function changeDate(newDate: CalendarDate): void {
    const keepsSchedules = listSchedulesEndingBefore(schedules, newDate).length === 0;
    if (keepsSchedules && isInRange(newDate, SUPPORTED_DATES)) saveDate(newDate);
    else setUnsavedDate(newDate);
  }

  return (
    <>
      <DateRow
        title={t('settings.trackingStart.title')}
        subtitle={t('settings.trackingStart.hint')}
        value={date}
        error={isSupported ? undefined : t('common.unsupportedDate')}
        onChange={changeDate}
      />
      {question && (
        <RowNotice
          kind="warning"
          message={question}
          actions={[
            { label: t('settings.trackingStart.confirm'), onPress: () => saveDate(date) },
            { label: t('common.cancel'), onPress: () => setUnsavedDate(null) },
          ]}
        />
      )}
    </>
  );
}
