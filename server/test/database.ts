import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  query(sql: string, values?: unknown[]): Promise<pg.QueryResultRow[]>;
  drop(): Promise<void>;
}

export async function queryDatabase(url: string, sql: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<pg.QueryResultRow>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one at `adminUrl`, which stays untouched. */
export async function createDatabase(adminUrl = process.env.DATABASE_URL): Promise<TestDatabase> {
  if (!adminUrl) throw new Error('DATABASE_URL must name a user who may create databases');
  const name = `afterbell_test_${randomBytes(6).toString('hex')}`;
  await queryDatabase(adminUrl, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;
  return {
    url,
    query: (sql, values) => queryDatabase(url, sql, values),
    async drop() {
      await queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
