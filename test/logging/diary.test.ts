import fc from 'fast-check';
import { createMeal } from '../../src/rules/meal.rule';
import { createServiceContext } from '../../src/services/context.service';
import { getDay } from '../../src/services/day.service';
import { commitDraft, loadDraft, persistDraft } from '../../src/services/draft.service';
import { saveGoals } from '../../src/services/goal.service';
import { removeLabelFood, saveLabelFood } from '../../src/services/labelFood.service';
import { removeMeal, restoreMeal, saveMeal } from '../../src/services/meal.service';
import { getRecentFoods } from '../../src/services/recent.service';
import {
  buildGoals,
  buildItem,
  buildLabel,
  createTestContext,
  findCatalogFood,
  logMeal,
  TODAY,
} from '../support/diary.support';

let context;

beforeEach(() => {
  context = createTestContext();
});

const getToday = () => getDay(context, TODAY);

const changeGrams = (meal, quantity) => ({
  ...meal,
  items: meal.items.map(item => ({ ...item, amount: { quantity, unit: 'g' } })),
});

function buildDraft() {
  const record = { ...createMeal(TODAY, context.platform.clock.getNow()), items: [buildItem()] };
  return { kind: 'meal', record, isNew: true };
}

describe('a meal', () => {
  test('reads back as it was saved, after a restart', async () => {
    const meal = await logMeal(context, [buildItem({ fiber: null })]);
    context = createServiceContext(context.platform);
    expect((await getToday()).meals).toEqual([meal]);
  });

  test('cannot be empty', async () => {
    await expect(logMeal(context, [])).rejects.toMatchObject({ inputError: { code: 'noItems' } });
  });

  test('keeps its id and creation time when edited, and gets a new update time', async () => {
    const meal = await logMeal(context, [buildItem()]);
    context.platform.clock.setNow('2027-01-07T14:00');
    const updatedAt = context.platform.clock.getNow().toISOString();
    await saveMeal(context, changeGrams(meal, 200));
    expect((await getToday()).meals).toMatchObject([
      { id: meal.id, createdAt: meal.createdAt, updatedAt },
    ]);
  });

  test('is never duplicated by any sequence of edits', async () => {
    const meals = [await logMeal(context, [buildItem()]), await logMeal(context, [buildItem()])];
    const edit = fc.record({
      meal: fc.constantFrom(...meals),
      grams: fc.integer({ min: 1, max: 5000 }),
      name: fc.option(fc.stringMatching(/^[a-z]{1,60}$/)),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(edit), async edits => {
        await Promise.all(
          edits.map(({ meal, grams, name }) =>
            saveMeal(context, { ...changeGrams(meal, grams), name }),
          ),
        );
        expect((await getToday()).meals).toHaveLength(2);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('comes back unchanged when its delete is undone', async () => {
    const meal = await logMeal(context, [buildItem()]);
    await restoreMeal(context, await removeMeal(context, meal.id));
    expect((await getToday()).meals).toEqual([meal]);
  });

  test('keeps its values when its label food is edited', async () => {
    await saveLabelFood(context, buildLabel({ protein: 10 }));
    await logMeal(context, [buildItem({ protein: 10 })]);
    await saveLabelFood(context, buildLabel({ protein: 50 }));
    expect((await getToday()).totals.protein).toBe(10);
  });

  test('can still be edited after its label food was deleted', async () => {
    const food = await saveLabelFood(context, buildLabel({ protein: 10 }));
    await logMeal(context, [{ food, amount: food.defaultAmount }]);
    await removeLabelFood(context, food.ref.id);
    await saveMeal(context, changeGrams((await getToday()).meals[0], 300));
    expect((await getToday()).totals.protein).toBe(30);
  });
});

describe('goals', () => {
  beforeEach(async () => {
    context.platform.clock.setNow('2027-01-04T09:00');
    await saveGoals(context, buildGoals(84, 30));
    context.platform.clock.setNow('2027-01-05T09:00');
    await saveGoals(context, buildGoals(120, 30));
  });

  test('apply from the day of their change', async () => {
    expect((await getDay(context, '2027-01-04')).goals.protein).toBe(84);
    expect((await getDay(context, '2027-01-05')).goals.protein).toBe(120);
  });

  test('cover the days before the first of them', async () => {
    expect((await getDay(context, '2026-12-01')).goals.protein).toBe(84);
  });
});

describe('a draft', () => {
  test('survives a restart', async () => {
    const draft = buildDraft();
    await persistDraft(context, draft);
    expect(await loadDraft(createServiceContext(context.platform))).toEqual(draft);
  });

  test('is forgotten once it is saved', async () => {
    const draft = buildDraft();
    await persistDraft(context, draft);
    await commitDraft(context, draft);
    expect(await loadDraft(context)).toBeNull();
  });

  test('makes one meal when it is saved twice at once', async () => {
    const draft = buildDraft();
    await Promise.all([commitDraft(context, draft), commitDraft(context, draft)]);
    expect((await getToday()).meals).toHaveLength(1);
  });
});

describe('a recent', () => {
  const listLastAmounts = async () => Object.values((await getRecentFoods(context)).lastAmounts);

  test('keeps its portion and quantity', async () => {
    const food = await findCatalogFood(context, 'white bread');
    await logMeal(context, [{ food, amount: { quantity: 2, unit: 'slice' } }]);
    expect(await listLastAmounts()).toEqual([{ quantity: 2, unit: 'slice' }]);
  });

  test('does not change when an older meal is only renamed', async () => {
    const olderMeal = await logMeal(context, [buildItem()]);
    await logMeal(context, changeGrams(olderMeal, 150).items);
    await saveMeal(context, { ...olderMeal, name: 'Renamed' });
    expect(await listLastAmounts()).toEqual([{ quantity: 150, unit: 'g' }]);
  });

  test('is not listed once its label food is deleted', async () => {
    const food = await saveLabelFood(context, buildLabel());
    await logMeal(context, [{ food, amount: food.defaultAmount }]);
    await removeLabelFood(context, food.ref.id);
    expect((await getRecentFoods(context)).foods).toEqual([]);
  });
});
