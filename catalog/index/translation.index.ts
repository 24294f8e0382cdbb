import { groupBy, isSubset, maxBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { MAX_TRANSLATED_WORD_COUNT } from '../../src/rules/searchQuery.rule';
import { createStemKey, stemWord } from '../../src/rules/searchStem.rule';
import type { Language } from '../../src/types/language.type';
import type { Translation } from '../../src/types/search.type';
import { splitCompound } from './compound.rule';
import { createVocabulary } from './everyday.index';
import { readGlossary } from './glossary.reader';
import type { Phrase } from './phrase.rule';
import type { RecordIndex } from './record.index';

/** The share of the foods with a phrase whose English names must contain its translation. */
const MIN_AGREEMENT = 0.5;

/** The least Dice coefficient of the foods of a word and the foods of its translation. */
const MIN_WORD_SIMILARITY = 0.15;

const MAX_TRANSLATION_COUNT = 3;

/** The everyday foods of one language, by stem and by food number. */
interface Corpus {
  foodNumbersByStem: Map<string, Set<number>>;
  phrasesByFoodNumber: Record<number, Phrase[]>;
}

/**
 * Derives a dictionary from `language` to the tables' English out of the everyday foods, whose
 * names are parallel text. From English to English, it yields synonyms: aubergine, eggplant.
 * The glossary's entries replace derived ones.
 */
export function createTranslations(
  language: Language,
  phrases: Phrase[],
  englishPhrases: Phrase[],
  recordIndex: RecordIndex,
): Translation[] {
  const source = createCorpus(phrases, language);
  const english = createCorpus(englishPhrases, 'en');
  const stemListsByKey = new Map<string, string[][]>();

  if (language !== 'en') {
    const { foodNumbersByStem } = createCorpus(addCompoundParts(phrases, language), language);
    for (const [stem, foodNumbers] of foodNumbersByStem) {
      stemListsByKey.set(stem, translateWord([...foodNumbers], english));
    }
  }
  for (const { stemKey, foodNumber } of listSubjects(phrases, language)) {
    const foodNumbers = findFoodNumbers(stemKey.split(' '), source.foodNumbersByStem);
    const stemLists = translateSubject(foodNumber, foodNumbers, english);
    if (stemLists.length > 0) {
      stemListsByKey.set(stemKey, stemLists);
    }
  }
  for (const [stemKey, stemLists] of readGlossary(language)) {
    stemListsByKey.set(stemKey, stemLists);
  }

  return [...stemListsByKey].flatMap(([stemKey, stemLists]) => {
    const translations = stemLists
      .filter(stems => language !== 'en' || !isSubset(stems, stemKey.split(' ')))
      .flatMap(stems => createTranslation(stemKey, stems, recordIndex));
    return uniqBy(translations, translation => translation.english).slice(0, MAX_TRANSLATION_COUNT);
  });
}

function createCorpus(phrases: Phrase[], language: Language): Corpus {
  const foodNumbersByStem = new Map<string, Set<number>>();
  for (const { contentWords, foodNumber } of phrases) {
    for (const stem of stemWords(contentWords, language)) {
      foodNumbersByStem.set(
        stem,
        (foodNumbersByStem.get(stem) ?? new Set<number>()).add(foodNumber),
      );
    }
  }
  return { foodNumbersByStem, phrasesByFoodNumber: groupBy(phrases, phrase => phrase.foodNumber) };
}

function addCompoundParts(phrases: Phrase[], language: Language): Phrase[] {
  const vocabulary = createVocabulary(phrases);
  return phrases.map(phrase => ({
    ...phrase,
    contentWords: phrase.contentWords.flatMap(word => [
      word,
      ...splitCompound(word, language, vocabulary),
    ]),
  }));
}

/** Lists each distinct subject with the food that it names most directly. */
function listSubjects(phrases: Phrase[], language: Language) {
  const subjects = sortBy(phrases, [phrase => phrase.contentWords.length, 'foodNumber'])
    .filter(phrase => phrase.subjectWords.length <= MAX_TRANSLATED_WORD_COUNT)
    .map(({ subjectWords, foodNumber }) => ({
      stemKey: createStemKey(subjectWords, language),
      foodNumber,
    }));
  return uniqBy(subjects, subject => subject.stemKey);
}

/** Picks the English stem whose foods are most similar to `foodNumbers`, the foods of a word. */
function translateWord(foodNumbers: number[], english: Corpus): string[][] {
  const displayWords = foodNumbers.flatMap(
    foodNumber => english.phrasesByFoodNumber[foodNumber]?.[0]?.contentWords ?? [],
  );
  const candidates = stemWords(uniq(displayWords), 'en').map(stem => {
    const stemFoodNumbers = english.foodNumbersByStem.get(stem) ?? new Set();
    const sharedCount = foodNumbers.filter(foodNumber => stemFoodNumbers.has(foodNumber)).length;
    return { stem, similarity: (2 * sharedCount) / (foodNumbers.length + stemFoodNumbers.size) };
  });
  const best = maxBy(candidates, candidate => candidate.similarity);
  const isReliable = best && foodNumbers.length > 1 && best.similarity >= MIN_WORD_SIMILARITY;
  return isReliable ? [[best.stem]] : [];
}

/**
 * Keeps those English subjects of the food that most of `foodNumbers`, the foods with the subject,
 * share: "Käse" is an alias of cheddar, but translates to "cheese".
 */
function translateSubject(foodNumber: number, foodNumbers: number[], english: Corpus): string[][] {
  const stemLists: string[][] = [];
  for (const phrase of english.phrasesByFoodNumber[foodNumber] ?? []) {
    const stems = stemWords(phrase.subjectWords, 'en');
    const agreeingFoodNumbers = foodNumbers.filter(candidate =>
      stems.every(stem => english.foodNumbersByStem.get(stem)?.has(candidate)),
    );
    const isNew = !stemLists.some(other => isSubset(other, stems) || isSubset(stems, other));
    if (isNew && agreeingFoodNumbers.length > MIN_AGREEMENT * foodNumbers.length) {
      stemLists.push(stems);
    }
  }
  return stemLists;
}

/** Returns no translation if it would find no record. */
function createTranslation(stemKey: string, stems: string[], index: RecordIndex): Translation[] {
  const terms = stems.map(stem => index.canonicalTerms.get(stem) ?? stem).sort();
  const hasRecord = findFoodNumbers(terms, index.foodNumbersByEnglishTerm).length > 0;
  return hasRecord ? [{ stemKey, english: terms.join(' ') }] : [];
}

/** Returns the food numbers that all of `keys` have. */
function findFoodNumbers(keys: string[], foodNumbersByKey: Map<string, Set<number>>): number[] {
  const sets = keys.map(key => foodNumbersByKey.get(key) ?? new Set<number>());
  const [smallestSet = [], ...otherSets] = sortBy(sets, ['size']);
  return [...smallestSet].filter(foodNumber => otherSets.every(set => set.has(foodNumber)));
}

function stemWords(words: string[], language: Language): string[] {
  return uniq(words.map(word => stemWord(word, language)));
}
