import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues, pick } from 'es-toolkit';
import { parse } from 'yaml';
import { z } from 'zod';
import { CATALOG_GROUPS } from '../../src/constants/food.constant';
import { LANGUAGES } from '../../src/constants/language.constant';
import type { BaseUnit } from '../../src/types/food.type';
import type { CatalogGroup, EverydayFood } from '../catalog.type';
import { getSourceTable } from '../records/source.rule';
import { everydayRowSchema, type EverydayRow } from './everyday.schema';
import { assertNoProblems } from './everyday.validator';

const fileSchema = z.array(z.looseObject({ source: z.string() }));

/** Reads every `<group>.yaml` in `directory`. Throws one error that lists all invalid rows. */
export function readEverydayFoods(directory: string): EverydayFood[] {
  const foods: EverydayFood[] = [];
  const problems: string[] = [];

  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith('.yaml'));
  for (const fileName of fileNames.sort()) {
    const group = CATALOG_GROUPS.find(candidate => fileName === `${candidate}.yaml`);
    if (!group) {
      problems.push(`${fileName}: the file name is not a food group`);
      continue;
    }
    const rows = fileSchema.parse(parse(readFileSync(path.join(directory, fileName), 'utf8')));
    for (const row of rows) {
      const result = everydayRowSchema.safeParse(row);
      if (result.success) {
        foods.push(createEverydayFood(result.data, group));
      }
      for (const issue of result.error?.issues ?? []) {
        problems.push(`${[fileName, row.source, ...issue.path].join(' ')}: ${issue.message}`);
      }
    }
  }

  assertNoProblems(problems);
  return foods;
}

function createEverydayFood(row: EverydayRow, group: CatalogGroup): EverydayFood {
  const phrases = pick(row, LANGUAGES);
  const figures = row.per100g ?? row.per100ml ?? row.perServing;
  const { protein = null, fiber = null, kcal = null } = figures ?? {};
  return {
    food: {
      ref: { kind: 'catalog', id: row.source },
      names: mapValues(phrases, ([displayName]) => displayName),
      source: getSourceTable(row.source),
      group,
      baseUnit: getBaseUnit(row),
      nutrients: { protein, fiber, kcal, lowerBounds: [] },
      portions: row.portions,
      defaultAmount: row.default,
    },
    rank: row.rank,
    isReadyToEat: row.readyToEat,
    phrases,
  };
}

function getBaseUnit(row: EverydayRow): BaseUnit {
  if (row.per100g) {
    return 'g';
  }
  return row.per100ml ? 'ml' : 'serving';
}
