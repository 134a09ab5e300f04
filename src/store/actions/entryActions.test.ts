import { createFakeSyncBackend } from '../../../dev/syncBackend.fake';
import { createEntry, parseTimestamp } from '../../../test/records';
import { createJoinedDevice, createSyncedDevice } from '../../../test/syncDevices';
import { confirmTimerLength } from './entryActions';
import { setDaysUnworked } from './unworkedDayActions';

const entry = createEntry('2027-01-11 07:00', '20:00');

it('syncs "It is right" and "I did not work" to another device', async () => {
  const server = createFakeSyncBackend();
  const phone = await createSyncedDevice(server, { entries: [entry] });
  await confirmTimerLength(phone.store, entry, parseTimestamp('2027-01-14 16:42'));
  await setDaysUnworked(phone.store, ['2027-01-12'], true);
  await phone.engine.requestSync();

  const { store } = await createJoinedDevice(server);

  expect(store.findRecord('entries', entry.id).confirmedUntil).toBe(
    parseTimestamp('2027-01-11 20:00'),
  );
  expect(store.getState().unworkedDays).toMatchObject([{ id: '2027-01-12' }]);
});
