import type { SyncTransport } from '../../src/sync/transport';
import { type ContractSubject, createRecord, createToken, openAccount } from './fixtures';

type Request = (transport: SyncTransport, token: string) => Promise<unknown>;

const REQUESTS = Object.entries<Request>({
  push: (transport, token) =>
    transport.push(token, { baseCursor: null, records: [createRecord('a')] }),
  pull: (transport, token) => transport.pull(token, { cursor: null }),
  'waiting pull': (transport, token) => transport.pull(token, { cursor: null, waitMs: 25_000 }),
  retireAccount: (transport, token) => transport.retireAccount(token, { reason: 'deleted' }),
  listSubscriptions: (transport, token) => transport.listSubscriptions(token),
  putSubscription: (transport, token) => transport.putSubscription(token, createRecord('a')),
  deleteSubscription: (transport, token) =>
    transport.deleteSubscription(token, createRecord('a').id),
});

export function describeAccounts({ getTransport, takeSnapshot }: ContractSubject): void {
  it('creates an account', async () => {
    expect(await getTransport().createAccount(createToken())).toMatchObject({ isCreated: true });
  });

  it('keeps the records of an account that is created twice', async () => {
    const { transport, token, push, pullRecords } = await openAccount(getTransport());
    const record = createRecord('a');
    await push(record);

    expect(await transport.createAccount(token)).toMatchObject({ isCreated: false });
    expect(await pullRecords()).toEqual([record]);
  });

  it.each(REQUESTS)('rejects %s with an unknown token', async (_name, sendRequest) => {
    await expect(sendRequest(getTransport(), createToken())).rejects.toMatchObject({
      code: 'unknownAccount',
    });
  });

  it.each(REQUESTS)('rejects %s with an empty token', async (_name, sendRequest) => {
    await expect(sendRequest(getTransport(), '')).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it.each(REQUESTS)(
    'rejects %s on a retired account with the reason',
    async (_name, sendRequest) => {
      const { transport, token } = await openAccount(getTransport());
      await transport.retireAccount(token, { reason: 'codeChanged' });

      await expect(sendRequest(transport, token)).rejects.toMatchObject({
        code: 'accountRetired',
        details: { reason: 'codeChanged' },
      });
    },
  );

  it('rejects the creation of an account with a malformed token', async () => {
    await expect(getTransport().createAccount('short')).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('does not create a retired account again', async () => {
    const { transport, token } = await openAccount(getTransport());
    await transport.retireAccount(token, { reason: 'deleted' });

    await expect(transport.createAccount(token)).rejects.toMatchObject({
      code: 'accountRetired',
      details: { reason: 'deleted' },
    });
  });

  it('accepts a repeated retirement', async () => {
    const { transport, token } = await openAccount(getTransport());
    await transport.retireAccount(token, { reason: 'deleted' });

    expect(await transport.retireAccount(token, { reason: 'deleted' })).toEqual({
      serverTimeMs: expect.any(Number),
    });
  });

  it('keeps the same record id apart in two accounts', async () => {
    const first = await openAccount(getTransport());
    const second = await openAccount(getTransport());
    const [firstRecord, secondRecord] = [createRecord('a'), createRecord('a')];

    await first.push(firstRecord);
    await second.push(secondRecord);

    expect(await first.pullRecords()).toEqual([firstRecord]);
    expect(await second.pullRecords()).toEqual([secondRecord]);
  });

  it("rejects another account's cursor", async () => {
    const first = await openAccount(getTransport());
    const second = await openAccount(getTransport());
    const cursor = await first.push(createRecord('a'));
    await second.push(createRecord('a'));

    await expect(second.transport.pull(second.token, { cursor })).rejects.toMatchObject({
      code: 'unknownCursor',
    });
  });

  it('creates an account again that a rollback removed, without its cursors', async () => {
    const rollBack = await takeSnapshot();
    const { transport, token, push } = await openAccount(getTransport());
    const cursor = await push(createRecord('a'));
    await rollBack();

    expect(await transport.createAccount(token)).toMatchObject({ isCreated: true });
    await expect(transport.pull(token, { cursor })).rejects.toMatchObject({
      code: 'unknownCursor',
    });
  });

  it("responds with the server's time", async () => {
    const startMs = Date.now();

    const { serverTimeMs } = await getTransport().createAccount(createToken());

    expect(serverTimeMs).toBeGreaterThanOrEqual(startMs);
    expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
  });
}
