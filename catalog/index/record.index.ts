import { groupBy, maxBy, sortBy, uniqBy } from 'es-toolkit';
import { GOAL_NUTRIENTS } from '../../src/constants/food.constant';
import { LANGUAGES } from '../../src/constants/language.constant';
import { stemWord } from '../../src/rules/searchStem.rule';
import { listSpellings } from '../../src/rules/searchText.rule';
import type { Language, LocalizedText } from '../../src/types/language.type';
import type { TermLanguage } from '../../src/types/search.type';
import type { Alias, CatalogEntry } from '../catalog.type';
import { splitCompound } from './compound.rule';
import { findDuplicates, findNearDuplicates } from './duplicate.rule';
import { DISH_GROUPS } from './everyday.index';
import { splitContentWords, splitSubjectWords } from './phrase.rule';

/** On the scale of `MATCH_COSTS`, which the search adds to these. */
const COSTS = {
  perWord: 3,
  perRank: 2,
  /** For each word before the term in its name, up to `MAX_COUNTED_POSITION`. */
  perPosition: 8,
  /** The term is not the name's whole subject: `apple` in "Apple pie" but not in "Apple, raw". */
  modifier: 10,
  compoundPart: 20,
  notEveryday: 25,
  incompleteFigures: 12,
  dish: 8,
  brand: 10,
  babyFood: 30,
};

const MAX_COUNTED_POSITION = 6;

interface RecordTerm {
  text: string;
  language: TermLanguage;
  cost: number;
}

export interface IndexedRecord {
  entry: CatalogEntry;
  cost: number;
  originalNumber: number;
  nearOriginalNumber: number;
  /** Ordered by cost. A text occurs once for each language that has it. */
  terms: RecordTerm[];
}

export interface RecordIndex {
  records: IndexedRecord[];
  /** The most frequent English term of each stem. Every record with that stem has this term. */
  canonicalTerms: Map<string, string>;
  foodNumbersByEnglishTerm: Map<string, Set<number>>;
}

type Vocabularies = Partial<Record<TermLanguage, Set<string>>>;

export function createRecordIndex(
  entries: CatalogEntry[],
  vocabularies: Vocabularies,
): RecordIndex {
  const rankedEntries = sortBy(
    entries.map(entry => ({ entry, cost: entry.everyday ? 0 : getRecordCost(entry) })),
    ['cost'],
  ).map(({ entry }) => entry);
  const nearDuplicates = findNearDuplicates(rankedEntries);
  const duplicates = findDuplicates(rankedEntries);
  const entryTerms = entries.map(entry => ({
    entry,
    terms: listNames(entry).flatMap(name => listTerms(name, vocabularies[name.language])),
  }));
  const canonicalTerms = chooseCanonicalTerms(entryTerms.flatMap(({ terms }) => terms));

  const records = entryTerms.map(({ entry, terms }) => ({
    entry,
    cost: getRecordCost(entry),
    nearOriginalNumber: nearDuplicates.get(entry.foodNumber) ?? entry.foodNumber,
    originalNumber: duplicates.get(entry.foodNumber) ?? entry.foodNumber,
    terms: addCanonicalTerms(terms, canonicalTerms),
  }));
  return {
    records,
    canonicalTerms,
    foodNumbersByEnglishTerm: mapEnglishTermsToFoodNumbers(records),
  };
}

export function listNameLanguages(names: LocalizedText): Language[] {
  return LANGUAGES.filter(language => names[language] !== undefined);
}

/** Of an everyday food's own names only the English one is needed, as a target of translations. */
function listNames({ food, record, everyday }: CatalogEntry): Alias[] {
  const nameMaps = [
    everyday ? { en: food.names.en } : food.names,
    ...(record ? [record.names] : []),
  ];
  const names = nameMaps.flatMap((nameMap: LocalizedText) =>
    listNameLanguages(nameMap).map(language => ({ language, text: nameMap[language] ?? '' })),
  );
  return uniqBy([...names, ...(record?.aliases ?? [])], name => `${name.language} ${name.text}`);
}

function listTerms({ text, language }: Alias, vocabulary = new Set<string>()): RecordTerm[] {
  const hasOneWordSubject = splitSubjectWords(text).length === 1;
  return listSpellings(text).flatMap(spelling =>
    splitContentWords(spelling).flatMap((word, position) => {
      const cost =
        COSTS.perPosition * Math.min(position, MAX_COUNTED_POSITION) +
        (position === 0 && hasOneWordSubject ? 0 : COSTS.modifier);
      const parts = splitCompound(word, language, vocabulary);
      return [
        { text: word, language, cost },
        ...parts.map(part => ({ text: part, language, cost: cost + COSTS.compoundPart })),
      ];
    }),
  );
}

function chooseCanonicalTerms(terms: RecordTerm[]): Map<string, string> {
  const counts = new Map<string, number>();
  for (const { text, language } of terms) {
    if (language === 'en') {
      counts.set(text, (counts.get(text) ?? 0) + 1);
    }
  }
  const countsByStem = groupBy([...counts], ([text]) => stemWord(text, 'en'));
  return new Map(
    Object.entries(countsByStem).map(([stem, stemCounts]) => [
      stem,
      maxBy(stemCounts, ([, count]) => count)?.[0] ?? stem,
    ]),
  );
}

function addCanonicalTerms(terms: RecordTerm[], canonicalTerms: Map<string, string>): RecordTerm[] {
  const additions = terms
    .filter(term => term.language === 'en')
    .map(term => ({ ...term, text: canonicalTerms.get(stemWord(term.text, 'en')) ?? term.text }));
  return uniqBy(
    sortBy([...terms, ...additions], ['cost']),
    term => `${term.language} ${term.text}`,
  );
}

function mapEnglishTermsToFoodNumbers(records: IndexedRecord[]): Map<string, Set<number>> {
  const foodNumbersByTerm = new Map<string, Set<number>>();
  for (const { entry, terms } of records) {
    for (const { text } of terms.filter(term => term.language === 'en')) {
      const foodNumbers = foodNumbersByTerm.get(text) ?? new Set();
      foodNumbersByTerm.set(text, foodNumbers.add(entry.foodNumber));
    }
  }
  return foodNumbersByTerm;
}

function getRecordCost({ food, record, everyday }: CatalogEntry): number {
  const { nutrients } = food;
  const hasIncompleteFigures =
    nutrients.lowerBounds.length > 0 ||
    GOAL_NUTRIENTS.some(nutrient => nutrients[nutrient] === null);
  // SR28 writes brand names in capitals.
  const isBranded = record?.table === 'sr28' && /[A-Z]{4}/.test(record.names.en);
  return (
    COSTS.perWord * splitContentWords(food.names.en).length +
    (everyday ? COSTS.perRank * everyday.rank : COSTS.notEveryday) +
    (hasIncompleteFigures ? COSTS.incompleteFigures : 0) +
    (DISH_GROUPS.includes(food.group) ? COSTS.dish : 0) +
    (isBranded ? COSTS.brand : 0) +
    (food.group === 'babyFoods' ? COSTS.babyFood : 0)
  );
}
