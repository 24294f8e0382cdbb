import { groupBy } from 'es-toolkit';
import { NUTRIENTS } from '../../src/constants/food.constant';
import { LANGUAGES } from '../../src/constants/language.constant';
import { splitWords } from '../../src/rules/searchText.rule';
import type { Food } from '../../src/types/food.type';
import type { EverydayFood, TableRecord } from '../catalog.type';
import { getTableId } from '../records/source.rule';

/** Checks the foods against each other, and against those tables that `records` come from. */
export function validateEverydayFoods(everydayFoods: EverydayFood[], records: TableRecord[]): void {
  const foods = everydayFoods.map(({ food }) => food);
  const recordsById = new Map(records.map(record => [record.id, record]));
  const tableIds = new Set<string>(records.map(record => record.table));

  assertNoProblems([
    ...findDuplicates(foods, 'source', food => food.ref.id),
    ...LANGUAGES.flatMap(language =>
      findDuplicates(foods, `${language} name`, food =>
        splitWords(food.names[language] ?? '').join(' '),
      ),
    ),
    ...foods
      .filter(food => tableIds.has(getTableId(food.ref.id)))
      .flatMap(food => compareWithRecord(food, recordsById.get(food.ref.id))),
  ]);
}

export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) {
    throw new Error(['Invalid everyday foods:', ...problems].join('\n  '));
  }
}

function findDuplicates(foods: Food[], field: string, getValue: (food: Food) => string): string[] {
  return Object.entries(groupBy(foods, getValue))
    .filter(([, duplicates]) => duplicates.length > 1)
    .map(
      ([value, duplicates]) =>
        `${duplicates.map(formatLocation).join(', ')}: duplicate ${field} "${value}"`,
    );
}

function compareWithRecord(food: Food, record: TableRecord | undefined): string[] {
  const location = formatLocation(food);
  if (!record) {
    return [`${location}: the table has no such record`];
  }
  if (record.nutrients.lowerBounds.length > 0) {
    return [`${location}: the record's fiber is only a lower bound (NSP)`];
  }
  if (record.baseUnit !== food.baseUnit) {
    return [`${location}: the record's figures are per 100 ${record.baseUnit}`];
  }
  return NUTRIENTS.filter(nutrient => food.nutrients[nutrient] !== record.nutrients[nutrient]).map(
    nutrient =>
      `${location}: ${nutrient} is ${food.nutrients[nutrient]}, ` +
      `but the record has ${record.nutrients[nutrient]}`,
  );
}

function formatLocation(food: Food): string {
  return `${food.group}.yaml ${food.ref.id}`;
}
