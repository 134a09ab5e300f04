// The entry point of `npm run copy-retirements`, which follows the restore of a dump.
import { readDatabaseUrl } from './config';
import { createPool } from './database/pool';
import { copyRetirements } from './database/retirements';
import { exitWithError } from './log';

async function runCommand(): Promise<void> {
  const source = createPool(readDatabaseUrl(process.env, 'SOURCE_DATABASE_URL'), 1);
  const target = createPool(readDatabaseUrl(process.env, 'DATABASE_URL'), 1);
  console.log(`Accounts retired: ${await copyRetirements(source, target)}`);
  await Promise.all([source.end(), target.end()]);
}

runCommand().catch((error) => exitWithError('Cannot copy the retirements', error));
