import type { SqlExecutor } from '../platform/database.interface';
import { isDraft } from '../rules/draftSchema.rule';
import type { Draft } from '../types/draft.type';

/** An unreadable draft counts as none, so that it cannot block the rest of the diary. */
export async function findDraft(sql: SqlExecutor): Promise<Draft | null> {
  try {
    const [row] = await sql.execute<{ content: string }>('SELECT content FROM draft');
    const content: unknown = row && JSON.parse(row.content);
    return row && isDraft(content) ? content : null;
  } catch {
    return null;
  }
}

export async function upsertDraft(sql: SqlExecutor, draft: Draft): Promise<void> {
  await sql.execute('REPLACE INTO draft (id, content) VALUES (1, ?)', [JSON.stringify(draft)]);
}

export async function deleteDraft(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM draft WHERE id = 1');
}
