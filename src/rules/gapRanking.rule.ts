import { compact, minBy, partition, sortBy } from 'es-toolkit';
import type { Food } from '../types/food.type';
import type {
  GapCandidate,
  GapPortion,
  GapSuggestion,
  GapTarget,
  PortionCriteria,
} from '../types/gap.type';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import { listGapPortions } from './gapPortion.rule';
import { isGoalMet } from './goal.rule';
import { FLOAT_TOLERANCE } from './nutrient.rule';

/** A food outside these limits is a poor source of the nutrient: too diluted, or too rich. */
const SOURCE_LIMITS = {
  protein: { minGramsPer100g: 3, maxKcalPerGram: 30 },
  fiber: { minGramsPer100g: 1.4, maxKcalPerGram: 60 },
};

const BATCH_SIZE = 50;

export interface RankingCriteria extends PortionCriteria {
  /** Returns how badly a qualifying portion fits the gap. */
  getFitCost: (grams: number, multiplier: number) => number;
}

interface ScoredSuggestion {
  suggestion: GapSuggestion;
  cost: number;
}

/**
 * Yields the best portion of each good source. The user's foods come first, in the order of
 * `candidates`. Everyday foods follow by the sum of their rank, fit cost and energy cost.
 * `candidates` must be sorted by rank, and are scored only as far as the caller iterates.
 */
export function* rankSuggestions(
  candidates: GapCandidate[],
  target: GapTarget,
  criteria: RankingCriteria,
): Generator<GapSuggestion> {
  let pendingEntries: ScoredSuggestion[] = [];
  for (let startIndex = 0; startIndex < candidates.length; startIndex += BATCH_SIZE) {
    const endIndex = startIndex + BATCH_SIZE;
    const newEntries = candidates
      .slice(startIndex, endIndex)
      .map(candidate => scoreCandidate(candidate, target, criteria));
    const entries = [...pendingEntries, ...compact(newEntries)];

    // No later candidate can cost less than its rank.
    const minLaterCost = candidates[endIndex]?.rank ?? Infinity;
    const [finalEntries, laterEntries] = partition(entries, ({ cost }) => cost <= minLaterCost);
    pendingEntries = laterEntries;
    yield* sortBy(finalEntries, ['cost']).map(({ suggestion }) => suggestion);
  }
}

function scoreCandidate(
  candidate: GapCandidate,
  target: GapTarget,
  criteria: RankingCriteria,
): ScoredSuggestion | null {
  const { food, origin, rank } = candidate;
  const best = isGoodSource(food, target.nutrient) && findBestPortion(candidate, criteria);
  if (!best) {
    return null;
  }
  const { amount, nutrients } = best.portion;
  const reachesGoal = isGoalMet(nutrients[target.nutrient], target.grams);
  return {
    suggestion: { food, origin, amount, nutrients, reachesGoal },
    cost: origin === 'everyday' ? rank + best.cost : 0,
  };
}

function findBestPortion({ food, getUsualAmounts }: GapCandidate, criteria: RankingCriteria) {
  const { nutrient, getFitCost } = criteria;
  const options: { portion: GapPortion; cost: number }[] = [];
  for (const usualAmount of getUsualAmounts()) {
    for (const portion of listGapPortions(food, usualAmount, criteria)) {
      const { nutrients, multiplier } = portion;
      const energyCost = getEnergyCost(nutrients, multiplier, nutrient);
      if (energyCost <= 1) {
        const fitCost = getFitCost(nutrients[nutrient] ?? 0, multiplier);
        options.push({ portion, cost: fitCost + energyCost });
      }
    }
  }
  return minBy(options, ({ cost }) => cost);
}

function isGoodSource({ baseUnit, nutrients }: Food, nutrient: GoalNutrient): boolean {
  const isDiluted =
    baseUnit !== 'serving' && (nutrients[nutrient] ?? 0) < SOURCE_LIMITS[nutrient].minGramsPer100g;
  return !isDiluted && getEnergyCost(nutrients, 1, nutrient) <= 1 + FLOAT_TOLERANCE;
}

/**
 * Returns the kcal per gram of the nutrient, as a share of the limit. The multiplier
 * scales it, so that only lean sources are doubled. Unknown kcal cost nothing.
 */
function getEnergyCost(nutrients: Nutrients, multiplier: number, nutrient: GoalNutrient): number {
  const grams = nutrients[nutrient];
  if (!grams) {
    return Infinity;
  }
  const kcalPerGram = (nutrients.kcal ?? 0) / grams;
  return (multiplier * kcalPerGram) / SOURCE_LIMITS[nutrient].maxKcalPerGram;
}
