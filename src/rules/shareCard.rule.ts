import { sumBy, uniq } from 'es-toolkit';
import type { Amount, FoodAmount } from '../types/food.type';

/** Adds up the amounts of one food for each unit, in order of first use. No unit is converted. */
export function sumAmounts(items: FoodAmount[]): Amount[] {
  const amounts = items.map(item => item.amount);
  return uniq(amounts.map(amount => amount.unit)).map(unit => {
    const unitAmounts = amounts.filter(amount => amount.unit === unit);
    return { unit, quantity: sumBy(unitAmounts, amount => amount.quantity) };
  });
}
