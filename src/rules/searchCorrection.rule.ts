import measureEditDistance from 'damerau-levenshtein';
import { range, sortBy, uniq } from 'es-toolkit';
import type { Language } from '../types/language.type';
import type { QueryWord, ResolvedQuery, Term, Vocabulary } from '../types/search.type';
import { stemWord } from './searchStem.rule';

/** In a shorter word, one edit leads to too many unrelated words. */
const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_CORRECTED_WORD_LENGTH = 32;
const MIN_PART_LENGTH = 3;

/** Two words of this length that differ by one edit are nearly always the same word. */
const MIN_VARIANT_LENGTH = 7;

/** A shorter word, taken alone, is often one edit away from a food that the catalog lacks. */
const MIN_UNAMBIGUOUS_WORD_LENGTH = 8;

const MAX_RARE_RECORD_COUNT = 2;

export function isCorrectable(word: string): boolean {
  const hasValidLength =
    word.length >= MIN_CORRECTED_WORD_LENGTH && word.length <= MAX_CORRECTED_WORD_LENGTH;
  return hasValidLength && !/\d/.test(word);
}

/** The tables have misspellings of their own, so a word that only they contain may be one. */
export function isPossibleVariant({ text, matches }: QueryWord, wordCount: number): boolean {
  // The query's other words confirm the correction of a shorter word.
  const isRareInPhrase =
    wordCount > 1 && matches.every(match => match.recordCount <= MAX_RARE_RECORD_COUNT);
  return (
    isCorrectable(text) &&
    (text.length >= MIN_VARIANT_LENGTH || isRareInPhrase) &&
    matches.some(match => match.kind !== 'prefix') &&
    matches.every(match => match.popularity === 0)
  );
}

/** Whether a rewritten query is one short, complete word, which no other word confirms. */
export function isAmbiguous({ words }: ResolvedQuery): boolean {
  return (
    words.length === 1 &&
    words.every(
      ({ text, matches }) =>
        text.length < MIN_UNAMBIGUOUS_WORD_LENGTH && matches.some(match => match.kind !== 'prefix'),
    )
  );
}

/** Doubling the wrong letters, as in "brocolli", counts as one typo. */
export function isWithinOneTypo(first: string, second: string): boolean {
  return (
    isWithinOneEdit(first, second) || removeDoubleLetters(first) === removeDoubleLetters(second)
  );
}

/** An edit is a missing, extra or wrong letter, or two swapped letters. */
function isWithinOneEdit(first: string, second: string): boolean {
  return (
    Math.abs(first.length - second.length) <= 1 && measureEditDistance(first, second).steps <= 1
  );
}

/** One edit leaves at least one of these two parts of `word` unchanged. */
export function splitAroundMiddle(word: string): { start: string; end: string } {
  const middleIndex = Math.floor(word.length / 2);
  return { start: word.slice(0, middleIndex), end: word.slice(middleIndex + 1) };
}

/** A key that sorts words by their ending, whichever of their letters are doubled. */
export function createEndingKey(text: string): string {
  return [...removeDoubleLetters(text)].reverse().join('');
}

/** Lists the `candidates` that `word` is a misspelling of, the most likely first. */
export function listTypoCorrections(word: string, candidates: Term[], language: Language) {
  const terms = candidates.filter(
    term =>
      term.text !== word &&
      (term.language === language || word.length >= MIN_VARIANT_LENGTH) &&
      isWithinOneTypo(word, term.text),
  );
  return sortByLikelihood(terms, word, language);
}

/** Lists the `candidates` that `word` is the misspelled start of, the most likely first. */
export function listTypoCompletions(word: string, candidates: Term[], language: Language) {
  if (word.length <= MIN_CORRECTED_WORD_LENGTH) {
    return [];
  }
  const terms = candidates.filter(
    ({ text, popularity, language: termLanguage }) =>
      popularity > 0 &&
      termLanguage === language &&
      text[0] === word[0] &&
      [word.length, word.length + 1].some(length => isWithinOneEdit(word, text.slice(0, length))),
  );
  return sortByLikelihood(terms, word, language);
}

/** Lists each way to cut `word` in two, also without the linking "s" of a German compound. */
export function listSplits(word: string): [string, string][] {
  const cutCount = Math.max(0, word.length - 2 * MIN_PART_LENGTH + 1);
  return range(cutCount).flatMap(offset => {
    const start = word.slice(0, MIN_PART_LENGTH + offset);
    const end = word.slice(start.length);
    const starts = uniq([start, start.replace(/(...)s$/, '$1')]);
    return starts.map((text): [string, string] => [text, end]);
  });
}

/** Keeps the `splits` that are two words of `language` or, after those, a word and a word's start. */
export function filterKnownSplits(
  splits: [string, string][],
  language: Language,
  { matches, translations }: Vocabulary,
) {
  const ownMatches = matches.filter(match => match.language === language);
  const isWord = (part: string) =>
    ownMatches.some(match => match.word === part && match.kind !== 'prefix') ||
    translations.some(({ stemKey }) => stemKey === stemWord(part, language));
  const knownSplits = splits.filter(
    ([start, end]) =>
      isWord(start) && (isWord(end) || ownMatches.some(match => match.word === end)),
  );
  return sortBy(knownSplits, [
    ([, end]) => (isWord(end) ? 0 : 1),
    ([start, end]) => -Math.min(start.length, end.length),
  ]);
}

function removeDoubleLetters(text: string): string {
  return text.replace(/(.)\1+/g, '$1');
}

function sortByLikelihood(terms: Term[], word: string, language: Language): string[] {
  const sortedTerms = sortBy(terms, [
    term => (term.popularity > 0 ? 0 : 1),
    term => (term.language === language ? 0 : 1),
    term => (term.text[0] === word[0] ? 0 : 1),
    term => -term.popularity,
    term => -term.recordCount,
  ]);
  return uniq(sortedTerms.map(term => term.text));
}
