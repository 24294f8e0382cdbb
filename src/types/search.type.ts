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
  /** English terms with spaces between them, the rarest first. */
  english: string;
  /** The number of table records that have the first term. */
  recordCount: number;
}

/** A word of the query, with what the catalog's vocabulary has for it. */
export interface QueryWord {
  text: string;
  /** Whether the word also matches longer terms. */
  isPrefix: boolean;
  matches: TermMatch[];
  /** Translations of the word, and of the phrases in the query that contain it. */
  translations: Translation[];
}

export interface ResolvedQuery {
  language: Language;
  spellingKey: string;
  stemKey: string;
  /** Without stop words. A food must match all of them. */
  words: QueryWord[];
}

/** One way to match a query word in an index. Results are ordered by cost, lowest first. */
export interface TermPattern {
  text: string;
  isPrefix: boolean;
  cost: number;
}

export interface EverydayPattern extends TermPattern {
  wordIndex: number;
  language: TermLanguage;
}

export interface RecordPlan {
  /** The patterns of the rarest query word, which select the candidate records. */
  patterns: TermPattern[];
  /**
   * For each query word, its alternatives; for each alternative, the substrings that a candidate's
   * space-delimited terms must all contain.
   */
  conditions: string[][][];
}
