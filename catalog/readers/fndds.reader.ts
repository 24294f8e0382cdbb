import path from 'node:path';
import { groupBy } from 'es-toolkit';
import type { TablePortion, TableRecord } from '../catalog.type';
import { readSheetRows, selectColumns } from './file.reader';
import { parseNutrients } from './value.parser';

const USUAL_AMOUNT_DESCRIPTION = 'Quantity not specified';

export async function readFndds(tablesDirectory: string): Promise<TableRecord[]> {
  const directory = path.join(tablesDirectory, 'usda-fndds');
  const rows = selectColumns(await readSheetRows(path.join(directory, 'nutrients.xlsx')), {
    code: 'Food code',
    name: 'Main food description',
    category: 'WWEIA Category number',
    protein: 'Protein (g)',
    fiber: 'Fiber, total dietary (g)',
    kcal: 'Energy (kcal)',
  });
  const weights = selectColumns(await readSheetRows(path.join(directory, 'portions.xlsx')), {
    code: 'Food code',
    description: 'Portion description',
    grams: 'Portion weight (g)',
  });
  const weightsByCode = groupBy(
    weights.filter(weight => Number(weight.grams) > 0),
    weight => weight.code,
  );

  return rows.map(row => {
    const foodWeights = weightsByCode[row.code] ?? [];
    const usualAmount = foodWeights.find(weight => weight.description === USUAL_AMOUNT_DESCRIPTION);
    return {
      id: `fndds:${row.code}`,
      table: 'fndds',
      names: { en: row.name },
      aliases: [],
      category: row.category,
      baseUnit: 'g',
      nutrients: parseNutrients(row),
      portions: foodWeights.flatMap(parsePortion),
      usualGrams: usualAmount && Number(usualAmount.grams),
    };
  });
}

/** Keeps descriptions that start with a quantity, which excludes the "Guideline amount" rows. */
function parsePortion(weight: { description: string; grams: string }): TablePortion[] {
  const match = /^(\d+(?:\.\d+)?)(?:\/(\d+))? (.+)$/.exec(weight.description);
  if (!match) {
    return [];
  }
  const [, numerator, denominator = '1', description = ''] = match;
  return [{ description, grams: (Number(weight.grams) * Number(denominator)) / Number(numerator) }];
}
