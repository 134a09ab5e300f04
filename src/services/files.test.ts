import { decodePickedFile } from './files';

function createReader(...chunks: number[][]) {
  return jest.fn(async () => Uint8Array.from(chunks.shift() ?? []));
}

it('decodes a character that spans two chunks', async () => {
  expect(await decodePickedFile('a.json', createReader([0x47, 0xc3], [0xbc]))).toEqual({
    status: 'picked',
    fileName: 'a.json',
    text: 'Gü',
  });
});

it('rejects a file that ends within a character', async () => {
  expect((await decodePickedFile('a.json', createReader([0x47, 0xc3]))).status).toBe('notUtf8');
});

it('reads no chunk after the first invalid one', async () => {
  const readBytes = createReader([0xff], [0x47], [0x47]);

  expect((await decodePickedFile('a.mp4', readBytes)).status).toBe('notUtf8');
  expect(readBytes).toHaveBeenCalledTimes(1);
});
