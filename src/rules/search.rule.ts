import { memoize, once, uniq } from 'es-toolkit';
import { LANGUAGES } from '../constants/language.constant';
import { isWithinOneTypo, splitAroundMiddle } from './searchCorrection.rule';
import { createSpellingKey, stemWord } from './searchStem.rule';
import { listSpellings, removeStopWords, splitQuery, splitWords } from './searchText.rule';

/** A shorter word occurs by chance inside unrelated words. */
const MIN_INFIX_LENGTH = 4;

/** These matches are shown above the catalog's, so "beer" must not find "beef". */
const MIN_TYPO_LENGTH = 6;

const MAX_ENDING_LENGTH = 3;
const MAX_CACHED_NAME_COUNT = 5000;

interface FoldedName {
  words: string[];
  /** One for each spelling of the name. */
  spellingKeys: string[];
  /** `spellingKeys`, joined by spaces. */
  text: string;
}

type NameMatcher = (name: FoldedName) => boolean;

const foldedNames = new Map<string, FoldedName>();

/**
 * Returns the `items` whose name matches `query`: exact names first, then names that start with
 * it, then the others, each in their given order. A blank query matches every item.
 */
export function filterByName<T>(items: T[], query: string, getName: (item: T) => string): T[] {
  const words = splitQuery(query);
  if (words.length === 0) return items.filter(item => getName(item).includes(query.trim()));

  const queryKey = createSpellingKey(words);
  const contentWords = removeStopWords(words);
  const entries = items.map(item => ({ item, name: foldName(getName(item)) }));
  const filterEntries = (matchers: NameMatcher[]) =>
    matchers.reduce((remaining, isMatch) => remaining.filter(({ name }) => isMatch(name)), entries);

  const prefixMatches = filterEntries([createPrefixMatcher(queryKey)]);
  const exactMatches = prefixMatches.filter(({ name }) => name.spellingKeys.includes(queryKey));
  const wordMatches = filterEntries(contentWords.map(createLiteralMatcher));
  const literalMatches = uniq([...exactMatches, ...prefixMatches, ...wordMatches]);

  const mayHaveTypo = literalMatches.length === 0 && contentWords.some(isLongEnoughForTypo);
  const matches = mayHaveTypo ? filterEntries(contentWords.map(createTypoMatcher)) : literalMatches;
  return matches.map(({ item }) => item);
}

function createPrefixMatcher(queryKey: string): NameMatcher {
  const startsWithQuery = (key: string) => key.startsWith(queryKey);
  return name => name.text.includes(queryKey) && name.spellingKeys.some(startsWithQuery);
}

function createLiteralMatcher(word: string): NameMatcher {
  const getStems = once(() =>
    LANGUAGES.map(language => ({ language, stem: stemWord(word, language) })),
  );
  const root = word.slice(0, Math.max(2, word.length - MAX_ENDING_LENGTH));
  const hasSameStem = memoize((nameWord: string) =>
    getStems().some(({ language, stem }) => stemWord(nameWord, language) === stem),
  );
  const isInflection = (nameWord: string) =>
    nameWord.startsWith(root) &&
    Math.abs(nameWord.length - word.length) <= MAX_ENDING_LENGTH &&
    hasSameStem(nameWord);
  const isMatch: NameMatcher = name =>
    (word.length >= MIN_INFIX_LENGTH && name.text.includes(word)) ||
    name.words.some(nameWord => nameWord.startsWith(word) || isInflection(nameWord));

  // Every match contains `root`, so one comparison rejects most names.
  return name => name.text.includes(root) && isMatch(name);
}

function isLongEnoughForTypo(word: string): boolean {
  return word.length >= MIN_TYPO_LENGTH;
}

function createTypoMatcher(word: string): NameMatcher {
  const isLiteralMatch = createLiteralMatcher(word);
  if (!isLongEnoughForTypo(word)) return isLiteralMatch;

  const { start, end } = splitAroundMiddle(word);
  const isCorrection = (nameWord: string) =>
    (nameWord.startsWith(start) || nameWord.endsWith(end)) && isWithinOneTypo(word, nameWord);
  const containsHalf: NameMatcher = ({ text }) => text.includes(start) || text.includes(end);
  return name => (containsHalf(name) && name.words.some(isCorrection)) || isLiteralMatch(name);
}

/** Cached, because every keystroke filters the same names. */
function foldName(name: string): FoldedName {
  const cachedName = foldedNames.get(name);
  if (cachedName) return cachedName;

  const spellings = listSpellings(name).map(splitWords);
  const spellingKeys = spellings.map(createSpellingKey);
  const foldedName = { words: uniq(spellings.flat()), spellingKeys, text: spellingKeys.join(' ') };
  if (foldedNames.size >= MAX_CACHED_NAME_COUNT) foldedNames.clear();
  foldedNames.set(name, foldedName);
  return foldedName;
}
