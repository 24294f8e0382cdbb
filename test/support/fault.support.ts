import { attemptAsync } from 'es-toolkit';
import { loadDraft } from '../../src/services/draft.service';
import { readStoredData } from './backup.support';

export const DISK_FULL_MESSAGE = 'SQLITE_FULL: database or disk is full';

/** Makes diary statements of `platform` fail on demand. Call it before the diary's first use. */
export function createFaultInjector({ databases }) {
  const openDiary = databases.openDiary;
  let remainingSuccessCount = Infinity;
  let failedStatement = null;

  databases.openDiary = async () => {
    const connection = await openDiary();
    return {
      close: connection.close,
      async execute(sql, parameters) {
        if (remainingSuccessCount === 0) {
          remainingSuccessCount = Infinity;
          failedStatement = sql;
          throw new Error(DISK_FULL_MESSAGE);
        }
        remainingSuccessCount -= 1;
        return connection.execute(sql, parameters);
      },
    };
  };

  /** Fails one statement. A `statementIndex` of 0 is the next one. */
  function failStatement(statementIndex) {
    remainingSuccessCount = statementIndex;
    failedStatement = null;
  }

  /**
   * Runs `operation` with its first statement failing, then its second, up to its COMMIT, and
   * calls `checkFailure` after each rejection. The last run has no fault and must succeed.
   * Resolves to the SQL of the statements that failed.
   */
  async function failEachStatement(operation, checkFailure) {
    const failedStatements = [];
    for (;;) {
      failStatement(failedStatements.length);
      const [error] = await attemptAsync(operation);
      if (failedStatement === null) {
        remainingSuccessCount = Infinity;
        expect(error).toBeNull();
        return failedStatements;
      }
      failedStatements.push(failedStatement);
      expect(error?.message).toContain(DISK_FULL_MESSAGE);
      await checkFailure();
    }
  }

  return { failStatement, failEachStatement };
}

/** Fails each statement of `write` in turn, and expects the stored data and draft to be unchanged. */
export async function expectAtomicWrite(context, faults, write) {
  const readState = () => Promise.all([readStoredData(context), loadDraft(context)]);
  const stateBefore = await readState();

  const failedStatements = await faults.failEachStatement(write, async () => {
    expect(await readState()).toEqual(stateBefore);
  });

  expect(failedStatements.at(-1)).toBe('COMMIT');
  expect(await readState()).not.toEqual(stateBefore);
}
