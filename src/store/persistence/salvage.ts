import { decodeValue, FORMAT_VERSION } from './storageFormat';

const STRING = String.raw`"(?:[^"\\]|\\.)*"`;
const FLAT_OBJECT = String.raw`\{(?:${STRING}|[^{}"])*\}`;
/** A record nests one level of objects. The lookahead keeps a damaged one from hiding the next. */
const RECORD_PATTERN = new RegExp(
  String.raw`(?=(\{(?!"version")(?:${STRING}|${FLAT_OBJECT}|[^{}"])*\}))`,
  'g',
);

function parseItem(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the unvalidated items of a corrupt list, even if its text is no longer JSON. */
export function salvageItems(text: string): { items: unknown[]; version: number } {
  const decoded = decodeValue(text);
  if ('data' in decoded) {
    return { items: Array.isArray(decoded.data) ? decoded.data : [], version: decoded.version };
  }
  return {
    items: [...text.matchAll(RECORD_PATTERN)].map(([, itemText = '']) => parseItem(itemText)),
    version: text.startsWith('{"version":1,') ? 1 : FORMAT_VERSION,
  };
}
