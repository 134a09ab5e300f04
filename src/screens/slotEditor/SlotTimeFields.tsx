import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { TimeRow } from '../../components/dates/DateTimeRows';
import { WeekdayPicker } from '../../components/dates/WeekdayPicker';
import { FieldError } from '../../components/ui/FieldError';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { MINUTES_PER_DAY } from '../../domain/time/calendarDate';
import {
  moveIntervalStart,
  type SlotDraft,
  type SlotDraftError,
} from '../../domain/timetable/slotDraft';
import { useLocale } from '../../locales/LocaleProvider';

interface SlotTimeFieldsProps {
  draft: SlotDraft;
  error: SlotDraftError | null;
  /** A new slot can be added to several weekdays at once. */
  isNew: boolean;
  onChange: (changes: Partial<SlotDraft>) => void;
}

export function SlotTimeFields({ draft, error, isNew, onChange }: SlotTimeFieldsProps) {
  const { t, formatTimeRange, formatWeekday } = useLocale();
  const getCategory = useCategoryLookup();
  const weekdayTitle = t(isNew ? 'timetable.editor.weekdays' : 'timetable.editor.weekday');

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = isNew ? draft.weekdays.filter((other) => other !== weekday) : [];
    const isRemoved = isNew && draft.weekdays.includes(weekday);
    onChange({ weekdays: isRemoved ? otherWeekdays : [...otherWeekdays, weekday] });
  }

  function changeStart(startMinuteOfDay: number): void {
    // While the end is before the start, there is no duration to preserve.
    const times =
      error?.cause === 'endNotAfterStart'
        ? { startMinuteOfDay }
        : moveIntervalStart(draft, startMinuteOfDay);
    onChange(times);
  }

  function getTimeError(): string | undefined {
    if (error?.cause === 'endNotAfterStart') return t('entryEditor.errors.endNotAfterStart');
    if (error?.cause !== 'conflict') return undefined;
    const { slot } = error;
    return t('timetable.editor.conflict', {
      name: getCategory(slot.categoryId).name,
      weekday: formatWeekday(slot.weekday, 'weekday'),
      times: formatTimeRange(slot.startMinuteOfDay, slot.endMinuteOfDay),
    });
  }

  return (
    <>
      <Section title={weekdayTitle}>
        <WeekdayPicker
          role={isNew ? 'checkbox' : 'radio'}
          accessibilityLabel={weekdayTitle}
          selectedWeekdays={draft.weekdays}
          onPress={toggleWeekday}
        />
        {error?.cause === 'noWeekday' && <FieldError message={t('timetable.editor.noWeekday')} />}
      </Section>
      <RowGroup>
        <TimeRow title={t('common.start')} value={draft.startMinuteOfDay} onChange={changeStart} />
        <TimeRow
          title={t('common.end')}
          value={draft.endMinuteOfDay % MINUTES_PER_DAY}
          error={getTimeError()}
          // An end at 00:00 is the end of the day.
          onChange={(minute) => onChange({ endMinuteOfDay: minute || MINUTES_PER_DAY })}
        />
      </RowGroup>
    </>
  );
}
