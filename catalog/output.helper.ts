import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openNodeDatabase } from '../dev/node/sqlite.node';
import type { CatalogManifest } from './catalog.type';
import { computeSha256 } from './checksum.helper';
import { DATABASE_PATH, MANIFEST_PATH, OUTPUT_DIRECTORY } from './paths.constant';

const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, '.input-hash');
const VERSION_LENGTH = 16;

/** Returns the manifest of the built catalog if that is intact and was built from `inputHash`. */
export function readCurrentManifest(inputHash: string): CatalogManifest | null {
  if (![INPUT_HASH_PATH, MANIFEST_PATH, DATABASE_PATH].every(existsSync)) {
    return null;
  }
  if (readFileSync(INPUT_HASH_PATH, 'utf8') !== inputHash) {
    return null;
  }

  const manifest: CatalogManifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
  return manifest.sha256 === computeSha256(readFileSync(DATABASE_PATH)) ? manifest : null;
}

export function writeOutput(
  { bytes, foodCount }: { bytes: Uint8Array; foodCount: number },
  { inputHash, isStarter }: { inputHash: string; isStarter: boolean },
): CatalogManifest {
  const sha256 = computeSha256(bytes);
  const version = sha256.slice(0, VERSION_LENGTH);
  const manifest = { version, sha256, byteCount: bytes.length, foodCount, isStarter };

  // The input hash is removed first and written last, so an interrupted build counts as stale.
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  rmSync(INPUT_HASH_PATH, { force: true });
  writeFileSync(DATABASE_PATH, bytes);
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  writeFileSync(INPUT_HASH_PATH, inputHash);
  return manifest;
}

/** Opens an in-memory copy of the built catalog. */
export async function openBuiltCatalog() {
  if (!existsSync(DATABASE_PATH)) {
    throw new Error(`${DATABASE_PATH} does not exist. Run "npm run catalog".`);
  }
  return openNodeDatabase(readFileSync(DATABASE_PATH));
}
