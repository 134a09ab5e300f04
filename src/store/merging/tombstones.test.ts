import { exportRecords } from '../../../test/mergeDevices';
import { CATEGORY_IDS, createAbsence, createEntry } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { markDeleted } from '../../domain/records/records';
import { saveAbsences } from '../actions/absenceActions';
import { deleteCategory } from '../actions/categoryActions';
import { deleteEntry } from '../actions/entryActions';

const sickDay = createAbsence('sick', '2027-01-13', { note: 'Migraine' });
const entry = createEntry('2027-01-11 08:00', '09:00', { note: 'Complaint' });

/** Returns what is stored, and what a backup or a push would hold. */
function getAllText({ store, storage }): string {
  return [...storage.values.values(), JSON.stringify(exportRecords(store))].join();
}

it('erases the type and note of a deleted sick day', async () => {
  const device = await createSeededStore({ absences: [sickDay] });

  await saveAbsences(device.store, [markDeleted(sickDay)]);

  expect(getAllText(device)).not.toMatch(/sick|Migraine|2027-01-13/);
});

it('erases them on a device that receives the tombstone', async () => {
  const device = await createSeededStore({ absences: [sickDay] });

  await device.store.mergePulledRecords({ absences: [markDeleted({ ...sickDay, updatedAt: 2 })] });

  expect(getAllText(device)).not.toMatch(/sick|Migraine/);
});

it('restores a deleted sick day with its note on Undo', async () => {
  const { store } = await createSeededStore({ absences: [sickDay] });
  await saveAbsences(store, [markDeleted(sickDay)]);

  await saveAbsences(store, [sickDay]);

  expect(store.getState().absences).toMatchObject([{ type: 'sick', note: 'Migraine' }]);
});

it('erases the note of a deleted entry and the name of a deleted category', async () => {
  const device = await createSeededStore({ entries: [entry] });

  await deleteEntry(device.store, entry);
  await deleteCategory(device.store, CATEGORY_IDS.parentMeetings, null);

  expect(getAllText(device)).not.toMatch(/Complaint|Parent meetings/);
});
