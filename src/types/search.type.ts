import type { Language } from './language.type';

/** Finnish names are searchable but never displayed. */
export type TermLanguage = Language | 'fi';

/** A folded word that occurs in the catalog. */
export interface Term {
  text: string;
  language: TermLanguage;
  /** The sum of the popularity of the everyday foods that have the term; 0 if none has. */
  popularity: number;
  /** The number of table records that have the term. */
  recordCount: number;
}

/** A term that equals `word`, shares its stem, or (`prefix`) is one example that starts with it. */
export interface TermMatch extends Term {
  word: string;
  kind: 'exact' | 'stem' | 'prefix';
}

export interface Translation {
  stemKey: string;
  /** English terms with spaces between them. */
  english: string;
}

/** The part of the catalog's vocabulary that concerns some words. */
export interface Vocabulary {
  matches: TermMatch[];
  translations: Translation[];
}

/** A word of the query, with what the catalog's vocabulary has for it. */
export interface QueryWord {
  text: string;
  /** Whether the word also matches longer terms. */
  isPrefix: boolean;
  /** Whether the word follows "with". */
  isIncluded: boolean;
  matches: TermMatch[];
  /** Translations of the word, and of the phrases in the query that contain it. */
  translations: Translation[];
}

export interface ResolvedQuery {
  language: Language;
  spellingKey: string;
  stemKey: string;
  /** Whether `spellingKey` also matches longer names. */
  isPrefix: boolean;
  /** Without stop words. A food must match all of them. */
  words: QueryWord[];
}

/**
 * `spelling` and `stem` hold the keys of the everyday foods' whole names, `everyday` holds the
 * words of those names, `record` holds the words of the table records' names, and `negation` holds
 * the stems of the words that a name negates.
 */
export type IndexName = 'spelling' | 'stem' | 'everyday' | 'record' | 'negation';

/** The terms of an index from `firstTerm` to `lastTerm`, inclusive. */
export interface TermRange {
  index: IndexName;
  language: TermLanguage;
  firstTerm: string;
  lastTerm: string;
}

/** One way to match: a food needs a term in each of the `ranges`. */
export interface Alternative {
  ranges: TermRange[];
  cost: number;
}

/** A food that has a term. Results are ordered by cost, lowest first. */
export interface Posting {
  foodNumber: number;
  cost: number;
  /** The number of the food that this one duplicates, or else its own. */
  originalNumber: number;
  /** The number of the food that this one is a near duplicate of, or else its own. */
  nearOriginalNumber: number;
}
