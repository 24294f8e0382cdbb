/** @jest-environment node */
import { buildCatalog } from '../../catalog/catalog.builder';
import { openNodeDatabase } from '../../dev/node/sqlite.node';
import { searchCatalog } from '../../src/services/catalog.service';
import { createRecord } from '../catalog/fixture.support';
import { describeWithTables } from '../catalog/tables.support';
import { setUpCatalog } from './catalog.support';

const { searchFoods, searchNames } = setUpCatalog();

describe('the order of results', () => {
  it.each([
    ['a plain food before a dish', 'lentil', 'Lentils, dry', 'Lentil soup'],
    ['a food as eaten before the dry one', 'brown rice', 'Brown rice, cooked', 'Brown rice, dry'],
    [
      'an everyday food before a table record',
      'lentil',
      'Lentil soup',
      'Lentils, boiled, with salt',
    ],
    ['a kind of the food before a product made of it', 'milk', 'Milk 2%', 'Milk chocolate'],
    ['a whole word before a part of one', 'melon', 'Cantaloupe', 'Watermelon'],
    ['a whole word before a longer one', 'ham', 'Ham sandwich', 'Hamburger'],
    [
      'a different food before a near duplicate',
      'lentils',
      'Lentils, sprouted, cooked, stir-fried, with salt',
      'Lentils, boiled, with salt',
    ],
  ])('puts %s', async (_, query, ...expectedNames) => {
    const names = await searchNames('en', query, 300);

    expect([...new Set(names)].filter(name => expectedNames.includes(name))).toEqual(expectedNames);
  });

  it.each([
    ['en', 'Raisins'],
    ['fr', 'Grapes'],
  ])('prefers the user\'s language: %s "raisin"', async (language, expectedName) => {
    expect((await searchNames(language, 'raisin'))[0]).toBe(expectedName);
  });

  it.each([
    ['en', 'c'],
    ['en', 'lentils'],
    ['en', 'mayonaise'],
    ['en', 'Chobani greek yogurt'],
    ['de', 'Kartofeln'],
    ['es', 'hígado de pollo'],
  ])('is the same at a higher limit: %s "%s"', async (language, query) => {
    const names = await searchNames(language, query, 120);

    for (const limit of [1, 5, 30, 60]) {
      expect(await searchNames(language, query, limit)).toEqual(names.slice(0, limit));
    }
  });

  it('lists no food twice', async () => {
    const ids = (await searchFoods('en', 'milk', 500)).map(food => food.ref.id);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

describeWithTables('the order of results from several tables', () => {
  it("puts a name in the user's language before one in English", async () => {
    const isGerman = (await searchFoods('de', 'Kaninchen')).map(
      food => food.names.de !== undefined,
    );

    expect(isGerman.lastIndexOf(true)).toBe(isGerman.indexOf(false) - 1);
  });
});

describe('records with the same name', () => {
  async function searchIds(secondKcal) {
    const createQuince = (id, en, kcal) =>
      createRecord({
        id,
        names: { en },
        nutrients: { protein: 0.4, fiber: 1.9, kcal, lowerBounds: [] },
      });
    const records = [
      createQuince('sr28:1', 'Quinces, raw', 57),
      createQuince('swiss:1', 'Quince, fresh', secondKcal),
    ];
    const catalog = await openNodeDatabase((await buildCatalog([], records)).bytes);
    const foods = await searchCatalog(catalog, { query: 'quin', language: 'en', limit: 10 });
    await catalog.close();
    return foods.map(food => food.ref.id);
  }

  it('are shown once if their figures are close', async () => {
    await expect(searchIds(52)).resolves.toEqual(['sr28:1']);
  });

  it('are all shown if their figures differ', async () => {
    await expect(searchIds(120)).resolves.toEqual(['sr28:1', 'swiss:1']);
  });
});
