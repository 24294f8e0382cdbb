import path from 'node:path';
import { groupBy, keyBy } from 'es-toolkit';
import type { TableRecord } from '../catalog.type';
import { readCsvRows, selectColumns } from './file.reader';
import { parseDecimal, parseValue } from './value.parser';

const KJ_PER_KCAL = 4.184;

export async function readFineli(tablesDirectory: string): Promise<TableRecord[]> {
  const directory = path.join(tablesDirectory, 'finnish');
  const valuesPath = path.join(directory, 'values-en.csv');
  const rows = selectColumns(await readCsvRows(valuesPath, 'utf-8', { delimiter: ';' }), {
    code: 'id',
    name: 'name',
    protein: 'protein, total (g)',
    fiber: 'fibre, total (g)',
    kilojoules: 'energy,calculated (kJ)',
  });
  const foods = await readColumns(directory, 'food.csv', {
    code: 'FOODID',
    finnishName: 'FOODNAME',
    category: 'FUCLASS',
  });
  const foodsByCode = keyBy(foods, food => food.code);
  const portionsByCode = groupBy(await readPortions(directory), row => row.code);

  return rows.map(row => {
    const food = foodsByCode[row.code];
    const kilojoules = parseValue(row.kilojoules);
    return {
      id: `fineli:${row.code}`,
      table: 'fineli',
      names: { en: row.name },
      aliases: food ? [{ language: 'fi', text: food.finnishName }] : [],
      category: food?.category ?? '',
      baseUnit: 'g',
      nutrients: {
        protein: parseValue(row.protein),
        fiber: parseValue(row.fiber),
        kcal: kilojoules === null ? null : Math.round(kilojoules / KJ_PER_KCAL),
        lowerBounds: [],
      },
      portions: (portionsByCode[row.code] ?? []).map(({ portion }) => portion),
    };
  });
}

async function readPortions(directory: string) {
  const units = await readColumns(directory, 'foodunit_EN.csv', {
    unit: 'THSCODE',
    description: 'DESCRIPT',
  });
  const weights = await readColumns(directory, 'foodaddunit.csv', {
    code: 'FOODID',
    unit: 'FOODUNIT',
    grams: 'MASS',
  });
  const descriptions = new Map(units.map(({ unit, description }) => [unit, description]));
  return weights.map(({ code, unit, grams }) => ({
    code,
    portion: { description: descriptions.get(unit) ?? unit, grams: parseDecimal(grams) },
  }));
}

async function readColumns<Key extends string>(
  directory: string,
  fileName: string,
  titles: Record<Key, string>,
) {
  const filePath = path.join(directory, fileName);
  return selectColumns(await readCsvRows(filePath, 'windows-1252', { delimiter: ';' }), titles);
}
