import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { createItems } from '../../src/rules/meal.rule';
import { convertBatchToFood, createSavedMeal } from '../../src/rules/savedMeal.rule';
import { getDay } from '../../src/services/day.service';
import { saveLabelFood } from '../../src/services/labelFood.service';
import { quickLog } from '../../src/services/quickLog.service';
import { updateSavedMeal } from '../../src/services/savedMeal.service';
import { createRestoredContext, exportBackupText } from '../support/backup.support';
import { buildLabel, createTestContext, TODAY } from '../support/diary.support';

const value = fc.option(fc.integer({ min: 0, max: 40 }), { freq: 2 });

const recipe = fc.record({
  labels: fc.array(fc.record({ protein: value, fiber: value, kcal: value }), {
    minLength: 1,
    maxLength: 3,
  }),
  portions: fc.integer({ min: 1, max: 50 }),
  servings: fc.constantFrom(0.5, 1, 1.5),
});

async function storeSavedMeal(context, kind, foods, portions) {
  const items = createItems(foods.map(food => ({ food, amount: food.defaultAmount })));
  const savedMeal = { ...createSavedMeal(kind, new Date(0)), name: kind, items, portions };
  await updateSavedMeal(context, savedMeal);
  return savedMeal;
}

async function moveToNewPhone(context) {
  return createRestoredContext(await exportBackupText(context));
}

/** Takes label foods through a batch, a favorite, a backup, a logged meal and another backup. */
async function logRecipe({ labels, portions, servings }) {
  const oldPhone = createTestContext();
  const foods = await Promise.all(
    labels.map((label, index) => saveLabelFood(oldPhone, buildLabel({ ...label, id: `${index}` }))),
  );
  const batch = await storeSavedMeal(oldPhone, 'batch', foods, portions);
  const favorite = await storeSavedMeal(oldPhone, 'favorite', [convertBatchToFood(batch)], 1);
  const newPhone = await moveToNewPhone(oldPhone);
  await quickLog(newPhone, { kind: 'favorite', date: TODAY, savedMealId: favorite.id, servings });
  return getDay(await moveToNewPhone(newPhone), TODAY);
}

test('a value stays exact, a lower bound or unknown through recipes, favorites and backups', async () => {
  await fc.assert(
    fc.asyncProperty(recipe, async ({ labels, portions, servings }) => {
      const { totals } = await logRecipe({ labels, portions, servings });

      for (const nutrient of ['protein', 'fiber', 'kcal']) {
        const knownValues = labels.map(label => label[nutrient]).filter(grams => grams !== null);
        const isUnknown = knownValues.length === 0;
        const isLowerBound = !isUnknown && knownValues.length < labels.length;
        const knownTotal = (sum(knownValues) / portions) * servings;
        expect(totals[nutrient]).toEqual(isUnknown ? null : expect.closeTo(knownTotal, 6));
        expect(totals.lowerBounds.includes(nutrient)).toBe(isLowerBound);
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});
