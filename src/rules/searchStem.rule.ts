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
  en: [[/(ea|oa|al)ves$/, '$1f']],
  de: [
    [/eln$/, 'el'],
    [/eiern?$/, 'ei'],
    [/([^aeiou][aioy])s$/, '$1'],
  ],
  fr: [[/(ou)x$|(i)s$/, '$1$2']],
  es: [
    [/([aeiou])ces$/, '$1z'],
    [/([aio])s$/, '$1'],
  ],
  // The "k" keeps a hard "c" apart from a soft one: "pesca" and "pesche" from "pesce".
  it: [[/(c[ao]|ch[ei])$/, 'ko']],
  pt: [
    [/[ao]es$/, 'ao'],
    [/([aeo])is$/, '$1l'],
    [/ns$/, 'm'],
    [/([aiou])s$/, '$1'],
  ],
};

/**
 * The stemmers remove a participle's whole suffix, which merges different foods: "cocido" and
 * "coco", "burrata" and "burro". These patterns capture a stem that keeps it.
 */
const PARTICIPLE_PATTERNS: Partial<Record<Language, RegExp>> = {
  es: /^(.+[ai]d)[ao]s?$/,
  it: /^(.+[aiu]t)[aeio]$/,
  pt: /^(.+[ai]d)[ao]s?$/,
};

/** `word` must be folded. */
export function stemWord(word: string, language: Language): string {
  const participleStem = PARTICIPLE_PATTERNS[language]?.exec(word)?.[1];
  if (participleStem) return participleStem;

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
