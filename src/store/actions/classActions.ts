import { stampClassVersion } from '../../domain/classes/classRenames';
import { type ClassRename, markDeleted } from '../../domain/records/records';
import type { AppStore } from '../appStore';

/** Renames the class, which merges it if `toName` is in use. `id` is that of the new record. */
export function renameClass(
  store: AppStore,
  rename: Pick<ClassRename, 'id' | 'fromName' | 'toName'>,
): Promise<boolean> {
  const versions = store.getState().stored.classRenames.map(({ version }) => version);
  const version = Math.max(0, ...versions) + 1;
  return store.saveRecords({
    classRenames: [{ ...rename, version, updatedAt: 0, deleted: false }],
  });
}

export function undoClassRename(store: AppStore, id: string): Promise<boolean> {
  const renames = store.getState().classRenames.filter((rename) => rename.id === id);
  return store.saveRecords({ classRenames: renames.map(markDeleted) });
}

/**
 * Sets the class of the running timer. `updatedAt` is incremented by 1 only, so that a stop, an
 * edit or a deletion on another device wins, whenever it was made.
 */
export async function setTimerClass(
  store: AppStore,
  className: string | undefined,
): Promise<boolean> {
  const { entries, classRenames } = store.getState();
  const timer = entries.running && store.findStoredRecord('entries', entries.running.id);
  if (!timer) return false;
  const entry = stampClassVersion(
    { ...timer, className, updatedAt: timer.updatedAt + 1 },
    classRenames,
  );
  return store.mergeRecords({ entries: [entry] });
}
