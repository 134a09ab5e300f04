import { createEntry, parseMoment } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { shareBackup } from './backupActions';

it('neither shares nor counts a backup over 50 MB, measured in UTF-8 bytes', async () => {
  // 31,000 notes of 500 three-byte characters: about 23 million characters and 54 million bytes.
  const entry = createEntry('2027-01-11 08:00', '09:00', { note: '課'.repeat(500) });
  const entries = Array.from({ length: 31_000 }, (_, index) => ({ ...entry, id: `id-${index}` }));
  const { store } = await createSeededStore({ entries });
  const files = { shareTextFile: jest.fn() };

  const result = await shareBackup(store, files, parseMoment('2027-01-14 16:42'));

  expect(result).toBe('tooLarge');
  expect(files.shareTextFile).not.toHaveBeenCalled();
  expect(store.getState().preferences.lastBackupAt).toBeNull();
});
