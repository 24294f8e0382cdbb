import { getItemNutrients } from '../../src/rules/amount.rule';
import { listGapPortions } from '../../src/rules/gapPortion.rule';
import { findCatalogFoods } from '../../src/services/catalog.service';
import { saveLabelFood } from '../../src/services/labelFood.service';
import { buildLabel, createTestContext, findCatalogFood } from '../support/diary.support';
import { addRecent, findSuggestion, getGapOfSize, listSuggestions } from './gap.support';

let context;
beforeEach(() => {
  context = createTestContext();
});

/** Logs `food` and returns the gap that `multiplier` times the logged amount would close. */
async function getGapForRecent(
  food,
  nutrient,
  { amount = food.defaultAmount, multiplier = 1 } = {},
) {
  await addRecent(context, food, amount);
  return getGapOfSize(context, nutrient, multiplier * getItemNutrients({ food, amount })[nutrient]);
}

/** Returns a table record, not an everyday food, whose English name matches `namePattern`. */
async function findTableRecord(namePattern) {
  const [{ id }] = await context.catalog.execute(
    `SELECT id FROM food
     WHERE data ->> '$.names.en' LIKE ?
       AND food_number NOT IN (SELECT food_number FROM everyday_food)`,
    [namePattern],
  );
  const [food] = await findCatalogFoods(context.catalog, [id]);
  return food;
}

describe('a recent', () => {
  test('comes before label foods, which come before everyday foods', async () => {
    await saveLabelFood(context, buildLabel({ protein: 22 }));

    const { matches } = await getGapForRecent(
      await findCatalogFood(context, 'sardines'),
      'protein',
    );

    expect(matches.slice(0, 3).map(({ origin }) => origin)).toEqual([
      'recent',
      'label',
      'everyday',
    ]);
  });

  test('is suggested at the amount last logged', async () => {
    const amount = { quantity: 180, unit: 'g' };
    const skyr = await findCatalogFood(context, 'skyr');

    const gap = await getGapForRecent(skyr, 'protein', { amount });

    expect(findSuggestion(gap, skyr).amount).toEqual(amount);
  });

  test.each([
    ['cinnamon', 'fiber', 10],
    ['chicken breast raw', 'protein', 100],
    ['white beans dry', 'fiber', 50],
    ['dark chocolate', 'fiber', 40],
    ['french fries', 'protein', 150],
  ])('is not suggested if it is %s', async (query, nutrient, quantity) => {
    const food = await findCatalogFood(context, query);

    const gap = await getGapForRecent(food, nutrient, { amount: { quantity, unit: 'g' } });

    expect(findSuggestion(gap, food)).toBeUndefined();
  });

  test.each([
    ['Chicken, %breast%, raw', false],
    ['Chicken, %breast%, roasted', true],
  ])('that is the table record "%s" is suggested: %s', async (namePattern, isSuggested) => {
    const food = await findTableRecord(namePattern);

    const gap = await getGapForRecent(food, 'protein', { amount: { quantity: 100, unit: 'g' } });

    expect(findSuggestion(gap, food) !== undefined).toBe(isSuggested);
  });
});

describe('a supplement', () => {
  test('is not suggested before it has been logged', async () => {
    const gap = await getGapOfSize(context, 'protein', 24);

    expect(listSuggestions(gap).map(({ food }) => food.group)).not.toContain('supplements');
  });

  test('is suggested once it has been logged', async () => {
    const psyllium = await findCatalogFood(context, 'psyllium');

    const gap = await getGapForRecent(psyllium, 'fiber');

    expect(findSuggestion(gap, psyllium).amount).toEqual(psyllium.defaultAmount);
  });

  test('is never multiplied', async () => {
    const psyllium = await findCatalogFood(context, 'psyllium');

    const gap = await getGapForRecent(psyllium, 'fiber', { multiplier: 2 });

    expect(findSuggestion(gap, psyllium)).toBeUndefined();
  });
});

describe('a label food', () => {
  test('is treated as a supplement if it is mostly protein and fiber', async () => {
    const label = buildLabel({ basis: 'serving', servingGrams: 30, protein: 24, fiber: 0 });
    const powder = await saveLabelFood(context, label);

    const gap = await getGapOfSize(context, 'protein', 24);

    expect(findSuggestion(gap, powder)).toBeUndefined();
  });

  test('is not suggested for a nutrient that it leaves unknown', async () => {
    const food = await saveLabelFood(context, buildLabel({ basis: 'serving', fiber: null }));

    const gap = await getGapOfSize(context, 'fiber', 5);

    expect(findSuggestion(gap, food)).toBeUndefined();
  });

  test('is weighed in ounces if that is the unit setting', async () => {
    const food = await saveLabelFood(context, buildLabel({ protein: 10 }));

    const gap = await getGapOfSize(context, 'protein', 9, { weightUnit: 'oz' });

    expect(findSuggestion(gap, food).amount).toEqual({ quantity: 3.5, unit: 'oz' });
  });
});

describe('the portions of a food', () => {
  const criteria = {
    nutrient: 'protein',
    minGrams: 0,
    maxGrams: Infinity,
    multipliers: [1, 1.5, 2],
  };

  test('never split a counted unit', async () => {
    const egg = await findCatalogFood(context, 'boiled egg');

    const portions = listGapPortions(egg, egg.defaultAmount, criteria);

    expect(portions.map(({ amount }) => amount.quantity)).toEqual([1, 2]);
  });

  test('exclude an amount that is too large for one meal', async () => {
    const lentils = await findCatalogFood(context, 'lentils');

    expect(listGapPortions(lentils, { quantity: 900, unit: 'g' }, criteria)).toEqual([]);
  });
});

test('a list has one variant of a food', async () => {
  const { matches } = await getGapOfSize(context, 'fiber', 25);

  expect(matches.filter(({ food }) => /lentils/i.test(food.names.en))).toHaveLength(1);
});
