import { toDateKey } from '../helpers/date.helper';
import { selectGoalHistory, upsertGoals } from '../storage/goal.storage';
import type { Goals } from '../types/goal.type';
import type { ServiceContext } from './context.service';

/**
 * The new goals apply from today. Earlier days keep the goals that they had. Entries dated after
 * today, left by a change of time zone or clock, get the new goals too.
 */
export function saveGoals({ diary, platform }: ServiceContext, goals: Goals): Promise<void> {
  const now = platform.clock.getNow();
  const today = toDateKey(now);
  const updatedAt = now.toISOString();
  return diary.write(async sql => {
    const history = await selectGoalHistory(sql);
    const laterDates = history.map(entry => entry.effectiveFrom).filter(date => date > today);
    await upsertGoals(
      sql,
      [today, ...laterDates].map(effectiveFrom => ({ ...goals, effectiveFrom, updatedAt })),
    );
  });
}
