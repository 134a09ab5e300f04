import { createStore, del, get, keys, set } from 'idb-keyval';
import type { BackupDirectory } from '../../src/services/backupDirectory';

/** A database of its own outlives the loss of the main one, but not a clearing of the site's data. */
export function createBrowserBackupDirectory(): BackupDirectory {
  const objectStore = createStore('afterbell-backups', 'files');
  return {
    listFileNames: () => keys<string>(objectStore),
    async readFile(fileName) {
      const blob = await get<Blob>(fileName, objectStore);
      if (!blob) throw new Error(`No automatic backup has the fileName "${fileName}"`);
      return blob.text();
    },
    async writeFile(fileName, parts) {
      const blobs: Blob[] = [];
      for (const part of parts) {
        blobs.push(new Blob([part]));
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
      await set(fileName, new Blob(blobs), objectStore);
    },
    deleteFile: (fileName) => del(fileName, objectStore),
  };
}
