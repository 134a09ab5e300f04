import type { BackupDirectory } from '../src/services/backupDirectory';

export function createMemoryBackupDirectory(): BackupDirectory & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    listFileNames: async () => [...files.keys()],
    readFile: async (fileName) => files.get(fileName)!,
    writeFile: async (fileName, parts) => void files.set(fileName, [...parts].join('')),
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}
