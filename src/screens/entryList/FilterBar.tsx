import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { Button } from '../../components/ui/Button';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { Section } from '../../components/ui/Section';
import { PLACES } from '../../domain/records/records';
import {
  type ListFilters,
  listFilterValues,
  type SearchItem,
} from '../../domain/search/entrySearch';
import type { DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import type { IconName } from '../../theme/icons';
import { spacing } from '../../theme/tokens';

interface FilterOption {
  label: string;
  change: ListFilters;
  icon?: IconName;
  color?: string;
}

interface FilterBarProps {
  index: readonly SearchItem[];
  /** The period that the filter offers besides all time. */
  reportRange: DateRange;
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
}

const FILTER_KEYS = ['range', 'categoryId', 'className', 'place'] as const;

/** A button for each filter. It shows the filter's value, and expands to its options. */
export function FilterBar({ index, reportRange, filters, onChange }: FilterBarProps) {
  const { t, formatDateRange } = useLocale();
  const getCategory = useCategoryLookup();
  const [openKey, setOpenKey] = useState<keyof ListFilters | null>(null);
  const { categoryIds, classNames } = useMemo(() => listFilterValues(index), [index]);
  // A selected value stays available after its last entry was edited.
  const addSelected = (values: string[], selected: string | undefined) =>
    selected === undefined || values.includes(selected) ? values : [selected, ...values];

  const options: Record<keyof ListFilters, FilterOption[]> = {
    range: [{ label: formatDateRange(reportRange), change: { range: reportRange } }],
    categoryId: addSelected(categoryIds, filters.categoryId).map((categoryId) => {
      const { name, icon, color } = getCategory(categoryId);
      return { label: name, icon, color, change: { categoryId } };
    }),
    className: addSelected(classNames, filters.className).map((className) => ({
      label: className,
      change: { className },
    })),
    place: PLACES.map((place) => ({ label: t(`common.places.${place}`), change: { place } })),
  };
  const isSelected = (key: keyof ListFilters, { change }: FilterOption) =>
    JSON.stringify(change[key]) === JSON.stringify(filters[key]);

  return (
    <>
      <ChipGroup style={styles.buttons}>
        {FILTER_KEYS.filter((key) => options[key].length > 0).map((key) => {
          const name = t(`entryList.filters.${key}`);
          const selected = options[key].find((option) => isSelected(key, option));
          return (
            <Button
              key={key}
              isSmall
              variant={selected ? 'primary' : 'secondary'}
              label={selected?.label ?? name}
              accessibilityLabel={`${name}, ${selected?.label ?? t('entryList.filters.any')}`}
              style={styles.button}
              onPress={() => setOpenKey(key === openKey ? null : key)}
            />
          );
        })}
      </ChipGroup>
      {openKey && (
        <Section title={t(`entryList.filters.${openKey}`)}>
          <ChipGroup role="radiogroup" aria-label={t(`entryList.filters.${openKey}`)}>
            {[
              { label: t('entryList.filters.any'), change: { [openKey]: undefined } },
              ...options[openKey],
            ].map((option: FilterOption, optionIndex) => (
              <ChoiceChip
                key={optionIndex}
                label={option.label}
                icon={option.icon}
                color={option.color}
                isSelected={isSelected(openKey, option)}
                onPress={() => {
                  setOpenKey(null);
                  onChange({ ...filters, ...option.change });
                }}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { columnGap: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
