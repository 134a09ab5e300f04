import { useMemo, useState } from 'react';
import { CategoryPicker } from '../../components/categories/CategoryPicker';
import { ClassField } from '../../components/classes/ClassField';
import { NoteField } from '../../components/entries/NoteField';
import { PlacePicker } from '../../components/entries/PlacePicker';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { useTimer } from '../../components/timer/useTimer';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { isClassNameTooLong } from '../../domain/classes/classNames';
import type { DraftContext } from '../../domain/entries/draftMoments';
import { copyEntryEnd, endDraftNow } from '../../domain/entries/draftTimes';
import { isForgottenTimer } from '../../domain/entries/entryChecks';
import { resolveEntryCopy } from '../../domain/entries/entryCopies';
import { type EntryDraft, resolveEntryDraft } from '../../domain/entries/entryDraft';
import { isOverLimit } from '../../domain/entries/timeEntry';
import type { TimeEntry } from '../../domain/records/records';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { deviceTimeZone } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { confirmTimerLength, deleteEntry } from '../../store/actions/entryActions';
import { findEntry } from '../../store/entryIndex';
import { selectLastPlace } from '../../store/selectors';
import { CopyDaysPicker } from './CopyDaysPicker';
import { EntryTimeFields } from './EntryTimeFields';
import { OverlapNotice } from './OverlapNotice';
import { useEntrySaving } from './useEntrySaving';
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
  const [isPlaceChosen, setIsPlaceChosen] = useState(!isNew || !!initialDraft.isFromTimetable);
  const [isDurationValid, setIsDurationValid] = useState(true);
  const isForgotten = !!original && isForgottenTimer(original, nowMs);
  // A forgotten timer renders its time fields first. The order is fixed while the sheet is open.
  const [areTimesFirst] = useState(isForgotten);
  // `null` until "Copy to days…" is pressed.
  const [chosenDates, setChosenDates] = useState<CalendarDate[] | null>(null);
  const sheet = useEditorSheet([editedDraft, chosenDates ?? []]);
  const saveEntry = useEntrySaving();
  const timer = useTimer();

  const draft = useMemo(() => copyEntryEnd(editedDraft, original), [editedDraft, original]);
  const context = useMemo(
    (): DraftContext => ({ id: entryId, original, timeZone: deviceTimeZone, nowMs }),
    [entryId, original, nowMs],
  );
  const resolution = resolveEntryDraft(draft, context);
  // An error in the note must not hide what the times give.
  const timeResolution = useMemo(
    () => resolveEntryDraft({ ...draft, note: '' }, context),
    [draft, context],
  );
  const entry = isDurationValid ? resolution.entry : undefined;
  const overlap = useOverlap(isDurationValid ? timeResolution.entry : undefined, draft.date, nowMs);
  const hasEnd = draft.endMinuteOfDay !== null;
  const copyDates = hasEnd ? (chosenDates ?? []).filter((date) => date !== draft.date) : [];
  const copies = copyDates.map((date) => entry && resolveEntryCopy(entry, date, context));
  const invalidCopyDate = copyDates.find((_date, index) => copies[index]?.error);
  const canSave = !!entry && !invalidCopyDate && !isClassNameTooLong(draft.className);
  const setEndAction = {
    label: t('entryEditor.setEnd'),
    onPress: () => setDraft(endDraftNow(draft, context)),
  };
  const editTitleKey =
    original?.end === null ? 'entryEditor.runningTitle' : 'entryEditor.editTitle';

  function submitEntry({ startsAgain } = { startsAgain: false }): void {
    if (!canSave) return;
    void sheet.submit(() => {
      const validCopies = copies.flatMap((copy) => copy?.entry ?? []);
      const isChanged = isNew || validCopies.length > 0 || editedDraft !== initialDraft;
      // Saving an unchanged entry would overwrite another device's edit.
      const isStored = isChanged ? saveEntry(entry, validCopies) : store.flushWrites();
      if (startsAgain) timer.startAgain(entry);
      return isStored;
    });
  }

  function listForgottenActions(storedEntry: TimeEntry) {
    const confirmAction = {
      label: t('timer.confirmLength'),
      onPress: () =>
        editedDraft === initialDraft
          ? sheet.submit(() => confirmTimerLength(store, storedEntry, Date.now()))
          : confirmTimerLength(store, storedEntry, Date.now()),
    };
    return [
      ...(hasEnd ? [] : [setEndAction]),
      ...(isOverLimit(storedEntry, nowMs) ? [] : [confirmAction]),
    ];
  }

  function submitDeletion(storedEntry: TimeEntry): void {
    void sheet.submitDeletion(
      { title: t('entryEditor.deleteTitle'), message: t('entryEditor.deleteMessage') },
      () => deleteEntry(store, storedEntry),
    );
  }

  // It does not depend on the draft, so that typing in one field does not render the others.
  function changeFields(fields: Partial<EntryDraft>): void {
    setDraft((current) => ({ ...current, ...fields }));
  }

  function changeCategory(categoryId: string): void {
    changeFields({ categoryId });
    if (!isPlaceChosen) changeFields({ place: selectLastPlace(store.getState(), categoryId) });
  }

  const categoryPicker = <CategoryPicker categoryId={draft.categoryId} onChange={changeCategory} />;

  return (
    <Sheet
      title={t(isNew ? 'common.addTime' : editTitleKey)}
      action={{ label: t('common.save'), onPress: () => submitEntry(), isDisabled: !canSave }}
    >
      {isForgotten && (
        <Notice
          kind="warning"
          message={t('entryEditor.forgotten')}
          actions={listForgottenActions(original)}
        />
      )}
      {!areTimesFirst && categoryPicker}
      <EntryTimeFields
        draft={draft}
        context={context}
        resolution={timeResolution}
        hasOverlap={overlap !== null}
        onChange={setDraft}
        onDurationValidityChange={setIsDurationValid}
      />
      {overlap && <OverlapNotice overlap={overlap} onSave={() => submitEntry()} />}
      {areTimesFirst && categoryPicker}
      <ClassField
        initialName={draft.className}
        onChange={(className) => changeFields({ className })}
      />
      <PlacePicker
        place={draft.place}
        onChange={(place) => {
          setIsPlaceChosen(true);
          changeFields({ place });
        }}
      />
      <NoteField text={draft.note} onChange={(note) => changeFields({ note })} />
      {hasEnd && chosenDates && (
        <CopyDaysPicker
          entryDate={draft.date}
          dates={copyDates}
          invalidDate={invalidCopyDate}
          onChange={setChosenDates}
        />
      )}
      {hasEnd && (original || !chosenDates) && (
        <RowGroup>
          {original && (
            <Row
              icon="timer"
              title={t('entryEditor.startAgain')}
              subtitle={t('entryEditor.startAgainHint')}
              trailingIcon={null}
              disabled={!canSave}
              onPress={() => submitEntry({ startsAgain: true })}
            />
          )}
          {!chosenDates && (
            <Row
              icon="calendar"
              title={t('entryEditor.copy.action')}
              trailingIcon="down"
              onPress={() => setChosenDates([])}
            />
          )}
        </RowGroup>
      )}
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
