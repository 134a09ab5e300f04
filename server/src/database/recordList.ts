// A list of records leaves PostgreSQL as JSON text, which a response includes without parsing it.
// Concatenation takes half the time of `json_agg`, and base64 needs no escaping.

export interface RecordList {
  /** A JSON array of `EncryptedRecord`. */
  recordsJson: string;
}

export const EMPTY_RECORDS_JSON = '[]';

/** Aggregates the rows in scope. */
export function getRecordListSql(orderColumn: string): string {
  // PostgreSQL breaks base64 into lines.
  const base64 = `replace(encode(ciphertext, 'base64'), E'\\n', '')`;
  const record = `concat('{"id":', to_json(id), ',"ciphertext":"', ${base64}, '"}')`;
  return `concat('[', string_agg(${record}, ',' ORDER BY ${orderColumn}), ']')`;
}

/** Returns the JSON of a response with `records`. `fields` must not be empty. */
export function serializeRecordList({ recordsJson, ...fields }: RecordList): string {
  return `{"records":${recordsJson},${JSON.stringify(fields).slice(1)}`;
}
