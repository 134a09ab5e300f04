import type { Category } from '../src/domain/records/records';
import { CATEGORY_ICONS } from '../src/theme/icons';
import { HUES } from '../src/theme/palette';
import { CATEGORIES } from './records';

export const LONGEST_CATEGORY_NAME = 'Fachkonferenz Naturwissenschaften Sek II';

/** Returns categories that follow the six defaults: one with a 40-character name, then courses. */
export function createExtraCategories(count: number): Category[] {
  const hues = Object.values(HUES);
  const icons = Object.keys(CATEGORY_ICONS);
  return Array.from({ length: count }, (_, index) => {
    const sortIndex = CATEGORIES.length + index;
    return {
      ...CATEGORIES[0],
      id: `category-${sortIndex}`,
      name: index === 0 ? LONGEST_CATEGORY_NAME : `Course ${index}`,
      colour: hues[sortIndex % hues.length].light,
      icon: icons[sortIndex % icons.length],
      sortIndex,
      quickStart: false,
      updatedAt: 1,
    };
  });
}
