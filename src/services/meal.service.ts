import { isEqual } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { validateItems } from '../rules/meal.rule';
import { parseName } from '../rules/name.rule';
import { deleteMeals, findMeal, selectLoggedDates, upsertMeals } from '../storage/meal.storage';
import { upsertRecents } from '../storage/recent.storage';
import type { DateKey } from '../types/date.type';
import type { Meal } from '../types/meal.type';
import type { ServiceContext } from './context.service';
import { assertValid } from './validation.service';

/** Inserts or updates `meal` within a transaction. New and changed items become recents. */
export async function writeMeal(sql: SqlExecutor, meal: Meal, now: Date): Promise<void> {
  assertValid(validateItems(meal.items));
  assertValid(meal.name === null ? null : parseName(meal.name).error);
  const timestamp = now.toISOString();
  const storedItems = (await findMeal(sql, meal.id))?.items ?? [];
  const changedItems = meal.items.filter(
    item => !storedItems.some(({ id, amount }) => id === item.id && isEqual(amount, item.amount)),
  );
  await upsertMeals(sql, [{ ...meal, updatedAt: timestamp }]);
  await upsertRecents(
    sql,
    changedItems.map(({ food, amount }) => ({ foodRef: food.ref, amount, usedAt: timestamp })),
  );
}

export function saveMeal({ diary, platform }: ServiceContext, meal: Meal): Promise<void> {
  return diary.write(sql => writeMeal(sql, meal, platform.clock.getNow()));
}

/** Resolves to the meal as it was stored, for `restoreMeal`. */
export function removeMeal({ diary }: ServiceContext, id: string): Promise<Meal> {
  return diary.write(async sql => {
    const meal = await findMeal(sql, id);
    if (!meal) {
      throw new Error(`No meal has id "${id}"`);
    }
    await deleteMeals(sql, [id]);
    return meal;
  });
}

/** Undoes `removeMeal`. Timestamps and recents stay as they were. */
export function restoreMeal({ diary }: ServiceContext, meal: Meal): Promise<void> {
  return diary.write(sql => upsertMeals(sql, [meal]));
}

export function listLoggedDates({ diary }: ServiceContext): Promise<DateKey[]> {
  return diary.read(selectLoggedDates);
}
