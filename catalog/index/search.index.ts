import { groupBy, sumBy } from 'es-toolkit';
import { LANGUAGES } from '../../src/constants/language.constant';
import { createEndingKey } from '../../src/rules/searchCorrection.rule';
import { encodePosting } from '../../src/rules/searchPosting.rule';
import { stemWord } from '../../src/rules/searchStem.rule';
import type { Language } from '../../src/types/language.type';
import type { IndexName, TermLanguage } from '../../src/types/search.type';
import type { CatalogEntry } from '../catalog.type';
import type { TableRows } from '../database.writer';
import { createEverydayIndex, createVocabulary, type IndexEntry } from './everyday.index';
import { createNegationIndex } from './negation.index';
import { listEverydayPhrases, type Phrase } from './phrase.rule';
import { createRecordIndex, listNameLanguages, type IndexedRecord } from './record.index';
import { createTranslations } from './translation.index';

const LOWEST_RANK = 5;

/** One term of one food in one index. */
interface Occurrence {
  index: IndexName;
  language: TermLanguage;
  text: string;
  foodNumber: number;
  encodedPosting: string;
}

/** Returns the rows of the search tables, with their columns in the order of `SCHEMA`. */
export function createSearchRows(entries: CatalogEntry[]): TableRows {
  const corpora = LANGUAGES.map(language => ({
    language,
    phrases: listEverydayPhrases(entries, language),
  }));
  const vocabularies = Object.fromEntries(
    corpora.map(({ language, phrases }) => [language, createVocabulary(phrases)]),
  );
  const recordIndex = createRecordIndex(entries, vocabularies);
  const englishPhrases = listEverydayPhrases(entries, 'en');
  const occurrences = [
    ...corpora.flatMap(({ language, phrases }) => listEverydayOccurrences(phrases, language)),
    ...LANGUAGES.flatMap(language =>
      convertEntries('negation', language, createNegationIndex(entries, language)),
    ),
    ...recordIndex.records.flatMap(listRecordOccurrences),
  ];

  return {
    posting_list: createPostingListRows(occurrences),
    term: createTermRows(occurrences, entries),
    translation: corpora.flatMap(({ language, phrases }) =>
      createTranslations(language, phrases, englishPhrases, recordIndex).map(
        ({ stemKey, english }) => [language, stemKey, english],
      ),
    ),
  };
}

function listEverydayOccurrences(phrases: Phrase[], language: Language): Occurrence[] {
  const { spellingKeys, stemKeys, postings } = createEverydayIndex(phrases, language);
  return [
    ...convertEntries('spelling', language, spellingKeys),
    ...convertEntries('stem', language, stemKeys),
    ...convertEntries('everyday', language, postings),
  ];
}

function convertEntries(index: IndexName, language: Language, entries: IndexEntry[]): Occurrence[] {
  return entries.map(({ text, foodNumber, cost }) => ({
    index,
    language,
    text,
    foodNumber,
    encodedPosting: encodePosting(
      { foodNumber, cost, originalNumber: foodNumber, nearOriginalNumber: foodNumber },
      LANGUAGES,
    ),
  }));
}

function listRecordOccurrences({
  entry,
  cost,
  originalNumber,
  nearOriginalNumber,
  terms,
}: IndexedRecord): Occurrence[] {
  const { foodNumber } = entry;
  const nameLanguages = listNameLanguages(entry.food.names);
  return terms.map(term => ({
    index: 'record',
    language: term.language,
    text: term.text,
    foodNumber,
    encodedPosting: encodePosting(
      { foodNumber, cost: cost + term.cost, originalNumber, nearOriginalNumber },
      nameLanguages,
    ),
  }));
}

function createPostingListRows(occurrences: Occurrence[]) {
  return groupOccurrences(
    occurrences,
    ({ index, language, text }) => `${index} ${language} ${text}`,
  ).map(({ index, language, text, group }) => [
    index,
    language,
    text,
    group.map(occurrence => occurrence.encodedPosting).join(''),
  ]);
}

function createTermRows(occurrences: Occurrence[], entries: CatalogEntry[]) {
  const ranks = new Map(entries.map(entry => [entry.foodNumber, entry.everyday?.rank]));
  // A food counts twice as much as one of the next rank.
  const getPopularity = ({ index, foodNumber }: Occurrence) =>
    index === 'everyday' ? 2 ** (LOWEST_RANK - (ranks.get(foodNumber) ?? LOWEST_RANK)) : 0;
  const wordOccurrences = occurrences.filter(
    ({ index }) => index === 'everyday' || index === 'record',
  );

  return groupOccurrences(wordOccurrences, ({ language, text }) => `${language} ${text}`).map(
    ({ language, text, group }) => [
      text,
      language,
      language === 'fi' ? null : stemWord(text, language),
      createEndingKey(text),
      sumBy(group, getPopularity),
      group.filter(({ index }) => index === 'record').length,
    ],
  );
}

/** Returns the first occurrence of each key, together with all of the key's occurrences. */
function groupOccurrences(occurrences: Occurrence[], getKey: (occurrence: Occurrence) => string) {
  return Object.values(groupBy(occurrences, getKey)).flatMap(group =>
    group.slice(0, 1).map(first => ({ ...first, group })),
  );
}
