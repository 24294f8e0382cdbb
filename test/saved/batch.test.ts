import { INVALID_PORTION_COUNT } from '../../src/constants/savedMeal.constant';
import { getTotals } from '../../src/rules/amount.rule';
import { convertBatchToFood } from '../../src/rules/savedMeal.rule';
import {
  findInvalidField,
  parsePortionCount,
  stepPortionCount,
} from '../../src/rules/savedMealForm.rule';
import { getDay } from '../../src/services/day.service';
import { quickLog } from '../../src/services/quickLog.service';
import { getRecentFoods } from '../../src/services/recent.service';
import { buildItem, createTestContext, TODAY } from '../support/diary.support';
import { createTestFormatter, normalizeSpaces } from '../support/formatter.support';
import { buildSavedMeal, commitSavedMeal } from './savedMeal.support';

describe('a batch of 60 g fiber in 6 portions', () => {
  let context;
  let batch;

  beforeEach(async () => {
    context = createTestContext();
    const items = [buildItem({ name: 'Beans', fiber: 60 })];
    batch = await commitSavedMeal(context, { kind: 'batch', portions: 6, items });
  });

  function logPortions(savedMeal, quantity) {
    const foodAmount = {
      food: convertBatchToFood(savedMeal),
      amount: { quantity, unit: 'portion' },
    };
    return quickLog(context, { kind: 'food', date: TODAY, foodAmount, joinsRecentMeal: false });
  }

  test.each([
    [1, 10],
    [0.25, 2.5],
    [7, 70],
  ])('logs %d portions as %d g', async (quantity, expectedFiber) => {
    await logPortions(batch, quantity);

    expect((await getDay(context, TODAY)).totals.fiber).toBe(expectedFiber);
  });

  test('reads "≥ 10 g" a portion with one more ingredient of unknown fiber', async () => {
    const items = [...batch.items, buildItem({ name: 'Stock', fiber: null })];
    await logPortions(await commitSavedMeal(context, { ...batch, items }), 1);

    const { totals } = await getDay(context, TODAY);
    expect(normalizeSpaces(createTestFormatter().formatGrams(totals, 'fiber'))).toBe('≥ 10 g');
  });

  test('changed to 4 portions keeps the old meal at 10 g and logs the next as 15 g', async () => {
    await logPortions(batch, 1);
    context.platform.clock.setNow(`${TODAY}T19:00`);

    await logPortions(await commitSavedMeal(context, { ...batch, portions: 4 }), 1);

    const { meals } = await getDay(context, TODAY);
    expect(meals.map(meal => getTotals(meal.items).fiber)).toEqual([10, 15]);
  });

  test('becomes a recent when logged, and its ingredients do not', async () => {
    await logPortions(batch, 1);

    const { lastAmounts } = await getRecentFoods(context);
    expect(Object.keys(lastAmounts)).toEqual([`recipe:${batch.id}`]);
  });

  test('cannot be saved while its portion field is invalid', async () => {
    const invalidBatch = { ...batch, portions: INVALID_PORTION_COUNT };

    await expect(commitSavedMeal(context, invalidBatch)).rejects.toThrow('outOfRange');
  });
});

describe('the portion field', () => {
  test.each([
    ['1', 1],
    [' 50 ', 50],
    ['6,0', 6],
  ])('reads "%s" as %d', (text, expectedCount) => {
    expect(parsePortionCount(text)).toEqual({ value: expectedCount });
  });

  test.each([
    ['', 'numberRequired'],
    ['0', 'outOfRange'],
    ['51', 'outOfRange'],
    ['2.5', 'notAnInteger'],
    ['-4', 'negativeNumber'],
    ['six', 'notANumber'],
  ])('refuses "%s" with %s', (text, expectedCode) => {
    expect(parsePortionCount(text).error.code).toBe(expectedCode);
  });

  test.each([
    ['4', 1, 5],
    ['1', -1, 1],
    ['50', 1, 50],
    ['80', -1, 50],
    ['2.5', -1, 2],
    ['', 1, 1],
  ])('steps "%s" by %d to %d', (text, direction, expectedCount) => {
    expect(stepPortionCount(text, direction)).toBe(expectedCount);
  });
});

test.each([
  [{ name: '', portions: INVALID_PORTION_COUNT }, 'name'],
  [{ name: 'Chili', portions: INVALID_PORTION_COUNT }, 'portions'],
  [{ name: 'Chili', portions: 6 }, null],
])('the first invalid field of %j is %s', (fields, expectedField) => {
  expect(findInvalidField(buildSavedMeal({ kind: 'batch', ...fields }))).toBe(expectedField);
});
