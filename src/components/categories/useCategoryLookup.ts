import { useMemo } from 'react';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { type CategoryAppearance, createCategoryLookup } from '../../theme/categoryAppearance';
import { useTheme } from '../../theme/ThemeProvider';

export function useCategoryLookup(): (categoryId: string) => CategoryAppearance {
  const categories = useStoreState((state) => state.categories);
  const { scheme } = useTheme();
  const unknownName = useLocale().t('common.unknownCategory');
  return useMemo(
    () => createCategoryLookup(categories, scheme, unknownName),
    [categories, scheme, unknownName],
  );
}
