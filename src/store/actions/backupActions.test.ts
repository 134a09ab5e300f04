import { parseValidBackup } from '../../../test/backups';
import { createEntry, parseMoment } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { shareBackup } from './backupActions';

it('shares a valid backup of 54 MB', async () => {
  // 31,000 notes of 500 three-byte characters: about 23 million characters and 54 million bytes.
  const entry = createEntry('2027-01-11 08:00', '09:00', { note: '課'.repeat(500) });
  const entries = Array.from({ length: 31_000 }, (_, index) => ({ ...entry, id: `id-${index}` }));
  const { store } = await createSeededStore({ entries });
  const files = { shareTextFile: jest.fn() };

  await shareBackup(store, files, parseMoment('2027-01-14 16:42'));

  const [{ text }] = files.shareTextFile.mock.lastCall;
  expect(parseValidBackup(text).records.entries).toHaveLength(31_000);
});
