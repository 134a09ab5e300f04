import {
  compareWithDevice,
  exchangeBackups,
  exportRecords,
  getWeeklyHoursByDate,
  listCategoryNames,
  onboardDevice,
  restoreInto,
  setClock,
  syncDevices,
} from '../../../test/mergeDevices';
import { createEntry, createSchedule } from '../../../test/records';
import { saveEntry } from '../actions/entryActions';
import { deleteSchedule, saveSchedule, saveSettings } from '../actions/settingsActions';
import { selectSettings } from '../selectors';

const GERMAN_NAMES = [
  'Schule',
  'Vorbereitung',
  'Korrekturen',
  'Prüfungen',
  'Elternarbeit',
  'Weitere Aufgaben',
];

beforeEach(() => jest.useFakeTimers());

/** Returns a device with one entry on the date of its onboarding. */
async function createUsedDevice(options) {
  const store = await onboardDevice(options);
  await saveEntry(store, createEntry(`${options.date} 08:00`, '13:00'));
  setClock('2027-01-14 08:00');
  return store;
}

const createYearDevice = () =>
  createUsedDevice({ date: '2026-01-12', weeklyHours: 20, language: 'de' });
const createWeeksDevice = () => createUsedDevice({ date: '2026-11-30', weeklyHours: 28 });

describe.each([
  ['sync', syncDevices],
  ['restore', exchangeBackups],
])('after a %s', (_name, mergeDevices) => {
  it('has the settings that each device changed', async () => {
    const devices = [await onboardDevice(), await onboardDevice()];
    await saveSettings(devices[0], { schoolYearStart: '09-01' });
    setClock('2027-01-14 08:00');
    await saveSettings(devices[1], {
      ...selectSettings(devices[1].getState()),
      teacherName: 'Teacher 9b',
    });

    await mergeDevices(...devices);

    for (const store of devices) {
      expect(selectSettings(store.getState())).toMatchObject({
        schoolYearStart: '09-01',
        teacherName: 'Teacher 9b',
      });
    }
  });

  it('keeps the working time and names of a device in use over a later onboarding', async () => {
    const devices = [await createYearDevice(), await onboardDevice({ date: '2027-01-14' })];

    await mergeDevices(...devices);

    for (const store of devices) {
      expect(getWeeklyHoursByDate(store)).toEqual({ '2026-01-12': 20 });
      expect(listCategoryNames(store)).toEqual(GERMAN_NAMES);
    }
  });
});

it('keeps the working time and names of a device in use over an earlier onboarding', async () => {
  const unusedDevice = await onboardDevice({ date: '2025-08-04' });
  const usedDevice = await createYearDevice();

  await restoreInto(unusedDevice, exportRecords(usedDevice));
  await syncDevices(unusedDevice, usedDevice);

  expect(getWeeklyHoursByDate(usedDevice)).toEqual({ '2026-01-12': 20 });
  expect(listCategoryNames(usedDevice)).toEqual(GERMAN_NAMES);
});

describe('with a year at 20:00 on one device and weeks at 28:00 on the other', () => {
  it('asks which applies from the later start', async () => {
    const records = exportRecords(await createYearDevice());

    expect(compareWithDevice(await createWeeksDevice(), records).scheduleJoin).toMatchObject({
      fromDate: '2026-11-30',
      conflict: { incoming: { targetWeeklyMinutes: 1200 }, device: { targetWeeklyMinutes: 1680 } },
    });
  });

  it.each([
    ['incoming', { '2026-01-12': 20 }],
    ['device', { '2026-01-12': 20, '2026-11-30': 28 }],
  ])('applies the response "%s" on both', async (scheduleSide, expected) => {
    const [deviceA, deviceB] = [await createYearDevice(), await createWeeksDevice()];

    await restoreInto(deviceB, exportRecords(deviceA), { scheduleSide });
    await syncDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map(getWeeklyHoursByDate)).toEqual([expected, expected]);
  });
});

it('asks nothing when both devices have the same working time', async () => {
  const records = exportRecords(await createYearDevice());
  const store = await createUsedDevice({ date: '2026-11-30', weeklyHours: 20 });

  expect(compareWithDevice(store, records).scheduleJoin.conflict).toBeNull();
});

it('keeps a working time when each device restores the other’s backup twice', async () => {
  const devices = [
    await onboardDevice({ weeklyHours: 20 }),
    await onboardDevice({ weeklyHours: 28 }),
  ];
  setClock('2027-01-14 08:00');

  await exchangeBackups(...devices);
  await exchangeBackups(...devices);

  const [first, second] = devices.map(getWeeklyHoursByDate);
  expect(Object.keys(first)).toEqual(['2026-08-03']);
  expect(second).toEqual(first);
});

it('keeps the remaining working time in the history when each device deleted another', async () => {
  const [deviceA, deviceB] = [
    await createYearDevice(),
    await onboardDevice({ date: '2027-01-14' }),
  ];
  await saveSchedule(deviceA, createSchedule({ validFromDate: '2026-08-03' }));
  await restoreInto(deviceB, exportRecords(deviceA));
  const findSchedule = (date) =>
    deviceA.getState().workSchedules.find((item) => item.validFromDate === date);
  setClock('2027-01-15 08:00');
  await deleteSchedule(deviceB, findSchedule('2026-08-03'));
  setClock('2027-01-15 09:00');
  await deleteSchedule(deviceA, findSchedule('2026-01-12'));
  await syncDevices(deviceA, deviceB);

  await saveSchedule(deviceA, createSchedule({ validFromDate: '2027-02-01' }));

  expect(getWeeklyHoursByDate(deviceA)).toEqual({ '2026-01-12': 20, '2027-02-01': 40 });
});

it('keeps onboarding’s working time when the user adds an earlier one', async () => {
  const store = await onboardDevice({ weeklyHours: 20 });

  await saveSchedule(store, createSchedule({ validFromDate: '2026-01-12' }));

  expect(getWeeklyHoursByDate(store)).toEqual({ '2026-01-12': 40, '2026-08-03': 20 });
});
