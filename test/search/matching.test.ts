import fc from 'fast-check';
import { LANGUAGES } from '../../src/constants/language.constant';
import { searchCatalog } from '../../src/services/catalog.service';
import { describeWithTables } from '../catalog/tables.support';
import { setUpCatalog } from './catalog.support';

const { catalog, searchFoods, searchNames } = setUpCatalog();

describe('searchCatalog', () => {
  it.each([
    ['any word order', 'en', 'butter peanut', 'Peanut butter'],
    ['a prefix', 'en', 'lenti', 'Lentils, cooked'],
    ['a prefix of each word', 'en', 'pean butt', 'Peanut butter'],
    ['capitals', 'en', 'LENTILS', 'Lentils, cooked'],
    ['missing accents', 'pt', 'pessego', 'Peach'],
    ['combining accents', 'fr', 'pe\u0302che', 'Peach'],
    ['ss for ß', 'de', 'Weissbrot', 'White bread'],
    ['oe for œ', 'fr', 'oeuf dur', 'Egg, boiled'],
    ['ae for ä', 'de', 'Huettenkaese', 'Cottage cheese'],
    ['an English plural', 'en', 'peaches', 'Peach'],
    ['a German plural', 'de', 'Spiegeleier', 'Egg, fried'],
    ['a Spanish singular', 'es', 'nuez', 'Walnuts'],
    ['an Italian plural', 'it', 'pesche', 'Peach'],
    ['a Portuguese plural', 'pt', 'limões sicilianos', 'Lemon'],
    ['run-together words', 'en', 'cottagecheese', 'Cottage cheese'],
    ['the start of run-together words', 'en', 'cottagech', 'Cottage cheese'],
    ['run-together words among others', 'en', 'crunchy peanutbutter', 'Peanut butter, crunchy'],
    ['a word written apart', 'en', 'water melon', 'Watermelon'],
    ['the parts of a German compound', 'de', 'Suppe mit Linsen', 'Lentil soup'],
    ['a regional alias', 'de', 'Erdäpfel', 'Potatoes, boiled'],
    ["another language's name", 'it', 'lentejas', 'Lentils, cooked'],
    ['a missing letter', 'en', 'lentls', 'Lentils, cooked'],
    ['an extra letter', 'en', 'bannana', 'Banana'],
    ['a wrong first letter', 'en', 'vanana', 'Banana'],
    ['swapped letters', 'en', 'quinao', 'Quinoa, cooked'],
    ['the wrong letter doubled', 'en', 'brocolli', 'Broccoli, cooked'],
    ['a typo that a table also has', 'en', 'chicken brest', 'Chicken breast, cooked'],
    ['a percentage', 'en', '2% milk', 'Milk 2%'],
    ['a percentage in words', 'es', 'leche 2 por ciento', 'Milk 2%'],
    ['a decimal comma', 'de', 'Milch 1,5', 'Semi-skimmed milk 1.5%'],
    ['a leading amount', 'en', '2 fried eggs', 'Egg, fried'],
    ['a descriptive word', 'en', 'organic banana', 'Banana'],
    ['a state that the name implies', 'de', 'Apfel roh', 'Apple'],
    ['quotes and brackets', 'en', '"lentils" (cooked)', 'Lentils, cooked'],
    [
      "the record's own name",
      'en',
      'Lentils, mature seeds, cooked, boiled, without salt',
      'Lentils, cooked',
    ],
  ])('understands %s: %s "%s"', async (_, language, query, expectedName) => {
    expect((await searchNames(language, query))[0]).toBe(expectedName);
  });

  it('finds a singular that ends in "s" by its plural', async () => {
    expect(await searchNames('de', 'Kekse')).toContain('Oatmeal cookie');
  });

  it.each([
    ['pt', 'jiló'],
    ['pt', 'broa'],
    ['pt', 'coxinha'],
    ['es', 'birria'],
    ['en', 'huel'],
    ['it', 'friselle'],
    ['de', 'Handkäse'],
  ])('does not correct an unknown food to an unrelated one: %s "%s"', async (language, query) => {
    await expect(searchNames(language, query)).resolves.toEqual([]);
  });

  it.each([
    ['en', 'apple with skin', /peeled|without skin/i],
    ['de', 'Kaffee mit Zucker', /no sugar|^coffee, black/i],
    ['pt', 'café com açúcar', /no sugar|^coffee, black/i],
  ])('excludes a food that lacks the ingredient: %s "%s"', async (language, query, pattern) => {
    const names = await searchNames(language, query, 100);

    expect(names).not.toEqual([]);
    expect(names.filter(name => pattern.test(name))).toEqual([]);
  });

  it('does not correct a word that matches', async () => {
    expect(
      (await searchNames('en', 'beer', 100)).filter(
        name => /^beef/i.test(name) && !/beer/i.test(name),
      ),
    ).toEqual([]);
  });

  it('translates an everyday word for the table records', async () => {
    const foods = await searchFoods('es', 'conejo');

    expect(foods.find(food => food.names.es === undefined).names.en).toMatch(/rabbit/i);
  });

  it.each([
    ['de', 'Fasan'],
    ['fr', 'faisan'],
    ['es', 'faisán'],
    ['it', 'fagiano'],
    ['pt', 'faisão'],
  ])('translates a glossary word for the table records: %s "%s"', async (language, query) => {
    expect((await searchNames(language, query))[0]).toMatch(/^pheasant/i);
  });

  it('splits a German compound that the catalog lacks', async () => {
    expect((await searchNames('de', 'Fasanenbrust'))[0]).toMatch(/pheasant, breast/i);
  });

  it.each(['', '   ', '%', '_', '*', "'", '[', 'qqqq', "'; DROP TABLE food; --"])(
    'finds nothing for "%s"',
    async query => {
      await expect(searchFoods('en', query)).resolves.toEqual([]);
    },
  );

  it('resolves for any text', async () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.string({
        unit: fc.integer({ min: 0, max: 0xffff }).map(code => String.fromCharCode(code)),
      }),
      fc.constantFrom('constructor', '__proto__', 'toString'),
    );

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...LANGUAGES), textArbitrary, async (language, query) => {
        expect((await searchFoods(language, query)).length).toBeLessThanOrEqual(10);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('ignores the end of a very long query', async () => {
    expect((await searchNames('en', `${'lentils '.repeat(100_000)}qqqq`))[0]).toBe(
      'Lentils, cooked',
    );
  });

  it('runs at most five statements for a query that needs no correction', async () => {
    const execute = jest.fn(catalog.execute);

    await searchCatalog({ execute }, { query: 'red lentils', language: 'en', limit: 100 });

    expect(execute.mock.calls.length).toBeLessThanOrEqual(5);
  });
});

describeWithTables("search in the tables' own languages", () => {
  it('finds a Finnish name', async () => {
    const [food] = await searchFoods('en', 'ruisleipä');

    expect(food).toMatchObject({
      source: 'finnish',
      names: { en: expect.stringMatching(/rye bread/i) },
    });
  });

  it('finds a French name', async () => {
    const [food] = await searchFoods('fr', 'salade de museau');

    expect(food.ref.id).toBe('ciqual:8406');
  });
});
