import path from 'node:path';
import { keyBy } from 'es-toolkit';
import type { Alias, TableRecord } from '../catalog.type';
import { readCsvRows, readSheetRows, selectColumns } from './file.reader';
import { parseNutrients } from './value.parser';

const GENERIC_SHEET = 1;
const BRANDED_SHEET = 2;

export async function readSwiss(tablesDirectory: string): Promise<TableRecord[]> {
  const directory = path.join(tablesDirectory, 'swiss');
  const rows = [
    ...(await readFoods(directory, GENERIC_SHEET)),
    ...(await readFoods(directory, BRANDED_SHEET)),
  ];
  const translationsByCode = keyBy(await readTranslations(directory), row => row.code);

  return rows.map(row => {
    const translation = translationsByCode[row.code];
    return {
      id: `swiss:${row.code}`,
      table: 'swiss',
      names: {
        en: row.name,
        ...(translation && { de: translation.de, fr: translation.fr, it: translation.it }),
      },
      aliases: [
        ...parseSynonyms('en', row.synonyms),
        ...parseSynonyms('de', translation?.deSynonyms),
        ...parseSynonyms('fr', translation?.frSynonyms),
        ...parseSynonyms('it', translation?.itSynonyms),
      ],
      category: row.category,
      baseUnit: 'g',
      nutrients: parseNutrients(row),
      portions: row.density ? [{ description: 'ml', grams: Number(row.density) }] : [],
    };
  });
}

async function readFoods(directory: string, sheetNumber: number) {
  return selectColumns(await readSheetRows(path.join(directory, 'table-en.xlsx'), sheetNumber), {
    code: 'ID',
    name: 'Name',
    synonyms: 'Synonyms',
    category: 'Category',
    density: 'Density',
    protein: 'Protein (g)',
    fiber: 'Dietary fibres (g)',
    kcal: 'Energy, kilocalories (kcal)',
  });
}

async function readTranslations(directory: string) {
  const options = { delimiter: '§', relax_quotes: true };
  return selectColumns(await readCsvRows(path.join(directory, 'names.csv'), 'utf-8', options), {
    code: 'ID',
    de: 'Name_DE',
    fr: 'Name_FR',
    it: 'Name_IT',
    deSynonyms: 'Synonyms_DE',
    frSynonyms: 'Synonyms_FR',
    itSynonyms: 'Synonyms_IT',
  });
}

function parseSynonyms(language: Alias['language'], cell = ''): Alias[] {
  const synonyms = cell.split(';').map(synonym => synonym.trim());
  return synonyms.filter(Boolean).map(text => ({ language, text }));
}
