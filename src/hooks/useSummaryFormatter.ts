import { compact, uniq } from 'es-toolkit';
import { selectToday } from '../store/environment.slice';
import type { DateRange } from '../types/date.type';
import type { GoalNutrient } from '../types/nutrient.type';
import type { DaysSummary } from '../types/summary.type';
import { useFormatter } from './useFormatter';
import { useAppSelector } from './useStore';

/** The phrases that Week, Weekly Review and Insights share. */
export function useSummaryFormatter() {
  const { t, formatDate, formatGrams, formatGramCount } = useFormatter();
  const currentYear = useAppSelector(selectToday).slice(0, 4);

  /** "28 Dec – 3 Jan". A week that has no day in the current year also names its year. */
  function formatWeekRange(week: DateRange): string {
    const isCurrentYear = week.start.startsWith(currentYear) || week.end.startsWith(currentYear);
    const dates = [
      formatDate(week.start, 'short'),
      formatDate(week.end, isCurrentYear ? 'short' : 'shortWithYear'),
    ];
    return dates.map(date => date.replace(/ /g, '\u00A0')).join(' – ');
  }

  /** "82.4 g", "≥ 27 g" or "unknown". */
  function formatAverage({ averages, averageGoals }: DaysSummary, nutrient: GoalNutrient): string {
    return formatGrams(averages, nutrient, { goal: averageGoals[nutrient] });
  }

  /** "goal 84 g", or "goal 84 g – 120 g" if it changed. */
  function formatGoalRange(dailyGoals: (number | undefined)[]): string | undefined {
    const goals = compact(dailyGoals);
    if (goals.length === 0) {
      return undefined;
    }
    const bounds = uniq([Math.min(...goals), Math.max(...goals)]);
    return t('week.goal', { amount: bounds.map(formatGramCount).join(' – ') });
  }

  /** "4 of 7 days logged". */
  function formatLoggedDays({ loggedDayCount, dayCount }: DaysSummary): string {
    return t('week.daysLogged', { count: loggedDayCount, total: dayCount });
  }

  return { formatWeekRange, formatAverage, formatGoalRange, formatLoggedDays };
}
