import { listSpellings, removeStopWords, splitWords } from '../../src/rules/searchText.rule';
import type { Language } from '../../src/types/language.type';
import type { CatalogEntry, EverydayFood } from '../catalog.type';

/** One spelling of a name or an alias of an everyday food. */
export interface Phrase {
  foodNumber: number;
  everyday: EverydayFood;
  /** The English name of the food's record; empty if the catalog lacks the record. */
  recordName: string;
  isAlias: boolean;
  words: string[];
  /** `words` without stop words. */
  contentWords: string[];
  /** The content words before the first comma or bracket: `lentils` in "Lentils, cooked". */
  subjectWords: string[];
}

export function listEverydayPhrases(entries: CatalogEntry[], language: Language): Phrase[] {
  return entries.flatMap(({ foodNumber, everyday, record }) => {
    if (!everyday) {
      return [];
    }
    return everyday.phrases[language].flatMap((text, index) =>
      listSpellings(text).map(spelling => ({
        foodNumber,
        everyday,
        recordName: record?.names.en ?? '',
        isAlias: index > 0,
        words: splitWords(spelling),
        contentWords: splitContentWords(spelling),
        subjectWords: splitSubjectWords(spelling),
      })),
    );
  });
}

export function splitContentWords(name: string): string[] {
  return removeStopWords(splitWords(name));
}

export function splitSubjectWords(name: string): string[] {
  return splitContentWords(name.replace(/(, | \().*/, ''));
}
