import type { KeyValueStorage } from '../storage';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a row stays under Android's 2 MiB. */
const MAX_CHUNK_LENGTH = 600_000;
const CHUNK_KEY_PREFIX = 'chunk/';
/** No JSON text starts with it. The chunks' keys follow as a JSON array. */
const MANIFEST_PREFIX = 'chunks:';

function getChunkKeyPrefix(key: string): string {
  return `${CHUNK_KEY_PREFIX}${key}#`;
}

function isChunkKey(key: string): boolean {
  return key.startsWith(CHUNK_KEY_PREFIX);
}

function getValueKey(chunkKey: string): string {
  return chunkKey.slice(CHUNK_KEY_PREFIX.length, chunkKey.lastIndexOf('#'));
}

/** Returns the chunks' keys, or `null` for a text that is not a manifest. */
function parseManifest(text: string | null): string[] | null {
  return text?.startsWith(MANIFEST_PREFIX) ? JSON.parse(text.slice(MANIFEST_PREFIX.length)) : null;
}

/** Removes the chunks that an interrupted or failed write left, and returns the keys of the rest. */
async function removeUnreferencedChunks(storage: KeyValueStorage): Promise<Set<string>> {
  const chunkKeys = (await storage.listKeys()).filter(isChunkKey);
  const valueKeys = [...new Set(chunkKeys.map(getValueKey))];
  const texts = await Promise.all(valueKeys.map((key) => storage.readValue(key)));
  const referencedKeys = new Set(texts.flatMap((text) => parseManifest(text) ?? []));
  const staleKeys = chunkKeys.filter((key) => !referencedKeys.has(key));
  if (staleKeys.length > 0) await storage.removeValues(staleKeys);
  return referencedKeys;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/**
 * Android writes a row over 2 MiB without an error and can never read it again. A long value is
 * therefore written as chunks under new keys, and then as a manifest under its own key, so that an
 * interruption leaves the previous value whole. Writes must not overlap.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
  createId: () => string,
): KeyValueStorage {
  let storedChunkKeys: Promise<Set<string>> | undefined;

  function invalidateAndRethrow(error: unknown): never {
    storedChunkKeys = undefined;
    throw error;
  }

  /** Lists the keys once and after each failure, so that a write does not grow with their number. */
  function getStoredChunkKeys(): Promise<Set<string>> {
    return (storedChunkKeys ??= removeUnreferencedChunks(storage).catch(invalidateAndRethrow));
  }

  async function removeChunks(key: string, keptKeys: readonly string[] = []): Promise<void> {
    const chunkKeys = await getStoredChunkKeys();
    const staleKeys = [...chunkKeys].filter(
      (chunkKey) => chunkKey.startsWith(getChunkKeyPrefix(key)) && !keptKeys.includes(chunkKey),
    );
    if (staleKeys.length > 0) await storage.removeValues(staleKeys);
    for (const staleKey of staleKeys) chunkKeys.delete(staleKey);
  }

  async function readChunk(chunkKey: string): Promise<string> {
    const chunk = await storage.readValue(chunkKey);
    if (chunk === null) throw new Error(`The chunk at key "${chunkKey}" is missing`);
    return chunk;
  }

  async function writeChunks(key: string, value: string): Promise<string[]> {
    const chunkKeys: string[] = [];
    for (const chunk of splitText(value)) {
      const chunkKey = getChunkKeyPrefix(key) + createId();
      (await getStoredChunkKeys()).add(chunkKey);
      await storage.writeValue(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    return chunkKeys;
  }

  async function writeValue(key: string, value: string): Promise<void> {
    // The write may need the space of unreferenced chunks.
    await getStoredChunkKeys();
    const chunkKeys = value.length > MAX_CHUNK_LENGTH ? await writeChunks(key, value) : [];
    const manifest = MANIFEST_PREFIX + JSON.stringify(chunkKeys);
    await storage.writeValue(key, chunkKeys.length > 0 ? manifest : value);
    await removeChunks(key, chunkKeys);
  }

  return {
    listKeys: async () => (await storage.listKeys()).filter((key) => !isChunkKey(key)),

    async readValue(key) {
      const text = await storage.readValue(key);
      const chunkKeys = parseManifest(text);
      return chunkKeys ? (await Promise.all(chunkKeys.map(readChunk))).join('') : text;
    },

    writeValue: (key, value) => writeValue(key, value).catch(invalidateAndRethrow),

    async removeValues(keys) {
      await storage.removeValues(keys);
      for (const key of keys) await removeChunks(key);
    },
  };
}
