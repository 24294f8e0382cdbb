import { findQueryAmount } from '../../src/rules/queryAmount.rule';
import { buildItem, createTestContext, findCatalogFood } from '../support/diary.support';
import { createTestFormatter } from '../support/formatter.support';

const { getUnitNames } = createTestFormatter();

async function findFirstResultAmount(query) {
  return findQueryAmount(query, await findCatalogFood(createTestContext(), query), getUnitNames);
}

test.each([
  ['3 eggs', { quantity: 3, unit: 'large' }],
  ['6 oz chicken breast', { quantity: 6, unit: 'oz' }],
  ['150g yogurt', { quantity: 150, unit: 'g' }],
  ['2 cups lentils', { quantity: 2, unit: 'cup' }],
  ['1/2 banana', { quantity: 0.5, unit: 'medium' }],
])('the query %j sets the amount of its first result', async (query, expected) => {
  expect(await findFirstResultAmount(query)).toEqual(expected);
});

test.each(['eggs', '2% milk', '1 percent milk', '2 rice', '60 eggs'])(
  'the query %j sets no amount',
  async query => {
    expect(await findFirstResultAmount(query)).toBeUndefined();
  },
);

test('a number that belongs to the name of the food sets no amount', () => {
  const { food } = buildItem({ name: '100 g bar' });
  expect(findQueryAmount('100 g bar', food, getUnitNames)).toBeUndefined();
});
