import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { NUTRIENTS } from '../../src/constants/food.constant';
import { LANGUAGES } from '../../src/constants/language.constant';
import { setUpCatalog } from './catalog.support';

const { searchFoods } = setUpCatalog();

/** A row has a pattern for a food's English name, the ranges of its figures, and its queries. */
const rows = parse(readFileSync(path.join(__dirname, 'queries.tsv'), 'utf8'), {
  columns: true,
  delimiter: '\t',
});

function isExpectedFood({ names, nutrients }, row) {
  const isInRange = nutrient => {
    const [min, max] = row[nutrient].split('-').map(Number);
    return nutrients[nutrient] >= min && nutrients[nutrient] <= max;
  };
  return new RegExp(row.name, 'i').test(names.en) && NUTRIENTS.every(isInRange);
}

async function measureHitRate(language, resultCount) {
  const cases = rows.flatMap(row => row[language].split('|').map(query => ({ row, query })));
  let hitCount = 0;
  for (const { row, query } of cases) {
    const foods = await searchFoods(language, query, resultCount);
    if (foods.some(food => isExpectedFood(food, row))) {
      hitCount++;
    }
  }
  return hitCount / cases.length;
}

describe.each(LANGUAGES)('the labelled queries in %s', language => {
  it('have the expected food first in at least 90% of cases', async () => {
    expect(await measureHitRate(language, 1)).toBeGreaterThanOrEqual(0.9);
  });

  it('have it in the top three in at least 97% of cases', async () => {
    expect(await measureHitRate(language, 3)).toBeGreaterThanOrEqual(0.97);
  });
});
