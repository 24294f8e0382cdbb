import { uniq } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import type { TermRange } from '../types/search.type';

const POSTING_LISTS_SQL = `
  SELECT (
    SELECT group_concat(postings, '') FROM posting_list
    WHERE index_name = value ->> 0 AND language = value ->> 1
      AND term BETWEEN value ->> 2 AND value ->> 3
  ) AS list
  FROM json_each(?)`;

/** Reads the posting lists of all `ranges` in one statement, and returns their accessor. */
export async function selectPostingLists(catalog: SqlExecutor, ranges: TermRange[]) {
  const keys = uniq(ranges.map(serializeRange));
  const rows = await catalog.execute<{ list: string | null }>(POSTING_LISTS_SQL, [
    `[${keys.join()}]`,
  ]);
  const lists = new Map(
    ranges.map(range => [range, rows[keys.indexOf(serializeRange(range))]?.list]),
  );
  return (range: TermRange) => lists.get(range) ?? '';
}

function serializeRange({ index, language, firstTerm, lastTerm }: TermRange): string {
  return JSON.stringify([index, language, firstTerm, lastTerm]);
}
