import { createRecord, openAccount } from '../../test/syncContract/fixtures';
import { setUpServers } from './setUpServers';
import { waitUntil } from './waitUntil';

const { getDatabase, startInstance } = setUpServers();

async function openFilledAccount() {
  const server = await startInstance();
  const account = await openAccount(server.transport);
  const cursor = await account.push(createRecord('a'));
  await server.transport.putSubscription(account.token, createRecord('phone'));
  return { ...server, ...account, cursor };
}

async function countRows() {
  const [counts] = await getDatabase().query(
    `SELECT (SELECT count(*)::int FROM accounts) AS accounts,
      (SELECT count(*)::int FROM records) AS records,
      (SELECT count(*)::int FROM pushes) AS pushes,
      (SELECT count(*)::int FROM subscriptions) AS subscriptions`,
  );
  return counts;
}

function ageAccounts(interval: string) {
  return getDatabase().query('UPDATE accounts SET last_used_on = last_used_on - $1::interval', [
    interval,
  ]);
}

it("keeps only a retired account's token hash and reason", async () => {
  const { transport, token } = await openFilledAccount();

  await transport.retireAccount(token, { reason: 'deleted' });

  expect(await countRows()).toEqual({ accounts: 1, records: 0, pushes: 0, subscriptions: 0 });
  expect(await getDatabase().query('SELECT * FROM accounts')).toMatchObject([
    { retire_reason: 'deleted', last_used_on: null, last_sequence: '0', byte_count: '0' },
  ]);
});

it('deletes an account unused for over two years, but no younger or retired one', async () => {
  const { transport } = await openFilledAccount();
  await ageAccounts('10 days');
  const younger = await openAccount(transport);
  const retired = await openAccount(transport);
  await transport.retireAccount(retired.token, { reason: 'deleted' });
  await ageAccounts('1 year 360 days');

  await startInstance();

  await waitUntil(async () => {
    expect(await countRows()).toEqual({ accounts: 2, records: 0, pushes: 0, subscriptions: 0 });
  });
  expect(await younger.pullRecords()).toEqual([]);
  await expect(retired.pullRecords()).rejects.toMatchObject({ code: 'accountRetired' });
});

it('counts a pull, a push and a subscription check as use', async () => {
  const { transport, token, push, pullRecords } = await openFilledAccount();

  for (const sendRequest of [
    pullRecords,
    () => push(createRecord('b')),
    () => transport.listSubscriptions(token),
  ]) {
    await ageAccounts('1 year');
    await sendRequest();

    const sql = 'SELECT FROM accounts WHERE last_used_on >= current_date - 1';
    expect(await getDatabase().query(sql)).toHaveLength(1);
  }
});

it('recognizes the cursors of the last 2,000 pushes', async () => {
  const { transport } = await startInstance({ MAX_REQUESTS_PER_MINUTE: '3000' });
  const { token, push } = await openAccount(transport);
  const cursors = [];
  for (let count = 0; count < 2001; count += 1) cursors.push(await push(createRecord('a')));

  await expect(transport.pull(token, { cursor: cursors[0] })).rejects.toMatchObject({
    code: 'unknownCursor',
  });
  expect((await transport.pull(token, { cursor: cursors[1] })).records).toHaveLength(1);
  expect(await countRows()).toMatchObject({ records: 1, pushes: 2000 });
});

it('has no column for an address or a time of day, and logs no request', async () => {
  const { url, getOutput } = await openFilledAccount();

  const columns = await getDatabase().query(
    `SELECT DISTINCT data_type FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'migrations' ORDER BY 1`,
  );

  expect(columns.map((column) => column.data_type)).toEqual([
    'bigint',
    'bytea',
    'date',
    'integer',
    'text',
    'uuid',
  ]);
  expect(getOutput()).toBe(`The sync server listens at ${url}\n`);
});
