import { millisecondsInDay } from 'date-fns/constants';
import type { DateKey } from '../types/date.type';
import type { DatedGoals } from '../types/goal.type';
import type { DailyTotal, Streaks } from '../types/insights.type';
import { findGoalsForDate } from './goal.rule';
import { isDayAtBothGoals } from './summary.rule';

/**
 * A streak is a run of consecutive days that met both goals. An unfinished `today` does not break
 * it. `dailyTotals` is sorted by date and has no date after `today`.
 */
export function countStreaks(
  dailyTotals: DailyTotal[],
  goalHistory: DatedGoals[],
  today: DateKey,
): Streaks {
  const metDayNumbers = dailyTotals
    .filter(totals =>
      isDayAtBothGoals({ totals, goals: findGoalsForDate(goalHistory, totals.date) }),
    )
    .map(({ date }) => getDayNumber(date));
  let best = 0;
  let runLength = 0;
  let runEnd = -Infinity;
  for (const dayNumber of metDayNumbers) {
    runLength = dayNumber === runEnd + 1 ? runLength + 1 : 1;
    runEnd = dayNumber;
    best = Math.max(best, runLength);
  }
  return { current: runEnd >= getDayNumber(today) - 1 ? runLength : 0, best };
}

/** A date without a time parses as UTC, where all days have the same length. */
function getDayNumber(date: DateKey): number {
  return Date.parse(date) / millisecondsInDay;
}
