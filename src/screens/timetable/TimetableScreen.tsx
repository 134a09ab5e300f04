import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ISO_WEEKDAYS, MONDAY_TO_FRIDAY } from '../../domain/time/calendarDate';
import { hasRotatingSlot } from '../../domain/timetable/timetable';
import { useServices } from '../../hooks/useServices';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteSlots, selectSlots } from '../../store/actions/timetableActions';
import { CurrentWeekPicker } from './CurrentWeekPicker';
import { TimetableOverview } from './TimetableOverview';
import { WeekdaySlots } from './WeekdaySlots';

export function TimetableScreen({ navigation }: ScreenProps<'Timetable'>) {
  const store = useAppStore();
  const { dialogs } = useServices();
  const { t } = useLocale();
  const slots = useStoreState(selectSlots);
  const weekdays = ISO_WEEKDAYS.filter(
    (weekday) =>
      weekday <= MONDAY_TO_FRIDAY.length || slots.some((slot) => slot.weekday === weekday),
  );

  const addSlot = () => navigation.navigate('SlotEditor', {});

  async function clearTimetable(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('timetable.clearTitle'),
      message: t('timetable.entriesStay'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSlots(store, slots);
  }

  const header = (
    <BackHeader
      title={t('timetable.title')}
      eyebrow={slots.length > 0 ? t('timetable.slotCount', { count: slots.length }) : undefined}
      actions={<IconButton icon="add" accessibilityLabel={t('timetable.add')} onPress={addSlot} />}
    />
  );
  const fromWeekButton = (
    <Button
      isSmall
      variant="secondary"
      label={t('timetable.copyWeek')}
      onPress={() => navigation.navigate('TimetableFromWeek')}
    />
  );

  if (slots.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="calendar"
          title={t('timetable.empty.title')}
          message={t('timetable.empty.message')}
        >
          <Button isSmall label={t('timetable.empty.action')} onPress={addSlot} />
          {fromWeekButton}
        </EmptyState>
      </Screen>
    );
  }

  const overview = (
    <>
      <TimetableOverview slots={slots} weekdays={weekdays} />
      {hasRotatingSlot(slots) && <CurrentWeekPicker />}
    </>
  );
  const lists = (
    <>
      {weekdays.map((weekday) => (
        <WeekdaySlots
          key={weekday}
          weekday={weekday}
          slots={slots.filter((slot) => slot.weekday === weekday)}
        />
      ))}
      {fromWeekButton}
      <Button isSmall variant="destructive" label={t('timetable.clear')} onPress={clearTimetable} />
    </>
  );
  return (
    <Screen header={header} width="columns">
      <Columns leading={overview} trailing={lists} />
    </Screen>
  );
}
