import { differenceBy } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { createItems, createMeal, findJoinableMeal } from '../rules/meal.rule';
import { deleteMeals, findMeal, selectMealsInRange } from '../storage/meal.storage';
import { deleteRecents, findRecents, upsertRecents } from '../storage/recent.storage';
import type { DateKey } from '../types/date.type';
import type { FoodAmount } from '../types/food.type';
import type { LogReceipt, Meal, MealItem } from '../types/meal.type';
import type { ServiceContext } from './context.service';
import { writeMeal } from './meal.service';
import { getSavedMeal } from './savedMeal.service';
import { refreshItems } from './userFood.service';

export type QuickLogRequest = { date: DateKey } & (
  | {
      kind: 'food';
      foodAmount: FoodAmount;
      /** Whether the food joins a meal that was logged in the last 30 minutes. */
      joinsRecentMeal: boolean;
    }
  | { kind: 'favorite'; savedMealId: string; servings: number }
  | { kind: 'meal'; meal: Meal }
);

interface LogPlan {
  target: Meal;
  addedItems: MealItem[];
}

/** Logs a food, a favorite or a copy of an earlier meal without opening a draft. */
export function quickLog(context: ServiceContext, request: QuickLogRequest): Promise<LogReceipt> {
  return context.diary.write(async sql => {
    const now = context.platform.clock.getNow();
    const { target, addedItems } = await planLog(sql, request, now);
    const addedRefs = addedItems.map(item => item.food.ref);
    const previousRecents = await findRecents(sql, addedRefs);
    const meal = { ...target, items: [...target.items, ...addedItems] };
    await writeMeal(sql, meal, now);
    return { meal, addedItems, previousRecents };
  });
}

/** Removes only the items that the log added, so that edits made since then are kept. */
export function undoQuickLog(context: ServiceContext, receipt: LogReceipt): Promise<void> {
  return context.diary.write(async sql => {
    const meal = await findMeal(sql, receipt.meal.id);
    const items = differenceBy(meal?.items ?? [], receipt.addedItems, item => item.id);
    if (meal && items.length > 0) {
      await writeMeal(sql, { ...meal, items }, context.platform.clock.getNow());
    } else {
      await deleteMeals(sql, [receipt.meal.id]);
    }
    const addedRefs = receipt.addedItems.map(item => item.food.ref);
    await deleteRecents(sql, addedRefs);
    await upsertRecents(sql, receipt.previousRecents);
  });
}

async function planLog(sql: SqlExecutor, request: QuickLogRequest, now: Date): Promise<LogPlan> {
  const newMeal = createMeal(request.date, now);
  switch (request.kind) {
    case 'food': {
      const range = { start: request.date, end: request.date };
      const meals = request.joinsRecentMeal ? await selectMealsInRange(sql, range) : [];
      return {
        target: findJoinableMeal(meals, now) ?? newMeal,
        addedItems: createItems(await refreshItems(sql, [request.foodAmount])),
      };
    }
    case 'favorite': {
      const { savedMealId, servings } = request;
      const favorite = await getSavedMeal(sql, savedMealId);
      return {
        target: { ...newMeal, name: favorite.name, sourceSavedMealId: savedMealId, servings },
        addedItems: createItems(await refreshItems(sql, favorite.items), servings),
      };
    }
    case 'meal': {
      const { name, sourceSavedMealId, servings, items } = request.meal;
      return {
        target: { ...newMeal, name, sourceSavedMealId, servings },
        addedItems: createItems(await refreshItems(sql, items)),
      };
    }
  }
}
