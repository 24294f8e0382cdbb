import { round } from 'es-toolkit';
import { GOAL_RANGES } from '../constants/limits.constant';
import { parseNumber } from '../helpers/number.helper';
import type { GoalForm, Goals } from '../types/goal.type';
import type { Parsed, ParsedForm } from '../types/input.type';
import type { GoalNutrient } from '../types/nutrient.type';
import { isInGoalRange } from './goal.rule';

export function parseGoalForm(form: GoalForm): ParsedForm<GoalForm, Goals> {
  const protein = parseGoal(form.protein, 'protein');
  const fiber = parseGoal(form.fiber, 'fiber');
  return protein.error || fiber.error
    ? { errors: { protein: protein.error, fiber: fiber.error } }
    : { value: { ...form, protein: protein.value, fiber: fiber.value } };
}

/** A goal keeps one decimal, the precision at which totals are shown. */
function parseGoal(text: string, nutrient: GoalNutrient): Parsed<number> {
  const { value: grams, error } = parseNumber(text, 'g');
  if (error) {
    return { error };
  }
  return isInGoalRange({ nutrient, grams })
    ? { value: round(grams, 1) }
    : { error: { code: 'outOfRange', parameters: GOAL_RANGES[nutrient] } };
}
