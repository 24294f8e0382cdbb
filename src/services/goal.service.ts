import { toDateKey } from '../helpers/date.helper';
import { upsertGoals } from '../storage/goal.storage';
import type { Goals } from '../types/goal.type';
import type { ServiceContext } from './context.service';

/** The new goals apply from today. Earlier days keep the goals that they had. */
export function saveGoals({ diary, platform }: ServiceContext, goals: Goals): Promise<void> {
  const now = platform.clock.getNow();
  const datedGoals = { ...goals, effectiveFrom: toDateKey(now), updatedAt: now.toISOString() };
  return diary.write(sql => upsertGoals(sql, [datedGoals]));
}
