import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { computeSha256 } from './checksum.helper';
import { TABLE_FILES } from './download/tableFile.data';
import { DOWNLOAD_DIRECTORY, PROJECT_DIRECTORY } from './paths.constant';

const SIBLING_TABLES_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/food-tables');

/** The project's files that the catalog's content depends on, by directory. */
const SOURCE_PATTERNS = {
  catalog: /\.(csv|ts|yaml)$/,
  'src/constants': /^(food|language|limits|unit)\./,
  'src/rules': /^search/,
};

/**
 * Returns `FOOD_TABLES_DIR` if it is set, else the first default directory that exists.
 * Returns `null` if there is none, or if `FOOD_TABLES_DIR` does not exist or is empty.
 */
export function findTablesDirectory(): string | null {
  const { FOOD_TABLES_DIR } = process.env;
  const candidates = FOOD_TABLES_DIR
    ? [path.resolve(FOOD_TABLES_DIR)]
    : [DOWNLOAD_DIRECTORY, SIBLING_TABLES_DIRECTORY];
  return (
    candidates.find(directory => existsSync(directory) && readdirSync(directory).length > 0) ?? null
  );
}

/** Throws if a table file is missing or differs from the edition that the readers expect. */
export function verifyTableFiles(tablesDirectory: string): void {
  for (const file of TABLE_FILES) {
    const filePath = path.join(tablesDirectory, file.path);
    if (!existsSync(filePath) || computeSha256(readFileSync(filePath)) !== file.sha256) {
      throw new Error(
        `${filePath} is missing or has the wrong checksum. Run "npm run catalog:download".`,
      );
    }
  }
}

/** Hashes the builder's code and data. The tables take part through their listed checksums. */
export function computeInputHash(isStarter: boolean): string {
  const sourcePaths = Object.entries(SOURCE_PATTERNS).flatMap(([directory, pattern]) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter(fileName => pattern.test(fileName))
      .map(fileName => path.join(directory, fileName)),
  );
  const checksums = ['package-lock.json', ...sourcePaths.sort()].map(filePath => [
    filePath,
    computeSha256(readFileSync(path.join(PROJECT_DIRECTORY, filePath))),
  ]);
  return computeSha256(JSON.stringify({ isStarter, checksums }));
}
