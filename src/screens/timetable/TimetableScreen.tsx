import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { ISO_WEEKDAYS, MONDAY_TO_FRIDAY } from '../../domain/time/calendarDate';
import { hasRotatingSlot } from '../../domain/timetable/timetable';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { RotationSettings } from './RotationSettings';
import { RemoveTimetableButton, TimetableActions } from './TimetableActions';
import { TimetableOverview } from './TimetableOverview';
import { useEditedTimetable } from './useEditedTimetable';
import { WeekdaySlots } from './WeekdaySlots';

export function TimetableScreen({ navigation }: ScreenProps<'Timetable'>) {
  const { t, formatDate } = useLocale();
  const edited = useEditedTimetable();
  const { slots, dates, laterTimetable, laterTimetables } = edited;
  const { fromDate, todayDate } = dates;
  const weekdays = ISO_WEEKDAYS.filter(
    (weekday) =>
      weekday <= MONDAY_TO_FRIDAY.length || slots.some((slot) => slot.weekday === weekday),
  );
  const addSlot = () => navigation.navigate('SlotEditor', { fromDate });

  const header = (
    <BackHeader
      title={t('timetable.title')}
      eyebrow={slots.length > 0 ? t('timetable.slotCount', { count: slots.length }) : undefined}
      actions={<IconButton icon="add" accessibilityLabel={t('timetable.add')} onPress={addSlot} />}
    />
  );
  const timetablePicker = laterTimetables.length > 0 && (
    <ChipGroup role="radiogroup" aria-label={t('timetable.title')}>
      {[undefined, ...laterTimetables].map((timetable) => (
        <ChoiceChip
          key={timetable?.id ?? 'current'}
          label={
            timetable
              ? t('timetable.from', { date: formatDate(timetable.validFromDate, 'medium') })
              : t('timetable.current')
          }
          isSelected={timetable === laterTimetable}
          onPress={() => edited.selectTimetable(timetable?.id)}
        />
      ))}
    </ChipGroup>
  );

  if (slots.length === 0 && !laterTimetable) {
    return (
      <Screen header={header}>
        {timetablePicker}
        <EmptyState
          icon="calendar"
          title={t('timetable.empty.title')}
          message={t('timetable.empty.message')}
        >
          <Button isSmall label={t('timetable.empty.action')} onPress={addSlot} />
          <Button
            isSmall
            variant="secondary"
            label={t('timetable.copyWeek')}
            onPress={() => navigation.navigate('TimetableFromWeek', { fromDate })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const overview = (
    <>
      {timetablePicker}
      <TimetableOverview slots={slots} weekdays={weekdays} dates={dates} />
      {fromDate < todayDate && (
        <Notice
          kind="info"
          message={t('timetable.firstEntry', { date: formatDate(fromDate, 'full') })}
          actions={[{ label: t('timetable.finishEntry'), onPress: edited.finishFirstEntry }]}
        />
      )}
      {hasRotatingSlot(slots) && <RotationSettings {...dates} />}
      <TimetableActions edited={edited} />
    </>
  );
  const lists = (
    <>
      {weekdays.map((weekday) => (
        <WeekdaySlots
          key={weekday}
          weekday={weekday}
          slots={slots.filter((slot) => slot.weekday === weekday)}
          fromDate={fromDate}
        />
      ))}
      <RemoveTimetableButton edited={edited} />
    </>
  );
  return (
    <Screen header={header} width="columns">
      <Columns leading={overview} trailing={lists} />
    </Screen>
  );
}
