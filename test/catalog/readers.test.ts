/** @jest-environment node */
import { countBy } from 'es-toolkit';
import { readEverydayFoods } from '../../catalog/everyday/everyday.reader';
import { FOODS_DIRECTORY } from '../../catalog/paths.constant';
import { selectColumns } from '../../catalog/readers/file.reader';
import { readTables } from '../../catalog/readers/tables.reader';
import { parseValue } from '../../catalog/readers/value.parser';
import { describeWithTables, tablesDirectory } from './tables.support';

const READ_TIMEOUT_MS = 180_000;

describe('parseValue', () => {
  it.each(['', '-', 'N', 'N/A', 'n.d.', '< 0,6', '<3'])('reads "%s" as unknown', cell => {
    expect(parseValue(cell)).toBeNull();
  });

  it.each(['Tr', 'tr.', 'traces', '<0.1', '< 0,5'])('reads "%s" as zero', cell => {
    expect(parseValue(cell)).toBe(0);
  });

  it('reads a decimal comma', () => {
    expect(parseValue('8,45')).toBe(8.45);
  });

  it('rejects an unknown marker', () => {
    expect(() => parseValue('approx. 3')).toThrow('Invalid number');
  });
});

describe('selectColumns', () => {
  it('names the expected columns when the header is missing', () => {
    expect(() => selectColumns([['Code']], { fiber: 'Fibre' })).toThrow('Fibre');
  });
});

describe('SR28 without a tables directory', () => {
  it(
    'has every record, with the portions of the npm package',
    async () => {
      const records = await readTables(null);

      expect(records).toHaveLength(8789);
      expect(records.find(record => record.id === 'sr28:16070').portions).toContainEqual({
        description: 'cup',
        grams: 198,
      });
    },
    READ_TIMEOUT_MS,
  );
});

describeWithTables('the readers of the six tables', () => {
  let records;
  let recordsById;

  beforeAll(async () => {
    records = await readTables(tablesDirectory);
    recordsById = new Map(records.map(record => [record.id, record]));
  }, READ_TIMEOUT_MS);

  const countRecords = (table, predicate) =>
    records.filter(record => record.table === table && predicate(record.nutrients)).length;

  it('read every record', () => {
    expect(countBy(records, record => record.table)).toEqual({
      sr28: 8789,
      fndds: 5431,
      ciqual: 3484,
      swiss: 1220,
      uk: 2887,
      fineli: 4156,
    });
  });

  it.each([
    ['sr28:16070', 9.02, 7.9, 116],
    ['fndds:41305000', 8.97, 7.9, 115],
    ['ciqual:20360', 10.1, 8.45, 125],
    ['swiss:1060', 8.8, 6.2, 115],
    ['uk:13-661', 7.8, 7.4, 92],
    ['fineli:31225', 7.6, 1.9, 101],
  ])('read the figures of %s', (id, protein, fiber, kcal) => {
    expect(recordsById.get(id).nutrients).toEqual({ protein, fiber, kcal, lowerBounds: [] });
  });

  it.each([
    ['sr28', 594],
    ['uk', 247],
  ])('keep missing fiber unknown in %s', (table, expectedCount) => {
    expect(countRecords(table, ({ fiber }) => fiber === null)).toBe(expectedCount);
  });

  it('read NSP as a lower bound of fiber', () => {
    expect(recordsById.get('uk:13-146').nutrients).toMatchObject({
      fiber: 81.1,
      lowerBounds: ['fiber'],
    });
  });

  it('read an NSP of zero as exact', () => {
    expect(
      countRecords('uk', ({ fiber, lowerBounds }) => fiber === 0 && lowerBounds.length > 0),
    ).toBe(0);
  });

  it('give the two foods with UK code 13-669 different ids', () => {
    expect(recordsById.get('uk:13-669').names.en).toMatch(/^Aubergine/);
    expect(recordsById.get('uk:13-669b').names.en).toBe('Watercress, raw');
  });

  it("read the UK's alcoholic drinks per 100 ml", () => {
    expect(recordsById.get('uk:17-234').baseUnit).toBe('ml');
  });

  it("divide an SR28 portion's weight by its quantity", () => {
    const ounce = recordsById
      .get('sr28:93600')
      .portions.find(({ description }) => description === 'oz');

    expect(ounce.grams).toBeCloseTo(85 / 3);
  });

  it('read "Quantity not specified" as the usual amount and not as a portion', () => {
    const { usualGrams, portions } = recordsById.get('fndds:41305000');

    expect(usualGrams).toBe(90);
    expect(portions.map(portion => portion.description).join()).not.toMatch(/specified/);
  });

  it('join the Swiss names in four languages', () => {
    expect(recordsById.get('swiss:1').names).toEqual({
      en: 'Veal, breast, raw',
      de: 'Kalb, Brust, roh',
      fr: 'Veau, poitrine, crue',
      it: 'Vitello, petto, crudo',
    });
  });

  it('give the same figures as every everyday food that cites a record', () => {
    const foods = readEverydayFoods(FOODS_DIRECTORY)
      .map(({ food }) => food)
      .filter(food => food.source !== 'curated');

    expect(foods.map(food => [food.ref.id, food.nutrients])).toEqual(
      foods.map(food => [food.ref.id, recordsById.get(food.ref.id).nutrients]),
    );
  });
});
