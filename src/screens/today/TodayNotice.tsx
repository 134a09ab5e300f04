import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { PlanPromptNotice } from '../../components/balance/PlanPromptNotice';
import { usePlanPrompt } from '../../components/balance/usePlanPrompt';
import { listLongEntries, LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { useMissedDays } from '../../components/entries/useMissedDays';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import type { Report } from '../../domain/counting/report';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { sumSuggestedMinutes } from '../../domain/timetable/suggestions';
import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';
import { useLocale } from '../../locales/LocaleProvider';
import type { MissedDay } from '../../store/missedDays';
import type { SuggestedDay } from '../../store/suggestedDays';
import { useTheme } from '../../theme/ThemeProvider';
import { useEarlierDaysNotice } from './useEarlierDaysNotice';

function CatchUpRow({ days, firstDate }: { days: readonly MissedDay[]; firstDate: CalendarDate }) {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t, formatDate } = useLocale();
  const hasNoHours = days.every((day) => day.report.recordedMinutes === 0);
  return (
    <RowGroup>
      <Row
        isEmphasized
        icon="calendar"
        iconColor={getHueColor('amber')}
        title={t(hasNoHours ? 'catchUp.daysWithoutHours' : 'catchUp.incompleteDays', {
          count: days.length,
        })}
        subtitle={t('catchUp.noticeHint', {
          count: days.length,
          date: formatDate(firstDate, 'short'),
        })}
        onPress={() => navigation.navigate('CatchUp')}
      />
    </RowGroup>
  );
}

function WaitingSlotsRow({ day }: { day: SuggestedDay }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const duration = formatDuration(sumSuggestedMinutes(day.suggestions));
  return (
    <RowGroup>
      <Row
        isEmphasized
        icon="checkCircle"
        title={t('today.slots.title', { count: day.suggestions.length })}
        subtitle={t('today.slots.total', { duration })}
        onPress={() => navigation.navigate('DayDetail', { date: day.date })}
      />
    </RowGroup>
  );
}

interface TodayNoticeProps {
  /** Covers today alone. */
  report: Report;
  week: Report;
  suggestedDay: SuggestedDay | undefined;
  nowMs: number;
}

/** Returns the first notice that applies, in order of urgency. */
function useHoursNotice({ report, week, suggestedDay, nowMs }: TodayNoticeProps) {
  const overLimitEntries = useFocusedStoreState((state) => state.entries.overLimit);
  const isTimerRunning = useFocusedStoreState((state) => state.entries.running !== null);
  const earlierDaysNotice = useEarlierDaysNotice(week, report.range.fromDate);
  const planPrompt = usePlanPrompt(report.range.fromDate);
  // Deferred, so that a year's report does not delay the first frame.
  const missedDays = useMissedDays({ isEnabled: useIsAfterFirstRender() });
  // The top card shows the running entry.
  const endedEntries = report.entries.filter((entry) => entry.end !== null);
  const longEntries = listLongEntries([...overLimitEntries, ...endedEntries], nowMs);

  if (longEntries.length > 0) return <LongEntryNotice entries={longEntries} />;
  // Only the school-year report displays a difference in school days, as it may be permanent.
  if (planPrompt && planPrompt.kind !== 'schoolDays')
    return <PlanPromptNotice prompt={planPrompt} date={report.range.fromDate} />;
  if (missedDays[0])
    return earlierDaysNotice ?? <CatchUpRow days={missedDays} firstDate={missedDays[0].date} />;
  if (suggestedDay && isTimerRunning) return <WaitingSlotsRow day={suggestedDay} />;
  return null;
}

/**
 * Renders one notice before `children`. A sync failure can last for days, so its banner follows
 * `children` instead of replacing a notice about the hours.
 */
export function TodayNotice({ children, ...props }: PropsWithChildren<TodayNoticeProps>) {
  const notice = useHoursNotice(props);
  return (
    <>
      {notice ?? <SyncNotice />}
      {children}
      {notice && <SyncNotice />}
    </>
  );
}
