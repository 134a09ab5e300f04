import { normalizeCategoryName, toCategoryNameKey } from '../categories/categoryName';
import { type ClassReference, MAX_CLASS_NAME_LENGTH } from '../records/records';

/** Returns the number of records of each class, in the order of first use. */
export function countClassNames(records: readonly ClassReference[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { className } of records) {
    if (className) counts.set(className, (counts.get(className) ?? 0) + 1);
  }
  return counts;
}

/** Returns the class that `text` denotes, in its known spelling, or `undefined` if it is blank. */
export function parseClassName(text: string, knownNames: readonly string[]): string | undefined {
  const key = toCategoryNameKey(text);
  if (key === '') return undefined;
  return knownNames.find((name) => toCategoryNameKey(name) === key) ?? normalizeCategoryName(text);
}

/** Sorts "9b" before "10a". */
export function sortClassNames(names: readonly string[], languageTag: string): string[] {
  return [...names].sort(new Intl.Collator(languageTag, { numeric: true }).compare);
}

export function isClassNameTooLong(className: string | undefined): boolean {
  return (className?.length ?? 0) > MAX_CLASS_NAME_LENGTH;
}

/** Returns "Marking · 9b German", or the category's name alone. */
export function joinClassName(categoryName: string, { className }: ClassReference): string {
  return className ? `${categoryName} · ${className}` : categoryName;
}
