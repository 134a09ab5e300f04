import { useEffect } from 'react';
import type { AppStore } from '../src/store/appStore';

let unsavedDraftCount = 0;

/** Counts the caller's draft as unsaved work while `isUnsaved` is true. */
export function useUnsavedDraft(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return;
    unsavedDraftCount += 1;
    return () => void (unsavedDraftCount -= 1);
  }, [isUnsaved]);
}

/** Whether unloading the page would lose a change that is not stored yet, or the text in an editor. */
export function hasUnsavedWork(store: AppStore): boolean {
  return store.hasPendingWrites() || unsavedDraftCount > 0;
}

export function useUnloadWarning(store: AppStore): void {
  useEffect(() => {
    function handleBeforeUnload(event: BeforeUnloadEvent): void {
      if (hasUnsavedWork(store)) event.preventDefault();
    }
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, [store]);
}
