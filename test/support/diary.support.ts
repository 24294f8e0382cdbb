import { convertLabelToFood } from '../../src/rules/labelFood.rule';
import { createItems, createMeal } from '../../src/rules/meal.rule';
import { searchCatalog } from '../../src/services/catalog.service';
import { createServiceContext } from '../../src/services/context.service';
import { saveMeal } from '../../src/services/meal.service';
import { createTestPlatform } from './platform.support';

export const TODAY = '2027-01-07';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export function createTestContext(platformOverrides = {}) {
  return createServiceContext(createTestPlatform(platformOverrides));
}

/** A label per 100 g. Its id is its name unless one is given. */
export function buildLabel({ name = 'Test food', ...values } = {}) {
  return {
    id: name,
    name,
    basis: 'per100g',
    servingGrams: null,
    protein: 10,
    fiber: 5,
    kcal: 100,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...values,
  };
}

/** The default amount of a label food, so the item has exactly the given values. */
export function buildItem(labelValues = {}) {
  const food = convertLabelToFood(buildLabel(labelValues));
  return createItems([{ food, amount: food.defaultAmount }])[0];
}

export function buildGoals(protein, fiber) {
  return { protein, fiber, proteinSource: null, fiberSource: null };
}

export async function findCatalogFood(context, query) {
  const [food] = await searchCatalog(context.catalog, { query, language: 'en', limit: 1 });
  return food;
}

/** Saves a meal at the clock's current time and returns it. */
export async function logMeal(context, items, { date = TODAY, ...fields } = {}) {
  const newMeal = createMeal(date, context.platform.clock.getNow());
  const meal = { ...newMeal, items: createItems(items), ...fields };
  await saveMeal(context, meal);
  return meal;
}
