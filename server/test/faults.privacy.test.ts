import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { deriveAccountKeys } from '../../src/sync/encryption/accountKeys';
import { CATEGORY_IDS, createAbsence, createEntry } from '../../test/records';
import { createRecord, createToken, openAccount } from '../../test/syncContract/fixtures';
import { createJoinedDevice, createSyncedDevice, getRecordsByKey } from '../../test/syncDevices';
import { createDevicePair, getNotes, saveEntry } from './devices';
import { setUpCluster, setUpServers } from './setUpServers';

const { getCluster } = setUpCluster();
const { getDatabase, startInstance } = setUpServers(() => getCluster().url);
const { accessToken } = deriveAccountKeys(SAMPLE_SYNC_CODE);

describe('tokens', () => {
  it.each([
    ['a missing', undefined, 401],
    ['a malformed', 'Bearer short', 401],
    ['a wrong', `Bearer ${createToken()}`, 404],
  ])(
    'responds to %s token as if the account did not exist',
    async (_name, authorization, status) => {
      const { url, transport } = await startInstance();
      async function sendPull() {
        const headers = {
          'content-type': 'application/json',
          ...(authorization && { authorization }),
        };
        const response = await fetch(`${url}/v1/pull`, {
          method: 'POST',
          headers,
          body: '{"cursor":null}',
        });
        return { status: response.status, body: { ...(await response.json()), serverTimeMs: 0 } };
      }
      const responseWithoutAccount = await sendPull();

      await createSyncedDevice(transport);

      expect(await sendPull()).toEqual(responseWithoutAccount);
      expect(responseWithoutAccount).toEqual({
        status,
        body: { code: expect.any(String), message: expect.any(String), serverTimeMs: 0 },
      });
    },
  );

  it("lets another account's token neither read nor change the account", async () => {
    const { transport } = await startInstance();
    const phone = await createSyncedDevice(transport);
    const {
      records: [row],
      cursor,
    } = await transport.pull(accessToken, { cursor: null });
    const other = await openAccount(transport);

    expect(await other.pullRecords()).toEqual([]);
    expect(await transport.listSubscriptions(other.token)).toMatchObject({ records: [] });
    await expect(transport.pull(other.token, { cursor })).rejects.toMatchObject({
      code: 'unknownCursor',
    });
    await other.push({ ...createRecord('a'), id: row.id });
    await transport.retireAccount(other.token, { reason: 'deleted' });

    expect(getRecordsByKey(await createJoinedDevice(transport))).toEqual(getRecordsByKey(phone));
  });
});

describe('a corrupt row', () => {
  // The last three rows are the edit of "edited", then "second" and "third".
  const EDITED_ROW = 'sequence = (SELECT max(sequence) - 2 FROM records)';

  it.each([
    ['altered', 'set_byte(ciphertext, 40, get_byte(ciphertext, 40) # 1)'],
    ['moved from another id', '(SELECT ciphertext FROM records ORDER BY sequence DESC LIMIT 1)'],
  ])('is reported and replaced by the own version if it was %s', async (_name, ciphertextSql) => {
    const { transport } = await startInstance();
    const { phone, laptop } = await createDevicePair(transport);
    await saveEntry(laptop, 'edited', 'from the laptop');
    await laptop.engine.requestSync();
    await phone.engine.requestSync();
    for (const id of ['edited', 'second', 'third']) {
      await saveEntry(phone, id, 'from the phone');
      await phone.engine.requestSync();
    }
    await getDatabase().query(
      `UPDATE records SET ciphertext = ${ciphertextSql} WHERE ${EDITED_ROW}`,
    );

    await laptop.engine.requestSync();

    expect(laptop.store.getState().syncLink?.unreadableRowCount).toBe(1);
    expect(getNotes(laptop)).toEqual({
      edited: 'from the laptop',
      second: 'from the phone',
      third: 'from the phone',
    });
    // The phone pulls the laptop's older version, and pushes its own again.
    await phone.engine.requestSync();
    await laptop.engine.requestSync();
    expect(getNotes(laptop).edited).toBe('from the phone');
  });
});

it('leaves no note, category, date, record id or credential in a dump', async () => {
  const entry = createEntry('2026-11-09 08:00', '09:00', { note: 'Parents of Class 7b' });
  const absence = createAbsence('sick', '2026-11-10', { note: 'Migraine' });
  const { transport } = await startInstance();
  const phone = await createSyncedDevice(transport, { entries: [entry], absences: [absence] });
  const plaintexts = [
    ...[entry.note, absence.note, entry.id, absence.id, 'entries', 'absences', '"sick"'],
    ...[CATEGORY_IDS.school, ...phone.store.getState().categories.map(({ name }) => name)],
    ...['2026-11-09', '2026-11-10', String(entry.start), SAMPLE_SYNC_CODE, accessToken],
  ];

  const dump = await getCluster().runProgram('pg_dump', ['--data-only', getDatabase().url]);

  // A dump writes binary columns in hexadecimal.
  const binaryValues = [...dump.matchAll(/\\x([\da-f]+)/g)].map(([, hex]) =>
    Buffer.from(hex, 'hex'),
  );
  const contents = Buffer.concat([Buffer.from(dump), ...binaryValues]);
  expect(binaryValues.length).toBeGreaterThan(Object.keys(getRecordsByKey(phone)).length);
  expect(plaintexts.filter((plaintext) => contents.includes(plaintext))).toEqual([]);
});
