import { buildCatalog } from './catalog.builder';
import type { CatalogManifest } from './catalog.type';
import { readEverydayFoods } from './everyday/everyday.reader';
import { computeInputHash, findTablesDirectory, verifyTableFiles } from './input.helper';
import { readCurrentManifest, writeOutput } from './output.helper';
import { FOODS_DIRECTORY } from './paths.constant';
import { readTables } from './readers/tables.reader';

/** Builds the catalog into the output directory, unless the one there is up to date. */
export async function updateCatalog(): Promise<CatalogManifest> {
  const tablesDirectory = findTablesDirectory();
  const isStarter = tablesDirectory === null;
  const inputHash = computeInputHash(isStarter);
  if (!isStarter) {
    verifyTableFiles(tablesDirectory);
  }

  const currentManifest = readCurrentManifest(inputHash);
  if (currentManifest) {
    return currentManifest;
  }

  const everydayFoods = readEverydayFoods(FOODS_DIRECTORY);
  const catalog = await buildCatalog(everydayFoods, await readTables(tablesDirectory));
  return writeOutput(catalog, { inputHash, isStarter });
}
