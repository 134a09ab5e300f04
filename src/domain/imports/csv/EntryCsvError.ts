import type { CsvLayout } from './layout';

export const MAX_CSV_BYTES = 20 * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 100_000;

/** The user resolves `unknownColumns` and `ambiguousDateOrder`, through the parser's options. */
export type EntryCsvErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'workbook'
  | 'notUtf8'
  | 'empty'
  | 'unknownColumns'
  | 'ambiguousDateOrder';

export class EntryCsvError extends Error {
  override name = 'EntryCsvError';

  constructor(
    readonly code: EntryCsvErrorCode,
    message: string,
    /** Set where the user can resolve the error. */
    readonly layout: CsvLayout | null = null,
  ) {
    super(message);
  }
}
