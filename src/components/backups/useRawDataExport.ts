import { useState } from 'react';
import { exportRawData } from '../../store/persistence/readStorage';
import { useServices } from '../../hooks/useServices';

interface RawDataExport {
  status: 'idle' | 'sharing' | 'failed';
  shareRawData: () => Promise<void>;
}

/** Reads the storage directly, so it also works while the store cannot load. */
export function useRawDataExport(): RawDataExport {
  const { storage, files } = useServices();
  const [status, setStatus] = useState<RawDataExport['status']>('idle');

  async function shareRawData(): Promise<void> {
    setStatus('sharing');
    try {
      await files.shareTextFile({
        fileName: 'afterbell-raw-data.json',
        mimeType: 'application/json',
        text: await exportRawData(storage),
      });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, shareRawData };
}
