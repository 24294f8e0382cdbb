import { getFoodKey, indexFoods, listFoodIds } from '../rules/food.rule';
import { selectRecents } from '../storage/recent.storage';
import type { Amount, Food } from '../types/food.type';
import type { Recent } from '../types/meal.type';
import { findCatalogFoods } from './catalog.service';
import type { ServiceContext } from './context.service';
import { findUserFoods } from './userFood.service';

const MAX_LISTED_RECENTS = 60;

/** By `getFoodKey`. */
export type LastAmounts = Record<string, Amount>;

export interface RecentFoods {
  /** The most recently logged foods that still exist, newest first, with their current values. */
  foods: Food[];
  /** Covers every food that was ever logged. */
  lastAmounts: LastAmounts;
}

export function indexLastAmounts(recents: Recent[]): LastAmounts {
  return Object.fromEntries(recents.map(recent => [getFoodKey(recent.foodRef), recent.amount]));
}

export async function getRecentFoods({ diary, catalog }: ServiceContext): Promise<RecentFoods> {
  const recents = await diary.read(selectRecents);
  const refs = recents.slice(0, MAX_LISTED_RECENTS).map(recent => recent.foodRef);
  const [catalogFoods, userFoods] = await Promise.all([
    findCatalogFoods(catalog, listFoodIds(refs, 'catalog')),
    diary.read(sql => findUserFoods(sql, refs)),
  ]);
  const foods = indexFoods([...catalogFoods, ...userFoods]);
  return {
    foods: refs.flatMap(ref => foods.get(getFoodKey(ref)) ?? []),
    lastAmounts: indexLastAmounts(recents),
  };
}
