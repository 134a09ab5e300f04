import { useMemo, useState } from 'react';
import { useSchedules } from '../../components/schedules/useSchedules';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { TimeEntry } from '../../domain/records/records';
import { getFirstSchedule, moveTrackingStart } from '../../domain/schedules/scheduleHistory';
import type { CalendarDate, DateRange } from '../../domain/time/calendarDate';
import { formatBalance } from '../../domain/time/duration';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectBalanceEffect } from '../../store/balanceSelectors';
import { getCurrentMoment } from '../../store/clock';
import { useTheme } from '../../theme/ThemeProvider';

/** Returns the first date of `range` if it precedes the tracking start. */
export function useEarlierTrackingStart(range: DateRange | null): CalendarDate | null {
  const { validFromDate } = getFirstSchedule(useSchedules());
  return range && range.fromDate < validFromDate ? range.fromDate : null;
}

interface TrackingStartSwitchProps {
  date: CalendarDate;
  newEntries: readonly TimeEntry[];
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TrackingStartSwitch({
  date,
  newEntries,
  value,
  onChange,
}: TrackingStartSwitchProps) {
  const { t, formatDate } = useLocale();
  const { getHueColor } = useTheme();
  const [now] = useState(getCurrentMoment);
  const records = useStoreState(({ entries, absences, workSchedules, balanceAdjustments }) => ({
    entries,
    absences,
    workSchedules,
    balanceAdjustments,
  }));
  const schedules = useSchedules();
  const { previousMinutes, nextMinutes } = useMemo(
    () =>
      selectBalanceEffect(
        records,
        { workSchedules: moveTrackingStart(schedules, date), addedEntries: newEntries },
        now,
      ),
    [records, schedules, date, newEntries, now],
  );
  return (
    <SwitchRow
      isEmphasized
      icon="flag"
      iconColor={getHueColor('teal')}
      title={t('imports.trackingStart.title', { date: formatDate(date, 'medium') })}
      subtitle={t('imports.trackingStart.effect', {
        before: formatBalance(previousMinutes),
        after: formatBalance(nextMinutes),
      })}
      value={value}
      onChange={onChange}
    />
  );
}
