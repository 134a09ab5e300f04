import { useState } from 'react';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { FieldError } from '../../components/ui/FieldError';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectCategories } from '../../store/selectors';

interface CountedCategoriesProps {
  /** `null` counts all categories. */
  categoryIds: readonly string[] | null;
  isInvalid: boolean;
  onChange: (categoryIds: readonly string[] | null) => void;
}

/** Offers archived categories too, because their entries still count, and deleted ones if chosen. */
export function CountedCategories({ categoryIds, isInvalid, onChange }: CountedCategoriesProps) {
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  const existingIds = useStoreState((state) => selectCategories(state).map(({ id }) => id));
  const [initialIds] = useState(categoryIds ?? []);
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('annualAccount.editor.limitCategories')}
          subtitle={t('annualAccount.editor.limitCategoriesHint')}
          value={categoryIds !== null}
          onChange={(isLimited) => onChange(isLimited ? existingIds : null)}
        />
      </RowGroup>
      {categoryIds && (
        <ChipGroup role="group" aria-label={t('annualAccount.editor.countedCategories')}>
          {[...new Set([...existingIds, ...initialIds])].map((id) => {
            const { name, color, icon } = getCategory(id);
            const isSelected = categoryIds.includes(id);
            return (
              <ChoiceChip
                key={id}
                role="checkbox"
                label={name}
                color={color}
                icon={isSelected ? 'check' : icon}
                isSelected={isSelected}
                onPress={() =>
                  onChange(
                    isSelected ? categoryIds.filter((other) => other !== id) : [...categoryIds, id],
                  )
                }
              />
            );
          })}
        </ChipGroup>
      )}
      {isInvalid && <FieldError message={t('annualAccount.editor.noCategories')} />}
    </>
  );
}
