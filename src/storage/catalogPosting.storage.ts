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
  const rows = await catalog.execute<{ list: string | null }>(POSTING_LISTS_SQL, [
    JSON.stringify(
      ranges.map(range => [range.index, range.language, range.firstTerm, range.lastTerm]),
    ),
  ]);
  const lists = new Map(ranges.map((range, index) => [range, rows[index]?.list]));
  return (range: TermRange) => lists.get(range) ?? '';
}
