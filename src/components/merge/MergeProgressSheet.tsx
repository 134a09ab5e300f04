import { useLocale } from '../../locales/LocaleProvider';
import { Sheet } from '../layout/Sheet';
import { ProgressNotice } from '../ui/ProgressNotice';

/** Displayed until a preview's first plan is complete. `progress` runs from 0 to 1. */
export function MergeProgressSheet({ title, progress }: { title: string; progress: number }) {
  const { t } = useLocale();
  return (
    <Sheet title={title}>
      <ProgressNotice
        message={t('merge.comparing')}
        value={Math.round(progress * 100)}
        maximum={100}
      />
    </Sheet>
  );
}
