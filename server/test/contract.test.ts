import { createHttpTransport } from '../../src/sync/httpTransport';
import { describeSyncContract } from '../../test/syncContract';
import { CONTRACT_ACCOUNT_BYTES } from '../../test/syncContract/fixtures';
import { createDatabase, type TestDatabase } from './database';
import { type ServerProcess, startServer } from './serverProcess';

const TABLES = ['accounts', 'records', 'pushes', 'subscriptions'];

let database: TestDatabase;
let server: ServerProcess;

beforeAll(async () => {
  database = await createDatabase();
  server = await startServer(database.url, { MAX_ACCOUNT_BYTES: String(CONTRACT_ACCOUNT_BYTES) });
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

function queryEachTable(getSql: (table: string) => string) {
  return database.query(TABLES.map(getSql).join(';'));
}

describeSyncContract({
  getTransport: () => createHttpTransport(server.url),
  async takeSnapshot() {
    await queryEachTable((table) => `CREATE TABLE saved_${table} AS TABLE ${table}`);
    return async () => {
      await queryEachTable(
        (table) => `DELETE FROM ${table};
          INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE saved_${table};
          DROP TABLE saved_${table}`,
      );
    };
  },
});
