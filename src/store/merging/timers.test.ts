import {
  exchangeBackups,
  getMinutesByCategory,
  onboardDevice,
  setClock,
  startTimerAt,
  syncDevices,
} from '../../../test/mergeDevices';
import { CATEGORY_IDS, parseTimestamp } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { deleteEntry, saveEntry } from '../actions/entryActions';
import { stopTimer, undoTimerChange } from '../actions/timerActions';

const { school, marking, tests } = CATEGORY_IDS;

beforeEach(() => jest.useFakeTimers());

/** Returns two devices that both show School running since 08:00. */
async function createDevicesWithTimer() {
  const [deviceA, deviceB] = [await onboardDevice(), await onboardDevice()];
  const { startedEntry } = startTimerAt(deviceA, '2027-01-14 08:00', school);
  await syncDevices(deviceA, deviceB);
  return { deviceA, deviceB, schoolEntry: startedEntry };
}

describe.each([
  ['sync', syncDevices],
  ['restore', exchangeBackups],
])('after a %s', (_name, mergeDevices) => {
  it('prefers a real stop to a later switch on the other device', async () => {
    const { deviceA, deviceB } = await createDevicesWithTimer();
    stopTimer(deviceA, setClock('2027-01-14 09:00'));
    startTimerAt(deviceB, '2027-01-14 15:00', marking);

    await mergeDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map((store) => getMinutesByCategory(store).School)).toEqual([60, 60]);
  });

  it('keeps a real stop and a later note from a device that still showed the timer', async () => {
    const { deviceA, deviceB, schoolEntry } = await createDevicesWithTimer();
    stopTimer(deviceA, setClock('2027-01-14 09:00'));
    setClock('2027-01-14 15:00');
    await saveEntry(deviceB, { ...schoolEntry, note: 'Class 9b' });

    await mergeDevices(deviceA, deviceB);

    for (const store of [deviceA, deviceB]) {
      const end = parseTimestamp('2027-01-14 09:00');
      expect(store.findRecord('entries', schoolEntry.id)).toMatchObject({ end, note: 'Class 9b' });
    }
  });

  it('keeps a timer running after Undo of a stop that the other device has', async () => {
    const { deviceA, deviceB, schoolEntry } = await createDevicesWithTimer();
    const change = stopTimer(deviceA, setClock('2027-01-14 09:00'));
    await syncDevices(deviceA, deviceB);
    undoTimerChange(deviceA, change);
    await saveEntry(deviceA, { ...schoolEntry, note: 'Class 9b' });

    await mergeDevices(deviceA, deviceB);

    expect(deviceB.getState().entries.running).toMatchObject({ note: 'Class 9b' });
  });

  it('keeps the note of a timer that the other device switched from', async () => {
    const { deviceA, deviceB, schoolEntry } = await createDevicesWithTimer();
    setClock('2027-01-14 08:30');
    await saveEntry(deviceA, { ...schoolEntry, note: 'Class 9b' });
    startTimerAt(deviceB, '2027-01-14 09:00', marking);
    stopTimer(deviceB, setClock('2027-01-14 10:00'));

    await mergeDevices(deviceA, deviceB);

    for (const store of [deviceA, deviceB]) {
      const end = parseTimestamp('2027-01-14 09:00');
      expect(store.findRecord('entries', schoolEntry.id)).toMatchObject({ end, note: 'Class 9b' });
      expect(store.getState().entries.running).toBeNull();
    }
  });

  it('does not resume a timer whose successor was deleted, despite a later note', async () => {
    const { deviceA, deviceB, schoolEntry } = await createDevicesWithTimer();
    await deleteEntry(deviceB, startTimerAt(deviceB, '2027-01-14 09:00', marking).startedEntry);
    setClock('2027-01-14 11:00');
    await saveEntry(deviceA, { ...schoolEntry, note: 'Class 9b' });

    await mergeDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map(getMinutesByCategory)).toEqual([{ School: 60 }, { School: 60 }]);
  });
});

it('resumes the previous timer on both devices after Undo of a synchronized switch', async () => {
  const { deviceA, deviceB, schoolEntry } = await createDevicesWithTimer();
  const change = startTimerAt(deviceA, '2027-01-14 09:00', marking);
  await syncDevices(deviceA, deviceB);

  undoTimerChange(deviceA, change);
  await syncDevices(deviceA, deviceB);

  expect(deviceB.getState().entries.running?.id).toBe(schoolEntry.id);
});

describe('after a switch from School to Marking at 09:00', () => {
  async function switchTimers() {
    const { store, storage } = await createSeededStore();
    const { id } = startTimerAt(store, '2027-01-14 08:00', school).startedEntry;
    startTimerAt(store, '2027-01-14 09:00', marking);
    const { stoppedEntry } = stopTimer(store, setClock('2027-01-14 12:00'));
    return {
      store,
      storage,
      schoolEntry: store.findRecord('entries', id),
      markingEntry: stoppedEntry,
    };
  }

  it('does not lengthen School when Marking is edited to start later', async () => {
    const { store, storage, markingEntry } = await switchTimers();

    await saveEntry(store, {
      ...markingEntry,
      start: parseTimestamp('2027-01-14 11:00'),
      source: 'manual',
    });

    expect(getMinutesByCategory(await loadStore(storage))).toEqual({ School: 60, Marking: 60 });
  });

  it('does not lengthen School when Marking is deleted', async () => {
    const { store, storage, markingEntry } = await switchTimers();
    startTimerAt(store, '2027-01-14 14:00', tests);

    await deleteEntry(store, markingEntry);

    expect(getMinutesByCategory(await loadStore(storage)).School).toBe(60);
  });

  it('stores no end with a note on School', async () => {
    const { store, schoolEntry } = await switchTimers();

    await saveEntry(store, { ...schoolEntry, note: 'Class 9b' });

    expect(store.findStoredRecord('entries', schoolEntry.id).end).toBeNull();
  });

  it('stores an end that the user gives School', async () => {
    const { store, schoolEntry } = await switchTimers();

    await saveEntry(store, { ...schoolEntry, end: parseTimestamp('2027-01-14 08:45') });

    expect(getMinutesByCategory(store).School).toBe(45);
  });
});

it('keeps a timer running whose start is moved before the previous timer', async () => {
  const { store } = await createSeededStore();
  startTimerAt(store, '2027-01-14 08:00', school);
  const { startedEntry } = startTimerAt(store, '2027-01-14 09:00', marking);

  await saveEntry(store, { ...startedEntry, start: parseTimestamp('2027-01-14 07:00') });

  expect(store.getState().entries.running?.id).toBe(startedEntry.id);
});

it('times switches correctly after a timer from a clock that was years ahead', async () => {
  const { store } = await createSeededStore();
  await deleteEntry(store, startTimerAt(store, '2030-01-14 08:00', tests).startedEntry);

  startTimerAt(store, '2027-01-14 08:00', school);
  startTimerAt(store, '2027-01-14 09:00', marking);
  setClock('2027-01-14 09:30');

  expect(getMinutesByCategory(store)).toEqual({ School: 60, Marking: 30 });
});
