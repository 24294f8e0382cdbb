import { EMPTY_SAVED_FILTER } from '../../src/constants/savedMeal.constant';
import { filterSavedMeals, getEffectiveFilter } from '../../src/rules/savedFilter.rule';
import { listTags, parseTags } from '../../src/rules/tag.rule';
import { buildSavedMeal } from './savedMeal.support';

const SAVED_MEALS = [
  buildSavedMeal({ name: 'Pea soup', folderId: 'soups', tags: ['vegan', 'quick'] }),
  buildSavedMeal({ name: 'Bean soup', folderId: 'soups' }),
  buildSavedMeal({ name: 'Müsli', tags: ['quick'] }),
];

test.each([
  [{}, ['Pea soup', 'Bean soup', 'Müsli']],
  [{ query: 'musli' }, ['Müsli']],
  [{ folderId: 'soups' }, ['Pea soup', 'Bean soup']],
  [{ tag: 'quick' }, ['Pea soup', 'Müsli']],
  [{ folderId: 'soups', tag: 'quick' }, ['Pea soup']],
])('the filter %j lists %j', (filter, expectedNames) => {
  const matches = filterSavedMeals(SAVED_MEALS, { ...EMPTY_SAVED_FILTER, ...filter });

  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});

test('a folder or tag without a chip no longer filters', () => {
  const filter = { query: '', folderId: 'soups', tag: 'quick' };

  expect(getEffectiveFilter(filter, [], [])).toEqual(EMPTY_SAVED_FILTER);
});

test('each tag is listed once, alphabetically', () => {
  expect(listTags(SAVED_MEALS)).toEqual(['quick', 'vegan']);
});

test.each([
  ['', []],
  ['quick, high fiber,', ['quick', 'high fiber']],
  [' #quick , Quick, #', ['quick']],
])('the tag field reads "%s" as %j', (text, expectedTags) => {
  expect(parseTags(text, [])).toEqual({ value: expectedTags });
});

test('a typed tag takes the spelling of a known tag', () => {
  expect(parseTags('sunday', ['Sunday'])).toEqual({ value: ['Sunday'] });
});

test('a tag of more than 60 characters is refused', () => {
  expect(parseTags(`quick, ${'a'.repeat(61)}`, []).error.code).toBe('nameTooLong');
});
