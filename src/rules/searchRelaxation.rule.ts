import { isEqual, uniqWith } from 'es-toolkit';
import type { Language } from '../types/language.type';
import type { QueryWord, ResolvedQuery } from '../types/search.type';
import { isNegationWord } from './searchNegation.rule';
import { generalizeCookingWords, removePreparationWords } from './searchQualifier.rule';
import { isStopWord } from './searchText.rule';

/** Bounds the statements that a query without a match can cause. */
const MAX_VARIANT_COUNT = 4;

/** Whether a phrase ends with its head noun, as in "rice cake", or starts with it: "gâteau de riz". */
export function isHeadFinal(language: Language): boolean {
  return language === 'en' || language === 'de';
}

/** Lists `words` with "cooked" in place of their cooking method, then without their preparation. */
export function listUnpreparedQueries(words: string[], language: Language): string[][] {
  const variants = [
    generalizeCookingWords(words, language),
    removePreparationWords(words, language),
  ];
  return filterVariants(variants, words, language);
}

/** Lists `words` without those that no everyday food has, such as a brand, then without modifiers. */
export function listShortenedQueries(words: string[], query: ResolvedQuery): string[][] {
  const { language } = query;
  const unknownWords = query.words
    .filter(word => !isEverydayWord(word, language, word.text === words.at(-1)))
    .map(word => word.text);
  const knownWords = words.filter(word => !unknownWords.includes(word));
  const headPhrases = listHeadPhrases(removePreparationWords(knownWords, language), language);
  return filterVariants([knownWords, ...headPhrases], words, language);
}

function filterVariants(variants: string[][], words: string[], language: Language): string[][] {
  return uniqWith(variants, isEqual)
    .filter(variant => !isEqual(variant, words) && hasFoodWord(variant, language))
    .slice(0, MAX_VARIANT_COUNT);
}

function isEverydayWord({ matches }: QueryWord, language: Language, isLast: boolean): boolean {
  return matches.some(
    match =>
      match.language === language && (match.kind === 'prefix' ? isLast : match.popularity > 0),
  );
}

/** False for what remains of "coxinha de frango" or "fried birria" without the unknown word. */
function hasFoodWord(words: string[], language: Language): boolean {
  const [firstWord] = removePreparationWords(words, language);
  return firstWord !== undefined && !isConnective(firstWord, language);
}

/** Lists `words` and the phrases that remain as one modifier after another is removed. */
function listHeadPhrases(words: string[], language: Language): string[][] {
  if (words.length === 0) {
    return [];
  }
  const connectiveIndex = words.map(word => isConnective(word, language)).lastIndexOf(true);
  const unmodifiedWords = isHeadFinal(language) ? words.slice(1) : words.slice(0, -1);
  const headWords = connectiveIndex >= 0 ? words.slice(0, connectiveIndex) : unmodifiedWords;
  return [words, ...listHeadPhrases(headWords, language)];
}

function isConnective(word: string, language: Language): boolean {
  return isStopWord(word) || isNegationWord(word, language);
}
