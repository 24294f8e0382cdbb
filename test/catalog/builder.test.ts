/** @jest-environment node */
import { buildCatalog } from '../../catalog/catalog.builder';
import { computeSha256 } from '../../catalog/checksum.helper';
import { createRecord, createRow, readRows } from './fixture.support';

describe('reading an everyday food', () => {
  it.each([
    ['a missing language', { pt: undefined }, 'pt: the language is missing'],
    ['an empty alias', { en: 'Lentils | ' }, 'a name or alias is empty'],
    ['over 100 g of protein', { per100g: { protein: 120, fiber: 0, kcal: 400 } }, 'protein'],
    ['protein and fiber over 100 g', { per100g: { protein: 60, fiber: 60, kcal: 400 } }, 'add up'],
    ['energy in kJ', { per100g: { protein: 9, fiber: 8, kcal: 1500 } }, 'kcal'],
    ['a negative figure', { per100g: { protein: 9, fiber: -1, kcal: 116 } }, 'fiber'],
    ['a portion of 0 g', { portions: { cup: 0 } }, 'portions'],
    ['an unknown unit', { portions: { cup: 198, bucket: 900 } }, 'portions'],
    ['a default that is not a portion', { default: '1 slice' }, "default's unit"],
    ['a household default without portions', { portions: undefined }, "default's unit"],
    ['a curated food without a citation', { source: 'curated:lentils' }, 'citation'],
    ['an unknown key', { ranking: 1 }, 'ranking'],
  ])('rejects %s', (_, overrides, expectedMessage) => {
    expect(() => readRows([createRow(overrides)])).toThrow(expectedMessage);
  });

  it('rejects a file that is not named after a group', () => {
    expect(() => readRows([createRow()], 'pulses.yaml')).toThrow('not a food group');
  });

  it('accepts a food without portions whose default is in grams', () => {
    const [{ food }] = readRows([createRow({ portions: undefined, default: '5 g' })]);

    expect(food).toMatchObject({ portions: [], defaultAmount: { quantity: 5, unit: 'g' } });
  });

  it('measures a label without a weight in servings', () => {
    const [{ food }] = readRows([
      createRow({
        source: 'curated:capsules',
        citation: 'A label',
        per100g: undefined,
        perServing: { protein: null, fiber: 3, kcal: 15 },
        portions: { capsule: '1/4' },
        default: '4 capsule',
      }),
    ]);

    expect(food).toMatchObject({
      source: 'curated',
      baseUnit: 'serving',
      nutrients: { protein: null, fiber: 3 },
      portions: [{ unit: 'capsule', size: 0.25 }],
    });
  });
});

describe('buildCatalog', () => {
  const otherRecord = createRecord({ id: 'sr28:16370' });

  it.each([
    ['a duplicate name', [{}, { source: otherRecord.id }], 'duplicate en name'],
    ['a record that is cited twice', [{}, { en: 'Dal' }], 'duplicate source'],
    ['an unknown record', [{ source: 'sr28:99999' }], 'no such record'],
    [
      'a figure that differs from the record',
      [{ per100g: { protein: 9, fiber: 7.9, kcal: 116 } }],
      'protein is 9, but the record has 9.02',
    ],
  ])('rejects %s', async (_, rowOverrides, expectedMessage) => {
    const foods = readRows(rowOverrides.map(createRow));

    await expect(buildCatalog(foods, [createRecord(), otherRecord])).rejects.toThrow(
      expectedMessage,
    );
  });

  it('rejects a record whose fiber is a lower bound', async () => {
    const nutrients = { protein: 9.02, fiber: 7.9, kcal: 116, lowerBounds: ['fiber'] };

    await expect(
      buildCatalog(readRows([createRow()]), [createRecord({ nutrients })]),
    ).rejects.toThrow('NSP');
  });

  it('counts an everyday food and its record once', async () => {
    const { foodCount } = await buildCatalog(readRows([createRow()]), [
      createRecord(),
      otherRecord,
    ]);

    expect(foodCount).toBe(2);
  });

  it('keeps an everyday food whose table is absent', async () => {
    const { foodCount } = await buildCatalog(readRows([createRow({ source: 'ciqual:20360' })]), [
      otherRecord,
    ]);

    expect(foodCount).toBe(2);
  });

  it('returns the same bytes for the same input', async () => {
    const build = () => buildCatalog(readRows([createRow()]), [createRecord(), otherRecord]);
    const [first, second] = [await build(), await build()];

    expect(computeSha256(second.bytes)).toBe(computeSha256(first.bytes));
  });
});
