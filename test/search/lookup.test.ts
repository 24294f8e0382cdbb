import {
  filterCatalogIds,
  findCatalogFoods,
  listReadyToEatFoods,
} from '../../src/services/catalog.service';
import { setUpCatalog } from './catalog.support';

const LENTILS_ID = 'sr28:16070';
const SALTED_LENTILS_RECORD_ID = 'sr28:16370';
const MUSTARD_ID = 'sr28:02046';

const { catalog, searchFoods } = setUpCatalog();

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

  async function isMatch(language, query, name) {
    const [food] = await searchFoods('en', name);
    expect(food.names.en).toBe(name);
    return (await filterCatalogIds(catalog, { query, language, ids: [food.ref.id] })).length > 0;
  }

  it.each([
    ['en', 'lentils', 'Red lentils, cooked'],
    ['en', 'milk', 'Skim milk 0%'],
    ['de', 'Milch', 'Skim milk 0%'],
  ])('keeps a kind of the named food: %s "%s", %s', async (language, query, name) => {
    expect(await isMatch(language, query, name)).toBe(true);
  });

  it.each([
    ['en', 'mil', 'Milk chocolate'],
    ['en', 'milk c', 'Milk chocolate'],
    ['en', 'lentil', 'Lentil soup'],
    ['en', 'pea', 'Peanut butter'],
  ])('keeps a food whose name is being typed: %s "%s", %s', async (language, query, name) => {
    expect(await isMatch(language, query, name)).toBe(true);
  });

  it.each([
    ['en', 'lentils', 'Lentil soup'],
    ['en', 'milk', 'Milk chocolate'],
    ['en', 'butter', 'Peanut butter'],
    ['en', 'avocado', 'Guacamole'],
    ['de', 'Linsen', 'Lentil soup'],
  ])('removes a food of another group: %s "%s", %s', async (language, query, name) => {
    expect(await isMatch(language, query, name)).toBe(false);
  });

  it.each([
    ['en', 'apples', 'Pineapple'],
    ['de', 'Apfel', 'Potatoes, boiled'],
    ['de', 'Ei', 'Whey protein powder'],
  ])('removes a food that shares only letters: %s "%s", %s', async (language, query, name) => {
    expect(await isMatch(language, query, name)).toBe(false);
  });

  it('returns nothing for a blank query', async () => {
    await expect(filterIds('en', ' ')).resolves.toEqual([]);
  });
});

describe('listReadyToEatFoods', () => {
  it('leaves out foods that need cooking', async () => {
    const names = (await listReadyToEatFoods(catalog, 5)).map(({ food }) => food.names.en);

    expect(names).toContain('Lentils, cooked');
    expect(names).not.toContain('Lentils, dry');
  });

  it('stops at maxRank', async () => {
    const ranks = (await listReadyToEatFoods(catalog, 2)).map(({ rank }) => rank);

    expect(new Set(ranks)).toEqual(new Set([1, 2]));
  });

  it('is ordered by rank', async () => {
    const ranks = (await listReadyToEatFoods(catalog, 5)).map(({ rank }) => rank);

    expect(ranks).toEqual(ranks.toSorted());
  });
});
