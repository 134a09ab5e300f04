import { getWeeklyTargetMinutes } from '../../domain/schedules/workSchedule';
import {
  parseWorkTermsDraft,
  type WorkTermsDraft,
  type WorkTermsField,
} from '../../domain/schedules/workTermsDraft';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { WeekdayPicker } from '../dates/WeekdayPicker';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { NumberRow } from '../ui/NumberRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { WorkModelPicker } from './WorkModelPicker';

const TARGET_FIELDS = [
  { field: 'weeklyHoursText', titleKey: 'weeklyHours', kind: 'hours' },
] as const;
const LOAD_FIELDS = [
  { field: 'lessonsText', titleKey: 'lessons', kind: 'decimal' },
  { field: 'fullLoadText', titleKey: 'fullLoad', kind: 'decimal' },
  { field: 'fullTimeHoursText', titleKey: 'fullTimeHours', kind: 'hours' },
] as const;

interface WorkTermsFormProps {
  draft: WorkTermsDraft;
  onChange: (draft: WorkTermsDraft) => void;
}

/** The three models, the chosen one's inputs, and the resulting weekly plan. */
export function WorkTermsForm({ draft, onChange }: WorkTermsFormProps) {
  const { t, formatSpokenDuration } = useLocale();
  const { terms, errors } = parseWorkTermsDraft(draft);
  const fields = draft.model === 'teachingLoad' ? LOAD_FIELDS : TARGET_FIELDS;

  function getErrorMessage(field: WorkTermsField): string | undefined {
    const error = errors[field];
    return error && t(`workTerms.errors.${error}`);
  }

  function describePlan(format: (minutes: number) => string): string {
    if (!terms) return t('workTerms.planIncomplete');
    return t('workTerms.plan', { duration: format(getWeeklyTargetMinutes(terms)) });
  }

  function toggleWorkday(weekday: number): void {
    const otherDays = draft.workdays.filter((workday) => workday !== weekday);
    const workdays = draft.workdays.includes(weekday) ? otherDays : [...otherDays, weekday].sort();
    onChange({ ...draft, workdays });
  }

  return (
    <>
      <WorkModelPicker model={draft.model} onChange={(model) => onChange({ ...draft, model })} />
      <RowGroup>
        {fields.map(({ field, titleKey, kind }) => (
          <NumberRow
            key={field}
            kind={kind}
            title={t(`workTerms.${titleKey}`)}
            text={draft[field]}
            error={getErrorMessage(field)}
            onChangeText={(text) => onChange({ ...draft, [field]: text })}
          />
        ))}
      </RowGroup>
      {draft.model !== 'simple' && (
        <Section title={t('workTerms.workdays')}>
          <WeekdayPicker
            role="checkbox"
            accessibilityLabel={t('workTerms.workdays')}
            selectedWeekdays={draft.workdays}
            onPress={toggleWorkday}
          />
          {errors.workdays && <FieldError message={t('workTerms.errors.noWorkdays')} />}
        </Section>
      )}
      <AppText
        aria-live="polite"
        aria-label={describePlan(formatSpokenDuration)}
        variant={terms ? 'headline' : 'callout'}
        tone={terms ? 'text' : 'secondaryText'}
        isCentered
      >
        {describePlan(formatDuration)}
      </AppText>
    </>
  );
}
