import { compact, minBy, sortBy } from 'es-toolkit';
import type { Food } from '../types/food.type';
import type { GapCandidate, GapPortion, GapSuggestion, GapTarget } from '../types/gap.type';
import type { Nutrients } from '../types/nutrient.type';
import { isGoalMet } from './goal.rule';
import { FLOAT_TOLERANCE } from './nutrient.rule';

/** A food outside these limits is a poor source of the nutrient: too diluted, or too rich. */
const SOURCE_LIMITS = {
  protein: { minGramsPer100g: 3, maxKcalPerGram: 30 },
  fiber: { minGramsPer100g: 1.4, maxKcalPerGram: 60 },
};

/** Returns how badly a portion fits the gap, or `null` if it does not qualify. */
type GetFitCost = (portion: GapPortion, target: GapTarget) => number | null;

/**
 * Returns the best portion of each good source. The user's foods come first, in the order of
 * `candidates`. Everyday foods follow by the sum of their rank, fit cost and energy cost.
 */
export function rankSuggestions(
  candidates: GapCandidate[],
  target: GapTarget,
  getFitCost: GetFitCost,
): GapSuggestion[] {
  const goodSources = candidates.filter(({ food }) => isGoodSource(food, target));
  const entries = goodSources.flatMap(({ food, origin, rank, getPortions }) => {
    const best = findBestPortion(getPortions(), target, getFitCost);
    if (!best) {
      return [];
    }
    const { amount, nutrients } = best.portion;
    const reachesGoal = isGoalMet(nutrients[target.nutrient], target.grams);
    return {
      suggestion: { food, origin, amount, nutrients, reachesGoal },
      cost: origin === 'everyday' ? rank + best.cost : 0,
    };
  });
  return sortBy(entries, ['cost']).map(({ suggestion }) => suggestion);
}

function findBestPortion(portions: GapPortion[], target: GapTarget, getFitCost: GetFitCost) {
  const options = portions.map(portion => {
    const energyCost = getEnergyCost(portion.nutrients, portion.multiplier, target);
    const fitCost = energyCost <= 1 ? getFitCost(portion, target) : null;
    return fitCost === null ? null : { portion, cost: fitCost + energyCost };
  });
  return minBy(compact(options), ({ cost }) => cost);
}

function isGoodSource({ baseUnit, nutrients }: Food, target: GapTarget): boolean {
  const { nutrient } = target;
  const isDiluted =
    baseUnit !== 'serving' && (nutrients[nutrient] ?? 0) < SOURCE_LIMITS[nutrient].minGramsPer100g;
  return !isDiluted && getEnergyCost(nutrients, 1, target) <= 1 + FLOAT_TOLERANCE;
}

/**
 * Returns the kcal per gram of the nutrient, as a share of the limit. The multiplier
 * scales it, so that only lean sources are doubled. Unknown kcal cost nothing.
 */
function getEnergyCost(nutrients: Nutrients, multiplier: number, { nutrient }: GapTarget): number {
  const grams = nutrients[nutrient];
  if (!grams) {
    return Infinity;
  }
  const kcalPerGram = (nutrients.kcal ?? 0) / grams;
  return (multiplier * kcalPerGram) / SOURCE_LIMITS[nutrient].maxKcalPerGram;
}
