import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { toCategoryNameKey } from '../../domain/categories/categoryName';
import type { NameGroup } from '../../domain/imports/importPlan';
import { formatDuration } from '../../domain/time/duration';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectCategories } from '../../store/selectors';
import { useTheme } from '../../theme/ThemeProvider';
import { type Choice, ChoiceRow } from './ChoiceRow';

interface NameGroupRowProps {
  group: NameGroup;
  onSelect: (categoryId: string | null) => void;
}

/** Maps one of the file's names to a category, or to a new one. */
export function NameGroupRow({ group, onSelect }: NameGroupRowProps) {
  const { t, formatSpokenDuration } = useLocale();
  const newColor = useTheme().getHueColor('amber');
  const getCategory = useCategoryLookup();
  const categories = useStoreState(selectCategories);
  const namesake = categories.find(({ name }) => toCategoryNameKey(name) === group.key);

  const choices = categories
    .filter((item) => !item.archived || item === namesake || item.id === group.categoryId)
    .map(({ id }): Choice<string | null> => {
      const { name, icon, color } = getCategory(id);
      return { value: id, label: name, icon, color };
    });
  if (group.key !== '' && !namesake) {
    choices.push({ value: null, label: t('imports.categories.new'), icon: 'add', color: newColor });
  }

  const category = group.categoryId === null ? null : getCategory(group.categoryId);
  const sourceName =
    group.key === ''
      ? t('imports.categories.unnamed')
      : t('imports.categories.source', { name: group.name });
  const source = category ? sourceName : t('imports.categories.new');
  const title = category?.name ?? group.name;
  return (
    <ChoiceRow
      icon={category?.icon ?? 'add'}
      iconColor={category?.color ?? newColor}
      title={title}
      subtitle={`${source} · ${formatDuration(group.minutes)}`}
      accessibilityLabel={[title, source, formatSpokenDuration(group.minutes)].join(', ')}
      choices={choices}
      selected={group.categoryId}
      onSelect={onSelect}
    />
  );
}
