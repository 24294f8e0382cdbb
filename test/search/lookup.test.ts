import {
  filterCatalogIds,
  findCatalogFoods,
  listReadyToEatFoods,
} from '../../src/services/catalog.service';
import { setUpCatalog } from './catalog.support';

const LENTILS_ID = 'sr28:16070';
const SALTED_LENTILS_RECORD_ID = 'sr28:16370';
const MUSTARD_ID = 'sr28:02046';

const { catalog } = setUpCatalog();

describe('findCatalogFoods', () => {
  it('returns a complete food', async () => {
    const [food] = await findCatalogFoods(catalog, [LENTILS_ID]);

    expect(food).toMatchObject({
      ref: { kind: 'catalog', id: LENTILS_ID },
      names: { en: 'Lentils, cooked', de: 'Linsen, gekocht' },
      source: 'usda',
      group: 'legumes',
      baseUnit: 'g',
      nutrients: { protein: 9.02, fiber: 7.9, kcal: 116, lowerBounds: [] },
      portions: expect.arrayContaining([{ unit: 'cup', size: 198 }]),
      defaultAmount: { quantity: 1, unit: 'cup' },
    });
  });

  it('keeps the order of the ids and skips unknown ones', async () => {
    const foods = await findCatalogFoods(catalog, [MUSTARD_ID, 'sr28:0', LENTILS_ID]);

    expect(foods.map(food => food.ref.id)).toEqual([MUSTARD_ID, LENTILS_ID]);
  });
});

describe('filterCatalogIds', () => {
  const ids = [MUSTARD_ID, SALTED_LENTILS_RECORD_ID, LENTILS_ID];
  const filterIds = (language, query) => filterCatalogIds(catalog, { query, language, ids });

  it('returns the matching ids, the best first', async () => {
    await expect(filterIds('en', 'lent')).resolves.toEqual([LENTILS_ID, SALTED_LENTILS_RECORD_ID]);
  });

  it('matches an alias', async () => {
    await expect(filterIds('de', 'Tellerlinsen')).resolves.toContain(LENTILS_ID);
  });

  it("does not match an everyday food by a word of its record's name", async () => {
    await expect(filterIds('en', 'salt')).resolves.not.toContain(LENTILS_ID);
  });

  it('returns nothing for a blank query', async () => {
    await expect(filterIds('en', ' ')).resolves.toEqual([]);
  });
});

describe('listReadyToEatFoods', () => {
  it('leaves out foods that need cooking', async () => {
    const names = (await listReadyToEatFoods(catalog)).map(({ food }) => food.names.en);

    expect(names).toContain('Lentils, cooked');
    expect(names).not.toContain('Lentils, dry');
  });

  it('is ordered by rank', async () => {
    const ranks = (await listReadyToEatFoods(catalog)).map(({ rank }) => rank);

    expect(ranks).toEqual(ranks.toSorted());
  });
});
