import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Cursor } from '../../../src/sync/protocol';
import { logError } from '../log';
import { getConnectionOptions } from './pool';

const CHANNEL = 'account_changed';
const NOTIFY_SQL = `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) AS payload`;
const RECONNECT_DELAY_MS = 1000;
const BATCH_INTERVAL_MS = 10;

export interface AccountChange {
  accountKey: string;
  /** For a push: the session that sent it, and the cursor after it. */
  sessionId?: string;
  cursor?: Cursor;
}

export interface ChangeListener {
  onChange(change: AccountChange): void;
  /** Notifications may have been missed since the previous connection. */
  onReconnect(): void;
}

export interface ChangeChannel {
  /** Notifies every instance, this one included, that the account has a committed change. */
  publish(change: AccountChange): void;
  close(): Promise<void>;
}

// No field contains a space.
function formatPayload({ accountKey, sessionId, cursor }: AccountChange): string {
  return sessionId ? `${accountKey} ${sessionId} ${cursor}` : accountKey;
}

function parsePayload(payload: string): AccountChange {
  const [accountKey = '', sessionId, cursor] = payload.split(' ');
  return { accountKey, sessionId, cursor };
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
  /** Holds the latest change of each account and session. */
  const pendingChanges = new Map<string, AccountChange>();
  let isClosed = false;
  let client = await connectClient();
  let isPublishing = false;
  let publishing = Promise.resolve();

  async function connectClient(): Promise<pg.Client> {
    const newClient = new pg.Client(getConnectionOptions(databaseUrl));
    newClient.on('error', (error) => logError('The notification connection failed', error));
    newClient.on('notification', ({ payload = '' }) => listener.onChange(parsePayload(payload)));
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

  async function publishPendingChanges(): Promise<void> {
    isPublishing = true;
    while (pendingChanges.size > 0) {
      const payloads = [...pendingChanges.values()].map(formatPayload);
      pendingChanges.clear();
      await client
        .query({ name: 'notify', text: NOTIFY_SQL, values: [payloads] })
        .catch((error) => logError('Cannot send notifications', error));
      await sleep(BATCH_INTERVAL_MS);
    }
    isPublishing = false;
  }

  return {
    publish(change) {
      pendingChanges.set(`${change.accountKey} ${change.sessionId}`, change);
      if (!isPublishing) publishing = publishPendingChanges();
    },
    async close() {
      isClosed = true;
      await publishing;
      await client.end();
    },
  };
}
