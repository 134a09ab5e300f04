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
  | { status: 'tooLarge' };

/** Each call rejects when the file cannot be written or read. */
export interface Files {
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  /** Reads the picked file as UTF-8. A file larger than `maxBytes` is not read. */
  pickTextFile(options: { maxBytes: number }): Promise<PickFileResult>;
}
