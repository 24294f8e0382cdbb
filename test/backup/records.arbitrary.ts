import fc from 'fast-check';
import { LABEL_BASES, MEAL_PERIODS, SAVED_MEAL_KINDS } from '../../src/constants/meal.constant';
import { listUnits, validateAmount } from '../../src/rules/amount.rule';
import { getFoodKey } from '../../src/rules/food.rule';
import { convertLabelToFood } from '../../src/rules/labelFood.rule';
import { validateLabel } from '../../src/rules/labelForm.rule';
import { parseName } from '../../src/rules/name.rule';
import { convertBatchToFood } from '../../src/rules/savedMeal.rule';

// Ids, dates and edit times come from small sets, so that two diaries often overlap and tie.
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const date = fc.constantFrom('2024-02-29', '2026-12-31', '2027-01-01', '2027-01-07');
const timestamp = fc.constantFrom(
  '2026-12-31T23:59:59.999Z',
  '2027-01-01T00:00:00.000Z',
  '2027-01-07T08:15:00.500Z',
);

const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const name = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 60 })
  .filter(text => !parseName(text).error);

function generateNumber(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map(hundredths => hundredths / 100);
}

function generateList(entry, { minLength = 0, selector = ({ id }) => id } = {}) {
  return fc.uniqueArray(entry, { minLength, maxLength: 4, selector });
}

function generateItems(food) {
  const item = food
    .chain(value =>
      fc.record({
        id,
        food: fc.constant(value),
        amount: fc.record({
          quantity: generateNumber(0.25, 100),
          unit: fc.constantFrom(...listUnits(value)),
        }),
      }),
    )
    .filter(value => !validateAmount(value));
  return generateList(item, { minLength: 1 });
}

const labelFood = fc
  .record({
    id,
    name,
    basis: fc.constantFrom(...LABEL_BASES),
    servingGrams: fc.option(generateNumber(1, 500)),
    protein: fc.option(generateNumber(0, 100)),
    fiber: fc.option(generateNumber(0, 100)),
    kcal: fc.option(generateNumber(0, 900)),
    ...timestamps,
  })
  .filter(label => Object.keys(validateLabel(label)).length === 0);

const portions = fc.integer({ min: 1, max: 50 });
const labelSnapshot = labelFood.map(convertLabelToFood);
const batchSnapshot = fc
  .record({ id, name, portions, items: generateItems(labelSnapshot) })
  .map(convertBatchToFood);
const items = generateItems(fc.oneof(labelSnapshot, batchSnapshot));

const meal = fc.record({
  id,
  date,
  minuteOfDay: fc.option(fc.integer({ min: 0, max: 1439 })),
  period: fc.constantFrom(...MEAL_PERIODS),
  name: fc.option(name),
  items,
  sourceSavedMealId: fc.option(id),
  servings: fc.constantFrom(0.5, 1, 1.5),
  ...timestamps,
});

const goals = fc.record({
  effectiveFrom: date,
  protein: generateNumber(10, 300),
  fiber: generateNumber(5, 80),
  proteinSource: fc.option(fc.constant('iom2005')),
  fiberSource: fc.option(fc.constant('efsa2010')),
  updatedAt: timestamp,
});

const recent = fc
  .tuple(items, timestamp)
  .map(([[{ food, amount }], usedAt]) => ({ foodRef: food.ref, amount, usedAt }));

function generateSavedMeal(folders) {
  return fc.record({
    id,
    kind: fc.constantFrom(...SAVED_MEAL_KINDS),
    name,
    items,
    portions,
    folderId: fc.constantFrom(null, ...folders.map(folder => folder.id)),
    tags: fc.uniqueArray(name, { maxLength: 3 }),
    coverFileName: fc.constant(null),
    ...timestamps,
  });
}

export const recordsArbitrary = generateList(fc.record({ id, name, updatedAt: timestamp })).chain(
  folders =>
    fc.record({
      goalHistory: generateList(goals, { selector: ({ effectiveFrom }) => effectiveFrom }),
      meals: generateList(meal),
      savedMeals: generateList(generateSavedMeal(folders)),
      labelFoods: generateList(labelFood),
      folders: fc.constant(folders),
      recents: generateList(recent, { selector: ({ foodRef }) => getFoodKey(foodRef) }),
    }),
);
