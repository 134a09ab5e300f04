import type { Category, Place } from './records';

// Defaults have fixed ids and `updatedAt: 0`, so a new device neither duplicates nor overwrites
// the user's versions of them.

export const DEFAULT_CATEGORY_IDS = {
  school: 'af7e4be1-0000-4000-8000-000000000001',
  lessonPreparation: 'af7e4be1-0000-4000-8000-000000000002',
  marking: 'af7e4be1-0000-4000-8000-000000000003',
  tests: 'af7e4be1-0000-4000-8000-000000000004',
  parentMeetings: 'af7e4be1-0000-4000-8000-000000000005',
  outsideLessons: 'af7e4be1-0000-4000-8000-000000000006',
} as const;

export type DefaultCategoryKey = keyof typeof DEFAULT_CATEGORY_IDS;

const DEFAULT_CATEGORIES: {
  key: DefaultCategoryKey;
  colour: string;
  icon: string;
  place: Place;
}[] = [
  { key: 'school', colour: '#2563EB', icon: 'school', place: 'school' },
  { key: 'lessonPreparation', colour: '#0E7C86', icon: 'book', place: 'home' },
  { key: 'marking', colour: '#7C3AED', icon: 'edit', place: 'home' },
  { key: 'tests', colour: '#B45309', icon: 'clipboard', place: 'home' },
  { key: 'parentMeetings', colour: '#C2266D', icon: 'people', place: 'school' },
  { key: 'outsideLessons', colour: '#15803D', icon: 'briefcase', place: 'school' },
];

export function createDefaultCategories(getName: (key: DefaultCategoryKey) => string): Category[] {
  return DEFAULT_CATEGORIES.map(({ key, colour, icon }, sortIndex) => ({
    id: DEFAULT_CATEGORY_IDS[key],
    name: getName(key),
    colour,
    icon,
    sortIndex,
    quickStart: true,
    archived: false,
    createdAt: 0,
    updatedAt: 0,
    deleted: false,
  }));
}

/** Returns the place of a category's first entry. */
export function getDefaultPlace(categoryId: string): Place {
  const category = DEFAULT_CATEGORIES.find(({ key }) => DEFAULT_CATEGORY_IDS[key] === categoryId);
  return category?.place ?? 'school';
}
