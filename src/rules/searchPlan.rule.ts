import { uniq } from 'es-toolkit';
import { FALLBACK_LANGUAGE, LANGUAGES } from '../constants/language.constant';
import type { Language } from '../types/language.type';
import type {
  Alternative,
  IndexName,
  QueryWord,
  ResolvedQuery,
  TermLanguage,
  TermRange,
} from '../types/search.type';
import { isCompleteWord } from './searchQuery.rule';
import { stemWord } from './searchStem.rule';
import { getPrefixUpperBound } from './searchText.rule';

/** How much each kind of match adds to the cost that the catalog stores in a posting. */
const MATCH_COSTS = {
  ownName: -1000,
  exactWord: 0,
  namePrefix: 0,
  inflectedWord: 8,
  translatedWord: 10,
  wordPrefix: 30,
  /** The prefix is itself an everyday word: "Ei" in "Eiweißpulver". */
  completeWordPrefix: 45,
  runTogetherPrefix: 60,
  foreignName: 500,
  foreignWord: 1000,
};

/** A shorter query cannot span two words, and equals another language's name only by chance. */
const MIN_DISTINCT_NAME_LENGTH = 5;

/** A shorter query starts a word of another language by chance: "broa" and "broad beans". */
const MIN_FOREIGN_PREFIX_LENGTH = 6;

export interface SearchPlan {
  /** Matches of a whole name. Only the first group that matches any food counts. */
  exclusiveNames: Alternative[][];
  /** Further matches of a whole name or of its start. */
  names: Alternative[];
  /** The alternatives of each query word. A food must match every word. */
  words: Alternative[][];
  /** A food that matches one of these does not match by its words. */
  exclusions: Alternative[];
}

/** Plans the search of the everyday foods' names and aliases. */
export function createEverydayPlan(query: ResolvedQuery): SearchPlan {
  const { language, spellingKey } = query;
  const isDistinct = spellingKey.length >= MIN_DISTINCT_NAME_LENGTH;
  const isOneWord = spellingKey === query.words[0]?.text;
  const listForeignNames = (cost: number) =>
    LANGUAGES.filter(other => other !== language).map(other => ({
      ranges: [createExactRange('spelling', other, spellingKey)],
      cost,
    }));
  const namePrefix = {
    ranges: [createLongerRange('spelling', language, spellingKey)],
    cost: isOneWord ? MATCH_COSTS.runTogetherPrefix : MATCH_COSTS.namePrefix,
  };

  return {
    exclusiveNames: [
      [createOwnName(query, 'spelling')],
      [createOwnName(query, 'stem')],
      isDistinct ? listForeignNames(MATCH_COSTS.exactWord) : [],
    ],
    names: [
      ...listForeignNames(MATCH_COSTS.foreignName),
      ...(isDistinct && query.isPrefix ? [namePrefix] : []),
    ],
    words: listEverydayWords(query),
    exclusions: listExclusions(query),
  };
}

/** Plans the search for the everyday foods that have the whole query as a name or an alias. */
export function createNamePlan(query: ResolvedQuery, index: 'spelling' | 'stem'): SearchPlan {
  return { exclusiveNames: [], names: [createOwnName(query, index)], words: [], exclusions: [] };
}

/** Plans the search of the table records, including those that everyday foods replace. */
export function createRecordPlan(query: ResolvedQuery): SearchPlan {
  const { language, words } = query;
  const prefixLanguages: TermLanguage[] = allowsForeignPrefix(query)
    ? [language, FALLBACK_LANGUAGE]
    : [language];
  const listAlternatives = (word: QueryWord) => [
    ...uniq(word.matches.map(match => match.language)).flatMap(termLanguage => {
      const isPrefix = word.isPrefix && prefixLanguages.includes(termLanguage);
      return listWordAlternatives({ ...word, isPrefix }, 'record', termLanguage);
    }),
    ...word.translations.map(({ english }) => ({
      ranges: english.split(' ').map(term => createExactRange('record', FALLBACK_LANGUAGE, term)),
      cost: MATCH_COSTS.translatedWord,
    })),
  ];
  return {
    exclusiveNames: [],
    names: [],
    words: words.map(listAlternatives),
    exclusions: listExclusions(query),
  };
}

export function listRanges(plan: SearchPlan): TermRange[] {
  return [...plan.exclusiveNames, plan.names, ...plan.words, plan.exclusions]
    .flat()
    .flatMap(({ ranges }) => ranges);
}

function createOwnName(query: ResolvedQuery, index: 'spelling' | 'stem'): Alternative {
  const key = index === 'spelling' ? query.spellingKey : query.stemKey;
  return { ranges: [createExactRange(index, query.language, key)], cost: MATCH_COSTS.ownName };
}

function allowsForeignPrefix({ spellingKey }: ResolvedQuery): boolean {
  return spellingKey.length >= MIN_FOREIGN_PREFIX_LENGTH;
}

/** "With sugar" excludes the foods whose names say "no sugar", in the user's language or English. */
function listExclusions({ language, words }: ResolvedQuery): Alternative[] {
  const createExclusion = (phrase: string, phraseLanguage: Language) => ({
    ranges: phrase
      .split(' ')
      .map(word => createExactRange('negation', phraseLanguage, stemWord(word, phraseLanguage))),
    cost: 0,
  });
  return words
    .filter(word => word.isIncluded)
    .flatMap(({ text, translations }) => [
      createExclusion(text, language),
      ...translations.map(({ english }) => createExclusion(english, FALLBACK_LANGUAGE)),
    ]);
}

/** Other languages take part only if some word does not occur in the user's language. */
function listEverydayWords(query: ResolvedQuery): Alternative[][] {
  const { language, words } = query;
  const isOwnLanguage = words.every(word =>
    word.matches.some(match => match.language === language),
  );
  return words.map(word => {
    const isKnownWord = word.matches.some(match => match.kind === 'exact');
    const isForeignPrefix = word.isPrefix && !isKnownWord && allowsForeignPrefix(query);
    return (isOwnLanguage ? [language] : LANGUAGES).flatMap(termLanguage => {
      if (termLanguage === language) {
        return listWordAlternatives(word, 'everyday', language);
      }

      const foreignWord = { ...word, isPrefix: isForeignPrefix };
      return listWordAlternatives(foreignWord, 'everyday', termLanguage).map(alternative => ({
        ...alternative,
        cost: alternative.cost + MATCH_COSTS.foreignWord,
      }));
    });
  });
}

function listWordAlternatives(
  { text, isPrefix, matches }: QueryWord,
  index: IndexName,
  language: TermLanguage,
): Alternative[] {
  // A single letter is far more often the start of a word than a whole one.
  const isUnfinished = isPrefix && /^\D$/.test(text);
  const wholeWords = matches
    .filter(match => match.language === language && match.kind !== 'prefix')
    .map(match => {
      const cost = match.kind === 'exact' ? MATCH_COSTS.exactWord : MATCH_COSTS.inflectedWord;
      return {
        ranges: [createExactRange(index, language, match.text)],
        cost: isUnfinished ? MATCH_COSTS.wordPrefix : cost,
      };
    });
  const isComplete = !isUnfinished && matches.some(match => isCompleteWord(match, language));
  const longerWords = {
    ranges: [createLongerRange(index, language, text)],
    cost: isComplete ? MATCH_COSTS.completeWordPrefix : MATCH_COSTS.wordPrefix,
  };
  return isPrefix ? [...wholeWords, longerWords] : wholeWords;
}

function createExactRange(index: IndexName, language: TermLanguage, term: string): TermRange {
  return { index, language, firstTerm: term, lastTerm: term };
}

/** Covers the terms that start with `prefix`, except `prefix` itself. */
function createLongerRange(index: IndexName, language: TermLanguage, prefix: string): TermRange {
  return { index, language, firstTerm: `${prefix} `, lastTerm: getPrefixUpperBound(prefix) };
}
