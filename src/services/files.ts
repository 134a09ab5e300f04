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

const CHUNK_BYTES = 1024 * 1024;

/**
 * Decodes a file chunk by chunk, so that a video or an archive is rejected at its start.
 * Removes a byte-order mark. `readBytes` resolves to an empty array at the end of the file.
 */
export async function decodePickedFile(
  fileName: string,
  readBytes: (length: number) => Promise<Uint8Array>,
): Promise<PickFileResult> {
  // A lenient decoder would replace each invalid byte without an error.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let hasMore = true; hasMore;) {
    const bytes = await readBytes(CHUNK_BYTES);
    hasMore = bytes.length > 0;
    try {
      parts.push(decoder.decode(bytes, { stream: hasMore }));
    } catch {
      return { status: 'notUtf8', fileName };
    }
  }
  return { status: 'picked', fileName, text: parts.join('') };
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
