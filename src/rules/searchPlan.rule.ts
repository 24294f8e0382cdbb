import { minBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { LANGUAGES } from '../constants/language.constant';
import type {
  EverydayPattern,
  QueryWord,
  RecordPlan,
  ResolvedQuery,
  TermMatch,
  TermPattern,
} from '../types/search.type';

/** How much each kind of match adds to the cost that the catalog stores for a term of a food. */
export const MATCH_COSTS = {
  exactName: -2000,
  inflectedName: -1000,
  exactWord: 0,
  inflectedWord: 8,
  translatedWord: 10,
  namePrefix: 15,
  wordPrefix: 30,
  runTogetherPrefix: 60,
  englishFallback: 60,
  foreignName: 500,
  foreignWord: 1000,
} as const;

/** A shorter word is far more often the start of a word than a whole one. */
const MIN_COMPLETE_WORD_LENGTH = 3;

/** Other languages take part only if some word does not occur in the user's language. */
export function listEverydayPatterns(query: ResolvedQuery): EverydayPattern[] {
  const isOwnLanguage = query.words.every(word =>
    word.matches.some(match => match.language === query.language),
  );
  const languages = isOwnLanguage ? [query.language] : LANGUAGES;

  return query.words.flatMap((word, wordIndex) =>
    languages.flatMap(language => {
      const isForeign = language !== query.language;
      const isPrefix = word.isPrefix && !(isForeign && hasExactMatch(word));
      const matches = word.matches.filter(match => match.language === language);
      return listPatterns(word.text, isPrefix, matches).map(pattern => ({
        ...pattern,
        cost: pattern.cost + (isForeign ? MATCH_COSTS.foreignWord : 0),
        wordIndex,
        language,
      }));
    }),
  );
}

/** Returns `null` if no record can match, because a word does not occur in the catalog. */
export function createRecordPlan(query: ResolvedQuery): RecordPlan | null {
  const rarestWord = minBy(query.words, estimateRecordCount);
  if (!rarestWord || query.words.some(word => word.matches.length === 0)) return null;

  const translationPatterns = listTranslatedTerms(rarestWord).map(([text = '']) => ({
    text,
    isPrefix: false,
    cost: MATCH_COSTS.translatedWord,
  }));
  const ownPatterns = listPatterns(rarestWord.text, rarestWord.isPrefix, rarestWord.matches);
  return {
    patterns: uniqBy([...ownPatterns, ...translationPatterns], formatSubstring),
    conditions: query.words.map(listAlternatives),
  };
}

function listPatterns(text: string, isPrefix: boolean, matches: TermMatch[]): TermPattern[] {
  if (isPrefix && text.length < MIN_COMPLETE_WORD_LENGTH) {
    return [{ text, isPrefix, cost: MATCH_COSTS.wordPrefix }];
  }
  const inflections = matches.filter(match => match.kind === 'stem').map(match => match.text);
  return [
    { text, isPrefix: false, cost: MATCH_COSTS.exactWord },
    ...uniq(inflections).map(inflection => ({
      text: inflection,
      isPrefix: false,
      cost: MATCH_COSTS.inflectedWord,
    })),
    ...(isPrefix ? [{ text, isPrefix, cost: MATCH_COSTS.wordPrefix }] : []),
  ];
}

function listAlternatives(word: QueryWord): string[][] {
  const patterns = listPatterns(word.text, word.isPrefix, word.matches);
  const alternatives = [
    ...patterns.map(pattern => [formatSubstring(pattern)]),
    ...listTranslatedTerms(word).map(terms => terms.map(term => ` ${term} `)),
  ];
  return uniqBy(alternatives, substrings => substrings.join());
}

function formatSubstring({ text, isPrefix }: TermPattern): string {
  return isPrefix ? ` ${text}` : ` ${text} `;
}

function listTranslatedTerms(word: QueryWord): string[][] {
  return word.translations.map(translation => translation.english.split(' '));
}

function estimateRecordCount(word: QueryWord): number {
  const isComplete = hasExactMatch(word) && word.text.length >= MIN_COMPLETE_WORD_LENGTH;
  // The count of an unfinished word is unknown; among those, the longest is likely the rarest.
  if (word.isPrefix && !isComplete) return Number.MAX_SAFE_INTEGER - word.text.length;

  const terms = uniqBy(word.matches, match => match.text);
  return sumBy([...terms, ...word.translations], entry => entry.recordCount);
}

function hasExactMatch(word: QueryWord): boolean {
  return word.matches.some(match => match.kind === 'exact');
}
