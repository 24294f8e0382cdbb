/** @jest-environment node */
import { formatRecordName } from '../../catalog/records/name.rule';
import { convertRecord } from '../../catalog/records/record.converter';
import { createRecord } from './fixture.support';

describe('formatRecordName', () => {
  it.each([
    [
      'sr28',
      'Cereals ready-to-eat, GENERAL MILLS, COCOA PUFFS',
      'Cereal, General Mills, Cocoa Puffs',
    ],
    ['sr28', "McDONALD'S, McFLURRY with OREO cookies", "McDonald's, McFlurry with Oreo cookies"],
    [
      'sr28',
      'Veal, sirloin, separable lean and fat, cooked, roasted',
      'Veal, sirloin, lean and fat, roasted',
    ],
    ['sr28', 'Fish, haddock, smoked', 'Haddock, smoked'],
    ['fndds', 'Fish, salmon, NFS', 'Salmon'],
    ['fndds', 'Fish, pickled', 'Fish, pickled'],
    ['fndds', 'Green beans, NS as to form, cooked', 'Green beans, cooked'],
    ['ciqual', 'Soft-ripened cheese, washed rind (average)', 'Soft-ripened cheese, washed rind'],
    ['ciqual', 'Lait 1,2% MG, UHT', 'Lait 1,2% MG, UHT'],
    ['fineli', 'Beetroot, Boiled Without Salt', 'Beetroot, boiled without salt'],
  ])('formats the %s name "%s"', (table, name, expectedName) => {
    expect(formatRecordName(name, table)).toBe(expectedName);
  });
});

describe("a record's group", () => {
  it.each([
    ['sr28', '0100', 'Cheese, brie', 'cheese'],
    ['sr28', '0100', 'Egg, whole, raw', 'eggs'],
    ['fndds', '3602', 'Pizza, cheese', 'pizza'],
    ['ciqual', '040103', 'Chicken, leg', 'poultry'],
    ['swiss', 'Milk and dairy products/Hard cheese', 'Gruyère', 'cheese'],
    ['uk', 'DAM', 'Potatoes, old, baked', 'potatoes'],
    ['fineli', 'VEGSOUP', 'Cabbage Soup', 'soups'],
  ])('follows the %s category %s for "%s"', (table, category, en, expectedGroup) => {
    expect(convertRecord(createRecord({ table, category, names: { en } })).group).toBe(
      expectedGroup,
    );
  });
});

describe("a record's portions", () => {
  const convertWeights = (weights, overrides) => {
    const portions = Object.entries(weights).map(([description, grams]) => ({
      description,
      grams,
    }));
    return convertRecord(createRecord({ portions, ...overrides }));
  };

  it('keep the first weight of each unit', () => {
    const { portions } = convertWeights({ 'cup, sliced': 150, 'cup, mashed': 225, tbsp: 12 });

    expect(portions).toEqual([
      { unit: 'cup', size: 150 },
      { unit: 'tbsp', size: 12 },
    ]);
  });

  it('leave out weights and yields', () => {
    expect(convertWeights({ oz: 28.35, 'cup, dry, yields': 500 }).portions).toEqual([]);
  });

  it('default to the usual amount as a quantity of a portion', () => {
    expect(convertWeights({ cup: 180 }, { usualGrams: 90 }).defaultAmount).toEqual({
      quantity: 0.5,
      unit: 'cup',
    });
  });

  it('gain a serving if the usual amount fits no portion', () => {
    expect(convertWeights({ cup: 180 }, { usualGrams: 130 }).portions).toContainEqual({
      unit: 'serving',
      size: 130,
    });
  });

  it('default to 100 g if there are none', () => {
    expect(convertWeights({}).defaultAmount).toEqual({ quantity: 100, unit: 'g' });
  });

  it("include ml for a drink, at the table's density", () => {
    const { portions } = convertWeights(
      { cup: 244 },
      { category: '0100', names: { en: 'Milk, whole' } },
    );

    expect(portions).toContainEqual({ unit: 'ml', size: 1.03 });
  });

  it('do not include ml for a drink powder', () => {
    const { portions } = convertWeights(
      { cup: 128 },
      { category: '0100', names: { en: 'Milk, dry' } },
    );

    expect(portions).toEqual([{ unit: 'cup', size: 128 }]);
  });
});
