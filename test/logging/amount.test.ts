import { getGrams, getItemNutrients } from '../../src/rules/amount.rule';
import {
  getInitialAmount,
  parseAmount,
  stepAmount,
  switchUnit,
} from '../../src/rules/amountInput.rule';
import { buildItem, createTestContext, findCatalogFood } from '../support/diary.support';
import { createTestFormatter } from '../support/formatter.support';

const ONE_CUP = { quantity: 1, unit: 'cup' };

let lentils;

beforeAll(async () => {
  lentils = await findCatalogFood(createTestContext(), 'lentils');
});

const parseLentils = (text, selectedUnit) =>
  parseAmount(text, { food: lentils, selectedUnit, getUnitNames: unit => [`${unit}s`] });

describe('an amount', () => {
  test('scales the values per 100 g by its weight', () => {
    const { protein, fiber } = getItemNutrients({ food: lentils, amount: ONE_CUP });
    expect(protein).toBeCloseTo(17.86, 2);
    expect(fiber).toBeCloseTo(15.64, 2);
  });

  test('counts an ounce as 28.3495 g', () => {
    expect(getGrams({ food: lentils, amount: { quantity: 2, unit: 'oz' } })).toBe(56.699);
  });

  test('may be exactly 5,000 g', () => {
    expect(parseLentils('5000', 'g').value).toEqual({ quantity: 5000, unit: 'g' });
  });

  test.each([
    ['0', 'g', 'amountNotPositive'],
    ['5001', 'g', 'amountTooLarge'],
    ['26', 'cup', 'amountTooLarge'],
    ['100 ml', 'g', 'unexpectedUnit'],
  ])('of %s with %s selected is refused as %s', (text, unit, expectedCode) => {
    expect(parseLentils(text, unit).error.code).toBe(expectedCode);
  });

  test.each([
    ['150 g', 'cup', { quantity: 150, unit: 'g' }],
    ['1,5 kg', 'cup', { quantity: 1500, unit: 'g' }],
    ['1/2 lb', 'cup', { quantity: 8, unit: 'oz' }],
    ['2 cups', 'g', { quantity: 2, unit: 'cup' }],
  ])('typed as %j overrides the selected %s', (text, unit, expected) => {
    expect(parseLentils(text, unit).value).toEqual(expected);
  });

  test('keeps its weight when switched to grams', () => {
    expect(switchUnit({ food: lentils, amount: ONE_CUP }, 'g')).toEqual({
      quantity: 198,
      unit: 'g',
    });
  });

  test('defaults to ounces for a user who weighs in ounces', () => {
    expect(getInitialAmount(buildItem().food, undefined, 'oz')).toEqual({
      quantity: 3.5,
      unit: 'oz',
    });
  });

  test('falls back to the default when the food no longer has the last unit', () => {
    expect(getInitialAmount(lentils, { quantity: 2, unit: 'slice' }, 'g')).toEqual(ONE_CUP);
  });

  test.each([
    [1, 'cup', 1, 1.5],
    [2, 'cup', 1, 3],
    [2, 'cup', -1, 1.5],
    [0.5, 'cup', -1, 0.5],
    [198, 'g', 1, 200],
    [50, 'g', -1, 45],
  ])('of %d %s steps by %d to %d', (quantity, unit, direction, expected) => {
    expect(stepAmount({ quantity, unit }, direction).quantity).toBe(expected);
  });

  test.each([
    ['en-US', 2, 'slice', '2 slices'],
    ['de-DE', 2, 'slice', '2 Scheiben'],
    ['en-US', 0.5, 'cup', '½ cup'],
    ['en-US', 1.5, 'cup', '1½ cups'],
    ['fr-FR', 1.5, 'cup', '1½ tasse'],
    ['de-DE', 12.5, 'g', '12,5 g'],
  ])('in %s of %d %s reads %j', (languageTag, quantity, unit, expected) => {
    expect(createTestFormatter(languageTag).formatAmount({ quantity, unit })).toBe(expected);
  });
});
