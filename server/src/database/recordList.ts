import type { EncryptedRecord } from '../../../src/sync/protocol';

// A list of records leaves PostgreSQL as one text, `id:base64,id:base64`, which it builds in half
// the time of JSON. Neither ids nor base64 contain the separators.

/** Aggregates the rows in scope. The result is NULL if there are none. */
export function getRecordListSql(orderColumn: string): string {
  // PostgreSQL breaks base64 into lines.
  const base64 = `replace(encode(ciphertext, 'base64'), E'\\n', '')`;
  return `string_agg(id || ':' || ${base64}, ',' ORDER BY ${orderColumn})`;
}

export function parseRecordList(text: string | null): EncryptedRecord[] {
  return (text?.split(',') ?? []).map((item) => {
    const [id = '', ciphertext = ''] = item.split(':');
    return { id, ciphertext };
  });
}
