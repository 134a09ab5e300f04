import { useState } from 'react';
import { describeBalanceEffect } from '../../components/balance/describeBalance';
import { useBalanceInput } from '../../components/balance/useBalance';
import { useScheduleChange } from '../../components/balance/useScheduleChange';
import { DateRow } from '../../components/dates/DateTimeRows';
import { useSchedules } from '../../components/schedules/useSchedules';
import { RowNotice } from '../../components/ui/RowNotice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import {
  getFirstSchedule,
  listSchedulesEndingBefore,
  moveTrackingStart,
} from '../../domain/schedules/scheduleHistory';
import { type CalendarDate, isInRange, SUPPORTED_DATES } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { selectBalanceEffect } from '../../store/balanceSelectors';

function TrackingStartPrompt({ date, onClose }: { date: CalendarDate; onClose: () => void }) {
  const schedules = useSchedules();
  const locale = useLocale();
  const { t } = locale;
  const { state, now } = useBalanceInput();
  const { saveWithUndo } = useScheduleChange();
  const workSchedules = moveTrackingStart(schedules, date);
  const values = {
    count: listSchedulesEndingBefore(schedules, date).length,
    date: locale.formatDate(date, 'medium'),
  };
  const deletesSchedules = values.count > 0;
  const effect = describeBalanceEffect(selectBalanceEffect(state, { workSchedules }, now), locale);
  const message = deletesSchedules
    ? `${t('settings.trackingStart.deletesSchedules', values)} ${effect}`
    : effect;
  useAnnouncement(message);

  function saveDate(): void {
    onClose();
    saveWithUndo(workSchedules, t('balance.trackingStart.done', values));
  }

  return (
    <RowNotice
      kind="warning"
      message={message}
      actions={[
        {
          label: t(
            deletesSchedules ? 'settings.trackingStart.confirm' : 'balance.trackingStart.confirm',
          ),
          onPress: saveDate,
        },
        { label: t('common.cancel'), onPress: onClose },
      ]}
    />
  );
}

/** Prompts inline, as a date field emits each intermediate date and a dialog would interrupt. */
export function TrackingStartRow() {
  const { t } = useLocale();
  const savedDate = getFirstSchedule(useSchedules()).validFromDate;
  const [unsavedDate, setUnsavedDate] = useState<CalendarDate | null>(null);
  const date = unsavedDate ?? savedDate;
  const isSupported = isInRange(date, SUPPORTED_DATES);
  return (
    <>
      <DateRow
        title={t('settings.trackingStart.title')}
        subtitle={t('settings.trackingStart.hint')}
        value={date}
        error={isSupported ? undefined : t('common.unsupportedDate')}
        onChange={setUnsavedDate}
      />
      {isSupported && date !== savedDate && (
        <TrackingStartPrompt date={date} onClose={() => setUnsavedDate(null)} />
      )}
    </>
  );
}
