import type {
  FileSharer,
  PdfGenerator,
  PdfRequest,
  ShareableFile,
} from '../../src/platform/file.interface';

export interface RecordingFileSharer extends FileSharer {
  /** `text` is `undefined` for a file that `writeTextFile` did not write. */
  sharedFiles: (ShareableFile & { text: string | undefined })[];
}

export interface RecordingPdfGenerator extends PdfGenerator {
  requests: PdfRequest[];
}

export function createMemoryFile(fileName: string, mimeType: string): ShareableFile {
  return { uri: `memory://cache/${fileName}`, fileName, mimeType };
}

export function createRecordingFileSharer(): RecordingFileSharer {
  const textsByUri = new Map<string, string>();
  const sharedFiles: RecordingFileSharer['sharedFiles'] = [];

  return {
    sharedFiles,
    async writeTextFile(fileName, mimeType, text) {
      const file = createMemoryFile(fileName, mimeType);
      textsByUri.set(file.uri, text);
      return file;
    },
    async shareFile(file) {
      sharedFiles.push({ ...file, text: textsByUri.get(file.uri) });
      return 'shared';
    },
  };
}

export function createRecordingPdfGenerator(): RecordingPdfGenerator {
  const requests: PdfRequest[] = [];

  return {
    requests,
    async generatePdf(request) {
      requests.push(request);
      return createMemoryFile(`${request.baseName}.pdf`, 'application/pdf');
    },
  };
}
