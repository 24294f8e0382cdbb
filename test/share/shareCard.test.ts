import { sumAmounts } from '../../src/rules/shareCard.rule';
import { buildItem } from '../support/diary.support';

function buildAmountItem(quantity, unit) {
  return { ...buildItem(), amount: { quantity, unit } };
}

test('repeats in one unit add up', () => {
  const items = [buildAmountItem(0.5, 'cup'), buildAmountItem(2, 'cup')];

  expect(sumAmounts(items)).toEqual([{ quantity: 2.5, unit: 'cup' }]);
});

test('repeats in different units keep a sum for each unit', () => {
  const items = [buildAmountItem(1, 'cup'), buildAmountItem(150, 'g'), buildAmountItem(1, 'cup')];

  expect(sumAmounts(items)).toEqual([
    { quantity: 2, unit: 'cup' },
    { quantity: 150, unit: 'g' },
  ]);
});
