import { useMemo, useState } from 'react';
import {
  EntryCsvError,
  type EntryCsvErrorCode,
  MAX_CSV_BYTES,
} from '../../domain/imports/csv/EntryCsvError';
import type { CsvLayout } from '../../domain/imports/csv/layout';
import type { EntryCsv, EntryCsvOptions, parseEntryCsv } from '../../domain/imports/parseEntryCsv';
import { useServices } from '../../hooks/useServices';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const DEFAULT_OPTIONS: EntryCsvOptions = { deductsBreaks: true, isStrictlyDecoded: true };

type PromptCode = 'unknownColumns' | 'ambiguousDateOrder';
type FileErrorCode = Exclude<EntryCsvErrorCode, PromptCode> | 'unreadable';

type PickedFile =
  | { fileName: string; text: string; parse: typeof parseEntryCsv }
  | { fileName?: string; errorCode: FileErrorCode };

export type FileContent =
  | { status: 'none' }
  | { status: 'rejected'; errorCode: FileErrorCode }
  | { status: PromptCode; layout: CsvLayout }
  | ({ status: 'parsed' } & EntryCsv);

function readContent(file: PickedFile | null, options: EntryCsvOptions): FileContent {
  if (!file) return { status: 'none' };
  if ('errorCode' in file) return { status: 'rejected', errorCode: file.errorCode };
  try {
    return { status: 'parsed', ...file.parse(file.text, options) };
  } catch (error) {
    if (!(error instanceof EntryCsvError)) throw error;
    const { code, layout } = error;
    if (code !== 'unknownColumns' && code !== 'ambiguousDateOrder')
      return { status: 'rejected', errorCode: code };
    if (!layout) throw error;
    return { status: code, layout };
  }
}

/** Keeps the parser, and with it Papa Parse, out of the launch path. */
async function loadParser(): Promise<typeof parseEntryCsv> {
  return (await import('../../domain/imports/parseEntryCsv')).parseEntryCsv;
}

/** Holds the picked file, and parses it again whenever the user changes how it is read. */
export function useImportFile(onPicked: () => void) {
  const { files, logger } = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isPicking, setIsPicking] = useState(false);
  const content = useMemo(() => readContent(file, options), [file, options]);

  async function readPickedFile(): Promise<PickedFile | null> {
    const result = await files.pickTextFile({ maxBytes: MAX_CSV_BYTES });
    if (result.status === 'cancelled') return null;
    const { fileName } = result;
    if (result.status === 'picked')
      return { fileName, text: result.text, parse: await loadParser() };
    return { fileName, errorCode: WORKBOOK_EXTENSION.test(fileName) ? 'workbook' : result.status };
  }

  async function pickFile(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    const pickedFile = await readPickedFile().catch((error: unknown): PickedFile => {
      logger.logError('Reading the CSV file failed', error);
      return { errorCode: 'unreadable' };
    });
    setIsPicking(false);
    if (!pickedFile) return;
    setFile(pickedFile);
    setOptions(DEFAULT_OPTIONS);
    onPicked();
  }

  return {
    fileName: file?.fileName ?? '',
    content,
    options,
    isPicking,
    pickFile,
    changeOptions: (changes: EntryCsvOptions) => setOptions({ ...options, ...changes }),
  };
}

export type ImportFile = ReturnType<typeof useImportFile>;
