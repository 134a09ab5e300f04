import { type Cursor, ProtocolError } from '../../../src/sync/protocol';

/** The push ids kept per account. A device that is further behind pulls everything again. */
export const PUSH_RING_SIZE = 2000;

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/**
 * The push is the account's newest at the time of the response, also for a page that ends earlier:
 * the page omits the versions that later pushes replaced, so it depends on those pushes.
 */
export interface CursorFields {
  sequence: number;
  pushNumber: number;
  pushId: string;
}

/** Equals the column defaults of a new account. */
const INITIAL_CURSOR: CursorFields = {
  sequence: 0,
  pushNumber: 0,
  pushId: '00000000-0000-0000-0000-000000000000',
};

/** An expression over `accounts`: whether the push with number $3 and id $4 is in its history. */
export const IS_CURSOR_KNOWN_SQL = `($3::bigint = 0 OR EXISTS (
  SELECT FROM pushes
  WHERE account_id = accounts.id AND ring_index = $3 % ${PUSH_RING_SIZE} AND id = $4::uuid
))`;

export function createUnknownCursorError(): ProtocolError {
  return new ProtocolError('unknownCursor', "The cursor's push is unknown");
}

export function formatCursor({ sequence, pushNumber, pushId }: CursorFields): Cursor {
  return `${sequence}.${pushNumber}.${pushId}`;
}

/** A malformed cursor counts as unknown, so that its client recovers by pulling everything. */
export function parseCursor(cursor: Cursor | null): CursorFields {
  if (cursor === null) return INITIAL_CURSOR;
  const [, sequence, pushNumber, pushId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!pushId) throw createUnknownCursorError();
  return { sequence: Number(sequence), pushNumber: Number(pushNumber), pushId };
}
