import { differenceBy, sortBy, uniqBy } from 'es-toolkit';
import { isHeadFinal } from '../../src/rules/searchRelaxation.rule';
import { createSpellingKey, createStemKey, stemWord } from '../../src/rules/searchStem.rule';
import type { FoodGroup } from '../../src/types/food.type';
import type { Language } from '../../src/types/language.type';
import { splitCompound } from './compound.rule';
import type { Phrase } from './phrase.rule';

export const DISH_GROUPS: FoodGroup[] = ['soups', 'salads', 'sandwiches', 'pizza', 'dishes'];

/** On the scale of `MATCH_COSTS`, which the search adds to these. */
const COSTS = {
  perRank: 8,
  perSubjectWord: 5,
  perQualifier: 2,
  dish: 8,
  alias: 7,
  /** The term is not the noun that the phrase is about: `rice` in "rice cake". */
  modifier: 8,
  /** The term alone names a food of another group: `milk` in "milk chocolate". */
  otherGroup: 25,
  impliedWord: 35,
  compoundPart: 6,
  /** A part of an alias or of an English word often misleads: "Erdapfel", "pineapple". */
  looseCompoundPart: 30,
};

/** The names of these groups' raw foods often leave the state out: "Apple". */
const RAW_GROUPS: FoodGroup[] = ['fruits', 'vegetables', 'nuts'];
const RAW_WORDS: Record<Language, string> = {
  en: 'raw',
  de: 'roh',
  fr: 'cru',
  es: 'crudo',
  it: 'crudo',
  pt: 'cru',
};

/** A key or term of one food, with the cost of its best phrase. */
export interface IndexEntry {
  text: string;
  foodNumber: number;
  cost: number;
}

export interface EverydayIndex {
  spellingKeys: IndexEntry[];
  stemKeys: IndexEntry[];
  postings: IndexEntry[];
}

export function createEverydayIndex(phrases: Phrase[], language: Language): EverydayIndex {
  const createKeys = (createKey: (phrase: Phrase) => string) =>
    phrases.map(phrase => ({
      text: createKey(phrase),
      foodNumber: phrase.foodNumber,
      cost: getPhraseCost(phrase),
    }));
  const stemKeys = createKeys(phrase => createStemKey(phrase.words, language));
  // "Hake" names "Hake, cooked", unless it is some food's whole name or alias.
  const subjectKeys = differenceBy(
    createKeys(phrase => createStemKey(phrase.subjectWords, language)),
    stemKeys,
    key => key.text,
  );
  return {
    spellingKeys: keepLowestCosts(createKeys(phrase => createSpellingKey(phrase.words))),
    stemKeys: keepLowestCosts([...stemKeys, ...subjectKeys]),
    postings: keepLowestCosts([
      ...createPostings(phrases, language),
      ...createRawPostings(phrases, language),
    ]),
  };
}

export function createVocabulary(phrases: Phrase[]): Set<string> {
  return new Set(phrases.flatMap(phrase => phrase.contentWords));
}

function createPostings(phrases: Phrase[], language: Language): IndexEntry[] {
  const vocabulary = createVocabulary(phrases);
  const groupsByStem = mapStemsToGroups(phrases, language);

  return phrases.flatMap(phrase => {
    const headNoun = phrase.subjectWords.at(isHeadFinal(language) ? -1 : 0);
    const partCost =
      phrase.isAlias || language === 'en' ? COSTS.looseCompoundPart : COSTS.compoundPart;
    return phrase.contentWords.flatMap(word =>
      [word, ...splitCompound(word, language, vocabulary)].map(term => {
        const termGroup = groupsByStem.get(stemWord(term, language));
        const isHeadNoun = word === headNoun && word.endsWith(term);
        const cost =
          getPhraseCost(phrase) +
          (isHeadNoun ? 0 : COSTS.modifier) +
          (termGroup === phrase.everyday.food.group ? 0 : COSTS.otherGroup) +
          (term === word ? 0 : partCost);
        return { text: term, foodNumber: phrase.foodNumber, cost };
      }),
    );
  });
}

function createRawPostings(phrases: Phrase[], language: Language): IndexEntry[] {
  return phrases
    .filter(
      ({ everyday: { food, isReadyToEat }, recordName }) =>
        isReadyToEat && RAW_GROUPS.includes(food.group) && /\b(raw|fresh)\b/i.test(recordName),
    )
    .map(phrase => ({
      text: RAW_WORDS[language],
      foodNumber: phrase.foodNumber,
      cost: getPhraseCost(phrase) + COSTS.impliedWord,
    }));
}

/** Maps the stem of each one-word subject to the group of the best food that has it. */
function mapStemsToGroups(phrases: Phrase[], language: Language): Map<string, FoodGroup> {
  const oneWordPhrases = phrases.filter(phrase => phrase.subjectWords.length === 1);
  const pairs = sortBy(oneWordPhrases, [phrase => phrase.contentWords.length, getPhraseCost]).map(
    phrase => [createStemKey(phrase.subjectWords, language), phrase.everyday.food.group] as const,
  );
  return new Map(uniqBy(pairs, ([stem]) => stem));
}

function getPhraseCost({ everyday, isAlias, contentWords, subjectWords }: Phrase): number {
  return (
    COSTS.perRank * everyday.rank +
    COSTS.perSubjectWord * subjectWords.length +
    COSTS.perQualifier * (contentWords.length - subjectWords.length) +
    (DISH_GROUPS.includes(everyday.food.group) ? COSTS.dish : 0) +
    (isAlias ? COSTS.alias : 0)
  );
}

function keepLowestCosts(entries: IndexEntry[]): IndexEntry[] {
  return uniqBy(sortBy(entries, ['cost']), entry => `${entry.text} ${entry.foodNumber}`);
}
