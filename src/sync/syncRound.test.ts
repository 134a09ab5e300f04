import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { createFakeSyncBackend, type FakeSyncBackend } from '../../dev/syncBackend.fake';
import { nodeCipher } from '../../test/nodeCipher';
import { CATEGORIES, createEntry, parseTimestamp } from '../../test/records';
import {
  countPushedRows,
  createEntries,
  createJoinedDevice,
  createSyncedDevice,
  getRecordsByKey,
  launchDevice,
  type TestDevice,
} from '../../test/syncDevices';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time/calendarDate';
import { deriveAccountKeys } from './encryption/accountKeys';
import { encryptRow, type RowContent } from './encryption/rowCipher';

const NOW_MS = parseTimestamp('2027-01-14 16:00');
const ENTRY = createEntry('2027-01-11 08:00', '09:00', { id: 'entry' });
const { accessToken, encryptionKey, getRowId } = deriveAccountKeys(SAMPLE_SYNC_CODE);
const ROW_ID = getRowId('entries/entry');
let server: FakeSyncBackend;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  server = createFakeSyncBackend({ getTimeMs: () => NOW_MS });
});

async function saveAndSync({ store, engine }: TestDevice, id: string, note = '') {
  await store.saveRecords({ entries: [{ ...ENTRY, id, note }] });
  await engine.requestSync();
}

function findCiphertext(id: string): string {
  return server.dump()[accessToken].rowsById[id].ciphertext;
}

async function replaceEntryRow(ciphertext: string) {
  const { cursor } = await server.pull(accessToken, { cursor: null });
  await server.push(accessToken, { baseCursor: cursor, records: [{ id: ROW_ID, ciphertext }] });
}

async function encryptEntryRow(content: RowContent): Promise<string> {
  return (await encryptRow(await nodeCipher.importKey(encryptionKey), ROW_ID, content)).ciphertext;
}

describe('after a database restore', () => {
  it('pushes again only what was lost, although another device pushed first', async () => {
    const phone = await createSyncedDevice(server, { entries: createEntries(20) });
    const laptop = await createJoinedDevice(server);
    const dump = server.dump();
    await saveAndSync(phone, 'lost');
    server.restore(dump);
    await saveAndSync(laptop, 'later');

    expect(await countPushedRows(phone)).toBe(1);

    await laptop.engine.requestSync();
    expect(Object.keys(getRecordsByKey(laptop))).toEqual(
      expect.arrayContaining(['entries/lost', 'entries/later']),
    );
    expect(getRecordsByKey(phone)).toEqual(getRecordsByKey(laptop));
  });

  it('detects the rollback by a push without a pull', async () => {
    const phone = await createSyncedDevice(server);
    const dump = server.dump();
    await saveAndSync(phone, 'lost');
    server.restore(dump);

    await saveAndSync(phone, 'later');

    expect(getRecordsByKey(await createJoinedDevice(server))).toEqual(getRecordsByKey(phone));
  });

  it('creates an unknown account again, with its subscription', async () => {
    const phone = await createSyncedDevice(server, { entries: [ENTRY] });
    server.restore({});

    await phone.engine.requestSync();

    expect(getRecordsByKey(await createJoinedDevice(server))).toEqual(getRecordsByKey(phone));
  });
});

it('pulls the records that a quarantine lost', async () => {
  const phone = await createSyncedDevice(server, { entries: [ENTRY] });
  phone.storage.values.set('afterbell/entries/2027-01', '{');
  const restarted = await launchDevice(server, phone);
  await restarted.store.quarantineAndLoad(CATEGORIES);

  await restarted.engine.requestSync();

  expect(restarted.store.findRecord('entries', 'entry')).toEqual(ENTRY);
});

describe.each([
  ['altered', async () => `${findCiphertext(ROW_ID).slice(0, 40)}${'A'.repeat(60)}`],
  ['moved from another id', async () => findCiphertext(getRowId('workSchedules/schedule'))],
  ['relabelled as a newer format', async () => `AAAJ${findCiphertext(ROW_ID).slice(4)}`],
  [
    'invalid',
    () =>
      encryptEntryRow({ formatVersion: 2, value: { type: 'entries', record: { id: 'entry' } } }),
  ],
])('a row that is %s', (_name, createCiphertext) => {
  it('is reported and replaced by the local version, and the rest syncs', async () => {
    const phone = await createSyncedDevice(server, { entries: [ENTRY] });
    const laptop = await createJoinedDevice(server);
    await saveAndSync(laptop, 'other');
    await replaceEntryRow(await createCiphertext());

    await phone.engine.requestSync();

    expect(phone.store.getState().syncLink?.unreadableRowCount).toBe(1);
    expect(getRecordsByKey(phone)).toEqual(getRecordsByKey(laptop));
    expect(getRecordsByKey(await createJoinedDevice(server))).toEqual(getRecordsByKey(laptop));
  });
});

it('pulls and pushes again when the server refuses a push without a pull', async () => {
  const phone = await createSyncedDevice(server);
  const laptop = await createJoinedDevice(server);
  await saveAndSync(laptop, 'first');

  await saveAndSync(phone, 'second');

  await laptop.engine.requestSync();
  expect(Object.keys(getRecordsByKey(phone))).toContain('entries/first');
  expect(getRecordsByKey(laptop)).toEqual(getRecordsByKey(phone));
});

it('pushes its version when a pulled row loses the merge', async () => {
  const phone = await createSyncedDevice(server, { entries: [ENTRY] });
  const oldCiphertext = findCiphertext(ROW_ID);
  await saveAndSync(phone, 'entry', 'New');
  await replaceEntryRow(oldCiphertext);

  await phone.engine.requestSync();

  const { store } = await createJoinedDevice(server);
  expect(store.findRecord('entries', 'entry')?.note).toBe('New');
});

it.each([
  ['format version', { formatVersion: 99, value: null }],
  ['record type', { formatVersion: 2, value: { type: 'unknownType', record: {} } }],
])('pauses at a newer %s, keeps its cursor and overwrites nothing', async (_name, content) => {
  const phone = await createSyncedDevice(server, { entries: [ENTRY] });
  const { syncLink } = phone.store.getState();
  const ciphertext = await encryptEntryRow(content);
  await replaceEntryRow(ciphertext);

  await saveAndSync(phone, 'entry', 'Older app');

  expect(phone.engine.status.getState().result).toBe('needsUpdate');
  expect(phone.store.getState().syncLink).toEqual(syncLink);
  expect(findCiphertext(ROW_ID)).toBe(ciphertext);
});

describe('the clock', () => {
  it.each([
    ['3 hours ahead', 3 * MS_PER_HOUR, NOW_MS],
    ['6 minutes behind', -6 * MS_PER_MINUTE, NOW_MS],
    ['5 minutes ahead', 5 * MS_PER_MINUTE, parseTimestamp('2027-01-14 16:05')],
  ])('stamps a change after a restart when it is %s', async (_name, skewMs, expectedMs) => {
    jest.setSystemTime(NOW_MS + skewMs);
    const { store } = await launchDevice(server, await createSyncedDevice(server));

    await store.saveRecords({ entries: [ENTRY] });

    expect(store.findRecord('entries', 'entry')?.updatedAt).toBe(expectedMs);
  });

  it('is no longer corrected once it is right', async () => {
    jest.setSystemTime(NOW_MS + MS_PER_HOUR);
    const phone = await createSyncedDevice(server);
    jest.setSystemTime(NOW_MS);

    await phone.engine.requestSync();

    expect(phone.store.getState().clockOffsetMs).toBe(0);
  });

  it('is corrected by a push without a pull', async () => {
    const phone = await createSyncedDevice(server);
    jest.setSystemTime(NOW_MS + 10 * MS_PER_MINUTE);

    await saveAndSync(phone, 'entry');

    expect(phone.store.getState().clockOffsetMs).toBe(-600_000);
  });

  it('is not corrected by a response that arrives after a suspension', async () => {
    const phone = await createSyncedDevice(server);
    jest.spyOn(phone.transport, 'pull').mockImplementationOnce(async (...args) => {
      const response = await server.pull(...args);
      jest.setSystemTime(NOW_MS + MS_PER_HOUR);
      return response;
    });

    await phone.engine.requestSync();

    expect(phone.store.getState().clockOffsetMs).toBe(0);
  });
});
