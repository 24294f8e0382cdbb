/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { computeSha256 } from '../../catalog/checksum.helper';
import { openBuiltCatalog } from '../../catalog/output.helper';
import { DATABASE_PATH, MANIFEST_PATH } from '../../catalog/paths.constant';
import { parseFoodRow } from '../../src/storage/catalogFood.storage';
import { describeWithTables } from './tables.support';

let foods;
let manifest;

beforeAll(async () => {
  const catalog = await openBuiltCatalog();
  foods = (await catalog.execute('SELECT data FROM food')).map(parseFoodRow);
  manifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
  await catalog.close();
});

describe('the built catalog', () => {
  const filterNames = pattern =>
    foods.flatMap(food => Object.values(food.names)).filter(name => pattern.test(name));

  it('matches its manifest', () => {
    const bytes = readFileSync(DATABASE_PATH);

    expect(manifest).toMatchObject({
      sha256: computeSha256(bytes),
      byteCount: bytes.length,
      foodCount: foods.length,
    });
  });

  it('is at most 20 MB', () => {
    expect(manifest.byteCount).toBeLessThanOrEqual(20e6);
  });

  it('has no survey jargon in a name', () => {
    expect(filterNames(/\bNFS\b|\bNS as to|not specified/i)).toEqual([]);
  });

  it('has no long word in capitals in a name', () => {
    expect(filterNames(/[A-Z]{5}/)).toEqual([]);
  });

  it('has no blank name', () => {
    expect(filterNames(/^\s*$/)).toEqual([]);
  });

  it('has at most one portion for each unit of a food', () => {
    const hasRepeatedUnit = ({ portions }) =>
      new Set(portions.map(({ unit }) => unit)).size < portions.length;

    expect(foods.filter(hasRepeatedUnit)).toEqual([]);
  });

  it('has only portions of a positive size', () => {
    expect(foods.filter(food => food.portions.some(({ size }) => !(size > 0)))).toEqual([]);
  });

  it('has only default amounts in a unit that the food offers', () => {
    const offersDefaultUnit = ({ defaultAmount, baseUnit, portions }) =>
      defaultAmount.unit === 'g'
        ? baseUnit === 'g'
        : portions.some(({ unit }) => unit === defaultAmount.unit);

    expect(foods.filter(food => !offersDefaultUnit(food))).toEqual([]);
  });
});

describeWithTables('the size of the full catalog', () => {
  it('is over 24,000 foods', () => {
    expect(foods.length).toBeGreaterThan(24_000);
  });
});
