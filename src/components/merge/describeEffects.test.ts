import { compareWithDevice, exportRecords } from '../../../test/mergeDevices';
import { createSeededStore } from '../../../test/stores';
import { createSlot } from '../../../test/timetable';
import { planMerge } from '../../domain/merging/mergePlan';
import { runTask } from '../../domain/tasks/task';
import { createLocale } from '../../locales/locale';
import { editSlot } from '../../store/actions/timetableActions';
import { describeEffects } from './describeEffects';

const SLOT = createSlot(1, '08:00-08:45');
const LOCALE = createLocale({
  languageCodes: ['en'],
  regionCode: 'GB',
  decimalSeparator: '.',
  uses24hourClock: true,
});

it.each([
  ['1 changed', [SLOT]],
  ['1 new', []],
])('counts both versions of an edited slot as "%s"', async (expectedText, timetableSlots) => {
  const { store } = await createSeededStore({ timetableSlots });
  const { store: otherStore } = await createSeededStore({ timetableSlots: [SLOT] });
  await editSlot(otherStore, SLOT, { ...SLOT, endMinuteOfDay: 540 }, '2026-10-05');

  const plan = runTask(planMerge(compareWithDevice(store, exportRecords(otherStore))));

  expect(describeEffects('timetableSlots', plan, LOCALE)).toEqual([expectedText]);
});
