import BlobUtil from 'react-native-blob-util';
import { CATALOG_LOCATION, prepareLocation, removeEntries } from './directory.phone';

const { fs } = BlobUtil;

const DATABASE_ASSET = 'catalog.sqlite';
const MANIFEST_ASSET = 'catalog.json';

interface CatalogManifest {
  sha256: string;
  byteCount: number;
}

async function isInstalled(path: string, { byteCount }: CatalogManifest): Promise<boolean> {
  return (await fs.exists(path)) && (await fs.stat(path)).size === byteCount;
}

async function copyAndVerifyAsset(path: string, { sha256 }: CatalogManifest): Promise<void> {
  await fs.cp(fs.asset(DATABASE_ASSET), path);
  const actualSha256 = await fs.hash(path, 'sha256');
  if (actualSha256 !== sha256) {
    throw new Error(`The catalog copy has SHA-256 ${actualSha256}, expected ${sha256}`);
  }
}

/**
 * Copies the bundled catalog to `CATALOG_LOCATION` unless this version is there, because SQLite
 * cannot open an asset. Resolves to the file name, which a copy gets only once it is verified.
 */
export async function installCatalog(): Promise<string> {
  const manifest: CatalogManifest = JSON.parse(await fs.readFile(fs.asset(MANIFEST_ASSET), 'utf8'));
  const directory = await prepareLocation(CATALOG_LOCATION);
  const fileName = `catalog-${manifest.sha256}.sqlite`;
  const path = `${directory}/${fileName}`;

  if (!(await isInstalled(path, manifest))) {
    const unverifiedPath = `${directory}/unverified.sqlite`;
    // Every entry is an older version or an interrupted copy.
    await removeEntries(directory, () => true);
    await copyAndVerifyAsset(unverifiedPath, manifest);
    await fs.mv(unverifiedPath, path);
  }
  return fileName;
}
