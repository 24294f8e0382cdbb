import type { SqlExecutor } from '../platform/database.interface';
import { listFoodIds } from '../rules/food.rule';
import { buildGap } from '../rules/gap.rule';
import { listGapCandidates, MAX_EVERYDAY_RANK } from '../rules/gapCandidate.rule';
import { convertLabelToFood } from '../rules/labelFood.rule';
import { selectReadyToEatFlags } from '../storage/catalogFood.storage';
import type { DateKey } from '../types/date.type';
import type { WeightUnit } from '../types/food.type';
import type { DayGaps, GapCandidate, RankedFood } from '../types/gap.type';
import { listReadyToEatFoods } from './catalog.service';
import type { LabelFood } from '../types/labelFood.type';
import type { ServiceContext } from './context.service';
import { getDay } from './day.service';
import { listLabelFoods } from './labelFood.service';
import { getRecentFoods, type RecentFoods } from './recent.service';

/** The catalog is read-only, and this list is the slowest read behind the suggestions. */
const readyToEatCache = new WeakMap<SqlExecutor, RankedFood[]>();

export interface GapRequest {
  date: DateKey;
  weightUnit: WeightUnit;
}

type UserFoods = [recents: RecentFoods, labels: LabelFood[]];

/** Resolves to `null` if no goals are set. A caller with a cache passes its own `readUserFoods`. */
export async function getDayGaps(
  context: ServiceContext,
  { date, weightUnit }: GapRequest,
  readUserFoods = (): Promise<UserFoods> =>
    Promise.all([getRecentFoods(context), listLabelFoods(context)]),
): Promise<DayGaps | null> {
  const { totals, goals } = await getDay(context, date);
  if (!goals) {
    return null;
  }
  const candidates = await loadCandidates(context, weightUnit, readUserFoods);
  return {
    totals,
    goals,
    gaps: {
      protein: buildGap(candidates, totals, 'protein', goals.protein),
      fiber: buildGap(candidates, totals, 'fiber', goals.fiber),
    },
  };
}

async function loadCandidates(
  context: ServiceContext,
  weightUnit: WeightUnit,
  readUserFoods: () => Promise<UserFoods>,
): Promise<GapCandidate[]> {
  const [[{ foods: recentFoods, lastAmounts }, labels], readyToEatFoods] = await Promise.all([
    readUserFoods(),
    getCachedReadyToEatFoods(context.catalog),
  ]);
  const recentRefs = recentFoods.map(food => food.ref);
  const recentIds = listFoodIds(recentRefs, 'catalog');
  return listGapCandidates({
    recentFoods,
    labelFoods: labels.map(convertLabelToFood),
    readyToEatFoods,
    readyToEatFlags: await selectReadyToEatFlags(context.catalog, recentIds),
    lastAmounts,
    weightUnit,
  });
}

async function getCachedReadyToEatFoods(catalog: SqlExecutor): Promise<RankedFood[]> {
  const foods =
    readyToEatCache.get(catalog) ?? (await listReadyToEatFoods(catalog, MAX_EVERYDAY_RANK));
  readyToEatCache.set(catalog, foods);
  return foods;
}
