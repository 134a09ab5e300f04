import { useNavigation } from '@react-navigation/native';
import { SlotRow } from '../../components/timetable/SlotRow';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import type { TimetableSlot } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';

interface WeekdaySlotsProps {
  weekday: number;
  slots: readonly TimetableSlot[];
  fromDate: CalendarDate;
}

export function WeekdaySlots({ weekday, slots, fromDate }: WeekdaySlotsProps) {
  const navigation = useNavigation();
  const { t, formatDate, formatWeekday } = useLocale();
  const weekdayName = formatWeekday(weekday, 'weekday');
  const categories = useStoreState((state) => state.categories);

  function describeSlot({ rotation, validFromDate, categoryId }: TimetableSlot): string {
    const isArchived = categories.some(({ id, archived }) => id === categoryId && archived);
    return [
      rotation !== 'every' && t(`timetable.rotations.${rotation}`),
      validFromDate > fromDate &&
        t('timetable.from', { date: formatDate(validFromDate, 'medium') }),
      isArchived && t('timetable.archived'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Section title={weekdayName}>
      <RowGroup>
        {slots.map((slot) => (
          <SlotRow
            key={slot.id}
            slot={slot}
            detail={describeSlot(slot)}
            onPress={() => navigation.navigate('SlotEditor', { fromDate, slotId: slot.id })}
          />
        ))}
        <Button
          isSmall
          variant="plain"
          icon="add"
          label={t('timetable.add')}
          accessibilityLabel={`${t('timetable.add')}, ${weekdayName}`}
          onPress={() => navigation.navigate('SlotEditor', { fromDate, fields: { weekday } })}
        />
      </RowGroup>
    </Section>
  );
}
