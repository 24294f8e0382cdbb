import { uniqBy } from 'es-toolkit';
import { LANGUAGES } from '../../src/constants/language.constant';
import { stemWord } from '../../src/rules/searchStem.rule';
import type { Language } from '../../src/types/language.type';
import type { TermLanguage } from '../../src/types/search.type';
import type { CatalogEntry } from '../catalog.type';
import type { TableRows } from '../database.writer';
import { createEverydayIndex, createVocabulary, type EverydayIndex } from './everyday.index';
import { listEverydayPhrases } from './phrase.rule';
import { createRecordIndex, listNameLanguages, type RecordIndex } from './record.index';
import { createTranslations } from './translation.index';

const LOWEST_RANK = 5;

/** Returns the rows of the search tables, with their columns in the order of `SCHEMA`. */
export function createSearchRows(entries: CatalogEntry[]): TableRows {
  const indexes = LANGUAGES.map(language => {
    const phrases = listEverydayPhrases(entries, language);
    return { language, phrases, ...createEverydayIndex(phrases, language) };
  });
  const vocabularies = Object.fromEntries(
    indexes.map(({ language, phrases }) => [language, createVocabulary(phrases)]),
  );
  const recordIndex = createRecordIndex(entries, vocabularies);
  const englishPhrases = listEverydayPhrases(entries, 'en');

  const listEverydayRows = (part: keyof EverydayIndex) =>
    indexes.flatMap(index =>
      index[part].map(({ text, foodNumber, cost }) => [index.language, text, foodNumber, cost]),
    );

  return {
    everyday_spelling: listEverydayRows('spellingKeys'),
    everyday_stem: listEverydayRows('stemKeys'),
    everyday_posting: listEverydayRows('postings'),
    ...createRecordRows(recordIndex),
    term: createTermRows(entries, indexes, recordIndex),
    translation: indexes.flatMap(({ language, phrases }) =>
      createTranslations(language, phrases, englishPhrases, recordIndex).map(
        ({ stemKey, english, recordCount }) => [language, stemKey, english, recordCount],
      ),
    ),
  };
}

function createRecordRows(recordIndex: RecordIndex): TableRows {
  const records = recordIndex.records.map(record => ({
    ...record,
    terms: uniqBy(record.terms, term => term.text),
  }));
  return {
    record: records.map(({ entry, cost, terms }) => [
      entry.foodNumber,
      cost,
      listNameLanguages(entry.food.names).join(' '),
      ` ${terms.map(term => term.text).join(' ')} `,
    ]),
    record_posting: records.flatMap(({ entry, terms }) =>
      terms.map(term => [term.text, entry.foodNumber, term.cost]),
    ),
  };
}

function createTermRows(
  entries: CatalogEntry[],
  indexes: (EverydayIndex & { language: Language })[],
  recordIndex: RecordIndex,
) {
  const ranks = new Map(entries.map(entry => [entry.foodNumber, entry.everyday?.rank]));
  const terms = new Map<string, { text: string; language: TermLanguage; popularity: number }>();
  const addTerm = (text: string, language: TermLanguage, popularity: number) => {
    const key = `${language} ${text}`;
    terms.set(key, { text, language, popularity: popularity + (terms.get(key)?.popularity ?? 0) });
  };

  for (const { language, postings } of indexes) {
    for (const { text, foodNumber } of postings) {
      // A food counts twice as much as one of the next rank.
      addTerm(text, language, 2 ** (LOWEST_RANK - (ranks.get(foodNumber) ?? LOWEST_RANK)));
    }
  }
  for (const record of recordIndex.records) {
    record.terms.forEach(({ text, language }) => addTerm(text, language, 0));
  }

  return [...terms.values()].map(({ text, language, popularity }) => [
    text,
    language,
    language === 'fi' ? null : stemWord(text, language),
    popularity,
    recordIndex.foodNumbersByTerm.get(text)?.size ?? 0,
  ]);
}
