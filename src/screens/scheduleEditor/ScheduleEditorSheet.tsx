import { useState } from 'react';
import { PlanFooter } from '../../components/balance/PlanFooter';
import { useScheduleChange } from '../../components/balance/useScheduleChange';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { useSchedules } from '../../components/schedules/useSchedules';
import { useWorkTermsForm } from '../../components/schedules/useWorkTermsForm';
import { WorkTermsForm } from '../../components/schedules/WorkTermsForm';
import { Button } from '../../components/ui/Button';
import {
  checkValidFromDate,
  findCurrentSchedule,
  getFirstSchedule,
  omitSchedule,
} from '../../domain/schedules/scheduleHistory';
import { getWeeklyTargetMinutes } from '../../domain/schedules/workSchedule';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteSchedule, saveSchedule } from '../../store/actions/settingsActions';
import { ChangeScopePicker } from './ChangeScopePicker';
import { ValidFromField } from './ValidFromField';

/** Without `scheduleId`, it changes the current schedule: from a date, or as a correction. */
export function ScheduleEditorSheet({ route }: ScreenProps<'ScheduleEditor'>) {
  const { scheduleId } = route.params;
  const isChange = scheduleId === undefined;
  const store = useAppStore();
  const schedules = useSchedules();
  const todayDate = useTodayDate();
  const { t } = useLocale();
  const [original] = useState(
    () =>
      schedules.find(({ id }) => id === scheduleId) ?? findCurrentSchedule(schedules, todayDate),
  );
  const [newId] = useState(store.createId);
  const [isCorrection, setIsCorrection] = useState(false);
  const [pickedDate, setPickedDate] = useState(
    isChange && todayDate > original.validFromDate ? todayDate : original.validFromDate,
  );

  const target = isCorrection
    ? original
    : { ...original, id: isChange ? newId : original.id, validFromDate: pickedDate };
  const dateCheck = checkValidFromDate(schedules, target);
  const isLaterSchedule = schedules.some(
    ({ id, validFromDate }) => id !== target.id && validFromDate < target.validFromDate,
  );
  const form = useWorkTermsForm({
    schedule: original,
    validFromDate: dateCheck.error ? original.validFromDate : target.validFromDate,
    allowsZero: isLaterSchedule || getWeeklyTargetMinutes(original) === 0,
  });
  const sheet = useEditorSheet({ draft: form.draft, pickedDate });
  const { describeEffect } = useScheduleChange();
  const { terms } = form;
  const schedule = terms && !dateCheck.error ? { ...target, ...terms } : null;

  function submitSchedule(): void {
    const submit = target.id === original.id ? sheet.submitChanges : sheet.submit;
    if (schedule) void submit(() => saveSchedule(store, schedule));
  }

  function submitDeletion(): void {
    const isFirst = getFirstSchedule(schedules).id === original.id;
    const message = [
      t(`settings.scheduleEditor.${isFirst ? 'deleteFirstMessage' : 'deleteMessage'}`),
      describeEffect(omitSchedule(schedules, original)),
    ].join(' ');
    void sheet.submitDeletion({ title: t('settings.scheduleEditor.deleteTitle'), message }, () =>
      deleteSchedule(store, original),
    );
  }

  return (
    <Sheet
      title={t(isChange ? 'settings.schedules.change' : 'settings.scheduleEditor.editTitle')}
      action={{ label: t('common.save'), onPress: submitSchedule, isDisabled: !schedule }}
      footer={<PlanFooter schedule={schedule} terms={terms} />}
    >
      {isChange && (
        <ChangeScopePicker
          currentFromDate={original.validFromDate}
          isCorrection={isCorrection}
          onChange={setIsCorrection}
        />
      )}
      {!isCorrection && (
        <ValidFromField date={pickedDate} check={dateCheck} onChange={setPickedDate} />
      )}
      <WorkTermsForm form={form} hint={isLaterSchedule ? t('workTerms.zeroHint') : undefined} />
      {!isChange && schedules.length > 1 && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('settings.scheduleEditor.delete')}
          onPress={submitDeletion}
        />
      )}
    </Sheet>
  );
}
