import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { Overlap } from '../../domain/entries/overlap';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';

export function OverlapNotice({ overlap, onSave }: { overlap: Overlap; onSave: () => void }) {
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  useAnnouncement(t('entryEditor.overlapHint'));
  const names = new Set(overlap.entries.map(({ categoryId }) => getCategory(categoryId).name));
  return (
    <Notice
      kind="warning"
      message={t('entryEditor.overlap', {
        names: [...names].join(', '),
        duration: formatDuration(overlap.sharedMinutes),
      })}
      actions={[{ label: t('entryEditor.saveAnyway'), onPress: onSave }]}
    />
  );
}
