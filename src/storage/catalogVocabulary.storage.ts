import { uniq } from 'es-toolkit';
import { FALLBACK_LANGUAGE } from '../constants/language.constant';
import type { SqlExecutor } from '../platform/database.interface';
import { createEndingKey, splitAroundMiddle } from '../rules/searchCorrection.rule';
import { stemWord } from '../rules/searchStem.rule';
import { getPrefixUpperBound } from '../rules/searchText.rule';
import type { Language } from '../types/language.type';
import type { Term, TermMatch, Translation } from '../types/search.type';

const TERM_COLUMNS = 'term.text, term.language, term.popularity, term.record_count AS recordCount';

// In this file, a unary plus on `language` makes SQLite search by text instead of by language.
const TERM_MATCHES_SQL = `
  WITH lookup (word, language, stem, last_text) AS MATERIALIZED (
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
  )
  SELECT word, 'exact' AS kind, ${TERM_COLUMNS}
  FROM (SELECT DISTINCT word FROM lookup) CROSS JOIN term ON term.text = word
  UNION ALL
  SELECT word, 'stem', ${TERM_COLUMNS}
  FROM lookup CROSS JOIN term USING (language, stem)
  WHERE term.text <> word
  UNION ALL
  SELECT word, 'prefix', ${TERM_COLUMNS}
  FROM lookup CROSS JOIN term ON term.language = lookup.language AND term.text = (
    SELECT text FROM term AS longer
    WHERE text > word AND text < last_text AND +longer.language = lookup.language
    LIMIT 1
  )`;

/** Finds exact matches in any language, and stem and prefix matches in `language` and English. */
export function selectTermMatches(catalog: SqlExecutor, words: string[], language: Language) {
  const lookups = uniq<Language>([language, FALLBACK_LANGUAGE]).flatMap(termLanguage =>
    uniq(words).map(word => [
      word,
      termLanguage,
      stemWord(word, termLanguage),
      getPrefixUpperBound(word),
    ]),
  );
  return catalog.execute<TermMatch>(TERM_MATCHES_SQL, [JSON.stringify(lookups)]);
}

export function selectTranslations(catalog: SqlExecutor, stemKeys: string[], language: Language) {
  return catalog.execute<Translation>(
    `SELECT stem_key AS stemKey, english FROM translation
     WHERE language = ? AND stem_key IN (SELECT value FROM json_each(?))`,
    [language, JSON.stringify(stemKeys)],
  );
}

/** Returns a small superset of the terms that are, or start, within one edit of `word`. */
export function selectSimilarTerms(catalog: SqlExecutor, word: string, language: Language) {
  const { start, end } = splitAroundMiddle(word);
  const endingKey = createEndingKey(end);
  return catalog.execute<Term>(
    `SELECT ${TERM_COLUMNS} FROM term
     WHERE text BETWEEN ?3 AND ?4 AND +language IN (?1, '${FALLBACK_LANGUAGE}')
       AND length(text) >= ?2 - 1 AND (length(text) <= ?2 + 1 OR popularity > 0 AND language = ?1)
     UNION ALL
     SELECT ${TERM_COLUMNS} FROM term
     WHERE language IN (?1, '${FALLBACK_LANGUAGE}') AND length(text) IN (?2 - 1, ?2, ?2 + 1)
       AND ending_key BETWEEN ?5 AND ?6`,
    [
      language,
      word.length,
      start,
      getPrefixUpperBound(start),
      endingKey,
      getPrefixUpperBound(endingKey),
    ],
  );
}
