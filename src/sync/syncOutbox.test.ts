import { joinOutboxChunks, listOutboxWrites } from '../store/persistence/outboxChunks';
import { addToOutbox, listFirstKeys, removeFromOutbox } from './syncOutbox';

const KEYS = Array.from({ length: 450 }, (_, index) => `entries/${index}`);
const OUTBOX = addToOutbox([], KEYS);

it('keeps every key, in chunks of 200', () => {
  expect(OUTBOX.map((chunk) => chunk.length)).toEqual([200, 200, 50]);
});

it('is unchanged by a key of its last chunk', () => {
  expect(addToOutbox(OUTBOX, ['entries/449'])).toBe(OUTBOX);
});

it('lists and removes a key that is in two chunks as one', () => {
  const outbox = addToOutbox(OUTBOX, ['entries/0']);

  expect(listFirstKeys(outbox, 500)).toEqual(KEYS);
  expect(removeFromOutbox(outbox, new Set(KEYS))).toEqual([]);
});

it('writes only the chunk from which keys were removed', () => {
  const outbox = removeFromOutbox(OUTBOX, new Set(KEYS.slice(400)));

  expect(listOutboxWrites(OUTBOX, outbox)).toEqual([{ name: 'syncOutbox/2', data: [] }]);
});

it('loads each chunk at its index, without the empty ones at the end', () => {
  const chunks = new Map([
    [2, []],
    [1, ['entries/a']],
  ]);

  expect(joinOutboxChunks(chunks)).toEqual([[], ['entries/a']]);
});
