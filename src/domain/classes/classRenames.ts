import { compareIds } from '../records/merge';
import type { ClassReference, ClassRename } from '../records/records';

// A rename is a record of its own and rewrites no entry, so it cannot undo another device's edits.

/** Returns the renames in the order in which they apply. Of two concurrent ones, the newer is first. */
export function sortClassRenames(renames: readonly ClassRename[]): ClassRename[] {
  return [...renames].sort(
    (left, right) =>
      left.version - right.version || right.updatedAt - left.updatedAt || compareIds(left, right),
  );
}

/** Returns `record` itself if none of `sortedRenames` applies to it. */
export function applyClassRenames<Item extends ClassReference>(
  record: Item,
  sortedRenames: readonly ClassRename[],
): Item {
  let { className } = record;
  if (!className) return record;
  for (const { fromName, toName, version } of sortedRenames) {
    if (fromName === className && version > (record.classVersion ?? 0)) className = toName;
  }
  return className === record.className ? record : { ...record, className };
}

/**
 * Returns `record` as it is stored. `classVersion` exempts it from the known renames, so that the
 * name "9b" can be used again after last year's 9b became 10b.
 */
export function stampClassVersion<Item extends ClassReference>(
  record: Item,
  sortedRenames: readonly ClassRename[],
): Item {
  const classVersion = sortedRenames.findLast(
    ({ fromName }) => fromName === record.className,
  )?.version;
  return classVersion === record.classVersion ? record : { ...record, classVersion };
}
