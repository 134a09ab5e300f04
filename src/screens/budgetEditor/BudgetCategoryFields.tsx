import { useState } from 'react';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { FieldError } from '../../components/ui/FieldError';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { Budget } from '../../domain/records/records';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';

interface BudgetCategoryFieldsProps extends Pick<Budget, 'categoryIds'> {
  onChange: (categoryIds: Budget['categoryIds']) => void;
}

/** Offers archived categories too, since their entries count. */
export function BudgetCategoryFields({ categoryIds, onChange }: BudgetCategoryFieldsProps) {
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  const categories = useStoreState((state) => state.categories);
  const [hiddenIds, setHiddenIds] = useState<readonly string[]>([]);

  function setCountsAll(countsAll: boolean): void {
    if (categoryIds) setHiddenIds(categoryIds);
    onChange(countsAll ? null : hiddenIds);
  }

  return (
    <Section title={t('budgets.editor.categories')}>
      <RowGroup>
        <SwitchRow
          title={t('budgets.editor.allCategories')}
          subtitle={t('budgets.editor.allCategoriesHint')}
          value={categoryIds === null}
          onChange={setCountsAll}
        />
      </RowGroup>
      {categoryIds && (
        <ChipGroup role="group" aria-label={t('budgets.editor.categories')}>
          {categories.map(({ id }) => {
            const { name, color, icon } = getCategory(id);
            const isSelected = categoryIds.includes(id);
            const otherIds = categoryIds.filter((otherId) => otherId !== id);
            return (
              <ChoiceChip
                key={id}
                role="checkbox"
                label={name}
                color={color}
                icon={isSelected ? 'check' : icon}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
              />
            );
          })}
        </ChipGroup>
      )}
      {categoryIds?.length === 0 && <FieldError message={t('budgets.editor.errors.categories')} />}
    </Section>
  );
}
