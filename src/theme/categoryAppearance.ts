import type { Category } from '../domain/records/records';
import { type CategoryIconName, getCategoryIconName } from './icons';
import { type ColorScheme, getCategoryColor, HUES } from './palette';

export interface CategoryAppearance {
  name: string;
  color: string;
  icon: CategoryIconName;
}

/** Returns the palette for new categories, unused colors first, so that charts stay distinct. */
export function listCategoryColours(categories: readonly Category[]): string[] {
  const usedColours = new Set(categories.map(({ colour }) => colour));
  return Object.values(HUES)
    .map(({ light }): string => light)
    .sort((left, right) => Number(usedColours.has(left)) - Number(usedColours.has(right)));
}

/** The lookup covers archived, deleted and unknown categories, so that every entry stays visible. */
export function createCategoryLookup(
  categories: readonly Category[],
  scheme: ColorScheme,
  unknownName: string,
): (categoryId: string) => CategoryAppearance {
  const appearancesById = new Map(
    categories.map(({ id, name, colour, icon }) => [
      id,
      { name, color: getCategoryColor(colour, scheme), icon: getCategoryIconName(icon) },
    ]),
  );
  const unknown: CategoryAppearance = { name: unknownName, color: HUES.slate[scheme], icon: 'tag' };
  return (categoryId) => appearancesById.get(categoryId) ?? unknown;
}
