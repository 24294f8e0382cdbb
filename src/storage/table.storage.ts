import { chunk, snakeCase } from 'es-toolkit';
import type { SqlExecutor, SqlValue } from '../platform/database.interface';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

/**
 * Builds the statements that every diary table needs. Each field of `Row` is stored in the column
 * with its snake_case name; the first of `fields` is the primary key.
 */
export function defineTable<Row extends Record<keyof Row, SqlValue>>(
  tableName: string,
  fields: (keyof Row & string)[],
) {
  const columns = fields.map(field => snakeCase(field));
  const [keyColumn, ...valueColumns] = columns;
  const selectList = fields.map(field => `${snakeCase(field)} AS ${field}`).join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = valueColumns.map(column => `${column} = excluded.${column}`).join(', ');
  const keyFilter = `WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`;

  /** `clauses` is the constant SQL after FROM. Values go in `parameters`. */
  function selectRows(sql: SqlExecutor, clauses: string, parameters?: SqlValue[]): Promise<Row[]> {
    return sql.execute<Row>(`SELECT ${selectList} FROM ${tableName} ${clauses}`, parameters);
  }

  async function findRows(sql: SqlExecutor, keys: SqlValue[]): Promise<Row[]> {
    return keys.length === 0 ? [] : selectRows(sql, keyFilter, [JSON.stringify(keys)]);
  }

  async function upsertRows(sql: SqlExecutor, rows: Row[]): Promise<void> {
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
      await sql.execute(
        `INSERT INTO ${tableName} (${columns.join(', ')})
         VALUES ${batch.map(() => rowPlaceholders).join(', ')}
         ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments}`,
        batch.flatMap(row => fields.map(field => row[field])),
      );
    }
  }

  async function deleteRows(sql: SqlExecutor, keys: SqlValue[]): Promise<void> {
    await sql.execute(`DELETE FROM ${tableName} ${keyFilter}`, [JSON.stringify(keys)]);
  }

  return { selectRows, findRows, upsertRows, deleteRows };
}
