import { removeMeal, saveMeal } from '../../src/services/meal.service';
import { getStreaks } from '../../src/services/streak.service';
import { buildItem, createTestContext, logMeal, TODAY } from '../support/diary.support';
import { logDays, saveGoalsOn } from './week.support';

const AT_GOAL = { protein: 50, fiber: 25 };

let context;

beforeEach(async () => {
  context = createTestContext();
  await saveGoalsOn(context, '2027-01-01', AT_GOAL.protein, AT_GOAL.fiber);
});

test('there are no streaks before goals are set', async () => {
  expect(await getStreaks(createTestContext(), TODAY)).toBeNull();
});

test('an empty diary has streaks of zero', async () => {
  expect(await getStreaks(context, TODAY)).toEqual({ current: 0, best: 0 });
});

test('the best streak may be years old and span a whole leap year', async () => {
  await logDays(context, '2020-01-01', '2020-12-31', AT_GOAL);

  expect(await getStreaks(context, TODAY)).toEqual({ current: 0, best: 366 });
});

test('float error does not miss a goal', async () => {
  for (const fiber of [8.1, 8.2, 8.7]) {
    await logMeal(context, [buildItem({ protein: 20, fiber })]);
  }

  expect(await getStreaks(context, TODAY)).toEqual({ current: 1, best: 1 });
});

test('a day counts if its known total meets the goals despite an unknown', async () => {
  await logMeal(context, [buildItem(AT_GOAL), buildItem({ fiber: null })]);

  expect(await getStreaks(context, TODAY)).toEqual({ current: 1, best: 1 });
});

describe('after five met days that ended yesterday', () => {
  let meals;

  beforeEach(async () => {
    meals = await logDays(context, '2027-01-02', '2027-01-06', AT_GOAL);
    // Fills the cache of daily totals, which each change below must invalidate.
    await getStreaks(context, TODAY);
  });

  test('an unlogged today does not break the streak', async () => {
    expect(await getStreaks(context, TODAY)).toEqual({ current: 5, best: 5 });
  });

  test('an unfinished today does not break the streak', async () => {
    await logMeal(context, [buildItem({ protein: 5 })]);

    expect(await getStreaks(context, TODAY)).toEqual({ current: 5, best: 5 });
  });

  test('the meal that completes today extends the streak', async () => {
    await logMeal(context, [buildItem({ protein: 50, fiber: 0 })]);
    await getStreaks(context, TODAY);
    await logMeal(context, [buildItem({ fiber: 25 })]);

    expect(await getStreaks(context, TODAY)).toEqual({ current: 6, best: 6 });
  });

  test('a whole unlogged day ends the streak', async () => {
    expect(await getStreaks(context, '2027-01-08')).toEqual({ current: 0, best: 5 });
  });

  test('days logged in advance do not count yet', async () => {
    await logDays(context, TODAY, '2027-01-10', AT_GOAL);

    expect(await getStreaks(context, TODAY)).toEqual({ current: 6, best: 6 });
  });

  test('raising a goal leaves earlier days met', async () => {
    await saveGoalsOn(context, TODAY, 120, 40);

    expect(await getStreaks(context, TODAY)).toEqual({ current: 5, best: 5 });
  });

  test('editing a day below one goal splits the streak', async () => {
    await saveMeal(context, { ...meals[3], items: [buildItem({ protein: 50, fiber: 24 })] });

    expect(await getStreaks(context, TODAY)).toEqual({ current: 1, best: 3 });
  });

  test('deleting a meal splits the streak', async () => {
    await removeMeal(context, meals[3].id);

    expect(await getStreaks(context, TODAY)).toEqual({ current: 1, best: 3 });
  });

  test('moving a meal changes both of its days', async () => {
    await logMeal(context, [buildItem({ protein: 5 })]);
    await getStreaks(context, TODAY);
    await saveMeal(context, { ...meals[3], date: TODAY });

    expect(await getStreaks(context, TODAY)).toEqual({ current: 2, best: 3 });
  });
});
