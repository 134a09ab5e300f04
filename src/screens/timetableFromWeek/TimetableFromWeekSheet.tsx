import { useState } from 'react';
import { DateRow } from '../../components/dates/DateTimeRows';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { useReport } from '../../components/reports/useReport';
import { RotationPicker } from '../../components/timetable/RotationPicker';
import { SlotRow } from '../../components/timetable/SlotRow';
import { useTimetableSnapshot } from '../../components/timetable/useTimetableSnapshot';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import {
  type CalendarDate,
  getWeekRange,
  ISO_WEEKDAYS,
  isInRange,
  SUPPORTED_DATES,
} from '../../domain/time/calendarDate';
import { createWeekLookup } from '../../domain/timetable/rotation';
import {
  findTypicalWeek,
  getRecentWeeksRange,
  listPreselectedCandidates,
  listSlotCandidates,
} from '../../domain/timetable/slotsFromWeek';
import { findConflictingSlot } from '../../domain/timetable/timetable';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { addSlots } from '../../store/actions/timetableActions';
import { WeekStepper } from './WeekStepper';

export function TimetableFromWeekSheet({ route }: ScreenProps<'TimetableFromWeek'>) {
  const store = useAppStore();
  const { t, formatWeekday } = useLocale();
  const todayDate = useTodayDate();
  const recentWeeks = useReport(getRecentWeeksRange(todayDate)).weeks;
  const [sourceDate, setSourceDate] = useState(() => findTypicalWeek(recentWeeks) ?? todayDate);
  const [isRotating, setIsRotating] = useState(false);
  const {
    slots: existingSlots,
    isFirstEntry,
    initialFromDate,
  } = useTimetableSnapshot(route.params.fromDate);
  const [fromDate, setFromDate] = useState(initialFromDate);
  // Holds the rows that the user toggled. The others use their default.
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const [idPrefix] = useState(store.createId);
  const sheet = useEditorSheet({ selectionById, isRotating, fromDate });

  const week = useReport(getWeekRange(sourceDate));
  const rotationWeek = useStoreState((state) => createWeekLookup(state)(sourceDate));
  const rotation = isRotating ? rotationWeek : 'every';
  const candidates = week.days.flatMap(listSlotCandidates);
  const preselectedCandidates = listPreselectedCandidates(candidates);
  const rows = candidates.map((candidate) => {
    const id = `${idPrefix}_${candidate.weekday}_${candidate.startMinuteOfDay}`;
    const slot = { ...candidate, id, rotation } as const;
    const hasConflict = findConflictingSlot(slot, existingSlots) !== undefined;
    const isChecked = selectionById[id] ?? preselectedCandidates.includes(candidate);
    return { slot, hasConflict, isSelected: !hasConflict && isChecked };
  });
  const selectedSlots = rows.filter((row) => row.isSelected).map((row) => row.slot);
  const isDateSupported = isInRange(fromDate, SUPPORTED_DATES);

  function changeWeek(date: CalendarDate): void {
    setSourceDate(date);
    setSelectionById({});
  }

  function renderWeekday(weekday: number) {
    const weekdayRows = rows.filter(({ slot }) => slot.weekday === weekday);
    if (weekdayRows.length === 0) return null;
    return (
      <Section key={weekday} title={formatWeekday(weekday, 'weekday')}>
        <RowGroup>
          {weekdayRows.map(({ slot, hasConflict, isSelected }) =>
            hasConflict ? (
              <SlotRow key={slot.id} slot={slot} detail={t('timetable.fromWeek.conflict')} />
            ) : (
              <SlotRow
                key={slot.id}
                slot={slot}
                role="checkbox"
                aria-checked={isSelected}
                trailingIcon={isSelected ? 'checkCircle' : 'circle'}
                onPress={() => setSelectionById({ ...selectionById, [slot.id]: !isSelected })}
              />
            ),
          )}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Sheet
      title={t('timetable.fromWeek.title')}
      action={{
        label: t(`timetable.fromWeek.${selectedSlots.length > 0 ? 'addCount' : 'add'}`, {
          count: selectedSlots.length,
        }),
        isDisabled: selectedSlots.length === 0 || !isDateSupported,
        onPress: () => sheet.submit(() => addSlots(store, selectedSlots, { fromDate, todayDate })),
      }}
    >
      <WeekStepper week={week.range} onChange={changeWeek} />
      {rows.length === 0 ? (
        <EmptyState
          icon="clock"
          title={t('timetable.fromWeek.empty.title')}
          message={t('timetable.fromWeek.empty.message')}
        />
      ) : (
        <>
          <RotationPicker
            rotations={['every', rotationWeek]}
            rotation={rotation}
            footer={t('timetable.fromWeek.hint')}
            onChange={(value) => setIsRotating(value !== 'every')}
          />
          {isFirstEntry && (
            <Section footer={t('timetable.validFromHint')}>
              <RowGroup>
                <DateRow
                  title={t('timetable.validFrom')}
                  value={fromDate}
                  error={isDateSupported ? undefined : t('common.unsupportedDate')}
                  onChange={setFromDate}
                />
              </RowGroup>
            </Section>
          )}
          {ISO_WEEKDAYS.map(renderWeekday)}
        </>
      )}
    </Sheet>
  );
}
