import type { SqlExecutor } from '../platform/database.interface';
import { createRecordPlan, listEverydayPatterns, MATCH_COSTS } from '../rules/searchPlan.rule';
import type { Food } from '../types/food.type';
import type { ResolvedQuery, TermPattern } from '../types/search.type';
import { FOOD_COLUMNS, parseFoodRow, type FoodRow } from './catalogFood.storage';
import { getPrefixUpperBound } from './catalogVocabulary.storage';

/** A shorter query cannot span two words, so the word index already finds its matches. */
const MIN_NAME_PREFIX_LENGTH = 4;

interface MatchOptions {
  limit: number;
  /** If given, only these foods can match. */
  ids?: string[];
}

// Both statements take ?1 the patterns, ?2 the language, ?3 the limit and ?4 the ids or NULL.
// CROSS JOIN fixes the join order, so that each pattern is one range scan of a primary key.

const ID_FILTER = `(?4 IS NULL OR +food_number IN (
  SELECT food_number FROM json_each(?4) AS allowed CROSS JOIN food ON food.id = allowed.value
))`;

const SELECT_RANKED_FOODS = `
  SELECT ${FOOD_COLUMNS}
  FROM (
    SELECT food_number, min(cost) AS cost FROM candidate WHERE ${ID_FILTER}
    GROUP BY food_number ORDER BY 2, 1 LIMIT ?3
  ) AS ranked CROSS JOIN food USING (food_number)
  ORDER BY ranked.cost, food_number`;

/** Also takes ?5 the spelling key, ?6 its upper bound, ?7 its cost as a prefix, ?8 the stem key. */
const EVERYDAY_SQL = `
  WITH pattern (first_text, last_text, cost, word_index, language) AS MATERIALIZED (
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?1)
  ),
  word_match AS (
    SELECT food_number, min(pattern.cost + posting.cost) AS cost
    FROM pattern CROSS JOIN everyday_posting AS posting
      ON posting.language = pattern.language AND posting.term BETWEEN first_text AND last_text
    GROUP BY food_number, word_index
  ),
  candidate (food_number, cost) AS (
    SELECT food_number, avg(cost) FROM word_match
    GROUP BY food_number HAVING count(*) = (SELECT max(word_index) + 1 FROM pattern)
    UNION ALL
    SELECT food_number,
      cost + iif(language = ?2, ${MATCH_COSTS.exactName}, ${MATCH_COSTS.foreignName})
    FROM everyday_spelling WHERE spelling_key = ?5
    UNION ALL
    SELECT food_number, cost + ?7
    FROM everyday_spelling WHERE spelling_key > ?5 AND spelling_key < ?6 AND language = ?2
    UNION ALL
    SELECT food_number, cost + ${MATCH_COSTS.inflectedName}
    FROM everyday_stem WHERE language = ?2 AND stem_key = ?8
      AND NOT EXISTS (SELECT 1 FROM everyday_spelling WHERE spelling_key = ?5 AND language = ?2)
  )
  ${SELECT_RANKED_FOODS}`;

/** Matches the names and aliases of the everyday foods. */
export async function selectEverydayMatches(
  catalog: SqlExecutor,
  query: ResolvedQuery,
  { limit, ids }: MatchOptions,
): Promise<Food[]> {
  const { language, spellingKey, stemKey, words } = query;
  const patterns = listEverydayPatterns(query).map(pattern => [
    ...serializePattern(pattern),
    pattern.wordIndex,
    pattern.language,
  ]);
  const rows = await catalog.execute<FoodRow>(EVERYDAY_SQL, [
    JSON.stringify(patterns),
    language,
    limit,
    ids ? JSON.stringify(ids) : null,
    spellingKey,
    spellingKey.length >= MIN_NAME_PREFIX_LENGTH ? getPrefixUpperBound(spellingKey) : spellingKey,
    words.length > 1 ? MATCH_COSTS.namePrefix : MATCH_COSTS.runTogetherPrefix,
    stemKey,
  ]);
  return rows.map(parseFoodRow);
}

/** Matches the names of the table records, including those that everyday foods replace. */
export async function selectRecordMatches(
  catalog: SqlExecutor,
  query: ResolvedQuery,
  { limit, ids }: MatchOptions,
): Promise<Food[]> {
  const plan = createRecordPlan(query);
  if (!plan) return [];

  const rows = await catalog.execute<FoodRow>(createRecordSql(plan.conditions), [
    JSON.stringify(plan.patterns.map(serializePattern)),
    query.language,
    limit,
    ids ? JSON.stringify(ids) : null,
    ...plan.conditions.flat(2),
  ]);
  return rows.map(parseFoodRow);
}

/** The statement takes the substrings of `conditions` as its parameters from ?5 on. */
function createRecordSql(conditions: string[][][]): string {
  let parameterNumber = 5;
  const formatAlternative = (substrings: string[]) =>
    substrings.map(() => `instr(record.terms, ?${parameterNumber++})`).join(' AND ');
  const filter = conditions
    .map(alternatives => `(${alternatives.map(formatAlternative).join(' OR ')})`)
    .join(' AND ');

  return `
    WITH pattern (first_text, last_text, cost) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?1)
    ),
    candidate (food_number, cost) AS (
      SELECT food_number, pattern.cost + posting.cost + record.cost
        + iif(instr(record.languages, ?2), 0, ${MATCH_COSTS.englishFallback})
      FROM pattern
        CROSS JOIN record_posting AS posting ON posting.term BETWEEN first_text AND last_text
        CROSS JOIN record USING (food_number)
      WHERE ${filter}
    )
    ${SELECT_RANKED_FOODS}`;
}

function serializePattern({ text, isPrefix, cost }: TermPattern) {
  return [text, isPrefix ? getPrefixUpperBound(text) : text, cost];
}
