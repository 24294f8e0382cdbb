import type { TermLanguage } from '../../src/types/search.type';

const MIN_PART_LENGTH = 3;

/** A German word of this length is rarely the end of another word by chance. */
const MIN_DISTINCT_PART_LENGTH = 4;

const GERMAN_LINKING_LETTERS = ['s', 'n', 'e', 'en', 'er'];

/** Compounds whose parts name other foods: a pineapple is not an apple. */
const OPAQUE_COMPOUNDS = [
  'pineapple eggplant grapefruit buckwheat butternut doughnut nutmeg peppermint sweetbread honeydew',
  'granatapfel granataepfel erdapfel erdaepfel buchweizen leberkase leberkaese fleischkase fleischkaese',
].flatMap(line => line.split(' '));

/**
 * Splits an English or German compound into its parts: "vollkornbrot" gives `vollkorn` and `brot`,
 * and the parts of those. Returns an empty list for any other word.
 */
export function splitCompound(
  word: string,
  language: TermLanguage,
  vocabulary: Set<string>,
): string[] {
  if (language !== 'en' && language !== 'de') {
    return [];
  }
  if (OPAQUE_COMPOUNDS.includes(word.replace(/s$/, ''))) {
    return [];
  }

  for (let index = MIN_PART_LENGTH; index < word.length - 1; index++) {
    const start = word.slice(0, index);
    const end = word.slice(index);
    if (!vocabulary.has(end) || /\d/.test(end)) {
      continue;
    }

    const isCompound =
      language === 'de'
        ? isGermanCompound(start, end, vocabulary)
        : vocabulary.has(start) && end.length >= MIN_PART_LENGTH;
    if (isCompound) {
      return [start, end].flatMap(part => [part, ...splitCompound(part, language, vocabulary)]);
    }
  }
  return [];
}

function isGermanCompound(start: string, end: string, vocabulary: Set<string>): boolean {
  if (end.length >= MIN_DISTINCT_PART_LENGTH) {
    return /[aeiouy]/.test(start);
  }
  const baseForms = GERMAN_LINKING_LETTERS.filter(letters => start.endsWith(letters)).map(letters =>
    start.slice(0, -letters.length),
  );
  return [start, `${start}e`, ...baseForms].some(
    form => form.length > MIN_PART_LENGTH && vocabulary.has(form),
  );
}
