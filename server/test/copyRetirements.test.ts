import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createHttpTransport } from '../../src/sync/httpTransport';
import { createRecord, createToken, openAccount } from '../../test/syncContract/fixtures';
import { createDatabase } from './database';
import { startServer } from './serverProcess';
import { setUpCluster, setUpServers } from './setUpServers';

const { getCluster } = setUpCluster();
const { getDatabase, startInstance } = setUpServers(() => getCluster().url);

function runCommand(env: Record<string, string>) {
  const options = { env, cwd: join(__dirname, '..') };
  return promisify(execFile)(process.execPath, ['dist/copyRetirements.mjs'], options);
}

it('retires the accounts again that a restored dump revives or lacks, and no other', async () => {
  const { transport } = await startInstance();
  const [revived, active] = [await openAccount(transport), await openAccount(transport)];
  await revived.push(createRecord('revived'));
  await active.push(createRecord('active'));
  await getCluster().runProgram('pg_dump', ['--format=custom', '--file=dump', getDatabase().url]);
  const youngerToken = createToken();
  await transport.createAccount(youngerToken);
  await transport.retireAccount(youngerToken, { reason: 'codeChanged' });
  await transport.retireAccount(revived.token, { reason: 'deleted' });
  const restored = await createDatabase(getCluster().url);
  await getCluster().runProgram('pg_restore', [`--dbname=${restored.url}`, 'dump']);
  const env = { SOURCE_DATABASE_URL: getDatabase().url, DATABASE_URL: restored.url };

  expect((await runCommand(env)).stdout).toBe('Accounts retired: 2\n');
  expect((await runCommand(env)).stdout).toBe('Accounts retired: 0\n');

  const server = await startServer(restored.url);
  const { createAccount } = createHttpTransport(server.url);
  const outcomes = await Promise.allSettled(
    [revived.token, youngerToken, active.token].map(createAccount),
  );
  await server.stop();
  expect(outcomes).toMatchObject([
    { reason: { code: 'accountRetired', details: { reason: 'deleted' } } },
    { reason: { code: 'accountRetired', details: { reason: 'codeChanged' } } },
    { value: { isCreated: false } },
  ]);
  expect(await restored.query('SELECT id FROM records')).toEqual([
    { id: createRecord('active').id },
  ]);
});

it('exits with one line if SOURCE_DATABASE_URL is missing', async () => {
  await expect(runCommand({ DATABASE_URL: getDatabase().url })).rejects.toMatchObject({
    code: 1,
    stderr:
      'Cannot copy the retirements: SOURCE_DATABASE_URL must be set to a URL such as postgres://user@localhost/afterbell\n',
  });
});
