import { useState } from 'react';
import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { ClassField } from '../../components/classes/ClassField';
import { DateRow } from '../../components/dates/DateTimeRows';
import { PlacePicker } from '../../components/entries/PlacePicker';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { RotationPicker } from '../../components/timetable/RotationPicker';
import { useTimetableSnapshot } from '../../components/timetable/useTimetableSnapshot';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { DEFAULT_CATEGORY_IDS } from '../../domain/records/defaults';
import { TIMETABLE_ROTATIONS } from '../../domain/records/records';
import { createWeekLookup } from '../../domain/timetable/rotation';
import {
  findSlotDraftError,
  listDraftSlots,
  type SlotDraft,
  suggestSlotTimes,
  toSlotDraft,
} from '../../domain/timetable/slotDraft';
import type { SlotFields } from '../../domain/timetable/timetable';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { addSlots, editSlot, removeSlots } from '../../store/actions/timetableActions';
import { selectActiveCategories, selectCategories } from '../../store/selectors';
import type { StoreState } from '../../store/storeState';
import { SlotTimeFields } from './SlotTimeFields';

/** Returns a slot that starts at the end of the last of `slots` on `weekday`. */
function createNextSlot(state: StoreState, slots: readonly SlotFields[], weekday = 1): SlotFields {
  const lastSlot = slots.findLast((slot) => slot.weekday === weekday);
  const firstCategory = selectActiveCategories(state)[0] ?? selectCategories(state)[0];
  return {
    ...suggestSlotTimes(lastSlot),
    weekday,
    categoryId: lastSlot?.categoryId ?? firstCategory?.id ?? DEFAULT_CATEGORY_IDS.school,
    place: lastSlot?.place ?? 'school',
    rotation: 'every',
  };
}

export function SlotEditorSheet({ route }: ScreenProps<'SlotEditor'>) {
  const { slotId, fields } = route.params;
  const store = useAppStore();
  const { t, formatDate } = useLocale();
  const todayDate = useTodayDate();
  const currentWeek = useStoreState((state) => createWeekLookup(state)(todayDate));
  const { slots, isFirstEntry, initialFromDate } = useTimetableSnapshot(route.params.fromDate);
  const original = slots.find(({ id }) => id === slotId);
  const [draft, setDraft] = useState(() => {
    const slot = original ?? {
      ...createNextSlot(store.getState(), slots, fields?.weekday),
      ...fields,
    };
    return toSlotDraft(slot, initialFromDate);
  });
  // The ids are fixed, so that saving again after a failed write adds no second slot.
  const [idPrefix] = useState(store.createId);
  const sheet = useEditorSheet(draft);
  const submit = original ? sheet.submitChanges : sheet.submit;
  const error = findSlotDraftError(
    draft,
    slots.filter((slot) => slot !== original),
  );
  const { fromDate } = draft;
  const date = formatDate(fromDate, 'full');
  const changeDraft = (changes: Partial<SlotDraft>) => setDraft({ ...draft, ...changes });

  /** After a failed write, the slots of the previous Save are in memory. */
  function removeDeselectedSlots(selectedIds: readonly string[]): void {
    for (const slot of store.getState().timetableSlots) {
      if (slot.id.startsWith(idPrefix) && !selectedIds.includes(slot.id))
        void removeSlots(store, [slot], slot.validFromDate);
    }
  }

  function writeDraft(): Promise<boolean> {
    const draftSlots = listDraftSlots(draft);
    if (!original) {
      const newSlots = draftSlots.map((slot) => ({
        ...slot,
        id: `${idPrefix}_${slot.weekday}`,
      }));
      removeDeselectedSlots(newSlots.map(({ id }) => id));
      return addSlots(store, newSlots, { fromDate, todayDate });
    }
    const [editedSlot] = draftSlots;
    return editedSlot ? editSlot(store, original, editedSlot, fromDate) : store.flushWrites();
  }

  return (
    <Sheet
      title={t(original ? 'timetable.editor.editTitle' : 'timetable.editor.newTitle')}
      action={{
        label: t('common.save'),
        isDisabled: error !== null,
        onPress: () => submit(writeDraft),
      }}
    >
      <SlotTimeFields draft={draft} error={error} isNew={!original} onChange={changeDraft} />
      {isFirstEntry && (
        <Section footer={t('timetable.validFromHint')}>
          <RowGroup>
            <DateRow
              title={t('timetable.validFrom')}
              value={fromDate}
              error={error?.cause === 'unsupportedDate' ? t('common.unsupportedDate') : undefined}
              onChange={(value) => changeDraft({ fromDate: value })}
            />
          </RowGroup>
        </Section>
      )}
      <ClassField
        initialName={draft.className}
        onChange={(className) => changeDraft({ className })}
      />
      <RotationPicker
        rotations={TIMETABLE_ROTATIONS}
        rotation={draft.rotation}
        footer={
          draft.rotation === 'every'
            ? undefined
            : t('timetable.editor.currentWeek', {
                week: t(`timetable.rotations.${currentWeek}`),
              })
        }
        onChange={(rotation) => changeDraft({ rotation })}
      />
      <CategoryPicker
        categoryId={draft.categoryId}
        onChange={(categoryId) => changeDraft({ categoryId })}
      />
      <PlacePicker place={draft.place} onChange={(place) => changeDraft({ place })} />
      {!isFirstEntry && (
        <AppText variant="footnote" tone="secondaryText" isCentered>
          {t('timetable.editor.appliesFrom', { date })}
        </AppText>
      )}
      {original && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('timetable.editor.delete')}
          onPress={() =>
            sheet.submitDeletion(
              {
                title: t('timetable.editor.deleteTitle'),
                message: t('timetable.endsOn', { date }),
              },
              () => removeSlots(store, [original], fromDate),
            )
          }
        />
      )}
    </Sheet>
  );
}
