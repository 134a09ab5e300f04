import { AbsenceTypePicker, PeriodRows } from '../../components/absences/AbsenceFields';
import { NoteField } from '../../components/entries/NoteField';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { toDateRange } from '../../domain/absences/absence';
import { type Absence, MAX_NOTE_LENGTH } from '../../domain/records/records';
import { findRangeError } from '../../domain/reports/reportRange';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useAppStore } from '../../hooks/useStoreState';
import { formatAbsenceDates, formatAbsenceType } from '../../locales/absenceLabels';
import { useLocale } from '../../locales/LocaleProvider';
import { saveAbsences } from '../../store/actions/absenceActions';
import { AbsenceEffectCard } from './AbsenceEffectCard';
import { type EditScope, useAbsenceDraft } from './useAbsenceDraft';

interface AbsenceFormProps {
  initialAbsence: Absence;
  isNew: boolean;
  /** The date within a period of several dates that opened the editor. */
  pressedDate: CalendarDate | undefined;
}

export function AbsenceForm({ initialAbsence, isNew, pressedDate }: AbsenceFormProps) {
  const store = useAppStore();
  const locale = useLocale();
  const { t } = locale;
  const editor = useAbsenceDraft(initialAbsence, pressedDate);
  const { scope, draft, absence, changeDraft } = editor;
  const sheet = useEditorSheet(editor.drafts);
  const submit = isNew ? sheet.submit : sheet.submitChanges;
  const hasValidDates = findRangeError(toDateRange(draft)) === null;
  const periodSummary = [
    formatAbsenceType(initialAbsence, locale),
    formatAbsenceDates(initialAbsence, locale),
  ].join(', ');

  function deleteAbsence(): void {
    void sheet.submitDeletion(
      {
        title: t(`absences.deletion.${scope}.title`),
        message: t(`absences.deletion.${scope}.message`),
      },
      () => saveAbsences(store, editor.listDeletionRecords()),
    );
  }

  return (
    <Sheet
      title={t(isNew ? 'absences.add' : 'absences.edit')}
      action={{
        label: t('common.save'),
        isDisabled: !hasValidDates || absence.note.length > MAX_NOTE_LENGTH,
        onPress: () => void submit(() => saveAbsences(store, editor.listSavedRecords())),
      }}
    >
      {pressedDate && (
        <Section footer={t(`absences.scope.${scope}Hint`, { period: periodSummary })}>
          <SegmentedControl<EditScope>
            accessibilityLabel={t('absences.scope.title')}
            options={[
              { value: 'day', label: t('absences.scope.day') },
              { value: 'period', label: t('absences.scope.period') },
            ]}
            value={scope}
            onChange={editor.setScope}
          />
        </Section>
      )}
      <Section title={t('absences.type')}>
        <AbsenceTypePicker type={draft.type} onChange={(type) => changeDraft({ type })} />
      </Section>
      <RowGroup>
        <PeriodRows key={scope} period={draft} isSaved={!isNew} onChange={changeDraft} />
        <SwitchRow
          title={t('absences.halfDay')}
          subtitle={draft.startDate < draft.endDate ? t('absences.halfDayHint') : undefined}
          value={draft.halfDay}
          onChange={(halfDay) => changeDraft({ halfDay })}
        />
      </RowGroup>
      {hasValidDates && (
        <AbsenceEffectCard
          absence={absence}
          savedRecords={editor.listSavedRecords()}
          onUseHalfDay={() => changeDraft({ halfDay: true })}
        />
      )}
      <NoteField text={draft.note} onChange={(note) => changeDraft({ note })} />
      {!isNew && (
        <Button
          variant="destructive"
          icon="trash"
          label={t(`absences.deletion.${scope}.action`)}
          onPress={deleteAbsence}
        />
      )}
    </Sheet>
  );
}
