import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { ClassField } from '../../components/classes/ClassField';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Stat, StatRow } from '../../components/ui/Stat';
import { isClassNameTooLong } from '../../domain/classes/classNames';
import { ROTATION_WEEKS, type TimetableSlot } from '../../domain/records/records';
import { sumIntervalMinutes } from '../../domain/time/dayInterval';
import { type FreeCell, listFreeCells, listGridPeriods } from '../../domain/timetable/freeCells';
import {
  type ChangeDates,
  hasRotatingSlot,
  isInRotationWeek,
  toSlotFields,
} from '../../domain/timetable/timetable';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { addSlots } from '../../store/actions/timetableActions';
import { WeekGrid } from './WeekGrid';

interface TimetableOverviewProps {
  slots: readonly TimetableSlot[];
  weekdays: readonly number[];
  dates: ChangeDates;
}

export function TimetableOverview({ slots, weekdays, dates }: TimetableOverviewProps) {
  const navigation = useNavigation();
  const store = useAppStore();
  const { t } = useLocale();
  const { fromDate } = dates;
  const [className, setClassName] = useState<string>();
  const records = useStoreState(({ timetables, timetableSlots, categories }) => ({
    timetables,
    timetableSlots,
    categories,
  }));
  const periods = listGridPeriods(records, slots, fromDate);

  function addSlot(cell: FreeCell): void {
    const fields = toSlotFields({ ...cell, className });
    if (cell.isEstimated || isClassNameTooLong(className)) {
      navigation.navigate('SlotEditor', { fromDate, fields });
      return;
    }
    void selectionAsync();
    void addSlots(store, [{ ...fields, id: store.createId() }], dates);
  }

  return (
    <>
      <Card>
        <StatRow>
          {(hasRotatingSlot(slots) ? ROTATION_WEEKS : [null]).map((week) => (
            <Stat
              key={String(week)}
              variant="title"
              label={t(`timetable.rotations.${week ?? 'every'}`)}
              minutes={sumIntervalMinutes(slots.filter((slot) => isInRotationWeek(slot, week)))}
            />
          ))}
        </StatRow>
        <WeekGrid
          slots={slots}
          cells={weekdays.flatMap((weekday) => listFreeCells(weekday, slots, periods))}
          weekdays={weekdays}
          onSlotPress={(slot) => navigation.navigate('SlotEditor', { fromDate, slotId: slot.id })}
          onCellPress={addSlot}
        />
        <AppText variant="footnote" tone="secondaryText">
          {t(fromDate === dates.todayDate ? 'timetable.grid.hintFromToday' : 'timetable.grid.hint')}
        </AppText>
      </Card>
      <ClassField
        title={t('timetable.grid.className')}
        initialName={undefined}
        onChange={setClassName}
      />
    </>
  );
}
