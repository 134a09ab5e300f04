import { useState } from 'react';
import { AbsenceTypePicker, PeriodRows } from '../../components/absences/AbsenceFields';
import { NoteField } from '../../components/entries/NoteField';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { type AbsenceDraft, toAbsence, toDateRange } from '../../domain/absences/absence';
import { type Absence, MAX_NOTE_LENGTH } from '../../domain/records/records';
import { findRangeError } from '../../domain/reports/reportRange';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteAbsences, saveAbsences } from '../../store/actions/absenceActions';
import { AbsenceEffectCard } from './AbsenceEffectCard';

export function AbsenceForm({
  initialAbsence,
  isNew,
}: {
  initialAbsence: Absence;
  isNew: boolean;
}) {
  const store = useAppStore();
  const { t } = useLocale();
  const [draft, setDraft] = useState<AbsenceDraft>(initialAbsence);
  const sheet = useEditorSheet(draft);
  const absence = toAbsence(draft, initialAbsence.id);
  const hasValidDates = findRangeError(toDateRange(draft)) === null;

  function changeDraft(changes: Partial<AbsenceDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function deleteAbsence(): void {
    void sheet.submitDeletion(
      { title: t('absences.deleteTitle'), message: t('absences.deleteMessage') },
      () => deleteAbsences(store, [initialAbsence]),
    );
  }

  return (
    <Sheet
      title={t(isNew ? 'absences.add' : 'absences.edit')}
      action={{
        label: t('common.save'),
        isDisabled: !hasValidDates || absence.note.length > MAX_NOTE_LENGTH,
        onPress: () => void sheet.submit(() => saveAbsences(store, [absence])),
      }}
    >
      <Section title={t('absences.type')}>
        <AbsenceTypePicker type={draft.type} onChange={(type) => changeDraft({ type })} />
      </Section>
      <RowGroup>
        <PeriodRows period={draft} onChange={changeDraft} />
        <SwitchRow
          title={t('absences.halfDay')}
          subtitle={draft.startDate < draft.endDate ? t('absences.halfDayHint') : undefined}
          value={draft.halfDay}
          onChange={(halfDay) => changeDraft({ halfDay })}
        />
      </RowGroup>
      {hasValidDates && (
        <AbsenceEffectCard absence={absence} onUseHalfDay={() => changeDraft({ halfDay: true })} />
      )}
      <NoteField text={draft.note} onChange={(note) => changeDraft({ note })} />
      {!isNew && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('absences.delete')}
          onPress={deleteAbsence}
        />
      )}
    </Sheet>
  );
}
