import { setTimeout as sleep } from 'node:timers/promises';
import { type ContractSubject, createRecord, openAccount, startWaitingPull } from './fixtures';

export function describeWaiting({ getTransport }: ContractSubject): void {
  it('does not wait if records follow the cursor', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const record = createRecord('a');
    await push(record);

    const pull = await startWaitingPull(transport, token);

    expect(await pull.getOutcome()).toMatchObject({ records: [record] });
  });

  it('returns an empty page and the same cursor after waitMs', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const cursor = await push(createRecord('a'));

    expect(await transport.pull(token, { cursor, waitMs: 50 })).toMatchObject({
      records: [],
      cursor,
    });
  });

  it('keeps waiting through a push of its session, and continues from its cursor', async () => {
    const { transport, token } = await openAccount(getTransport());
    const sessionId = 'a'.repeat(22);
    const pull = transport.pull(token, { cursor: null, waitMs: 1500, sessionId });
    await sleep(300);

    const records = [createRecord('a')];
    const { cursor } = await transport.push(token, { baseCursor: null, records, sessionId });

    expect(await pull).toMatchObject({ records: [], cursor });
  });

  it('wakes a pull with a push of another session', async () => {
    const { transport, token } = await openAccount(getTransport());
    const pull = transport.pull(token, { cursor: null, waitMs: 25_000, sessionId: 'a'.repeat(22) });
    await sleep(300);

    const records = [createRecord('a')];
    await transport.push(token, { baseCursor: null, records, sessionId: 'b'.repeat(22) });

    expect(await pull).toMatchObject({ records });
  });

  it('wakes every pull of the account with a push', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const pulls = await Promise.all([1, 2].map(() => startWaitingPull(transport, token)));
    const record = createRecord('a');

    await push(record);

    for (const pull of pulls) expect(await pull.getOutcome()).toMatchObject({ records: [record] });
  });

  it("keeps waiting through another account's push", async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const other = await openAccount(getTransport());
    const pull = await startWaitingPull(transport, token);
    const record = createRecord('a');

    await other.push(createRecord('b'));
    await other.pullRecords();
    await push(record);

    expect(await pull.getOutcome()).toMatchObject({ records: [record] });
  });

  it('wakes a pull with a subscription record', async () => {
    const { transport, token } = await openAccount(getTransport());
    const pull = await startWaitingPull(transport, token);

    await transport.putSubscription(token, createRecord('a'));

    expect(await pull.getOutcome()).toMatchObject({ records: [], subscriptionRevision: 1 });
  });

  it('rejects a pull when its account is retired', async () => {
    const { transport, token } = await openAccount(getTransport());
    const pull = await startWaitingPull(transport, token);

    await transport.retireAccount(token, { reason: 'deleted' });

    expect(await pull.getOutcome()).toMatchObject({ code: 'accountRetired' });
  });

  it('rejects a pull that is aborted', async () => {
    const { transport, token } = await openAccount(getTransport());
    const controller = new AbortController();
    const pull = await startWaitingPull(transport, token, null, controller.signal);

    controller.abort();

    expect(await pull.getOutcome()).toMatchObject({ message: 'The request was aborted' });
  });
}
