import { type ContractSubject, createRecord, createRecords, openAccount } from './fixtures';

export function describeSubscriptions({ getTransport }: ContractSubject): void {
  it('lists the newest version of each record', async () => {
    const { transport, token } = await openAccount(getTransport());
    const records = [createRecord('tablet'), createRecord('phone')];

    for (const record of [createRecord('phone'), ...records])
      await transport.putSubscription(token, record);

    expect(await transport.listSubscriptions(token)).toMatchObject({ records });
  });

  it('deletes only the named record, also twice', async () => {
    const { transport, token } = await openAccount(getTransport());
    const [phone, tablet] = createRecords(2);
    await transport.putSubscription(token, phone);
    await transport.putSubscription(token, tablet);

    await transport.deleteSubscription(token, phone.id);
    await transport.deleteSubscription(token, phone.id);

    expect(await transport.listSubscriptions(token)).toMatchObject({ records: [tablet] });
  });

  it('keeps the records outside the cursor', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const cursor = await push(createRecord('a'));

    await transport.putSubscription(token, createRecord('phone'));

    expect(await transport.pull(token, { cursor })).toMatchObject({ records: [], cursor });
  });

  it("neither lists nor deletes another account's records", async () => {
    const { transport, token } = await openAccount(getTransport());
    const other = await openAccount(getTransport());
    const record = createRecord('phone');
    await transport.putSubscription(token, record);

    expect(await transport.listSubscriptions(other.token)).toMatchObject({ records: [] });
    await transport.deleteSubscription(other.token, record.id);
    expect(await transport.listSubscriptions(token)).toMatchObject({ records: [record] });
  });

  it('evicts the least recently written of 33 records', async () => {
    const { transport, token } = await openAccount(getTransport());
    const records = createRecords(33);

    for (const record of records) await transport.putSubscription(token, record);

    expect(await transport.listSubscriptions(token)).toMatchObject({ records: records.slice(1) });
  });
}
