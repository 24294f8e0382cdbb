import { dropWhile, takeWhile } from 'es-toolkit';
import type { Language } from '../types/language.type';
import { splitWords } from './searchText.rule';

const INCLUSION_WORDS = ['with', 'mit', 'avec', 'con', 'com'];

const NEGATION_WORDS: Record<Language, string[]> = {
  en: ['without', 'no', 'not'],
  de: ['ohne'],
  fr: ['sans', 'non'],
  es: ['sin'],
  it: ['senza', 'non'],
  pt: ['sem'],
};

export function isNegationWord(word: string, language: Language): boolean {
  return NEGATION_WORDS[language].includes(word);
}

/** Lists the words that follow "with": `milk` in "coffee with milk without sugar". */
export function listIncludedWords(words: string[], language: Language): string[] {
  const followingWords = dropWhile(words, word => !INCLUSION_WORDS.includes(word)).slice(1);
  return takeWhile(followingWords, word => !isNegationWord(word, language));
}

/** Lists the words that `name` negates: `salt` in "Rice, without salt" and in "Salt-free rice". */
export function listNegatedWords(name: string, language: Language): string[] {
  const clauses = name.replace(/(\w+)[ -]free\b/gi, ', no $1,').split(/[,;()]/);
  return clauses.map(splitWords).flatMap(words => {
    const followingWords = dropWhile(words, word => !isNegationWord(word, language)).slice(1);
    return takeWhile(followingWords, word => !INCLUSION_WORDS.includes(word));
  });
}
