import { addMinutes } from 'date-fns/addMinutes';
import { memoize, range } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { MEAL_PERIODS } from '../../src/constants/meal.constant';
import { getRecentRange, listDates, parseDateKey, toDateKey } from '../../src/helpers/date.helper';
import type { SqlExecutor } from '../../src/platform/database.interface';
import type { AppPlatform } from '../../src/platform/platform.interface';
import { convertLabelToFood } from '../../src/rules/labelFood.rule';
import { createItems, createMeal } from '../../src/rules/meal.rule';
import { createSavedMeal } from '../../src/rules/savedMeal.rule';
import { searchCatalog } from '../../src/services/catalog.service';
import { createServiceContext } from '../../src/services/context.service';
import { upsertGoals } from '../../src/storage/goal.storage';
import { upsertLabelFoods } from '../../src/storage/labelFood.storage';
import { upsertMeals } from '../../src/storage/meal.storage';
import { upsertRecents } from '../../src/storage/recent.storage';
import { upsertSavedMeals } from '../../src/storage/savedMeal.storage';
import type { DateKey } from '../../src/types/date.type';
import type { FoodAmount } from '../../src/types/food.type';
import type { LabelFood } from '../../src/types/labelFood.type';
import type { Meal } from '../../src/types/meal.type';
import type { SavedMeal } from '../../src/types/savedMeal.type';
import { SAMPLE_BATCHES, SAMPLE_LABELS, SAMPLE_MENUS, type SampleDish } from './menu.sample';
import { pickBySeed } from './random.sample';
import { varyMeals } from './variety.sample';

interface SampleOptions {
  dayCount: number;
  savedMealCount?: number;
  labelFoodCount?: number;
  /** Mixes hundreds of other foods into the menus, as a real diary has after a year. */
  isVaried?: boolean;
}

type ResolveDish = (dish: SampleDish) => Promise<FoodAmount[]>;

const MEAL_MINUTES = {
  breakfast: 7 * 60 + 40,
  lunch: 12 * 60 + 10,
  snack: 16 * 60,
  dinner: 19 * 60,
};
const SAMPLE_GOALS = { protein: 84, fiber: 30, proteinSource: null, fiberSource: null };

/** Every so many days, one is left unlogged and another includes a label food. */
const UNLOGGED_DAY_INTERVAL = 61;
const LABEL_FOOD_INTERVAL = 5;
const RECENT_MEAL_COUNT = 2000;

/** Fills an empty diary with `dayCount` days that end now. The same date gives the same meals. */
export async function seedSampleDiary(
  platform: AppPlatform,
  options: SampleOptions,
): Promise<void> {
  const { dayCount, savedMealCount = 6, labelFoodCount = SAMPLE_LABELS.length } = options;
  const { diary, catalog } = createServiceContext(platform);
  const now = platform.clock.getNow();
  const { start, end } = getRecentRange(toDateKey(now), dayCount);
  const resolveDish = memoize((dish: SampleDish) => findIngredients(catalog, dish));

  const labelFoods = createLabelFoods(labelFoodCount, now);
  const savedMeals = await createSavedMeals(savedMealCount, resolveDish, now);
  const menuMeals = await createMeals(listDates({ start, end }), labelFoods, resolveDish);
  const allMeals = options.isVaried ? await varyMeals(catalog, menuMeals) : menuMeals;
  const meals = allMeals.filter(meal => meal.createdAt <= now.toISOString());
  const recents = meals
    .slice(-RECENT_MEAL_COUNT)
    .flatMap(meal =>
      meal.items.map(({ food, amount }) => ({ foodRef: food.ref, amount, usedAt: meal.createdAt })),
    );

  await diary.write(async sql => {
    await upsertGoals(sql, [
      { ...SAMPLE_GOALS, effectiveFrom: start, updatedAt: now.toISOString() },
    ]);
    await upsertLabelFoods(sql, labelFoods);
    await upsertSavedMeals(sql, savedMeals);
    await upsertMeals(sql, meals);
    await upsertRecents(sql, recents);
  });
  // Otherwise the app's connection recovers the log, and its first commit checkpoints all of it.
  await diary.read(sql => sql.execute('PRAGMA wal_checkpoint(TRUNCATE)'));
}

async function findIngredients(catalog: SqlExecutor, dish: SampleDish): Promise<FoodAmount[]> {
  const ingredients: FoodAmount[] = [];
  for (const [query, factor] of dish.ingredients) {
    const [food] = await searchCatalog(catalog, { query, language: 'en', limit: 1 });
    if (!food) {
      throw new Error(`The catalog has no match for sample query "${query}"`);
    }
    ingredients.push(...createItems([{ food, amount: food.defaultAmount }], factor));
  }
  return ingredients;
}

/** Repeats `templates` to `count` entries, numbering the names after the first round. */
function repeatTemplates<Template extends { name: string }>(templates: Template[], count: number) {
  const rounds = range(Math.ceil(count / templates.length)).flatMap(round =>
    templates.map(template => ({
      template,
      name: round === 0 ? template.name : `${template.name} ${round + 1}`,
    })),
  );
  return rounds.slice(0, count);
}

function createLabelFoods(count: number, now: Date): LabelFood[] {
  const timestamps = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  return repeatTemplates(SAMPLE_LABELS, count).map(({ template, name }) => ({
    ...template,
    ...timestamps,
    id: createId(),
    name,
  }));
}

function createSavedMeals(
  count: number,
  resolveDish: ResolveDish,
  now: Date,
): Promise<SavedMeal[]> {
  const { breakfast, lunch } = SAMPLE_MENUS;
  const dishes = [...breakfast.slice(0, 2), ...lunch.slice(0, 2), ...SAMPLE_BATCHES];
  return Promise.all(
    repeatTemplates(dishes, count).map(async ({ template, name }, index) => {
      const kind = SAMPLE_BATCHES.includes(template) ? 'batch' : 'favorite';
      const items = createItems(await resolveDish(template));
      return { ...createSavedMeal(kind, addMinutes(now, -index)), name, items };
    }),
  );
}

async function createMeals(dates: DateKey[], labelFoods: LabelFood[], resolveDish: ResolveDish) {
  const meals: Meal[] = [];
  for (const [dateIndex, date] of dates.entries()) {
    const daysAgo = dates.length - 1 - dateIndex;
    if (daysAgo % UNLOGGED_DAY_INTERVAL === 6) {
      continue;
    }
    for (const [periodIndex, period] of MEAL_PERIODS.entries()) {
      const seed = daysAgo * MEAL_PERIODS.length + periodIndex;
      const foodAmounts = [...(await resolveDish(pickBySeed(SAMPLE_MENUS[period], seed)))];
      if (period === 'snack' && daysAgo % LABEL_FOOD_INTERVAL === 3 && labelFoods.length > 0) {
        const food = convertLabelToFood(pickBySeed(labelFoods, seed + 1));
        foodAmounts.push({ food, amount: food.defaultAmount });
      }
      const loggedAt = addMinutes(parseDateKey(date), MEAL_MINUTES[period]);
      meals.push({ ...createMeal(date, loggedAt), items: createItems(foodAmounts) });
    }
  }
  return meals;
}
