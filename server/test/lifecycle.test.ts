import { createRecord, openAccount, startWaitingPull } from '../../test/syncContract/fixtures';
import { startServer } from './serverProcess';
import { setUpServers } from './setUpServers';
import { waitUntil } from './waitUntil';

const { getDatabase, startInstance } = setUpServers();

describe('starting', () => {
  it('exits with one line without DATABASE_URL', async () => {
    await expect(startServer('')).rejects.toThrow(
      /^Exit code 1: Cannot start the sync server: DATABASE_URL must be set to a URL such as .*\n$/,
    );
  });

  it('exits with one line, and without the password, if the database is unreachable', async () => {
    const stoppedServer = await startInstance();
    await stoppedServer.stop();
    const { host } = new URL(stoppedServer.url);

    await expect(startServer(`postgres://user:secret@${host}/afterbell`)).rejects.toHaveProperty(
      'message',
      `Exit code 1: Cannot start the sync server: Cannot connect to DATABASE_URL: connect ECONNREFUSED ${host}\n`,
    );
  });

  it('exits with one line if the port is in use', async () => {
    const { port } = new URL((await startInstance()).url);

    await expect(startInstance({ PORT: port })).rejects.toThrow(/^Exit code 1: .*EADDRINUSE.*\n$/);
  });

  it('names a variable with an invalid value', async () => {
    await expect(startInstance({ MAX_ACCOUNT_BYTES: '1 GB' })).rejects.toThrow(
      'MAX_ACCOUNT_BYTES must be an integer of at least 1, received "1 GB"',
    );
  });

  it('migrates once when three instances start together', async () => {
    const servers = await Promise.all([1, 2, 3].map(() => startInstance()));

    for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
    expect(await getDatabase().query('SELECT name FROM migrations')).toHaveLength(1);
  });
});

describe('running', () => {
  it('wakes a pull that waits on another instance', async () => {
    const [first, second] = await Promise.all([startInstance(), startInstance()]);
    const { token, push } = await openAccount(first.transport);
    const pull = await startWaitingPull(second.transport, token);
    const record = createRecord('a');

    await push(record);

    expect(await pull.getOutcome()).toMatchObject({ records: [record] });
  });

  it('wakes a pull although the database closed the connections during its wait', async () => {
    const { transport } = await startInstance();
    const { token } = await openAccount(transport);
    const pull = await startWaitingPull(transport, token);
    await getDatabase().query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    const record = createRecord('a');

    await (await startInstance()).transport.push(token, { baseCursor: null, records: [record] });

    expect(await pull.getOutcome()).toMatchObject({ records: [record] });
  });
});

describe('stopping', () => {
  it.each(['SIGTERM', 'SIGINT'] as const)('responds to a waiting pull on %s', async (signal) => {
    const { transport, stop } = await startInstance();
    const pull = await startWaitingPull(transport, (await openAccount(transport)).token);

    expect(await stop(signal)).toBe(0);
    expect(await pull.getOutcome()).toMatchObject({ records: [] });
  });

  it('finishes a push in progress', async () => {
    const { transport, stop } = await startInstance();
    const { push } = await openAccount(transport);
    await getDatabase().query(
      `CREATE FUNCTION delay() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(2); RETURN NULL; END';
      CREATE TRIGGER delay AFTER INSERT ON records EXECUTE FUNCTION delay()`,
    );
    const pushing = push(createRecord('a'));
    await waitUntil(async () => {
      const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`;
      expect(await getDatabase().query(sql)).toHaveLength(1);
    });

    expect(await stop()).toBe(0);
    await expect(pushing).resolves.toEqual(expect.any(String));
  });
});
