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

export function setTimerClass(store: AppStore, className: string | undefined): Promise<boolean> {
  const { running } = store.getState().entries;
  return store.saveRecords({ entries: running ? [{ ...running, className }] : [] });
}
