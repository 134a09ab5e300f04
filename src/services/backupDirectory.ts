/** The app's own directory for automatic backups. Each call rejects when the operation fails. */
export interface BackupDirectory {
  listFileNames(): Promise<readonly string[]>;
  readFile(fileName: string): Promise<string>;
  /** Takes one of `parts` per turn of the event loop. The file is listed once it is complete. */
  writeFile(fileName: string, parts: Iterable<string>): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
