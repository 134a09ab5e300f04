import { setClock, syncDevices } from '../../../test/mergeDevices';
import { BERLIN } from '../../../test/records';
import { listOpenSuggestions } from '../../../test/suggestions';
import { createSlot, listSlotTimes } from '../../../test/timetable';
import { createDevice, enterSlot } from '../../../test/timetableDevices';
import { setDeviceTimeZone } from '../../domain/time/localTime';
import { listTimetableSlots } from '../../domain/timetable/slotLookup';
import {
  addTimetable,
  decideSuggestions,
  editSlot,
  removeSlots,
} from '../actions/timetableActions';

// The times below are those of a device in Berlin.
beforeAll(() => setDeviceTimeZone(BERLIN));

const FRIDAY = '2027-01-15';
const FROM_FEBRUARY = { fromDate: '2027-02-01', todayDate: '2027-01-14' };
const MONDAY_SLOT = createSlot(1, '08:00-08:45');

beforeEach(() => {
  jest.useFakeTimers();
  setClock(`${FRIDAY} 16:00`);
});

it('has one slot and one entry after both entered and confirmed the same lesson', async () => {
  const devices = [await createDevice(), await createDevice()];
  for (const store of devices) {
    await enterSlot(store, MONDAY_SLOT, { fromDate: '2027-01-11', todayDate: FRIDAY });
    decideSuggestions(store, listOpenSuggestions(store, '2027-01-11'), 'confirmed');
  }

  await syncDevices(...devices);

  expect(devices[0].getState().timetableSlots).toHaveLength(1);
  expect(devices[0].getState().entries.byMonth.get('2027-01')).toHaveLength(1);
});

it('deletes a slot together with the equal one that the other device edited', async () => {
  const otherSlot = createSlot(1, '09:00-09:45');
  const [first, second] = [await createDevice([MONDAY_SLOT]), await createDevice([otherSlot])];
  await editSlot(second, otherSlot, MONDAY_SLOT, FRIDAY);
  await syncDevices(first, second);
  expect(listSlotTimes(first, '2027-01-18')).toEqual(['08:00-08:45']);

  await removeSlots(first, listTimetableSlots(first.getState(), FRIDAY), FRIDAY);

  expect(listSlotTimes(first, '2027-01-18')).toEqual([]);
});

it('has one later timetable after both prepared it', async () => {
  const devices = [await createDevice([MONDAY_SLOT]), await createDevice([MONDAY_SLOT])];
  for (const store of devices) await addTimetable(store, FROM_FEBRUARY, 'copy');

  await syncDevices(...devices);

  expect(devices[0].getState().timetables).toHaveLength(1);
  expect(listSlotTimes(devices[0], '2027-02-01')).toEqual(['08:00-08:45']);
});

it('applies the later of two edits of one slot from its date', async () => {
  const [first, second] = [await createDevice([MONDAY_SLOT]), await createDevice([MONDAY_SLOT])];
  await editSlot(first, MONDAY_SLOT, createSlot(1, '09:00-10:00'), FRIDAY);
  setClock('2027-01-20 16:00');
  await editSlot(second, MONDAY_SLOT, createSlot(1, '11:00-12:00'), '2027-01-20');

  await syncDevices(first, second);

  expect(
    ['2027-01-11', '2027-01-18', '2027-01-25'].map((date) => listSlotTimes(first, date)),
  ).toEqual([['08:00-08:45'], ['09:00-10:00'], ['11:00-12:00']]);
});
