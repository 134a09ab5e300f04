import { createSampleRecords } from '../../dev/sampleData';
import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import { createFakeSyncBackend, type FakeSyncBackend } from '../../dev/syncBackend.fake';
import { createEntry, parseTimestamp } from '../../test/records';
import {
  countPushedRows,
  createDevice,
  createEntries,
  createJoinedDevice,
  createSyncedDevice,
  getRecordsByKey,
  launchDevice,
  type TestDevice,
} from '../../test/syncDevices';
import { createLocale } from '../locales/locale';
import { savePreferences } from '../store/actions/settingsActions';
import { OfflineError } from './transport';

const ENTRY = createEntry('2027-01-11 08:00', '09:00', { id: 'entry' });
let server: FakeSyncBackend;

beforeEach(() => {
  server = createFakeSyncBackend();
});

function saveNote({ store }: TestDevice, note: string) {
  return store.saveRecords({ entries: [{ ...ENTRY, note }] });
}

function getNote({ store }: TestDevice) {
  return store.findRecord('entries', 'entry')?.note;
}

it('gives a joined device every record', async () => {
  const phone = await createSyncedDevice(server, { entries: createEntries(1200) });

  const laptop = await createJoinedDevice(server);

  expect(getRecordsByKey(laptop)).toEqual(getRecordsByKey(phone));
  expect(laptop.engine.status.getState().result).toBe('synced');
});

it('carries the sample school year, with each of its record types', async () => {
  const locale = createLocale({
    languageCodes: ['en'],
    regionCode: 'GB',
    decimalSeparator: '.',
    uses24hourClock: true,
  });
  const sample = createSampleRecords({ nowMs: parseTimestamp('2027-01-14 16:00'), locale });
  const phone = await createSyncedDevice(server, sample);

  const laptop = await createJoinedDevice(server);

  expect(getRecordsByKey(laptop)).toEqual(getRecordsByKey(phone));
});

it('stores no note, category, date, type or record id on the server', async () => {
  await createSyncedDevice(server, { entries: [{ ...ENTRY, id: 'entry-id', note: 'Migraine' }] });

  expect(JSON.stringify(server.dump())).not.toMatch(/Migraine|Marking|2027-|entries|entry-id/);
});

it('keeps the code out of the storage', async () => {
  const { storage } = await createSyncedDevice(server);

  expect([...storage.values.values()].join()).not.toContain(SAMPLE_SYNC_CODE);
});

it('pushes 250 offline changes and none of the other 1,000 entries, after a restart', async () => {
  const entries = createEntries(1250);
  const phone = await createSyncedDevice(server, { entries });
  await phone.store.saveRecords({ entries: entries.slice(0, 250) });
  const restarted = await launchDevice(server, phone);

  expect(await countPushedRows(restarted)).toBe(250);
});

it('pushes only its own records when it joins with a copy of the account', async () => {
  const entries = createEntries(600);
  await createSyncedDevice(server, { entries });
  const laptop = await createDevice(server, { entries: [...entries, ENTRY] });
  await laptop.engine.joinAccount(SAMPLE_SYNC_CODE);

  expect(await countPushedRows(laptop)).toBe(1);
});

it('writes one outbox chunk for a change while 1,000 records wait', async () => {
  const phone = await createDevice(server, { entries: createEntries(1000) });
  phone.transport.condition.setState('offline');
  await phone.engine.setUpAccount(SAMPLE_SYNC_CODE);
  phone.storage.writtenKeys.length = 0;

  await saveNote(phone, 'Late');

  expect(phone.storage.writtenKeys).toEqual([
    'afterbell/syncOutbox/5',
    'afterbell/entries/2027-01',
  ]);
});

it('writes no outbox on a device that is not linked', async () => {
  const phone = await createDevice(server);
  phone.storage.writtenKeys.length = 0;

  await saveNote(phone, 'Late');

  expect(phone.storage.writtenKeys).toEqual(['afterbell/entries/2027-01']);
});

it('splits a push that exceeds the request size', async () => {
  const entries = createEntries(500).map((entry) => ({ ...entry, note: '語'.repeat(500) }));

  const phone = await createSyncedDevice(server, { entries });

  expect(getRecordsByKey(await createJoinedDevice(server))).toEqual(getRecordsByKey(phone));
});

it('pulls and pushes again when another device pushed first', async () => {
  const phone = await createSyncedDevice(server);
  const laptop = await createJoinedDevice(server);
  await laptop.store.saveRecords({ entries: createEntries(1) });
  await saveNote(phone, 'Phone');
  const { push } = phone.transport;
  jest.spyOn(phone.transport, 'push').mockImplementationOnce(async (...args) => {
    await laptop.engine.requestSync();
    return push(...args);
  });

  await phone.engine.requestSync();
  await laptop.engine.requestSync();

  expect(getNote(laptop)).toBe('Phone');
  expect(getRecordsByKey(phone)).toEqual(getRecordsByKey(laptop));
});

it('pushes a change that was made during the push of the same record', async () => {
  const phone = await createSyncedDevice(server);
  await saveNote(phone, 'First');
  const { push } = phone.transport;
  jest.spyOn(phone.transport, 'push').mockImplementationOnce(async (...args) => {
    await saveNote(phone, 'Second');
    return push(...args);
  });

  await phone.engine.requestSync();

  expect(getNote(await createJoinedDevice(server))).toBe('Second');
});

it('does not repeat a push whose response was lost', async () => {
  const phone = await createSyncedDevice(server);
  await saveNote(phone, 'Late');
  jest.spyOn(phone.transport, 'push').mockImplementationOnce(async (...args) => {
    await server.push(...args);
    throw new OfflineError();
  });
  await phone.engine.requestSync();

  expect(await countPushedRows(phone)).toBe(0);
  expect(phone.store.getState().syncOutbox).toEqual([]);
});

it('transfers nothing while the switch is off, and catches up afterwards', async () => {
  const phone = await createSyncedDevice(server);
  await savePreferences(phone.store, { syncEnabled: false });
  await saveNote(phone, 'Late');
  expect(await countPushedRows(phone)).toBe(0);

  await savePreferences(phone.store, { syncEnabled: true });

  expect(await countPushedRows(phone)).toBe(1);
});

it('continues an interrupted first sync at its cursor', async () => {
  const phone = await createSyncedDevice(server, { entries: createEntries(1200) });
  const laptop = await launchDevice(server);
  laptop.engine.status.subscribe(({ progress }) => {
    if (progress) laptop.transport.condition.setState('offline');
  });
  await laptop.engine.joinAccount(SAMPLE_SYNC_CODE);
  await laptop.engine.requestSync();
  const restarted = await launchDevice(server, laptop);
  expect(restarted.store.getState().syncLink?.firstSyncStep).toBe('download');
  const pull = jest.spyOn(restarted.transport, 'pull');

  await restarted.engine.requestSync();

  expect(pull).toHaveBeenCalledTimes(2);
  expect(getRecordsByKey(restarted)).toEqual(getRecordsByKey(phone));
  expect(restarted.store.getState().syncLink?.firstSyncStep).toBeNull();
});

it('reports the progress of a first sync', async () => {
  await createSyncedDevice(server, { entries: createEntries(1193) });
  const laptop = await launchDevice(server);
  const listener = jest.fn();
  laptop.engine.status.subscribe(({ progress }) => progress && listener(progress));

  await laptop.engine.joinAccount(SAMPLE_SYNC_CODE);
  await laptop.engine.requestSync();

  expect(listener).toHaveBeenCalledWith({
    direction: 'download',
    doneCount: 500,
    totalCount: 1200,
  });
});

it('does not store the cursor of a page that it could not store', async () => {
  const phone = await createSyncedDevice(server);
  const laptop = await createJoinedDevice(server);
  await saveNote(phone, 'Late');
  await phone.engine.requestSync();
  laptop.storage.isFull = true;
  await laptop.engine.requestSync();
  laptop.storage.isFull = false;

  const restarted = await launchDevice(server, laptop);
  await restarted.engine.requestSync();

  expect(getNote(restarted)).toBe('Late');
});
