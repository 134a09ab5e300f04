import { Directory, File, Paths } from 'expo-file-system';
import type { BackupDirectory } from '../backupDirectory';

const DIRECTORY_NAME = 'backups';
const TEMPORARY_FILE_NAME = 'automatic-backup.tmp';

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const phoneBackupDirectory: BackupDirectory = {
  listFileNames: async () =>
    openDirectory()
      .list()
      .map((file) => file.name),
  // On Android, `text()` would hold a large file on the Java heap twice.
  readFile: async (fileName) =>
    new TextDecoder().decode(await new File(openDirectory(), fileName).bytes()),
  async writeFile(fileName, parts) {
    const file = new File(Paths.document, TEMPORARY_FILE_NAME);
    file.create({ overwrite: true });
    for (const part of parts) await file.write(part, { append: true });
    await file.move(new File(openDirectory(), fileName), { overwrite: true });
  },
  deleteFile: async (fileName) => new File(openDirectory(), fileName).delete(),
};
