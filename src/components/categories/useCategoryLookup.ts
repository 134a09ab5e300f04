import { useMemo } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { type CategoryAppearance, createCategoryLookup } from '../../theme/categoryAppearance';
import { useTheme } from '../../theme/ThemeProvider';
import { useAppState } from '../../hooks/useAppState';

export function useCategoryLookup(): (categoryId: string) => CategoryAppearance {
  const categories = useAppState((state) => state.categories);
  const { scheme } = useTheme();
  const unknownName = useLocale().t('common.unknownCategory');
  return useMemo(
    () => createCategoryLookup(categories, scheme, unknownName),
    [categories, scheme, unknownName],
  );
}
