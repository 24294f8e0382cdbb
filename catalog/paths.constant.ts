import path from 'node:path';

export const CATALOG_DIRECTORY = __dirname;
export const PROJECT_DIRECTORY = path.dirname(CATALOG_DIRECTORY);
export const FOODS_DIRECTORY = path.join(CATALOG_DIRECTORY, 'foods');
export const DOWNLOAD_DIRECTORY = path.join(CATALOG_DIRECTORY, 'tables');
export const OUTPUT_DIRECTORY = path.join(CATALOG_DIRECTORY, 'output');
export const DATABASE_PATH = path.join(OUTPUT_DIRECTORY, 'catalog.sqlite');
export const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'catalog.json');
