import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stemmer as stemItalian } from '@orama/stemmers/italian';
import { stemmer as stemPortuguese } from '@orama/stemmers/portuguese';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import type { Language } from '../types/language.type';
import { removeStopWords } from './searchText.rule';

const STEMMERS: Record<Language, (word: string) => string> = {
  en: stemEnglish,
  de: stemGerman,
  fr: stemFrench,
  es: stemSpanish,
  it: stemItalian,
  pt: stemPortuguese,
};

/** Plural endings that the stemmers leave apart from the singular. The first match applies. */
const ENDING_REPLACEMENTS: Record<Language, [ending: RegExp, replacement: string][]> = {
  en: [
    [/(ea|oa|al)ves$/, '$1f'],
    [/^(.ie)s$/, '$1'],
  ],
  de: [
    [/eln$/, 'el'],
    [/eiern?$/, 'ei'],
    [/([bhk]|bi)s(s?en?)?$/, '$1'],
    [/([^aeiou][aioy]|[pw])s$/, '$1'],
  ],
  fr: [
    [/(ou)x$|([iou])s$/, '$1$2'],
    [/(.{4}e)es?$/, '$1'],
  ],
  es: [
    [/([aeiou])ces$/, '$1z'],
    [/([aio])s$/, '$1'],
  ],
  // The "k" keeps a hard "c" apart from a soft one: "pesca" and "pesche" from "pesce".
  it: [[/(c[ao]|ch[ei]|chio)$/, 'ko']],
  pt: [
    [/[ao]es$/, 'ao'],
    [/([aeo])is$/, '$1l'],
    [/ns$/, 'm'],
    [/([aiou])s$/, '$1'],
  ],
};

/**
 * The stemmers remove whatever looks like a verb's suffix, which merges different foods: "cocido" and
 * "coco", "burger" and "Burgos", "saucisse" and "sauce". These patterns capture a stem that keeps it.
 */
const VERB_SUFFIX_PATTERNS: Partial<Record<Language, RegExp[]>> = {
  fr: [/^(.+iss)es?$/],
  es: [/^(.+[ai]d)[ao]s?$/, /^(.{2,}[aei]r)(?:e?s)?$/],
  it: [/^(.+[aiu]t)[aeio]$/],
  pt: [/^(.+[ai]d)[ao]s?$/, /^(.{2,}[aei]r)(?:e?s)?$/],
};

/** `word` must be folded. */
export function stemWord(word: string, language: Language): string {
  const suffixPattern = VERB_SUFFIX_PATTERNS[language]?.find(pattern => pattern.test(word));
  if (suffixPattern) {
    return word.replace(suffixPattern, '$1');
  }

  const rule = ENDING_REPLACEMENTS[language].find(([ending]) => ending.test(word));
  return STEMMERS[language](rule ? word.replace(rule[0], rule[1]) : word);
}

/** A key that is equal for phrases that differ only in spacing: "corn flakes" and "cornflakes". */
export function createSpellingKey(words: string[]): string {
  return words.join('');
}

/** A key that is equal for phrases that differ only in word order, endings and stop words. */
export function createStemKey(words: string[], language: Language): string {
  const stems = removeStopWords(words).map(word => stemWord(word, language));
  return stems.sort().join(' ');
}
