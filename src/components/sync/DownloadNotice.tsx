import { useLocale } from '../../locales/LocaleProvider';
import { ProgressNotice } from '../ui/ProgressNotice';
import { useSyncStatus } from './useSync';

/** Warns that the totals are incomplete during a first sync. */
export function DownloadNotice() {
  const { t } = useLocale();
  const { progress } = useSyncStatus();
  return (
    <ProgressNotice
      message={t('sync.stillArriving')}
      value={progress?.doneCount ?? 0}
      maximum={progress?.totalCount ?? 1}
    />
  );
}
