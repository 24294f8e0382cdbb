import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { TableRecord } from '../catalog.type';
import { collapseSpaces, readSheetRows, selectColumns } from './file.reader';
import { parseNutrients } from './value.parser';

const namesSchema = z.object({
  TABLE: z.object({
    ALIM: z.array(z.object({ alim_code: z.string(), alim_nom_eng: z.string() })),
  }),
});

export async function readCiqual(tablesDirectory: string): Promise<TableRecord[]> {
  const directory = path.join(tablesDirectory, 'ciqual');
  const englishNames = await readEnglishNames(path.join(directory, 'alim.xml'));
  const rows = selectColumns(await readSheetRows(path.join(directory, 'table-fr.xlsx')), {
    code: 'alim_code',
    name: 'alim_nom_fr',
    subgroup: 'alim_ssgrp_code',
    subsubgroup: 'alim_ssssgrp_code',
    protein: 'Protéines, N x facteur de Jones (g 100 g)',
    fiber: 'Fibres alimentaires (g 100 g)',
    kcal: 'Energie, Règlement UE N° 1169 2011 (kcal 100 g)',
  });

  return rows.map(row => ({
    id: `ciqual:${row.code}`,
    table: 'ciqual',
    names: { en: englishNames.get(row.code) ?? row.name, fr: row.name },
    aliases: [],
    category: Number(row.subsubgroup) === 0 ? row.subgroup : row.subsubgroup,
    baseUnit: 'g',
    nutrients: parseNutrients(row),
    portions: [],
  }));
}

async function readEnglishNames(filePath: string): Promise<Map<string, string>> {
  const parser = new XMLParser({ parseTagValue: false });
  const document = namesSchema.parse(parser.parse(await readFile(filePath, 'utf8')));
  return new Map(
    document.TABLE.ALIM.map(food => [food.alim_code, collapseSpaces(food.alim_nom_eng)]),
  );
}
