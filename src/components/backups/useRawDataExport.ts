import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { exportRawData } from '../../store/persistence/readStorage';

interface RawDataExport {
  status: 'idle' | 'sharing' | 'failed';
  shareRawData: () => Promise<void>;
}

/** Reads the storage directly, so it also works while the store cannot load. */
export function useRawDataExport(): RawDataExport {
  const { storage, files, logger } = useServices();
  const [status, setStatus] = useState<RawDataExport['status']>('idle');

  async function shareRawData(): Promise<void> {
    setStatus('sharing');
    try {
      await files.shareTextFile({
        fileName: 'afterbell-raw-data.json',
        mimeType: 'application/json',
        text: await exportRawData(storage, logger),
      });
      setStatus('idle');
    } catch (error) {
      logger.logError('The raw data export failed', error);
      setStatus('failed');
    }
  }

  return { status, shareRawData };
}
