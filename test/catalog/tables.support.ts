import { findTablesDirectory } from '../../catalog/input.helper';

export const tablesDirectory = findTablesDirectory();

/** Like `describe`, but skips the tests and says so if there is no tables directory. */
export function describeWithTables(title, defineTests) {
  if (tablesDirectory !== null) {
    return describe(title, defineTests);
  }

  process.stderr.write(`Skipped, because the food tables are missing: ${title}\n`);
  return describe.skip(title, defineTests);
}
