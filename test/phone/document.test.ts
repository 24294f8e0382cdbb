import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { directories } from './simulators/file.simulator';
import { nativeModules, OPERATING_SYSTEMS, startPlatform } from './simulators/phone.simulator';

const { RNDocumentPicker } = nativeModules;
const DOCUMENT_URI = 'content://documents/primary%3ADownload%2Fbackup.json';

function offerDocument(content, size = Buffer.byteLength(content)) {
  RNDocumentPicker.pick.mockResolvedValue([
    { uri: DOCUMENT_URI, name: 'backup.json', type: 'application/octet-stream', size },
  ]);
  RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    if (uri !== DOCUMENT_URI || content.length === 0) {
      return [{ status: 'error', copyError: 'No data was copied to the destination file' }];
    }
    const copyPath = `${directories.cache}/${fileName}`;
    fs.writeFileSync(copyPath, content);
    return [{ status: 'success', localUri: pathToFileURL(copyPath).href }];
  });
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function pickDocument(os) {
  return startPlatform(os).documents.pickDocument();
}

describe.each(OPERATING_SYSTEMS)('the document picker on %s', os => {
  test('reads the picked file', async () => {
    offerDocument('Müsli');

    const document = await pickDocument(os);

    expect(await document.readText()).toBe('Müsli');
  });

  test('reports the size without copying the file', async () => {
    offerDocument('video', 2_000_000_000);

    expect((await pickDocument(os)).byteCount).toBe(2_000_000_000);
    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures a file whose provider omits the size', async () => {
    offerDocument('Müsli', null);

    expect((await pickDocument(os)).byteCount).toBe(6);
  });

  test('reads an empty file as empty text', async () => {
    offerDocument('');

    const document = await pickDocument(os);

    expect(await document.readText()).toBe('');
  });

  test('resolves to null when the user cancels', async () => {
    RNDocumentPicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await pickDocument(os)).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    RNDocumentPicker.pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));

    await expect(pickDocument(os)).rejects.toThrow('ASYNC_OP_IN_PROGRESS');
  });

  test('rejects with the cause when the copy fails', async () => {
    offerDocument('{}');
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    const document = await pickDocument(os);

    await expect(document.readText()).rejects.toThrow('ENOSPC');
  });

  test('reads invalid UTF-8 as replacement characters', async () => {
    offerDocument(Buffer.from([0xff, 0xd8, 0xff]));

    const document = await pickDocument(os);

    expect(await document.readText()).toMatch(/^\uFFFD+$/);
  });
});
