import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { toAbsence } from '../../domain/absences/absence';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { AbsenceForm } from './AbsenceForm';

export function AbsenceEditorSheet({ route }: ScreenProps<'AbsenceEditor'>) {
  const store = useAppStore();
  const { t } = useLocale();
  const todayDate = useTodayDate();
  const { absenceId, date = todayDate } = route.params;
  const type = route.params.type ?? (date > todayDate ? 'leave' : 'sick');
  const [initialAbsence] = useState(() =>
    absenceId
      ? store.findRecord('absences', absenceId)
      : toAbsence(
          { type, startDate: date, endDate: date, halfDay: false, note: '' },
          store.createId(),
        ),
  );

  if (!initialAbsence || initialAbsence.deleted) {
    return (
      <Sheet title={t('absences.edit')}>
        <EmptyState icon="trash" message={t('absences.missing')} />
      </Sheet>
    );
  }
  const isSingleDate = initialAbsence.startDate === initialAbsence.endDate;
  return (
    <AbsenceForm
      initialAbsence={initialAbsence}
      isNew={!absenceId}
      pressedDate={isSingleDate ? undefined : route.params.date}
    />
  );
}
