import { partition, uniq } from 'es-toolkit';
import { NUTRIENTS } from '../../src/constants/food.constant';
import { createStemKey } from '../../src/rules/searchStem.rule';
import type { Nutrient, Nutrients } from '../../src/types/nutrient.type';
import type { CatalogEntry } from '../catalog.type';
import { splitContentWords } from './phrase.rule';

/** Two figures are close if they differ by at most this amount, or by `RELATIVE_TOLERANCE`. */
const ABSOLUTE_TOLERANCES: Record<Nutrient, number> = { protein: 1, fiber: 1.5, kcal: 15 };
const RELATIVE_TOLERANCE = 0.2;

/** Words that some tables add to the name of the same food. */
const REDUNDANT_WORDS = createWordSet(['raw fresh flesh only pulp plain regular average nfs']);

/** Words that name variants of a food. Where a variant matters, its figures differ. */
const VARIANT_WORDS = createWordSet([
  ...REDUNDANT_WORDS,
  'frozen canned dried dry cooked boiled steamed baked roasted grilled broiled braised microwaved',
  'drained prepared unprepared uncooked homemade prepacked store bought from made',
  'no not without added addition salt salted unsalted sodium water fat lean trimmed',
  'skin peel peeled whole enriched unenriched fortified unfortified vitamin',
  'pasteurised pasteurized uht choice select prime boneless mature seeds',
]);

/** Maps each record that repeats an earlier entry's name and figures, or an everyday name, to it. */
export function findDuplicates(entries: CatalogEntry[]): Map<number, number> {
  return new Map([
    ...mapToOriginals(entries, isNameWord, hasCloseFigures),
    ...findNameCollisions(entries),
  ]);
}

/** Maps each record that is displayed exactly like an everyday food of its group to that food. */
function findNameCollisions(entries: CatalogEntry[]): Map<number, number> {
  const listKeys = ({ food, foodNumber }: CatalogEntry) =>
    Object.entries(food.names).map(
      ([language, name]) =>
        [`${food.group} ${language} ${name.toLowerCase()}`, foodNumber] as const,
    );
  const [everydayEntries, recordEntries] = partition(entries, entry => Boolean(entry.everyday));
  const everydayNumbers = new Map(everydayEntries.flatMap(listKeys));
  return new Map(
    recordEntries.flatMap(listKeys).flatMap(([key, foodNumber]) => {
      const everydayNumber = everydayNumbers.get(key);
      return everydayNumber === undefined ? [] : [[foodNumber, everydayNumber] as const];
    }),
  );
}

/** Maps each record to an earlier entry with its name, or with close figures and a variant name. */
export function findNearDuplicates(entries: CatalogEntry[]): Map<number, number> {
  return new Map([
    ...mapToOriginals(entries, isInvariantWord, hasCloseFigures),
    ...mapToOriginals(entries, isNameWord, () => true),
  ]);
}

function isNameWord(word: string): boolean {
  return !REDUNDANT_WORDS.has(word);
}

function isInvariantWord(word: string): boolean {
  return !VARIANT_WORDS.has(word) && !/\d/.test(word);
}

/** Maps the number of each record that repeats an earlier entry to the number of that entry. */
function mapToOriginals(
  entries: CatalogEntry[],
  isSignificant: (word: string) => boolean,
  isRepetition: (candidate: Nutrients, original: Nutrients) => boolean,
) {
  const createKey = (name: string) =>
    createStemKey(uniq(splitContentWords(name).filter(isSignificant)), 'en');
  const keyedEntries = entries.flatMap(entry => {
    const names = [entry.food.names.en, entry.record?.names.en ?? entry.food.names.en];
    return uniq(names.map(createKey)).map(key => ({ key, entry }));
  });

  const originalNumbers = new Map<number, number>();
  const originalsByKey = new Map<string, CatalogEntry[]>();
  for (const { key, entry } of keyedEntries) {
    if (originalNumbers.has(entry.foodNumber)) {
      continue;
    }
    const originals = originalsByKey.get(key) ?? [];
    const original = originals.find(({ food }) =>
      isRepetition(entry.food.nutrients, food.nutrients),
    );
    if (original && !entry.everyday) {
      originalNumbers.set(entry.foodNumber, original.foodNumber);
    } else {
      originalsByKey.set(key, [...originals, entry]);
    }
  }
  return originalNumbers;
}

function createWordSet(lines: string[]): Set<string> {
  return new Set(lines.flatMap(line => line.split(' ')));
}

function hasCloseFigures(candidate: Nutrients, original: Nutrients): boolean {
  return NUTRIENTS.every(nutrient => {
    const value = candidate[nutrient];
    const originalValue = original[nutrient];
    if (value === null || originalValue === null) {
      return value === null;
    }
    const tolerance = Math.max(ABSOLUTE_TOLERANCES[nutrient], RELATIVE_TOLERANCE * originalValue);
    return Math.abs(value - originalValue) <= tolerance;
  });
}
