import { useState } from 'react';
import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { NoteField } from '../../components/entries/NoteField';
import { PlacePicker } from '../../components/entries/PlacePicker';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import type { DraftContext } from '../../domain/entries/draftMoments';
import {
  endDraftNow,
  type EntryDraft,
  copyEntryEnd,
  resolveEntryDraft,
} from '../../domain/entries/entryDraft';
import { isForgottenTimer } from '../../domain/entries/timeEntry';
import type { TimeEntry } from '../../domain/records/records';
import { deviceTimeZone } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteEntry, saveEntry } from '../../store/actions/entryActions';
import { findEntry } from '../../store/entryIndex';
import { selectLastPlace } from '../../store/selectors';
import { EntryTimeFields } from './EntryTimeFields';
import { OverlapNotice } from './OverlapNotice';
import { useOverlap } from './useOverlap';

export interface EntryFormProps {
  entryId: string;
  isNew: boolean;
  initialDraft: EntryDraft;
}

export function EntryForm({ entryId, isNew, initialDraft }: EntryFormProps) {
  const store = useAppStore();
  const { t } = useLocale();
  const nowMs = useNow().timestampMs;
  const original = useStoreState((state) =>
    isNew ? undefined : findEntry(state.entries, entryId),
  );
  const [editedDraft, setDraft] = useState(initialDraft);
  const [isPlaceChosen, setIsPlaceChosen] = useState(!isNew);
  const [isDurationValid, setIsDurationValid] = useState(true);
  const isForgotten = !!original && isForgottenTimer(original, nowMs);
  // A forgotten timer renders its time fields first. The order is fixed while the sheet is open.
  const [areTimesFirst] = useState(isForgotten);
  const sheet = useEditorSheet(editedDraft);

  const draft = copyEntryEnd(editedDraft, original);
  const context: DraftContext = { id: entryId, original, timeZone: deviceTimeZone, nowMs };
  const resolution = resolveEntryDraft(draft, context);
  const entry = isDurationValid ? resolution.entry : undefined;
  const overlap = useOverlap(entry, draft.date, nowMs);
  const setEndAction = {
    label: t('entryEditor.setEnd'),
    onPress: () => setDraft(endDraftNow(draft, context)),
  };
  const editTitleKey =
    original?.end === null ? 'entryEditor.runningTitle' : 'entryEditor.editTitle';

  function submitEntry(): void {
    if (entry) void sheet.submit(() => saveEntry(store, entry));
  }

  function submitDeletion(storedEntry: TimeEntry): void {
    void sheet.submitDeletion(
      { title: t('entryEditor.deleteTitle'), message: t('entryEditor.deleteMessage') },
      () => deleteEntry(store, storedEntry),
    );
  }

  function changeCategory(categoryId: string): void {
    const place = isPlaceChosen ? draft.place : selectLastPlace(store.getState(), categoryId);
    setDraft({ ...draft, categoryId, place });
  }

  const categoryPicker = <CategoryPicker categoryId={draft.categoryId} onChange={changeCategory} />;

  return (
    <Sheet
      title={t(isNew ? 'common.addTime' : editTitleKey)}
      action={{ label: t('common.save'), onPress: submitEntry, isDisabled: !entry }}
    >
      {isForgotten && (
        <Notice
          kind="warning"
          message={t('entryEditor.forgotten')}
          actions={draft.endMinuteOfDay === null ? [setEndAction] : []}
        />
      )}
      {!areTimesFirst && categoryPicker}
      <EntryTimeFields
        draft={draft}
        context={context}
        resolution={resolution}
        hasOverlap={overlap !== null}
        onChange={setDraft}
        onDurationValidityChange={setIsDurationValid}
      />
      {overlap && <OverlapNotice overlap={overlap} onSave={submitEntry} />}
      {areTimesFirst && categoryPicker}
      <PlacePicker
        place={draft.place}
        onChange={(place) => {
          setIsPlaceChosen(true);
          setDraft({ ...draft, place });
        }}
      />
      <NoteField text={draft.note} onChange={(note) => setDraft({ ...draft, note })} />
      {original && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('entryEditor.delete')}
          onPress={() => submitDeletion(original)}
        />
      )}
    </Sheet>
  );
}
