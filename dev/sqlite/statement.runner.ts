import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/platform/database.interface';

type SqlRow = Record<string, SqlValue>;

export type StatementRunner = (sql: string, parameters?: SqlValue[]) => SqlRow[];

const MAX_CACHED_STATEMENT_COUNT = 200;

/**
 * Runs statements on a WebAssembly SQLite database, in Node and in the browser's worker.
 * As on the phone, only the first statement of `sql` runs and integers are read as doubles.
 * Closing `database` finalizes the cached statements.
 */
export function createStatementRunner(sqlite3: Sqlite3Static, database: Database): StatementRunner {
  const { capi } = sqlite3;
  const statementsBySql = new Map<string, PreparedStatement>();

  function getStatement(sql: string): PreparedStatement {
    const cachedStatement = statementsBySql.get(sql);
    if (cachedStatement) {
      return cachedStatement.clearBindings();
    }
    if (statementsBySql.size === MAX_CACHED_STATEMENT_COUNT) {
      statementsBySql.forEach(statement => statement.finalize());
      statementsBySql.clear();
    }
    const statement = database.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  // Unlike `statement.step`, this does not log the SQL of a failed statement.
  function stepToNextRow(statement: PreparedStatement): boolean {
    const resultCode = capi.sqlite3_step(statement);
    if (resultCode !== capi.SQLITE_ROW && resultCode !== capi.SQLITE_DONE) {
      database.checkRc(resultCode);
    }
    return resultCode === capi.SQLITE_ROW;
  }

  function readColumn(statement: PreparedStatement, columnIndex: number): SqlValue {
    switch (capi.sqlite3_column_type(statement, columnIndex)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_INTEGER:
      case capi.SQLITE_FLOAT:
        return capi.sqlite3_column_double(statement, columnIndex);
      default:
        return capi.sqlite3_column_text(statement, columnIndex);
    }
  }

  function readRows(statement: PreparedStatement): SqlRow[] {
    const rows: SqlRow[] = [];
    let columnNames: string[] | undefined;
    try {
      while (stepToNextRow(statement)) {
        // The first step recompiles a cached statement if the schema has changed.
        columnNames ??= statement.getColumnNames();
        const row: SqlRow = {};
        columnNames.forEach((columnName, columnIndex) => {
          row[columnName] = readColumn(statement, columnIndex);
        });
        rows.push(row);
      }
      return rows;
    } finally {
      capi.sqlite3_reset(statement);
    }
  }

  return (sql, parameters = []) => {
    database.affirmOpen();
    const statement = getStatement(sql);
    if (parameters.length > 0) {
      statement.bind(parameters);
    }
    return readRows(statement);
  };
}
