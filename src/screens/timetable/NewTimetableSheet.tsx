import { useState } from 'react';
import { DateRow } from '../../components/dates/DateTimeRows';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { addDays, getWeekRange, isInRange, SUPPORTED_DATES } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { addTimetable, deleteTimetable, moveTimetable } from '../../store/actions/timetableActions';

const CONTENTS = ['copy', 'empty'] as const;

export function NewTimetableSheet({ route }: ScreenProps<'NewTimetable'>) {
  const store = useAppStore();
  const { t } = useLocale();
  const todayDate = useTodayDate();
  // A snapshot at mount, so that the saved timetable does not conflict with itself.
  const [{ timetables }] = useState(store.getState);
  const original = timetables.find(({ id }) => id === route.params.timetableId);
  const otherDates = timetables
    .filter((item) => item !== original)
    .map((item) => item.validFromDate);
  const [fromDate, setFromDate] = useState(() => {
    const lastDate = otherDates.reduce((left, right) => (right > left ? right : left), todayDate);
    return original?.validFromDate ?? addDays(getWeekRange(lastDate).toDate, 1);
  });
  const [content, setContent] = useState<(typeof CONTENTS)[number]>('copy');
  // After a failed write, the timetable is already in memory at this date.
  const [savedDate, setSavedDate] = useState(original?.validFromDate);
  const sheet = useEditorSheet({ fromDate, content });
  const submit = original ? sheet.submitChanges : sheet.submit;

  function findDateError(): string | undefined {
    if (original && fromDate <= todayDate) return t('timetable.new.notLater');
    if (!isInRange(fromDate, SUPPORTED_DATES)) return t('common.unsupportedDate');
    return otherDates.includes(fromDate) ? t('timetable.new.dateInUse') : undefined;
  }

  const error = findDateError();

  function saveTimetable(): Promise<boolean> {
    setSavedDate(fromDate);
    if (original && savedDate) return moveTimetable(store, savedDate, fromDate);
    const added = store
      .getState()
      .timetables.find(({ validFromDate }) => validFromDate === savedDate);
    if (added && added.validFromDate > todayDate) void deleteTimetable(store, added);
    return addTimetable(store, { fromDate, todayDate }, content);
  }

  return (
    <Sheet
      title={t(original ? 'timetable.new.moveTitle' : 'timetable.new.title')}
      action={{
        label: t('common.save'),
        isDisabled: error !== undefined,
        onPress: () => submit(saveTimetable),
      }}
    >
      <Section footer={t('timetable.new.hint')}>
        <RowGroup>
          <DateRow
            title={t('timetable.validFrom')}
            value={fromDate}
            error={error}
            onChange={setFromDate}
          />
        </RowGroup>
      </Section>
      {!original && (
        <Section title={t('timetable.new.content')}>
          <SegmentedControl
            accessibilityLabel={t('timetable.new.content')}
            options={CONTENTS.map((value) => ({ value, label: t(`timetable.new.${value}`) }))}
            value={content}
            onChange={setContent}
          />
        </Section>
      )}
    </Sheet>
  );
}
