import type { SqlExecutor } from '../platform/database.interface';
import type { Draft } from '../types/draft.type';

export async function findDraft(sql: SqlExecutor): Promise<Draft | null> {
  const [row] = await sql.execute<{ content: string }>('SELECT content FROM draft');
  return row ? (JSON.parse(row.content) as Draft) : null;
}

export async function upsertDraft(sql: SqlExecutor, draft: Draft): Promise<void> {
  await sql.execute('REPLACE INTO draft (id, content) VALUES (1, ?)', [JSON.stringify(draft)]);
}

export async function deleteDraft(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM draft WHERE id = 1');
}
