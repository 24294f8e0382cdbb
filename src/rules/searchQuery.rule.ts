import { range } from 'es-toolkit';
import type { Language } from '../types/language.type';
import type { ResolvedQuery, TermLanguage, TermMatch, Vocabulary } from '../types/search.type';
import { listIncludedWords } from './searchNegation.rule';
import { createSpellingKey, createStemKey } from './searchStem.rule';
import { removeStopWords } from './searchText.rule';

/** The longest phrase, in content words, that has a translation of its own. */
export const MAX_TRANSLATED_WORD_COUNT = 3;

interface Phrase {
  startIndex: number;
  endIndex: number;
  stemKey: string;
}

/** Lists each run of consecutive `words` that is short enough to have a translation. */
export function listPhrases(words: string[], language: Language): Phrase[] {
  return words.flatMap((_, startIndex) => {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_TRANSLATED_WORD_COUNT);
    return range(startIndex + 1, maxEndIndex + 1).map(endIndex => ({
      startIndex,
      endIndex,
      stemKey: createStemKey(words.slice(startIndex, endIndex), language),
    }));
  });
}

export function createResolvedQuery(
  words: string[],
  language: Language,
  vocabulary: Vocabulary,
): ResolvedQuery {
  const contentWords = removeStopWords(words);
  const phrases = listPhrases(contentWords, language);
  const includedWords = listIncludedWords(words, language);

  return {
    language,
    spellingKey: createSpellingKey(words),
    stemKey: createStemKey(words, language),
    isPrefix: true,
    words: contentWords.map((text, index) => {
      const matches = vocabulary.matches.filter(match => match.word === text);
      const isBeingTyped = text === words.at(-1);
      const stemKeys = phrases
        .filter(phrase => phrase.startIndex <= index && index < phrase.endIndex)
        .map(phrase => phrase.stemKey);
      return {
        text,
        isPrefix: isBeingTyped || !matches.some(match => isCompleteWord(match, language)),
        isIncluded: includedWords.includes(text),
        matches,
        translations: vocabulary.translations.filter(({ stemKey }) => stemKeys.includes(stemKey)),
      };
    }),
  };
}

/** Returns a query that matches only whole words. */
export function disablePrefixes(query: ResolvedQuery): ResolvedQuery {
  return {
    ...query,
    isPrefix: false,
    words: query.words.map(word => ({ ...word, isPrefix: false })),
  };
}

export function isCompleteWord(match: TermMatch, language: TermLanguage): boolean {
  return match.kind === 'exact' && match.language === language && match.popularity > 0;
}
