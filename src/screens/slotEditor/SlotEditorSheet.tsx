import { useState } from 'react';
import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { DateRow } from '../../components/dates/DateTimeRows';
import { PlacePicker } from '../../components/entries/PlacePicker';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { RotationPicker } from '../../components/timetable/RotationPicker';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { DEFAULT_CATEGORY_IDS } from '../../domain/records/defaults';
import { TIMETABLE_ROTATIONS } from '../../domain/records/records';
import { type CalendarDate, getWeekRange } from '../../domain/time/calendarDate';
import {
  findSlotDraftError,
  listDraftSlots,
  restartMovedSlot,
  type SlotDraft,
  suggestSlotTimes,
  toSlotDraft,
} from '../../domain/timetable/slotDraft';
import { getRotationWeek } from '../../domain/timetable/timetable';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import {
  deleteSlots,
  saveSlots,
  selectSlots,
  selectWeekAStartDate,
} from '../../store/actions/timetableActions';
import { selectActiveCategories, selectCategories } from '../../store/selectors';
import type { StoreState } from '../../store/storeState';
import { SlotTimeFields } from './SlotTimeFields';

/** Returns a draft that starts at the end of the last slot on `weekday`. */
function createInitialDraft(
  state: StoreState,
  weekday: number,
  todayDate: CalendarDate,
): SlotDraft {
  const lastSlot = selectSlots(state).findLast((slot) => slot.weekday === weekday);
  const firstCategory = selectActiveCategories(state)[0] ?? selectCategories(state)[0];
  return {
    ...suggestSlotTimes(lastSlot),
    weekdays: [weekday],
    categoryId: lastSlot?.categoryId ?? firstCategory?.id ?? DEFAULT_CATEGORY_IDS.school,
    place: lastSlot?.place ?? 'school',
    rotation: 'every',
    validFromDate: getWeekRange(todayDate).fromDate,
  };
}

export function SlotEditorSheet({ route }: ScreenProps<'SlotEditor'>) {
  const { slotId, weekday = 1 } = route.params;
  const store = useAppStore();
  const { t } = useLocale();
  const todayDate = useTodayDate();
  const weekAStartDate = useStoreState((state) => selectWeekAStartDate(state, todayDate));
  const [original] = useState(() => selectSlots(store.getState()).find(({ id }) => id === slotId));
  const [draft, setDraft] = useState<SlotDraft>(() =>
    original ? toSlotDraft(original) : createInitialDraft(store.getState(), weekday, todayDate),
  );
  // The ids are fixed, so that saving again after a failed write adds no second slot.
  const [idPrefix] = useState(store.createId);
  const otherSlots = useStoreState((state) =>
    selectSlots(state).filter(({ id }) => id !== slotId && !id.startsWith(idPrefix)),
  );
  const sheet = useEditorSheet(draft);
  const error = findSlotDraftError(draft, otherSlots);

  function changeDraft(changes: Partial<SlotDraft>): void {
    const changed = { ...draft, ...changes };
    setDraft(original ? restartMovedSlot(draft, changed, todayDate) : changed);
  }

  function saveDraft(): void {
    const slots = listDraftSlots(draft).map((slot) => ({
      ...slot,
      id: original?.id ?? `${idPrefix}_${slot.weekday}`,
    }));
    void sheet.submit(() => saveSlots(store, slots, weekAStartDate));
  }

  return (
    <Sheet
      title={t(original ? 'timetable.editor.editTitle' : 'timetable.editor.newTitle')}
      action={{ label: t('common.save'), isDisabled: error !== null, onPress: saveDraft }}
    >
      <SlotTimeFields draft={draft} error={error} isNew={!original} onChange={changeDraft} />
      <RotationPicker
        rotations={TIMETABLE_ROTATIONS}
        rotation={draft.rotation}
        footer={
          draft.rotation === 'every'
            ? undefined
            : t('timetable.editor.currentWeek', {
                week: t(`timetable.rotations.${getRotationWeek(todayDate, weekAStartDate)}`),
              })
        }
        onChange={(rotation) => changeDraft({ rotation })}
      />
      <CategoryPicker
        categoryId={draft.categoryId}
        onChange={(categoryId) => changeDraft({ categoryId })}
      />
      <PlacePicker place={draft.place} onChange={(place) => changeDraft({ place })} />
      <RowGroup>
        <DateRow
          title={t('timetable.validFrom')}
          value={draft.validFromDate}
          error={error?.cause === 'unsupportedDate' ? t('common.unsupportedDate') : undefined}
          onChange={(validFromDate) => changeDraft({ validFromDate })}
        />
      </RowGroup>
      {original && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('timetable.editor.delete')}
          onPress={() =>
            sheet.submitDeletion(
              { title: t('timetable.editor.deleteTitle'), message: t('timetable.entriesStay') },
              () => deleteSlots(store, [original]),
            )
          }
        />
      )}
    </Sheet>
  );
}
