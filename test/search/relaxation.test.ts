import { setUpCatalog } from './catalog.support';

const { searchNames } = setUpCatalog();

describe('a query that no food matches in full', () => {
  it.each([
    ['a leading brand', 'en', 'Kirkland Signature almonds', 'Almonds'],
    ['a trailing brand', 'es', 'leche entera lala', 'Whole milk 3.5%'],
    ['a brand before an unfinished word', 'en', 'Kirkland almo', 'Almonds'],
    ['a flavor before the noun', 'en', 'matcha latte', 'Caffè latte'],
    ['a flavor after the noun', 'it', 'gelato al pistacchio', 'Vanilla ice cream'],
    ['"fillet" in a compound', 'de', 'Doradenfilet', 'Sea bream, cooked'],
  ])('loses %s: %s "%s"', async (_, language, query, expectedName) => {
    expect((await searchNames(language, query))[0]).toBe(expectedName);
  });

  it.each([
    ['fr', 'carottes sautées', 'Carrots, cooked'],
    ['it', 'spinaci grigliati', 'Spinach, cooked'],
  ])(
    'finds the cooked food for a cooking method: %s "%s"',
    async (language, query, expectedName) => {
      expect((await searchNames(language, query))[0]).toBe(expectedName);
    },
  );

  it.each([
    ['no word is known', 'en', 'qqqq zzzz'],
    ['only an adjective is known', 'en', 'huel black'],
    ['only a cooking method is known', 'en', 'fried qqqq'],
    ['only an ingredient is known', 'pt', 'coxinha de frango'],
  ])('finds nothing if %s: %s "%s"', async (_, language, query) => {
    await expect(searchNames(language, query)).resolves.toEqual([]);
  });
});

describe('a query that only table records match', () => {
  it('lists the generic food after them', async () => {
    const names = await searchNames('en', 'Chobani greek yogurt');

    expect(names[0]).toMatch(/Chobani/);
    expect(names).toContain('Greek yogurt, plain, nonfat');
  });
});
