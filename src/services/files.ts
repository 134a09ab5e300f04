export type PaperSize = 'a4' | 'letter';

export interface TextFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface PdfDocument {
  fileName: string;
  html: string;
  paperSize: PaperSize;
}

export type PickFileResult =
  | { status: 'picked'; fileName: string; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge'; fileName: string }
  /** The file has another encoding, or is no text at all, such as a workbook. */
  | { status: 'notUtf8'; fileName: string };

/** Removes a byte-order mark. A lenient decoder would replace each invalid byte without an error. */
export function decodePickedFile(fileName: string, bytes: Uint8Array): PickFileResult {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return { status: 'picked', fileName, text: decoder.decode(bytes) };
  } catch {
    return { status: 'notUtf8', fileName };
  }
}

/** Each call rejects when the file cannot be written or read. */
export interface Files {
  shareTextFile(file: TextFile): Promise<void>;
  /**
   * Writes `file` to a directory that the user picks. Only Android has it, whose share sheet may
   * lack a target that saves a file.
   */
  saveTextFile?: (file: TextFile) => Promise<'saved' | 'cancelled'>;
  sharePdf(document: PdfDocument): Promise<void>;
  /** Reads the picked file as UTF-8. A file larger than `maxBytes` is not read. */
  pickTextFile(options: { maxBytes: number }): Promise<PickFileResult>;
}
