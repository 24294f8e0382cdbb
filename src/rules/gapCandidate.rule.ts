import type { Amount, Food, FoodGroup, WeightUnit } from '../types/food.type';
import type { GapCandidate, GapOrigin, RankedFood } from '../types/gap.type';
import { isMeasuredUnit } from './amount.rule';
import { getInitialAmount } from './amountInput.rule';
import { getFoodKey, indexFoods } from './food.rule';
import { isSupplement } from './gapPortion.rule';

/** Occasional and niche foods are suggested only once the user has logged them. */
export const MAX_EVERYDAY_RANK = 3;

const EXCLUDED_GROUPS: FoodGroup[] = [
  'sweets',
  'pastries',
  'alcohol',
  'drinks',
  'hotDrinks',
  'fats',
  'spices',
  'babyFoods',
];

/** The groups in which a raw or dried food is eaten as it is. */
const RAW_EDIBLE_GROUPS: FoodGroup[] = [
  'fruits',
  'vegetables',
  'nuts',
  'salads',
  'juices',
  'cheese',
];

const UNCOOKED_NAME_PATTERN = /\b(raw|dry|dried|uncooked)\b/i;
const INGREDIENT_NAME_PATTERN = /\b(flour|powder|dough|crude|dehydrated|unprepared)\b/i;

interface GapSources {
  /** Newest first. */
  recentFoods: Food[];
  labelFoods: Food[];
  /** Up to `MAX_EVERYDAY_RANK`. */
  readyToEatFoods: RankedFood[];
  /** The `readyToEat` flag of each recent that is an everyday food, by catalog id. */
  readyToEatFlags: Map<string, boolean>;
  /** By `getFoodKey`. */
  lastAmounts: Record<string, Amount>;
  weightUnit: WeightUnit;
}

/** Lists each food that may be suggested once: recents, then label foods, then everyday foods. */
export function listGapCandidates(sources: GapSources): GapCandidate[] {
  const { recentFoods, labelFoods, readyToEatFoods, readyToEatFlags } = sources;
  const readyRecents = recentFoods.filter(food => isReadyToEat(food, readyToEatFlags));
  const recentsByKey = indexFoods(readyRecents);
  const candidates = [
    ...readyRecents.map(food => createCandidate(food, 'recent', 0, sources)),
    ...labelFoods.map(food => createCandidate(food, 'label', 0, sources)),
    ...readyToEatFoods.map(({ food, rank }) => createCandidate(food, 'everyday', rank, sources)),
  ];
  return candidates.filter(
    ({ food, origin }) =>
      !EXCLUDED_GROUPS.includes(food.group) &&
      (origin === 'recent' || !recentsByKey.has(getFoodKey(food.ref))),
  );
}

function createCandidate(
  food: Food,
  origin: GapOrigin,
  rank: number,
  sources: GapSources,
): GapCandidate {
  return { food, origin, rank, getUsualAmounts: () => listUsualAmounts(food, sources) };
}

function listUsualAmounts(food: Food, { lastAmounts, weightUnit }: GapSources): Amount[] {
  const lastAmount = lastAmounts[getFoodKey(food.ref)];
  const initialAmount = getInitialAmount(food, lastAmount, weightUnit);
  if (initialAmount !== lastAmount) {
    return isSupplement(food) ? [] : [initialAmount];
  }
  const hasHouseholdDefault = !isSupplement(food) && !isMeasuredUnit(food.defaultAmount.unit);
  return hasHouseholdDefault ? [lastAmount, food.defaultAmount] : [lastAmount];
}

function isReadyToEat(food: Food, flags: Map<string, boolean>): boolean {
  if (food.ref.kind !== 'catalog' || isSupplement(food)) {
    return true;
  }
  return flags.get(food.ref.id) ?? !isIngredientRecord(food);
}

/** A table record has no `readyToEat` flag, so its group and its English name decide. */
function isIngredientRecord({ group, names }: Food): boolean {
  const needsCooking = !RAW_EDIBLE_GROUPS.includes(group) && UNCOOKED_NAME_PATTERN.test(names.en);
  return needsCooking || group === 'sauces' || INGREDIENT_NAME_PATTERN.test(names.en);
}
