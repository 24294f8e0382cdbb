import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { PDF_TIMEOUT_MS } from '../../src/constants/phone.constant';
import { directories } from './simulators/file.simulator';
import {
  nativeModules,
  OPERATING_SYSTEMS,
  readFileAtUri,
  startPlatform,
} from './simulators/phone.simulator';

const { convert } = nativeModules.HtmlToPdf;
const REQUEST = { html: '<p>Week</p>', baseName: 'review', pageSize: { width: 595, height: 842 } };

describe.each(OPERATING_SYSTEMS)('a PDF on %s', os => {
  beforeEach(() => {
    let isConverting = false;
    convert.mockImplementation(async ({ html }) => {
      if (isConverting) {
        throw new Error('Another PDF conversion is currently in progress');
      }
      isConverting = true;
      const filePath = `${os === 'ios' ? directories.temporary : directories.cache}/PDF_123.pdf`;
      await fs.promises.writeFile(filePath, html);
      isConverting = false;
      return { filePath, numberOfPages: '1', base64: '' };
    });
  });

  afterEach(() => jest.useRealTimers());

  test('is stored in the cache under the requested name', async () => {
    const { uri } = await startPlatform(os).pdf.generatePdf(REQUEST);

    expect(uri).toContain(pathToFileURL(directories.cache).href);
    expect(uri).toMatch(/\/review\.pdf$/);
  });

  test('has white, unpadded pages of the requested size', async () => {
    await startPlatform(os).pdf.generatePdf(REQUEST);

    expect(convert.mock.lastCall[0]).toMatchObject({
      width: 595,
      height: 842,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  });

  test('waits for a conversion in progress', async () => {
    const { pdf } = startPlatform(os);

    const files = await Promise.all(
      ['one', 'two'].map(html => pdf.generatePdf({ ...REQUEST, html })),
    );

    expect(files.map(file => readFileAtUri(file.uri))).toEqual(['one', 'two']);
  });

  test('can be generated after a failed conversion', async () => {
    const { pdf } = startPlatform(os);
    convert.mockRejectedValueOnce(new Error('Failed to convert HTML to PDF'));
    await expect(pdf.generatePdf(REQUEST)).rejects.toThrow('Failed to convert');

    expect(readFileAtUri((await pdf.generatePdf(REQUEST)).uri)).toBe(REQUEST.html);
  });

  test('times out when the library never settles', async () => {
    jest.useFakeTimers();
    convert.mockReturnValue(new Promise(() => {}));

    await Promise.all([
      expect(startPlatform(os).pdf.generatePdf(REQUEST)).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS),
    ]);
  });
});
