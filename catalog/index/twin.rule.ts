import { groupBy, uniq } from 'es-toolkit';
import { NUTRIENTS } from '../../src/constants/food.constant';
import { createStemKey } from '../../src/rules/searchStem.rule';
import type { Nutrient, Nutrients } from '../../src/types/nutrient.type';
import type { CatalogEntry } from '../catalog.type';
import { splitContentWords } from './phrase.rule';

/** Two figures are close if they differ by at most this amount, or by `RELATIVE_TOLERANCE`. */
const ABSOLUTE_TOLERANCES: Record<Nutrient, number> = { protein: 1, fiber: 1.5, kcal: 15 };
const RELATIVE_TOLERANCE = 0.2;

/** Words in which the tables' names for one food differ. Where they matter, the figures differ. */
const NEUTRAL_WORDS = new Set(
  [
    'raw fresh frozen canned dried dry cooked boiled steamed baked roasted grilled broiled braised',
    'microwaved drained prepared unprepared uncooked homemade prepacked store bought from made',
    'no not without added addition salt salted unsalted sodium water fat lean trimmed only',
    'flesh skin peel peeled pulp whole plain regular enriched unenriched fortified unfortified',
    'vitamin pasteurised pasteurized uht choice select prime boneless mature seeds average nfs',
  ].flatMap(line => line.split(' ')),
);

/**
 * Returns the numbers of the near twins: the records that repeat the name and the figures of an
 * earlier one of `entries`.
 */
export function findTwins(entries: CatalogEntry[]): Set<number> {
  const namedEntries = entries.flatMap(entry => {
    const names = [entry.food.names.en, entry.record?.names.en ?? entry.food.names.en];
    return uniq(names.map(createTwinKey)).map(key => ({ key, entry }));
  });

  const twinNumbers = new Set<number>();
  for (const family of Object.values(groupBy(namedEntries, ({ key }) => key))) {
    const originals: Nutrients[] = [];
    for (const { entry } of family) {
      const { nutrients } = entry.food;
      if (!entry.everyday && originals.some(original => hasCloseFigures(nutrients, original))) {
        twinNumbers.add(entry.foodNumber);
      } else {
        originals.push(nutrients);
      }
    }
  }
  return twinNumbers;
}

function createTwinKey(name: string): string {
  const words = splitContentWords(name).filter(
    word => !NEUTRAL_WORDS.has(word) && !/\d/.test(word),
  );
  return createStemKey(uniq(words), 'en');
}

function hasCloseFigures(candidate: Nutrients, original: Nutrients): boolean {
  return NUTRIENTS.every(nutrient => {
    const value = candidate[nutrient];
    const originalValue = original[nutrient];
    if (value === null || originalValue === null) return value === null;
    const tolerance = Math.max(ABSOLUTE_TOLERANCES[nutrient], RELATIVE_TOLERANCE * originalValue);
    return Math.abs(value - originalValue) <= tolerance;
  });
}
