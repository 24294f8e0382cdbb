import { countBy, uniqBy } from 'es-toolkit';
import { getDayGaps } from '../../src/services/gap.service';
import { saveGoals } from '../../src/services/goal.service';
import { saveLabelFood } from '../../src/services/labelFood.service';
import {
  buildGoals,
  buildItem,
  buildLabel,
  createTestContext,
  logMeal,
  TODAY,
} from '../support/diary.support';
import { findSuggestion, getGapOfSize, listSuggestions } from './gap.support';

describe.each([
  ['protein', 2],
  ['protein', 8],
  ['protein', 25],
  ['fiber', 2],
  ['fiber', 8],
  ['fiber', 25],
])('the list for a %s gap of %d g', (nutrient, grams) => {
  let gap;
  beforeAll(async () => {
    gap = await getGapOfSize(createTestContext(), nutrient, grams);
  });

  test('has from 3 to 8 portions', () => {
    expect(gap.matches.length).toBeGreaterThanOrEqual(3);
    expect(listSuggestions(gap).length).toBeLessThanOrEqual(8);
  });

  test('has only matches that provide 80–150% of the gap', () => {
    const shares = gap.matches.map(({ nutrients }) => nutrients[nutrient] / grams);

    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.8);
    expect(Math.max(...shares)).toBeLessThanOrEqual(1.5);
  });

  test('has each food once', () => {
    const suggestions = listSuggestions(gap);

    expect(uniqBy(suggestions, ({ food }) => food.ref.id)).toEqual(suggestions);
  });

  test('has at most two foods of a group', () => {
    const groupCounts = countBy(gap.matches, ({ food }) => food.group);

    expect(Math.max(...Object.values(groupCounts))).toBeLessThanOrEqual(2);
  });

  test('has no portion over 500 kcal', () => {
    const kcalValues = listSuggestions(gap).map(({ nutrients }) => nutrients.kcal);

    expect(Math.max(...kcalValues)).toBeLessThanOrEqual(500);
  });
});

test.each([
  [3.9, undefined],
  [4, 2],
  [7, 1.5],
  [15, 1],
  [15.1, undefined],
])('for a 10 g gap, a serving of %d g is suggested at quantity %s', async (protein, expected) => {
  const context = createTestContext();
  const food = await saveLabelFood(context, buildLabel({ basis: 'serving', protein, kcal: null }));

  const gap = await getGapOfSize(context, 'protein', 10);

  expect(findSuggestion(gap, food)?.amount.quantity).toBe(expected);
});

test('a match that provides less than the gap is not marked as reaching the goal', async () => {
  const { matches } = await getGapOfSize(createTestContext(), 'fiber', 25);

  const smallerMatches = matches.filter(({ nutrients }) => nutrients.fiber < 25);

  expect(smallerMatches).not.toEqual([]);
  expect(matches.filter(({ reachesGoal }) => !reachesGoal)).toEqual(smallerMatches);
});

test('a 120 g gap has no match and lists eight usual amounts instead', async () => {
  const gap = await getGapOfSize(createTestContext(), 'protein', 120);

  expect(gap).toMatchObject({ matches: [], remainingGrams: 120 });
  expect(gap.partialMatches).toHaveLength(8);
  expect(gap.partialMatches.map(({ amount }) => amount)).toEqual(
    gap.partialMatches.map(({ food }) => food.defaultAmount),
  );
});

test('partial matches fill a list that has a single match', async () => {
  const context = createTestContext();
  await saveLabelFood(context, buildLabel({ basis: 'serving', protein: 70, kcal: 400 }));

  const gap = await getGapOfSize(context, 'protein', 87);

  expect([gap.matches.length, gap.partialMatches.length]).toEqual([1, 7]);
});

test.each([
  [-5, 'reached'],
  [0, 'reached'],
  [0.3, 'almostReached'],
  [1, 'open'],
])('a gap of %d g has the status %s', async (grams, expectedStatus) => {
  const gap = await getGapOfSize(createTestContext(), 'fiber', grams);

  expect(gap.status).toBe(expectedStatus);
});

test('an unknown total leaves the whole goal as the gap', async () => {
  const context = createTestContext();
  await saveGoals(context, buildGoals(84, 25));
  await logMeal(context, [buildItem({ fiber: null })]);

  const { gaps } = await getDayGaps(context, { date: TODAY, weightUnit: 'g' });

  expect(gaps.fiber.remainingGrams).toBe(25);
});

test('a diary without goals has no gaps', async () => {
  expect(await getDayGaps(createTestContext(), { date: TODAY, weightUnit: 'g' })).toBeNull();
});
