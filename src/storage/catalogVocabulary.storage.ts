import { uniq } from 'es-toolkit';
import { FALLBACK_LANGUAGE } from '../constants/language.constant';
import type { SqlExecutor } from '../platform/database.interface';
import { splitAroundMiddle } from '../rules/searchCorrection.rule';
import { stemWord } from '../rules/searchStem.rule';
import type { Language } from '../types/language.type';
import type { Term, TermMatch, Translation } from '../types/search.type';

const TERM_COLUMNS = 'term.text, term.language, term.popularity, term.record_count AS recordCount';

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

/** Returns a string that sorts after every term that starts with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\ue000`;
}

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
    `SELECT stem_key AS stemKey, english, record_count AS recordCount
     FROM translation
     WHERE language = ? AND stem_key IN (SELECT value FROM json_each(?))`,
    [language, JSON.stringify(stemKeys)],
  );
}

/** Returns a small superset of the terms whose start is within one edit of `word`. */
export function selectSimilarTerms(catalog: SqlExecutor, word: string, language: Language) {
  const { start, end } = splitAroundMiddle(word);
  const endPosition = word.length - end.length + 1;
  return catalog.execute<Term>(
    `SELECT ${TERM_COLUMNS} FROM term
     WHERE (text BETWEEN ? AND ? OR instr(substr(text, ?, ?), ?)) AND language IN (?, ?)`,
    [
      start,
      getPrefixUpperBound(start),
      endPosition - 1,
      end.length + 2,
      end,
      language,
      FALLBACK_LANGUAGE,
    ],
  );
}
