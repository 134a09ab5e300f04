import { File, Paths } from 'expo-file-system';
import * as z from 'zod/mini';
import type { Logger } from '../../services/logger';

const FILE_NAME = 'widget-commands.json';

/** Returns no commands if the file is missing or unreadable. */
export function readQueueFile(logger: Logger): unknown[] {
  try {
    const file = new File(Paths.document, FILE_NAME);
    return file.exists ? z.array(z.unknown()).parse(JSON.parse(file.textSync())) : [];
  } catch (error) {
    logger.logError(`The read of "${FILE_NAME}" failed`, error);
    return [];
  }
}

/** Synchronous, so that writes never overlap. A failure is only logged: the storage may still work. */
export function writeQueueFile(commands: readonly unknown[], logger: Logger): void {
  try {
    const file = new File(Paths.document, FILE_NAME);
    if (!file.exists) file.create();
    file.writeSync(JSON.stringify(commands));
  } catch (error) {
    logger.logError(`The write of "${FILE_NAME}" failed`, error);
  }
}
