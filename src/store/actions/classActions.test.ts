import { setClock, startTimerAt, syncDevices } from '../../../test/mergeDevices';
import { CATEGORY_IDS, createEntry } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { createSlot } from '../../../test/timetable';
import { markDeleted } from '../../domain/records/records';
import { renameClass, setTimerClass, undoClassRename } from './classActions';
import { stopTimer } from './timerActions';

const RECORDS = {
  entries: [
    createEntry('2027-01-11 08:00', '09:00', { id: 'first', className: '9b' }),
    createEntry('2027-01-12 08:00', '09:00', { id: 'second', className: '9b' }),
    createEntry('2027-01-13 08:00', '09:00', { id: 'third', className: '7a' }),
  ],
  timetableSlots: [createSlot(1, '08:00-08:45', { className: '9b' })],
};

beforeEach(() => {
  jest.useFakeTimers();
  setClock('2027-01-14 07:00');
});

async function createDevice() {
  return (await createSeededStore(RECORDS)).store;
}

function rename(store, fromName, toName, id = store.createId()) {
  return renameClass(store, { id, fromName, toName });
}

function listClassNames(store) {
  return RECORDS.entries.map(({ id }) => store.findRecord('entries', id).className);
}

function editEntry(store, id, changes) {
  return store.saveRecords({ entries: [{ ...store.findRecord('entries', id), ...changes }] });
}

it('renames the entries and slots of a class, also after a restart', async () => {
  const { store, storage } = await createSeededStore(RECORDS);

  await rename(store, '9b', '10b');

  for (const device of [store, await loadStore(storage)]) {
    expect(listClassNames(device)).toEqual(['10b', '10b', '7a']);
    expect(device.getState().timetableSlots[0].className).toBe('10b');
  }
});

it('separates merged classes on Undo', async () => {
  const store = await createDevice();
  await rename(store, '9b', '7a', 'merge');
  await editEntry(store, 'first', { note: 'Essays' });

  await undoClassRename(store, 'merge');

  expect(listClassNames(store)).toEqual(['9b', '9b', '7a']);
});

it('lets a new class use the name of a renamed one', async () => {
  const store = await createDevice();
  await rename(store, '9b', '10b');

  await editEntry(store, 'third', { className: '9b' });

  expect(listClassNames(store)).toEqual(['10b', '10b', '9b']);
});

it('swaps two names through a third', async () => {
  const store = await createDevice();

  await rename(store, '9b', 'x');
  await rename(store, '7a', '9b');
  await rename(store, 'x', '7a');

  expect(listClassNames(store)).toEqual(['7a', '7a', '9b']);
});

describe('on two devices', () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    [phone, tablet] = [await createDevice(), await createDevice()];
  });

  it("keeps the other device's edit and deletion through a later rename", async () => {
    await editEntry(phone, 'first', { note: 'Essays' });
    await phone.saveRecords({ entries: [markDeleted(phone.findRecord('entries', 'second'))] });
    setClock('2027-01-14 09:00');
    await rename(tablet, '9b', '10b');

    await syncDevices(phone, tablet);

    expect(tablet.findRecord('entries', 'first')).toMatchObject({
      note: 'Essays',
      className: '10b',
    });
    expect(tablet.findRecord('entries', 'second').deleted).toBe(true);
  });

  it('renames an entry that the other device gave the old name later', async () => {
    await rename(tablet, '9b', '10b');
    setClock('2027-01-14 09:00');
    await editEntry(phone, 'third', { className: '9b' });

    await syncDevices(phone, tablet);

    expect(listClassNames(phone)).toEqual(['10b', '10b', '10b']);
  });

  it.each([
    ['9b', '9c', ['9c', '9c', '7a']],
    ['7a', '9b', ['7a', '7a', '7a']],
  ])(
    'agrees after 9b is merged into 7a on one, and %s becomes %s on the other',
    async (fromName, toName, expectedNames) => {
      await rename(phone, '9b', '7a');
      setClock('2027-01-14 09:00');
      await rename(tablet, fromName, toName);

      await syncDevices(phone, tablet);

      expect([phone, tablet].map(listClassNames)).toEqual([expectedNames, expectedNames]);
    },
  );

  describe('with a running timer', () => {
    let timerId;

    beforeEach(async () => {
      await startTimerAt(phone, '2027-01-14 08:00', CATEGORY_IDS.school);
      timerId = phone.getState().entries.running.id;
      await syncDevices(phone, tablet);
    });

    it('keeps the class when the other device switches the timer', async () => {
      await setTimerClass(phone, '9b');
      await startTimerAt(tablet, '2027-01-14 09:00', CATEGORY_IDS.marking);

      await syncDevices(phone, tablet);

      expect(tablet.findRecord('entries', timerId)).toMatchObject({
        className: '9b',
        end: Date.now(),
      });
    });

    it('keeps the class and the end of a timer that the other device has stopped', async () => {
      await stopTimer(tablet, setClock('2027-01-14 09:00'));
      setClock('2027-01-14 10:00');
      await setTimerClass(phone, '9b');

      await syncDevices(phone, tablet);

      expect(tablet.findRecord('entries', timerId)).toMatchObject({
        className: '9b',
        end: Date.UTC(2027, 0, 14, 8),
      });
    });
  });
});
