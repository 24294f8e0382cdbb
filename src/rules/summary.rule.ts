import { mean, round } from 'es-toolkit';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import type { Day } from '../types/meal.type';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import type { DaysSummary } from '../types/summary.type';
import { isGoalMet } from './goal.rule';
import { isIncomplete, scaleNutrients, sumNutrients } from './nutrient.rule';
import { roundNutrient } from './rounding.rule';

interface DayResult extends Pick<Day, 'goals'> {
  totals: Pick<Nutrients, GoalNutrient>;
}

const UNKNOWN_NUTRIENTS: Nutrients = { protein: null, fiber: null, kcal: null, lowerBounds: [] };

export function isDayLogged(day: Day): boolean {
  return day.meals.length > 0;
}

export function isDayAtGoal({ totals, goals }: DayResult, nutrient: GoalNutrient): boolean {
  return goals !== null && isGoalMet(totals[nutrient], goals[nutrient]);
}

export function isDayAtBothGoals(day: DayResult): boolean {
  return GOAL_NUTRIENTS.every(nutrient => isDayAtGoal(day, nutrient));
}

/** Rounds grams for display, so that a missed goal does not read as met. */
export function roundAgainstGoals(
  totals: Nutrients,
  goals: DaysSummary['averageGoals'] | null,
): Nutrients {
  return {
    ...totals,
    protein: roundNutrient(totals, 'protein', { goal: goals?.protein }),
    fiber: roundNutrient(totals, 'fiber', { goal: goals?.fiber }),
  };
}

/** An average that includes an unknown or a lower bound is itself a lower bound. */
function averageNutrients(parts: Nutrients[]): Nutrients {
  return parts.length === 0
    ? UNKNOWN_NUTRIENTS
    : scaleNutrients(sumNutrients(parts), 1 / parts.length);
}

export function summarizeDays(days: Day[]): DaysSummary {
  const loggedDays = days.filter(isDayLogged);
  const countDays = (predicate: (day: Day) => boolean) => loggedDays.filter(predicate).length;
  return {
    dayCount: days.length,
    loggedDayCount: loggedDays.length,
    averages: averageNutrients(loggedDays.map(day => day.totals)),
    averageGoals: {
      protein: getAverageGoal(loggedDays, 'protein'),
      fiber: getAverageGoal(loggedDays, 'fiber'),
    },
    metDayCounts: {
      protein: countDays(day => isDayAtGoal(day, 'protein')),
      fiber: countDays(day => isDayAtGoal(day, 'fiber')),
      both: countDays(isDayAtBothGoals),
    },
    incompleteDayCount: countDays(day => isIncomplete(day.totals)),
  };
}

function getAverageGoal(days: Day[], nutrient: GoalNutrient): number | undefined {
  const goals = days.flatMap(day => day.goals?.[nutrient] ?? []);
  return goals.length > 0 ? round(mean(goals), 1) : undefined;
}
