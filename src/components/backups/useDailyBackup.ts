import { useEffect } from 'react';
import { useTodayDate } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { writeDailyBackup } from '../../store/actions/storageActions';
import { getCurrentMoment } from '../../store/clock';
import { selectIsOnboarded } from '../../store/selectors';
import { useIsDownloadingAccount } from '../sync/useSync';

/** Keeps the backup out of the launch, and is short enough for a visit that only starts a timer. */
const START_DELAY_MS = 2000;

/** Writes the automatic backup on each day on which the app is open. */
export function useDailyBackup(): void {
  const store = useAppStore();
  const { backupDirectory, logger } = useServices();
  const isOnboarded = useStoreState(selectIsOnboarded);
  const todayDate = useTodayDate();
  const isDownloading = useIsDownloadingAccount();
  useEffect(() => {
    // The day's one backup would hold only a part of the account.
    if (isDownloading) return;
    const timeoutId = setTimeout(() => {
      writeDailyBackup(store, backupDirectory, getCurrentMoment()).catch((error: unknown) =>
        logger.logError('Writing the automatic backup failed', error),
      );
    }, START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [store, backupDirectory, logger, isOnboarded, isDownloading, todayDate]);
}
