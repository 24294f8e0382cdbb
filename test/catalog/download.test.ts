/** @jest-environment node */
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { computeSha256 } from '../../catalog/checksum.helper';
import { downloadTableFile } from '../../catalog/download/table.downloader';
import { verifyTableFiles } from '../../catalog/input.helper';

const CONTENT = 'code,name\n1,Lentils\n';

let server;
let directory;
let requestCount;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'lupini-tables-'));
  requestCount = 0;
  server = createServer((request, response) => {
    requestCount++;
    response.writeHead(request.url === '/table.csv' ? 200 : 404).end(CONTENT);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(directory, { recursive: true });
});

function createFile({ urlPath = '/table.csv', sha256 = computeSha256(CONTENT) } = {}) {
  return {
    path: 'uk/table.csv',
    sha256,
    url: `http://127.0.0.1:${server.address().port}${urlPath}`,
  };
}

describe('downloadTableFile', () => {
  it('writes a file whose checksum matches', async () => {
    await downloadTableFile(createFile(), directory);

    expect(readFileSync(path.join(directory, 'uk/table.csv'), 'utf8')).toBe(CONTENT);
  });

  it('does not request a file that is present', async () => {
    await downloadTableFile(createFile(), directory);

    await expect(downloadTableFile(createFile(), directory)).resolves.toBe('present');
    expect(requestCount).toBe(1);
  });

  it('replaces a truncated file', async () => {
    await downloadTableFile(createFile(), directory);
    writeFileSync(path.join(directory, 'uk/table.csv'), 'code,');

    await expect(downloadTableFile(createFile(), directory)).resolves.toBe('downloaded');
  });

  it('writes nothing if the checksum differs', async () => {
    const file = createFile({ sha256: computeSha256('another edition') });

    await expect(downloadTableFile(file, directory)).rejects.toThrow('uk/table.csv has SHA-256');
    expect(readdirSync(directory)).toEqual([]);
  });

  it('reports the HTTP status of a failed request', async () => {
    await expect(
      downloadTableFile(createFile({ urlPath: '/moved.csv' }), directory),
    ).rejects.toThrow('HTTP status 404');
  });
});

describe('verifyTableFiles', () => {
  it('names a missing file', () => {
    expect(() => verifyTableFiles(directory)).toThrow('WEIGHT.txt is missing');
  });
});
