import { parseArgs } from 'node:util';
import { updateCatalog } from '../catalog.updater';
import { findTablesDirectory } from '../input.helper';
import { runCommand } from './command.helper';

const DOWNLOAD_HINT = 'Run "npm run catalog:download" to get the other five food tables.';

runCommand(async () => {
  const { values } = parseArgs({ options: { release: { type: 'boolean' } } });
  if (values.release && findTablesDirectory() === null) {
    throw new Error(`A release build cannot use the starter catalog. ${DOWNLOAD_HINT}`);
  }

  const { foodCount, byteCount, isStarter } = await updateCatalog();
  const summary = `${foodCount} foods, ${(byteCount / 1e6).toFixed(1)} MB.`;
  console.log(isStarter ? `Starter catalog: ${summary} ${DOWNLOAD_HINT}` : `Catalog: ${summary}`);
});
