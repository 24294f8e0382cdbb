import type { SqlExecutor } from '../platform/database.interface';
import type { DatedGoals } from '../types/goal.type';
import { defineTable } from './table.storage';

const table = defineTable<DatedGoals>('goals', [
  'effectiveFrom',
  'protein',
  'fiber',
  'proteinSource',
  'fiberSource',
  'updatedAt',
]);

export function selectGoalHistory(sql: SqlExecutor): Promise<DatedGoals[]> {
  return table.selectRows(sql, 'ORDER BY effective_from');
}

export const upsertGoals = table.upsertRows;
