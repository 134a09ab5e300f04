import { useState } from 'react';
import { PlanFooter } from '../../components/balance/PlanFooter';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { AnnualHoursFields } from '../../components/schedules/AnnualHoursFields';
import { useSchedules } from '../../components/schedules/useSchedules';
import { useWorkTermsForm } from '../../components/schedules/useWorkTermsForm';
import { Notice } from '../../components/ui/Notice';
import { findCurrentSchedule } from '../../domain/schedules/scheduleHistory';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { saveSchedule } from '../../store/actions/settingsActions';

/** Saves a new schedule with the counts of `year`, from its first day. */
export function DayCountsSheet({ route }: ScreenProps<'DayCounts'>) {
  const { year } = route.params;
  const validFromDate = year.fromDate;
  const store = useAppStore();
  const schedules = useSchedules();
  const { t, formatDate } = useLocale();
  const [original] = useState(() => findCurrentSchedule(schedules, validFromDate));
  const [id] = useState(store.createId);
  const form = useWorkTermsForm({ schedule: original, validFromDate });
  const sheet = useEditorSheet(form.draft);
  const schedule = form.terms && { ...original, ...form.terms, id, validFromDate };

  function submitSchedule(): void {
    if (schedule) void sheet.submit(() => saveSchedule(store, schedule));
  }

  return (
    <Sheet
      title={t('balance.dayCounts.title', { year: formatSchoolYear(year) })}
      action={{ label: t('common.save'), onPress: submitSchedule, isDisabled: !schedule }}
      footer={<PlanFooter schedule={schedule} terms={form.terms} />}
    >
      <Notice
        kind="info"
        message={t('balance.dayCounts.explanation', { date: formatDate(validFromDate, 'medium') })}
      />
      <AnnualHoursFields form={form} hasWeeklyHoursField />
    </Sheet>
  );
}
