import { getHoursFields } from '../../domain/schedules/workTermsDraft';
import { useLocale } from '../../locales/LocaleProvider';
import { WeekdayPicker } from '../dates/WeekdayPicker';
import { FieldError } from '../ui/FieldError';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { AnnualHoursFields } from './AnnualHoursFields';
import type { WorkTermsFormState } from './useWorkTermsForm';
import { WorkModelPicker } from './WorkModelPicker';
import { WorkTermsRow } from './WorkTermsRow';

/** The three models, and the chosen one's inputs. */
export function WorkTermsForm({ form, hint }: { form: WorkTermsFormState; hint?: string }) {
  const { t } = useLocale();
  const { draft, errors, changeDraft } = form;
  const isLoad = draft.model === 'teachingLoad';

  function toggleWorkday(weekday: number): void {
    const otherDays = draft.workdays.filter((workday) => workday !== weekday);
    const workdays = draft.workdays.includes(weekday) ? otherDays : [...otherDays, weekday].sort();
    changeDraft({ workdays });
  }

  // The switch precedes the rows that it replaces, so it does not move when it is toggled.
  return (
    <>
      <Section footer={hint}>
        <WorkModelPicker model={draft.model} onChange={(model) => changeDraft({ model })} />
      </Section>
      <RowGroup>
        {isLoad && (
          <WorkTermsRow form={form} field="lessonsText" hint={t('workTerms.lessonsHint')} />
        )}
        {isLoad && <WorkTermsRow form={form} field="fullLoadText" />}
        <SwitchRow
          title={t('workTerms.hasAnnualHours')}
          value={draft.hasAnnualHours}
          onChange={(hasAnnualHours) => changeDraft({ hasAnnualHours })}
        />
        {!draft.hasAnnualHours && (
          <WorkTermsRow form={form} field={getHoursFields(draft).weeklyField} />
        )}
      </RowGroup>
      {draft.hasAnnualHours && <AnnualHoursFields form={form} hasWeeklyHoursField />}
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
    </>
  );
}
