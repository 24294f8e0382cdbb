import type { GoalForm, Goals } from '../types/goal.type';
import type { ParsedForm } from '../types/input.type';
import { parseGoal } from './goal.rule';

export function parseGoalForm(form: GoalForm): ParsedForm<GoalForm, Goals> {
  const protein = parseGoal(form.protein, 'protein');
  const fiber = parseGoal(form.fiber, 'fiber');
  return protein.error || fiber.error
    ? { errors: { protein: protein.error, fiber: fiber.error } }
    : { value: { ...form, protein: protein.value, fiber: fiber.value } };
}
