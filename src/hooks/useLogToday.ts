import { selectToday } from '../store/environment.slice';
import type { FoodAmount } from '../types/food.type';
import { useQuickLog } from './useQuickLog';
import { useAppSelector } from './useStore';

/** Each function logs to today, offers Undo, and resolves to whether it succeeded. */
export function useLogToday() {
  const date = useAppSelector(selectToday);
  const quickLog = useQuickLog();

  function logFavorite(savedMealId: string, servings: number): Promise<boolean> {
    return quickLog({ kind: 'favorite', date, savedMealId, servings });
  }

  /** A batch portion is a meal of its own. A single food joins the meal that was just logged. */
  function logFood(foodAmount: FoodAmount): Promise<boolean> {
    const joinsRecentMeal = foodAmount.food.ref.kind !== 'recipe';
    return quickLog({ kind: 'food', date, foodAmount, joinsRecentMeal });
  }

  return { logFavorite, logFood };
}
