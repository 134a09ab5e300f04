import { fileURLToPath } from 'node:url';
import { createApp } from './app';
import { readConfig } from './config';
import { deleteUnusedAccounts } from './database/accounts';
import { openChangeChannel } from './database/changeChannel';
import { applyMigrations, createPool } from './database/pool';
import { exitWithError, logError } from './log';
import { createWaitingPulls } from './waitingPulls';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const EXPIRY_INTERVAL_MS = 24 * 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  await applyMigrations(config.databaseUrl, MIGRATIONS_DIRECTORY);
  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  const waitingPulls = createWaitingPulls(config);
  const changeChannel = await openChangeChannel(config.databaseUrl, {
    onChange: waitingPulls.handleChange,
    onReconnect: waitingPulls.wakeAll,
  });
  const app = await createApp({ config, pool, changeChannel, waitingPulls });

  function expireAccounts(): void {
    deleteUnusedAccounts(pool).catch((error) => logError('Cannot delete unused accounts', error));
  }

  /** Responds to waiting pulls, finishes the requests in progress and closes the connections. */
  async function stopServer(): Promise<void> {
    setTimeout(
      () => exitWithError('Cannot stop gracefully', `not done after ${SHUTDOWN_TIMEOUT_MS} ms`),
      SHUTDOWN_TIMEOUT_MS,
    );
    await app.close();
    await Promise.all([changeChannel.close(), pool.end()]);
    process.exit(0);
  }

  // Under npm, Ctrl+C arrives twice: from the terminal, and forwarded by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stopServer()));

  const url = await app.listen({ host: config.host, port: config.port });
  console.log(`The sync server listens at ${url}`);
  expireAccounts();
  setInterval(expireAccounts, EXPIRY_INTERVAL_MS);
}

startServer().catch((error) => exitWithError('Cannot start the sync server', error));
