import { useState } from 'react';
import { FlatList } from 'react-native';
import { useMissedDays } from '../../components/entries/useMissedDays';
import { SheetFooter, SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { useSuggestionDecision } from '../../components/timetable/useSuggestions';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Section } from '../../components/ui/Section';
import { type CalendarDate, getIsoWeek, getWeekRange } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { sumSuggestedMinutes } from '../../domain/timetable/suggestions';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import type { MissedDay } from '../../store/missedDays';
import { CatchUpSummary } from './CatchUpSummary';
import { MissedDayCard } from './MissedDayCard';
import { useUnworkedMarking } from './useUnworkedMarking';

const INITIAL_CARD_COUNT = 6;

export function CatchUpSheet({ navigation }: ScreenProps<'CatchUp'>) {
  const { t, formatDateRange, formatSpokenDuration } = useLocale();
  const scrollProps = useSheetScrollProps();
  const decideSuggestions = useSuggestionDecision();
  const markUnworked = useUnworkedMarking();
  const days = useMissedDays();
  const [selectionByDate, setSelectionByDate] = useState<Record<CalendarDate, boolean>>({});

  // After a half-day absence, only the user knows which slots were worked.
  const isSelected = (day: MissedDay) =>
    day.suggestions.length > 0 && (selectionByDate[day.date] ?? !day.hasHalfDayAbsence);
  const selectedDays = days.filter(isSelected);
  const selectedSuggestions = selectedDays.flatMap((day) => day.suggestions);
  const emptyDates = days.filter((day) => day.suggestions.length === 0).map(({ date }) => date);
  const formatConfirmLabel = (formatMinutes: (minutes: number) => string) =>
    `${t('timetable.suggestions.confirmDays', { count: selectedDays.length })} · ${formatMinutes(sumSuggestedMinutes(selectedSuggestions))}`;

  function confirmSelectedDays(): void {
    decideSuggestions(selectedSuggestions, 'confirmed');
    if (selectedDays.length === days.length) navigation.goBack();
  }

  /** Returns the heading above the first listed day of each week. */
  function getWeekTitle({ date }: MissedDay, index: number): string | undefined {
    const week = getWeekRange(date);
    const previousDay = days[index - 1];
    if (previousDay && previousDay.date >= week.fromDate) return undefined;
    return `${t('common.weekNumber', { number: getIsoWeek(date).weekNumber })} · ${formatDateRange(week)}`;
  }

  // One frame holds both states, because a frame that mounts hides the toast with Undo.
  return (
    <SheetFrame title={t('catchUp.title')}>
      <FlatList
        {...scrollProps}
        data={days}
        keyExtractor={({ date }) => date}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={days.length > 0 ? <CatchUpSummary days={days} /> : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="checkCircle"
            title={t('catchUp.done.title')}
            message={t('catchUp.done.message')}
          />
        }
        ListFooterComponent={
          emptyDates.length > 1 ? (
            <Button
              isSmall
              variant="plain"
              label={t('catchUp.didNotWorkOnDays', { count: emptyDates.length })}
              onPress={() => markUnworked(emptyDates)}
            />
          ) : undefined
        }
        renderItem={({ item: day, index }) => (
          <Section title={getWeekTitle(day, index)}>
            <MissedDayCard
              day={day}
              isSelected={isSelected(day)}
              onToggle={() =>
                setSelectionByDate({ ...selectionByDate, [day.date]: !isSelected(day) })
              }
            />
          </Section>
        )}
      />
      {emptyDates.length < days.length && (
        <SheetFooter>
          <Button
            label={formatConfirmLabel(formatDuration)}
            accessibilityLabel={formatConfirmLabel(formatSpokenDuration)}
            isDisabled={selectedDays.length === 0}
            onPress={confirmSelectedDays}
          />
        </SheetFooter>
      )}
    </SheetFrame>
  );
}
