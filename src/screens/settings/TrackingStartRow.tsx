import { useState } from 'react';
import { DateRow } from '../../components/dates/DateTimeRows';
import { useSchedules } from '../../components/schedules/useSchedules';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { WorkSchedule } from '../../domain/records/records';
import {
  getFirstSchedule,
  listSchedulesEndingBefore,
} from '../../domain/schedules/scheduleHistory';
import { type CalendarDate, isInRange, SUPPORTED_DATES } from '../../domain/time/calendarDate';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { setTrackingStart } from '../../store/actions/settingsActions';
import { RowNotice } from './RowNotice';

function canSaveWithoutPrompt(schedules: readonly WorkSchedule[], date: CalendarDate): boolean {
  return (
    isInRange(date, SUPPORTED_DATES) && listSchedulesEndingBefore(schedules, date).length === 0
  );
}

/** Prompts inline, as a date field emits each intermediate date and a dialog would interrupt. */
export function TrackingStartRow() {
  const store = useAppStore();
  const schedules = useSchedules();
  const { t, formatDate } = useLocale();
  const [unsavedDate, setUnsavedDate] = useState<CalendarDate | null>(null);
  const pendingDate =
    unsavedDate && !canSaveWithoutPrompt(schedules, unsavedDate) ? unsavedDate : null;
  const date = pendingDate ?? getFirstSchedule(schedules).validFromDate;
  const isSupported = isInRange(date, SUPPORTED_DATES);
  const prompt =
    pendingDate && isSupported
      ? t('settings.trackingStart.deletesSchedules', {
          count: listSchedulesEndingBefore(schedules, date).length,
          date: formatDate(date, 'medium'),
        })
      : null;
  useAnnouncement(prompt);

  function saveDate(newDate: CalendarDate): void {
    setUnsavedDate(null);
    void setTrackingStart(store, newDate);
  }

  function changeDate(newDate: CalendarDate): void {
    if (canSaveWithoutPrompt(schedules, newDate)) saveDate(newDate);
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
      {prompt && (
        <RowNotice
          kind="warning"
          message={prompt}
          actions={[
            { label: t('settings.trackingStart.confirm'), onPress: () => saveDate(date) },
            { label: t('common.cancel'), onPress: () => setUnsavedDate(null) },
          ]}
        />
      )}
    </>
  );
}
