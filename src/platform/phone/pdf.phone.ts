import { limitAsync, withTimeout } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { PDF_PAPER_COLOR, PDF_TIMEOUT_MS } from '../../constants/phone.constant';
import type { PdfGenerator, PdfRequest, ShareableFile } from '../file.interface';
import type { FileCache } from './cache.phone';

/** By default iOS pads each page and colors it beige. These options match Android's output. */
const IOS_OPTIONS = { padding: 0, bgColor: PDF_PAPER_COLOR, shouldPrintBackgrounds: true };

export function createPdfGenerator(cache: FileCache): PdfGenerator {
  async function generatePdf({ html, baseName, pageSize }: PdfRequest): Promise<ShareableFile> {
    const options = { html, ...pageSize, ...IOS_OPTIONS };
    const { filePath } = await withTimeout(() => generatePDF(options), PDF_TIMEOUT_MS);
    // The file is renamed here because Android appends digits to the library's `fileName` option.
    return cache.createFile(`${baseName}.pdf`, 'application/pdf', path =>
      BlobUtil.fs.mv(filePath, path),
    );
  }

  // The library has a single web view, and converts one document at a time.
  return { generatePdf: limitAsync(generatePdf, 1) };
}
