import { useCallback, useEffect, useState } from 'react';
import { type AutomaticBackup, parseAutomaticBackups } from '../../domain/backups/automaticBackup';
import { useServices } from '../../hooks/useServices';

/** Returns the automatic backups on this device, newest first. It is empty until they are listed. */
export function useAutomaticBackups() {
  const { backupDirectory, logger } = useServices();
  const [backups, setBackups] = useState<readonly AutomaticBackup[]>([]);
  const reloadBackups = useCallback(() => {
    backupDirectory.listFileNames().then(
      (fileNames) => setBackups(parseAutomaticBackups(fileNames)),
      (error: unknown) => logger.logError('Listing the automatic backups failed', error),
    );
  }, [backupDirectory, logger]);
  useEffect(reloadBackups, [reloadBackups]);
  return { backups, reloadBackups };
}
