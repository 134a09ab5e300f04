import { type ContractSubject, createRecord, createRecords, openAccount } from './fixtures';

export function describeLimits({ getTransport }: ContractSubject): void {
  /** Each of the 40 records costs 49,800 + 200 bytes, which is exactly the quota. */
  async function openFullAccount() {
    const account = await openAccount(getTransport());
    for (const prefix of 'abcd') await account.push(...createRecords(10, 49_800, prefix));
    return account;
  }

  it.each([
    ['no records', [], 'invalidRequest'],
    ['501 records', createRecords(501), 'invalidRequest'],
    ['a repeated id', [createRecord('a'), createRecord('a')], 'invalidRequest'],
    ['a short id', [{ id: 'a', ciphertext: 'AAAA' }], 'invalidRequest'],
    ['a quote in an id', [createRecord("'")], 'invalidRequest'],
    ['empty ciphertext', [createRecord('a', 0)], 'invalidRequest'],
    ['unpadded ciphertext', [{ ...createRecord('a'), ciphertext: 'AAA' }], 'invalidRequest'],
    ['ciphertext in base64url', [{ ...createRecord('a'), ciphertext: 'A-_A' }], 'invalidRequest'],
    [
      'ciphertext with spaces',
      [{ ...createRecord('a'), ciphertext: 'AA    AA' }],
      'invalidRequest',
    ],
    ['a record of 65,537 bytes', [createRecord('a'), createRecord('b', 65_537)], 'recordTooLarge'],
    ['a body over 1 MiB', createRecords(12, 65_536), 'requestTooLarge'],
  ])('rejects a push with %s', async (_description, records, code) => {
    const { push, pullRecords } = await openAccount(getTransport());

    await expect(push(...records)).rejects.toMatchObject({ code });
    expect(await pullRecords()).toEqual([]);
  });

  it.each([
    { limit: 0 },
    { limit: 1001 },
    { limit: 1.5 },
    { waitMs: -1 },
    { waitMs: 25_001 },
    { sessionId: 'a b' },
  ])('rejects a pull with %j', async (options) => {
    const { transport, token } = await openAccount(getTransport());

    await expect(transport.pull(token, { cursor: null, ...options })).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  it('rejects a subscription record of 65,537 bytes', async () => {
    const { transport, token } = await openAccount(getTransport());

    await expect(transport.putSubscription(token, createRecord('a', 65_537))).rejects.toMatchObject(
      { code: 'recordTooLarge' },
    );
  });

  it('ends a page at 1,000 records', async () => {
    const { push, pullRecords } = await openAccount(getTransport());
    for (const prefix of 'abc') await push(...createRecords(500, 10, prefix));

    expect(await pullRecords()).toHaveLength(1000);
  });

  it('ends a page at 1 MiB', async () => {
    const { push, pullRecords } = await openAccount(getTransport());
    for (const prefix of 'ab') await push(...createRecords(10, 65_536, prefix));

    expect(await pullRecords()).toHaveLength(16);
  });

  it('rejects one byte over the quota', async () => {
    const { push } = await openFullAccount();

    await expect(push(createRecord('a0', 49_801))).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  it('reuses the bytes that a smaller version frees', async () => {
    const { push } = await openFullAccount();

    await push(createRecord('a0', 49_500));
    await push(createRecord('new', 100));

    await expect(push(createRecord('new', 101))).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  it('accepts a subscription record in a full account', async () => {
    const { transport, token } = await openFullAccount();
    const record = createRecord('phone');

    await transport.putSubscription(token, record);

    expect(await transport.listSubscriptions(token)).toMatchObject({ records: [record] });
  });
}
