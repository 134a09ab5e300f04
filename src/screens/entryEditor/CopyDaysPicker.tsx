import { useState } from 'react';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { Button } from '../../components/ui/Button';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { FieldError } from '../../components/ui/FieldError';
import { Section } from '../../components/ui/Section';
import {
  addDays,
  type CalendarDate,
  getWeekRange,
  listDates,
  MONDAY_TO_FRIDAY,
} from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';

interface CopyDaysPickerProps {
  /** The entry's own date, which cannot be chosen. */
  entryDate: CalendarDate;
  dates: readonly CalendarDate[];
  /** A date of `dates` on which the entry's times are invalid. */
  invalidDate: CalendarDate | undefined;
  onChange: (dates: CalendarDate[]) => void;
}

export function CopyDaysPicker({ entryDate, dates, invalidDate, onChange }: CopyDaysPickerProps) {
  const { t, formatDate } = useLocale();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWeekRange(addDays(entryDate, weekOffset * 7));
  const isOtherDate = (date: CalendarDate) => date !== entryDate;
  const weekdayDates = listDates(week).slice(0, MONDAY_TO_FRIDAY.length).filter(isOtherDate);
  const dateList = dates.map((date) => formatDate(date, 'dayMonth')).join(', ');

  function addDates(addedDates: readonly CalendarDate[]): void {
    onChange([...new Set([...dates, ...addedDates])].sort());
  }

  return (
    <Section
      title={t('entryEditor.copy.title')}
      footer={
        dates.length > 0
          ? t('entryEditor.copy.summary', { count: dates.length, dates: dateList })
          : t('entryEditor.copy.hint')
      }
    >
      <PeriodStepper
        preset="week"
        range={week}
        onMove={(direction) => setWeekOffset(weekOffset + direction)}
      />
      <ChipGroup>
        {listDates(week)
          .filter(isOtherDate)
          .map((date) => (
            <ChoiceChip
              key={date}
              role="checkbox"
              label={formatDate(date, 'short')}
              isSelected={dates.includes(date)}
              onPress={() =>
                dates.includes(date)
                  ? onChange(dates.filter((item) => item !== date))
                  : addDates([date])
              }
            />
          ))}
        <Button
          isSmall
          variant="secondary"
          label={t('entryEditor.copy.weekdays')}
          onPress={() => addDates(weekdayDates)}
        />
      </ChipGroup>
      {invalidDate && (
        <FieldError
          message={t('entryEditor.copy.invalidDate', { date: formatDate(invalidDate, 'medium') })}
        />
      )}
    </Section>
  );
}
