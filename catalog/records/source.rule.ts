import type { SourceTable } from '../../src/types/food.type';

const SOURCES_BY_TABLE_ID: Record<string, SourceTable> = {
  sr28: 'usda',
  fndds: 'usda',
  ciqual: 'ciqual',
  swiss: 'swiss',
  uk: 'uk',
  fineli: 'finnish',
};

export function getTableId(foodId: string): string {
  return foodId.slice(0, foodId.indexOf(':'));
}

export function getSourceTable(foodId: string): SourceTable {
  return SOURCES_BY_TABLE_ID[getTableId(foodId)] ?? 'curated';
}
