import type { WorkTermsTextField } from '../../domain/schedules/workTermsDraft';
import { useLocale } from '../../locales/LocaleProvider';
import { NumberRow } from '../ui/NumberRow';
import type { WorkTermsFormState } from './useWorkTermsForm';

const FIELDS = {
  weeklyHoursText: { titleKey: 'weeklyHours', kind: 'hours' },
  annualHoursText: { titleKey: 'annualHours', kind: 'hours' },
  lessonsText: { titleKey: 'lessons', kind: 'decimal' },
  fullLoadText: { titleKey: 'fullLoad', kind: 'decimal' },
  fullTimeHoursText: { titleKey: 'fullTimeHours', kind: 'hours' },
  fullTimeAnnualHoursText: { titleKey: 'fullTimeAnnualHours', kind: 'hours' },
  publicHolidaysText: { titleKey: 'publicHolidays', kind: 'decimal' },
  leaveDaysText: { titleKey: 'leaveDays', kind: 'decimal' },
  schoolDaysText: { titleKey: 'schoolDays', kind: 'decimal' },
} as const satisfies Record<WorkTermsTextField, unknown>;

interface WorkTermsRowProps {
  form: WorkTermsFormState;
  field: WorkTermsTextField;
  hint?: string;
}

export function WorkTermsRow({ form, field, hint }: WorkTermsRowProps) {
  const { t } = useLocale();
  const { titleKey, kind } = FIELDS[field];
  const error = form.errors[field];
  return (
    <NumberRow
      kind={kind}
      title={t(`workTerms.${titleKey}`)}
      subtitle={hint}
      text={form.draft[field]}
      error={error && t(`workTerms.errors.${error}`, { limit: form.draft.weekdayCount })}
      onChangeText={(text) => form.changeDraft({ [field]: text })}
    />
  );
}
