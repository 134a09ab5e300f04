import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createChunkedStorage } from './chunkedStorage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const LONG_TEXT = '課'.repeat(1_500_000);

/** Like Android, it stores UTF-8, and accepts a row that it cannot read. */
function createAndroidStorage() {
  const rows = createMemoryStorage();
  const storage = createChunkedStorage(
    {
      listKeys: rows.listKeys,
      writeValue: (key, value) => rows.writeValue(key, Buffer.from(value).toString()),
      async readValue(key) {
        const value = await rows.readValue(key);
        if (Buffer.byteLength(value ?? '') > MAX_ROW_BYTES) throw new Error('Row too big');
        return value;
      },
      removeValues: rows.removeValues,
    },
    randomUUID,
  );
  return { storage, rows };
}

it.each([
  ['4.5 MB', LONG_TEXT],
  ['an emoji across each chunk boundary', `a${'🔔'.repeat(700_000)}`],
])('reads a value with %s', async (_name, text) => {
  const { storage } = createAndroidStorage();

  await storage.writeValue('month', text);

  expect((await storage.readValue('month')) === text).toBe(true);
  expect(await storage.listKeys()).toEqual(['month']);
});

it.each([0, 1, 2, 3])('keeps the previous value when write %i fails', async (writeIndex) => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('month', LONG_TEXT);
  const { writeValue } = rows;
  let writeCount = 0;
  rows.writeValue = (key, value) => {
    rows.isFull = writeCount++ === writeIndex;
    return writeValue(key, value);
  };

  await expect(storage.writeValue('month', 'b'.repeat(1_500_000))).rejects.toThrow('No space');

  expect((await storage.readValue('month')) === LONG_TEXT).toBe(true);
});

it('removes the chunks of replaced values', async () => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('month', LONG_TEXT);
  await storage.writeValue('month', LONG_TEXT);

  await storage.writeValue('month', '[]');

  expect([...rows.values]).toEqual([['month', '[]']]);
});

it('rejects a read when a chunk is missing', async () => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('month', LONG_TEXT);
  rows.values.delete(rows.writtenKeys[0]);

  await expect(storage.readValue('month')).rejects.toThrow('is missing');
});

it('removes a value with its chunks, and no other value', async () => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('long', LONG_TEXT);
  await storage.writeValue('short', '{}');

  await storage.removeValues(['long']);

  expect([...rows.values.keys()]).toEqual(['short']);
});

it('removes the chunks that an earlier launch wrote', async () => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('month', LONG_TEXT);

  await createChunkedStorage(rows, randomUUID).writeValue('month', '[]');

  expect([...rows.values]).toEqual([['month', '[]']]);
});

it('lists the keys for the first write only', async () => {
  const rows = createMemoryStorage();
  const listKeys = jest.spyOn(rows, 'listKeys');
  const storage = createChunkedStorage(rows, randomUUID);

  for (const text of ['[]', LONG_TEXT, '[]']) await storage.writeValue('month', text);

  expect(listKeys).toHaveBeenCalledTimes(1);
});

it('frees the chunks of a failed write, so that its retry needs no additional space', async () => {
  const { storage, rows } = createAndroidStorage();
  const { writeValue } = rows;
  let maxRowCount = 2;
  rows.writeValue = (key, value) => {
    rows.isFull = rows.values.size >= maxRowCount;
    return writeValue(key, value);
  };
  await expect(storage.writeValue('journal', LONG_TEXT)).rejects.toThrow('No space');

  maxRowCount = 4;
  await storage.writeValue('journal', LONG_TEXT);

  expect((await storage.readValue('journal')) === LONG_TEXT).toBe(true);
});

it('removes the chunks that an interrupted launch left, at the first write of any key', async () => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('journal', LONG_TEXT);
  rows.values.set('journal', 'null');

  await createChunkedStorage(rows, randomUUID).writeValue('month', '[]');

  expect([...rows.values.keys()]).toEqual(['journal', 'month']);
});

it('keeps the chunks of another value that an earlier launch wrote', async () => {
  const { storage, rows } = createAndroidStorage();
  await storage.writeValue('journal', LONG_TEXT);

  await createChunkedStorage(rows, randomUUID).writeValue('month', '[]');

  expect((await storage.readValue('journal')) === LONG_TEXT).toBe(true);
});
