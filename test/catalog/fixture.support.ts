import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { readEverydayFoods } from '../../catalog/everyday/everyday.reader';

export function createRecord(overrides = {}) {
  return {
    id: 'sr28:16070',
    table: 'sr28',
    names: { en: 'Lentils, mature seeds, cooked, boiled, without salt' },
    aliases: [],
    category: '1600',
    baseUnit: 'g',
    nutrients: { protein: 9.02, fiber: 7.9, kcal: 116, lowerBounds: [] },
    portions: [],
    ...overrides,
  };
}

export function createRow(overrides = {}) {
  return {
    source: 'sr28:16070',
    per100g: { protein: 9.02, fiber: 7.9, kcal: 116 },
    rank: 1,
    readyToEat: true,
    portions: { cup: 198 },
    default: '1 cup',
    en: 'Lentils, cooked | lentils',
    de: 'Linsen, gekocht',
    fr: 'Lentilles, cuites',
    es: 'Lentejas, cocidas',
    it: 'Lenticchie, cotte',
    pt: 'Lentilhas, cozidas',
    ...overrides,
  };
}

/** Writes `rows` to a temporary food file and reads it back. */
export function readRows(rows, fileName = 'legumes.yaml') {
  const directory = mkdtempSync(path.join(tmpdir(), 'lupini-foods-'));
  try {
    writeFileSync(path.join(directory, fileName), stringify(rows));
    return readEverydayFoods(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
