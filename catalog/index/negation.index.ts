import { uniq } from 'es-toolkit';
import { listNegatedWords } from '../../src/rules/searchNegation.rule';
import { stemWord } from '../../src/rules/searchStem.rule';
import type { Language } from '../../src/types/language.type';
import type { CatalogEntry } from '../catalog.type';
import type { IndexEntry } from './everyday.index';

/** Indexes each food by the stems of the words that its names and aliases negate. */
export function createNegationIndex(entries: CatalogEntry[], language: Language): IndexEntry[] {
  return entries.flatMap(({ foodNumber, food, record, everyday }) => {
    const names = [
      food.names[language],
      record?.names[language],
      ...(everyday?.phrases[language] ?? []),
    ];
    const words = names.flatMap(name => (name ? listNegatedWords(name, language) : []));
    return uniq(words.map(word => stemWord(word, language))).map(text => ({
      text,
      foodNumber,
      cost: 0,
    }));
  });
}
