import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { logError } from '../log';
import { getConnectionOptions } from './pool';

const CHANNEL = 'account_changed';
const RECONNECT_DELAY_MS = 1000;
const BATCH_INTERVAL_MS = 10;

export interface ChangeListener {
  onChange(accountKey: string): void;
  /** Notifications may have been missed since the previous connection. */
  onReconnect(): void;
}

export interface ChangeChannel {
  /** Notifies every instance, this one included, that the account has a committed change. */
  publish(accountKey: string): void;
  close(): Promise<void>;
}

/**
 * NOTIFY holds a database-wide lock through its transaction's commit, which would make pushes wait
 * for each other's disk flush. So notifications are sent in batches, after the commits. One that a
 * crash drops delays the change until the waiting pull's timeout, and loses nothing.
 */
export async function openChangeChannel(
  databaseUrl: string,
  listener: ChangeListener,
): Promise<ChangeChannel> {
  const pendingKeys = new Set<string>();
  let isClosed = false;
  let client = await connectClient();
  let isPublishing = false;
  let publishing = Promise.resolve();

  async function connectClient(): Promise<pg.Client> {
    const newClient = new pg.Client(getConnectionOptions(databaseUrl));
    newClient.on('error', (error) => logError('The notification connection failed', error));
    newClient.on('notification', ({ payload = '' }) => listener.onChange(payload));
    try {
      await newClient.connect();
      await newClient.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    return newClient.once('end', reconnectClient);
  }

  async function reconnectClient(): Promise<void> {
    while (!isClosed) {
      try {
        client = await connectClient();
        listener.onReconnect();
        return;
      } catch (error) {
        logError('Cannot reconnect for notifications', error);
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  async function publishPendingKeys(): Promise<void> {
    isPublishing = true;
    while (pendingKeys.size > 0) {
      const keys = [...pendingKeys];
      pendingKeys.clear();
      await client
        .query(`SELECT pg_notify('${CHANNEL}', key) FROM unnest($1::text[]) AS key`, [keys])
        .catch((error) => logError('Cannot send notifications', error));
      await sleep(BATCH_INTERVAL_MS);
    }
    isPublishing = false;
  }

  return {
    publish(accountKey) {
      pendingKeys.add(accountKey);
      if (!isPublishing) publishing = publishPendingKeys();
    },
    async close() {
      isClosed = true;
      await publishing;
      await client.end();
    },
  };
}
