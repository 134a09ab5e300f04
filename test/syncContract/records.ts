import { type ContractSubject, createRecord, createRecords, openAccount } from './fixtures';

export function describeRecords({ getTransport, takeSnapshot }: ContractSubject): void {
  it('returns an empty page for a new account, whose cursor a push accepts', async () => {
    const { transport, token } = await openAccount(getTransport());

    const page = await transport.pull(token, { cursor: null });
    const push = transport.push(token, { baseCursor: page.cursor, records: [createRecord('a')] });

    expect(page).toMatchObject({ records: [], hasMore: false, remainingCount: 0 });
    await expect(push).resolves.toHaveProperty('cursor');
  });

  it('returns ciphertext of every padding unchanged, in the order of storing', async () => {
    const { push, pullRecords } = await openAccount(getTransport());
    const records = [createRecord('c', 1), createRecord('b', 2), createRecord('a', 543)];

    await push(...records);

    expect(await pullRecords()).toEqual(records);
  });

  it('returns only the newest version of a record', async () => {
    const { push, pullRecords } = await openAccount(getTransport());
    const [other, newest] = [createRecord('b'), createRecord('a')];

    await push(createRecord('a'), other);
    await push(newest);

    expect(await pullRecords()).toEqual([other, newest]);
  });

  it('returns only the records after the cursor of a push', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const cursor = await push(createRecord('a'));
    const record = createRecord('b');
    const lastCursor = await push(record);

    expect(await transport.pull(token, { cursor })).toMatchObject({
      records: [record],
      cursor: lastCursor,
    });
  });

  it('pages through the records of one push', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const records = createRecords(5);
    await push(...records);

    const first = await transport.pull(token, { cursor: null, limit: 3 });
    const second = await transport.pull(token, { cursor: first.cursor, limit: 3 });

    expect(first).toMatchObject({ records: records.slice(0, 3), hasMore: true, remainingCount: 2 });
    expect(second).toMatchObject({ records: records.slice(3), hasMore: false, remainingCount: 0 });
  });

  it('returns a record again that changes between two pages', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    const [second, changed] = [createRecord('b'), createRecord('a')];
    await push(createRecord('a'), second);
    const { cursor } = await transport.pull(token, { cursor: null, limit: 1 });

    await push(changed);

    expect(await transport.pull(token, { cursor })).toMatchObject({ records: [second, changed] });
  });

  it('rejects a push if the account has moved on, and stores none of it', async () => {
    const { transport, token, push, pullRecords } = await openAccount(getTransport());
    const records = createRecords(2);
    const baseCursor = await push(records[0]);
    await push(records[1]);

    const stalePush = transport.push(token, { baseCursor, records: createRecords(3) });

    await expect(stalePush).rejects.toMatchObject({ code: 'staleCursor' });
    expect(await pullRecords()).toEqual(records);
  });

  it('rejects a push without a cursor to an account with records', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    await push(createRecord('a'));

    await expect(
      transport.push(token, { baseCursor: null, records: [createRecord('b')] }),
    ).rejects.toMatchObject({ code: 'staleCursor' });
  });

  it('rejects a push based on a page that has more', async () => {
    const { transport, token, push } = await openAccount(getTransport());
    await push(...createRecords(2));
    const { cursor } = await transport.pull(token, { cursor: null, limit: 1 });

    await expect(
      transport.push(token, { baseCursor: cursor, records: [createRecord('b')] }),
    ).rejects.toMatchObject({ code: 'staleCursor' });
  });

  it('accepts one of ten concurrent pushes with the same cursor', async () => {
    const { transport, token, pullRecords } = await openAccount(getTransport());

    const outcomes = await Promise.all(
      createRecords(10).map((record) =>
        transport.push(token, { baseCursor: null, records: [record] }).then(
          () => 'accepted',
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(['accepted', ...Array(9).fill('staleCursor')]);
    expect(await pullRecords()).toHaveLength(1);
  });

  it('treats a malformed cursor as unknown', async () => {
    const { transport, token } = await openAccount(getTransport());

    await expect(transport.pull(token, { cursor: '12' })).rejects.toMatchObject({
      code: 'unknownCursor',
    });
  });

  describe('after a rollback', () => {
    async function rollBackOnePush() {
      const account = await openAccount(getTransport());
      const keptCursor = await account.push(...createRecords(2));
      const rollBack = await takeSnapshot();
      const lostCursor = await account.push(createRecord(0));
      const lostPage = await account.transport.pull(account.token, { cursor: null, limit: 1 });
      await rollBack();
      return { ...account, keptCursor, lostCursor, lostPage };
    }

    it('accepts a cursor from before it', async () => {
      const { transport, token, keptCursor } = await rollBackOnePush();

      expect(await transport.pull(token, { cursor: keptCursor })).toMatchObject({
        records: [],
        cursor: keptCursor,
      });
    });

    it('rejects a lost cursor, although another push has reused its sequence number', async () => {
      const { transport, token, keptCursor, lostCursor } = await rollBackOnePush();
      const records = [createRecord('c')];
      await transport.push(token, { baseCursor: keptCursor, records });

      await expect(transport.pull(token, { cursor: lostCursor })).rejects.toMatchObject({
        code: 'unknownCursor',
      });
      await expect(
        transport.push(token, { baseCursor: lostCursor, records }),
      ).rejects.toMatchObject({ code: 'unknownCursor' });
    });

    it('rejects the cursor of a page that omitted a version which is current again', async () => {
      const { transport, token, lostPage } = await rollBackOnePush();

      await expect(transport.pull(token, { cursor: lostPage.cursor })).rejects.toMatchObject({
        code: 'unknownCursor',
      });
    });
  });
}
