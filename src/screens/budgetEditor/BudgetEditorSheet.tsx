import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TextField } from '../../components/ui/TextField';
import { getAnnualMinutes, getYearRange } from '../../domain/budgets/budget';
import {
  type BudgetDraft,
  type BudgetField,
  DIRECTED_TIME_PRESET,
  EMPTY_BUDGET_DRAFT,
  resolveBudgetDraft,
  toBudgetDraft,
} from '../../domain/budgets/budgetDraft';
import { type Budget, BUDGET_KINDS, MAX_BUDGET_NAME_LENGTH } from '../../domain/records/records';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { getBudgetName } from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteBudget, saveBudget } from '../../store/actions/budgetActions';
import { selectSettings } from '../../store/selectors';
import { BudgetAmountFields } from './BudgetAmountFields';
import { BudgetCategoryFields } from './BudgetCategoryFields';

export function BudgetEditorSheet({ route }: ScreenProps<'BudgetEditor'>) {
  const { startYear, budgetId } = route.params;
  const store = useAppStore();
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const existingIds = useStoreState((state) => state.categories.map((category) => category.id));
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  const workSchedules = useStoreState((state) => state.workSchedules);
  const [id] = useState(() => budgetId ?? store.createId());
  const [original] = useState(() => store.findRecord('budgets', id));
  const [draft, setDraft] = useState(() =>
    original
      ? toBudgetDraft(
          { ...original, name: getBudgetName(original, locale) },
          existingIds,
          formatNumber,
        )
      : EMPTY_BUDGET_DRAFT,
  );
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);
  const sheet = useEditorSheet(draft);

  const range = getYearRange(startYear, schoolYearStart);
  const { fields, invalidFields } = resolveBudgetDraft(draft, startYear);
  const hasError = (field: BudgetField) => isSaveAttempted && invalidFields.includes(field);
  const changeDraft = (changes: Partial<BudgetDraft>) => setDraft({ ...draft, ...changes });

  function applyPreset(): void {
    const name = t('budgets.editor.presetName');
    setDraft(toBudgetDraft({ ...DIRECTED_TIME_PRESET, name }, existingIds, formatNumber));
  }

  function saveDraft(): void {
    setIsSaveAttempted(true);
    const submit = original ? sheet.submitChanges : sheet.submit;
    if (fields) void submit(() => saveBudget(store, id, fields));
  }

  function requestDeletion(budget: Budget): void {
    const title = t('budgets.editor.deleteTitle', { name: getBudgetName(budget, locale) });
    const message = t('budgets.editor.deleteMessage');
    void sheet.submitDeletion({ title, message }, () => deleteBudget(store, budget));
  }

  return (
    <Sheet
      title={t(original ? 'budgets.edit' : 'budgets.editor.newTitle')}
      action={{ label: t('common.save'), onPress: saveDraft }}
    >
      <Section
        title={t('budgets.editor.name')}
        footer={t('budgets.editor.schoolYear', { year: formatSchoolYear(range) })}
      >
        <TextField
          accessibilityLabel={t('budgets.editor.name')}
          placeholder={t('budgets.editor.namePlaceholder')}
          value={draft.name}
          onChangeText={(name) => changeDraft({ name })}
          returnKeyType="done"
        />
        {hasError('name') && (
          <FieldError
            message={t('budgets.editor.errors.name', { limit: MAX_BUDGET_NAME_LENGTH })}
          />
        )}
      </Section>
      {!original && (
        <RowGroup>
          <Row
            isEmphasized
            icon="flag"
            title={t('budgets.editor.preset')}
            subtitle={t('budgets.editor.presetSubtitle')}
            trailingIcon="add"
            onPress={applyPreset}
          />
        </RowGroup>
      )}
      <Section
        title={t('budgets.editor.kind')}
        footer={t(`budgets.editor.kindHints.${draft.kind}`)}
      >
        <SegmentedControl
          accessibilityLabel={t('budgets.editor.kind')}
          options={BUDGET_KINDS.map((value) => ({ value, label: t(`budgets.kinds.${value}`) }))}
          value={draft.kind}
          onChange={(kind) => changeDraft({ kind })}
        />
      </Section>
      <BudgetAmountFields
        draft={draft}
        annualMinutes={getAnnualMinutes(workSchedules, range)}
        hasError={hasError(draft.unit)}
        onChange={changeDraft}
      />
      <BudgetCategoryFields
        categoryIds={draft.categoryIds}
        onChange={(categoryIds) => changeDraft({ categoryIds })}
      />
      {original && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('budgets.editor.delete')}
          onPress={() => requestDeletion(original)}
        />
      )}
    </Sheet>
  );
}
