import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { computeSha256 } from '../checksum.helper';
import type { TableFile } from './tableFile.data';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Downloads `file` into `directory`, unless it is there. Writes only content that is verified. */
export async function downloadTableFile(
  file: TableFile,
  directory: string,
): Promise<'downloaded' | 'present'> {
  const filePath = path.join(directory, file.path);
  if (existsSync(filePath) && computeSha256(await readFile(filePath)) === file.sha256) {
    return 'present';
  }

  const bytes = await fetchBytes(file.url).catch((error: Error) => {
    throw new Error(`Cannot download ${file.path} from ${file.url}: ${error.message}`);
  });
  const sha256 = computeSha256(bytes);
  if (sha256 !== file.sha256) {
    throw new Error(`${file.path} has SHA-256 ${sha256}, expected ${file.sha256}`);
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
  return 'downloaded';
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
