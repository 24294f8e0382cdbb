import type { FileSharer, PdfGenerator, ShareableFile } from '../../../src/platform/file.interface';
import { previewSettings } from '../state/settings.state';

async function writeTextFile(
  fileName: string,
  mimeType: string,
  text: string,
): Promise<ShareableFile> {
  return { uri: URL.createObjectURL(new Blob([text], { type: mimeType })), fileName, mimeType };
}

/** Shares a file by downloading it. */
export const browserFileSharer: FileSharer = {
  writeTextFile,
  async shareFile({ uri, fileName }) {
    const { shareOutcome } = previewSettings.read();
    if (shareOutcome !== 'cancelled') {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileName;
      link.click();
    }
    return shareOutcome;
  },
};

/** A web page cannot write a PDF, so the result is an HTML file that prints at `pageSize`. */
export const browserPdfGenerator: PdfGenerator = {
  generatePdf({ html, baseName, pageSize }) {
    const printStyles = `<style>
      @page { size: ${pageSize.width}pt ${pageSize.height}pt; }
      html { print-color-adjust: exact; }
    </style>`;
    return writeTextFile(`${baseName}.html`, 'text/html', html + printStyles);
  },
};
