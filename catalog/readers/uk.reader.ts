import path from 'node:path';
import type { Nutrients } from '../../src/types/nutrient.type';
import type { TableRecord } from '../catalog.type';
import { readCsvRows, selectColumns } from './file.reader';
import { parseNutrients, parseValue } from './value.parser';

/** The table gives alcoholic drinks, whose group codes start with this letter, per 100 ml. */
const ALCOHOL_GROUP_PREFIX = 'Q';

export async function readUk(tablesDirectory: string): Promise<TableRecord[]> {
  const filePath = path.join(tablesDirectory, 'uk/proximates.csv');
  const rows = selectColumns(await readCsvRows(filePath, 'utf-8'), {
    code: 'Food Code',
    name: 'Food Name',
    category: 'Group',
    protein: 'Protein (g)',
    fiber: 'AOAC fibre (g)',
    nsp: 'NSP (g)',
    kcal: 'Energy (kcal) (kcal)',
  });
  // The second and third header rows have no code.
  const foodRows = rows.filter(row => row.code !== '');

  const seenCodes = new Set<string>();
  return foodRows.map(row => {
    // Code 13-669 names two foods; the second gets a suffix.
    const code = seenCodes.has(row.code) ? `${row.code}b` : row.code;
    seenCodes.add(code);
    return {
      id: `uk:${code}`,
      table: 'uk',
      names: { en: row.name },
      aliases: [],
      category: row.category,
      baseUnit: row.category.startsWith(ALCOHOL_GROUP_PREFIX) ? 'ml' : 'g',
      nutrients: applyNspFallback(parseNutrients(row), parseValue(row.nsp)),
      portions: [],
    };
  });
}

/** Non-starch polysaccharides (NSP) are a part of AOAC fiber, so they give its lower bound. */
function applyNspFallback(nutrients: Nutrients, nsp: number | null): Nutrients {
  if (nutrients.fiber !== null || nsp === null) {
    return nutrients;
  }
  return { ...nutrients, fiber: nsp, lowerBounds: nsp > 0 ? ['fiber'] : [] };
}
