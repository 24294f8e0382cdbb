export interface ShareableFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/**
 * `shared` means that the user chose a destination; the system does not confirm delivery.
 * `unconfirmed` means that the system cannot tell a completed share from a cancelled one.
 */
export type ShareOutcome = 'shared' | 'cancelled' | 'unconfirmed';

export interface FileSharer {
  /** Writes UTF-8 text to the cache directory, which is cleared at the next start. */
  writeTextFile(fileName: string, mimeType: string, text: string): Promise<ShareableFile>;
  shareFile(file: ShareableFile): Promise<ShareOutcome>;
}

export interface PickedDocument {
  byteCount: number;
  /** Decodes the file as UTF-8. Rejects if it cannot be read. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface PdfRequest {
  html: string;
  /** The file name without its extension. */
  baseName: string;
  /** In points. */
  pageSize: { width: number; height: number };
}

export interface PdfGenerator {
  generatePdf(request: PdfRequest): Promise<ShareableFile>;
}
