import { filterByName } from '../../src/rules/search.rule';

const filterNames = (names, query) => filterByName(names, query, name => name);

describe('filterByName', () => {
  it.each([
    ['a prefix', 'prot', 'My protein bar'],
    ['any word order', 'bar protein', 'My protein bar'],
    ['missing accents', 'creme', 'Crème brûlée'],
    ['ue for ü', 'muesli', 'Müsli'],
    ['a plural', 'berries', 'Berry smoothie'],
    ['run-together words', 'proteinbar', 'Protein bar'],
    ['a word written apart', 'oat meal', 'Oatmeal'],
    ['a short word written apart', 'protein bar', 'Proteinbar'],
    ['the end of a compound', 'brot', 'Eiweißbrot'],
    ['one typo', 'protien', 'Protein bar'],
    ['a decimal comma', '1,5', 'Milk 1.5%'],
    ['another script', 'гре', 'Гречка'],
    ['a symbol', '%', 'Milk 1.5%'],
    ['an emoji', '🥣', 'Breakfast 🥣'],
  ])('matches %s', (_, query, name) => {
    expect(filterNames(['Tuna', name], query)).toEqual([name]);
  });

  it('returns every item for a blank query', () => {
    expect(filterNames(['Tuna', 'Oats'], ' ')).toEqual(['Tuna', 'Oats']);
  });

  it('requires every word', () => {
    expect(filterNames(['Protein bar'], 'protein shake')).toEqual([]);
  });

  it('puts the exact name first, then names that start with the query', () => {
    expect(filterNames(['Overnight oats', 'Oats and milk', 'Oats'], 'oats')).toEqual([
      'Oats',
      'Oats and milk',
      'Overnight oats',
    ]);
  });

  it('allows no typo if a name matches without one', () => {
    expect(filterNames(['Batter', 'Butter'], 'butter')).toEqual(['Butter']);
  });

  it('allows no typo in a short word', () => {
    expect(filterNames(['Beef stew'], 'beer')).toEqual([]);
  });
});
