import { sortBy } from 'es-toolkit';
import type { CatalogEntry, EverydayFood, TableRecord } from './catalog.type';
import { writeDatabase } from './database.writer';
import { validateEverydayFoods } from './everyday/everyday.validator';
import { createSearchRows } from './index/search.index';
import { convertRecord } from './records/record.converter';

/** Returns the catalog as an SQLite file. Equal arguments give equal bytes. */
export async function buildCatalog(everydayFoods: EverydayFood[], records: TableRecord[]) {
  validateEverydayFoods(everydayFoods, records);
  const entries = mergeFoods(everydayFoods, records);
  const bytes = await writeDatabase({
    food: entries.map(({ foodNumber, food }) => [foodNumber, food.ref.id, JSON.stringify(food)]),
    everyday_food: entries.flatMap(({ foodNumber, everyday }) =>
      everyday ? [[foodNumber, everyday.rank, Number(everyday.isReadyToEat)]] : [],
    ),
    ...createSearchRows(entries),
  });
  return { bytes, foodCount: entries.length };
}

/** An everyday food replaces the record that it cites. */
function mergeFoods(everydayFoods: EverydayFood[], records: TableRecord[]): CatalogEntry[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const citedIds = new Set(everydayFoods.map(({ food }) => food.ref.id));
  const everydayEntries = sortBy(everydayFoods, ['rank']).map(everyday => ({
    food: everyday.food,
    record: recordsById.get(everyday.food.ref.id),
    everyday,
  }));
  const recordEntries = records
    .filter(record => !citedIds.has(record.id))
    .map(record => ({ food: convertRecord(record), record }));
  return [...everydayEntries, ...recordEntries].map((entry, index) => ({
    ...entry,
    foodNumber: index + 1,
  }));
}
