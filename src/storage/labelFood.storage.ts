import type { SqlExecutor } from '../platform/database.interface';
import type { LabelFood } from '../types/labelFood.type';
import { defineTable } from './table.storage';

const table = defineTable<LabelFood>('label_foods', [
  'id',
  'name',
  'basis',
  'servingGrams',
  'protein',
  'fiber',
  'kcal',
  'createdAt',
  'updatedAt',
]);

/** Returns all label foods, newest first. */
export function selectLabelFoods(sql: SqlExecutor): Promise<LabelFood[]> {
  return table.selectRows(sql, 'ORDER BY created_at DESC, id');
}

export const findLabelFoods = table.findRows;
export const upsertLabelFoods = table.upsertRows;
export const deleteLabelFoods = table.deleteRows;
