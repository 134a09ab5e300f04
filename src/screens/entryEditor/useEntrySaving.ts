import { useToast } from '../../components/ui/useToast';
import type { TimeEntry } from '../../domain/records/records';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteEntries, saveEntryWithCopies } from '../../store/actions/entryActions';

/** Returns the function that saves an entry with its copies, and offers Undo for the copies. */
export function useEntrySaving(): (
  entry: TimeEntry,
  copies: readonly TimeEntry[],
) => Promise<boolean> {
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();
  return (entry, copies) => {
    const { addedCopies, isStored } = saveEntryWithCopies(store, entry, copies);
    if (addedCopies.length > 0) {
      showToast({
        message: t('entryEditor.copy.done', { count: addedCopies.length }),
        action: { label: t('common.undo'), onPress: () => deleteEntries(store, addedCopies) },
      });
    } else if (copies.length > 0) {
      showToast({ message: t('entryEditor.copy.alreadyThere') });
    }
    return isStored;
  };
}
