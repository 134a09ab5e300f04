import { createHttpTransport } from '../../src/sync/httpTransport';
import { type Cluster, startCluster } from './cluster';
import { createDatabase, type TestDatabase } from './database';
import { type ServerProcess, startServer } from './serverProcess';

/** Gives each test an empty database, and stops the servers that it started. */
export function setUpServers(getAdminUrl = () => process.env.DATABASE_URL) {
  const servers: ServerProcess[] = [];
  let database: TestDatabase;

  beforeEach(async () => {
    database = await createDatabase(getAdminUrl());
  });

  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
    await database.drop();
  });

  return {
    getDatabase: () => database,
    async startInstance(variables: Record<string, string> = {}) {
      const server = await startServer(database.url, variables);
      servers.push(server);
      return { ...server, transport: createHttpTransport(server.url) };
    },
  };
}

/** Gives the test file a PostgreSQL cluster of its own. */
export function setUpCluster() {
  let cluster: Cluster;

  beforeAll(async () => {
    cluster = await startCluster();
  });

  afterAll(() => cluster.remove());

  return { getCluster: () => cluster };
}
