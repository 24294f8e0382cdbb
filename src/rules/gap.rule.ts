import { differenceBy } from 'es-toolkit';
import type { Gap, GapCandidate, GapPortion, GapSuggestion, GapTarget } from '../types/gap.type';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import { rankSuggestions } from './gapRanking.rule';
import { selectVariedSuggestions } from './gapVariety.rule';
import { isGoalMet } from './goal.rule';
import { FLOAT_TOLERANCE } from './nutrient.rule';
import { roundNutrient } from './rounding.rule';

const MAX_SUGGESTION_COUNT = 8;

/** With fewer matches than this, partial matches fill the list. */
const MIN_MATCH_COUNT = 3;

/** The share of the gap that a match provides. */
const MATCH_RANGE = { min: 0.8, max: 1.5 };

/** The cost of a match that stays under the goal. One step of everyday rank costs 1. */
const SHORTFALL_COST = 0.6;

/** A smaller gap counts as almost reached. */
const MIN_GAP_GRAMS = 1;

const MIN_PARTIAL_MATCH_GRAMS = { protein: 15, fiber: 5 };

export function buildGap(
  candidates: GapCandidate[],
  totals: Nutrients,
  nutrient: GoalNutrient,
  goal: number,
): Gap {
  if (isGoalMet(totals[nutrient], goal)) {
    return { status: 'reached' };
  }
  const target = { nutrient, grams: goal - (totals[nutrient] ?? 0) };
  if (target.grams + FLOAT_TOLERANCE < MIN_GAP_GRAMS) {
    return { status: 'almostReached' };
  }
  const rankedMatches = rankSuggestions(candidates, target, getMatchCost);
  const matches = selectVariedSuggestions(rankedMatches, MAX_SUGGESTION_COUNT);
  return {
    status: 'open',
    remainingGrams: goal - (roundNutrient(totals, nutrient, { goal }) ?? 0),
    matches,
    partialMatches:
      matches.length < MIN_MATCH_COUNT ? listPartialMatches(candidates, target, matches) : [],
  };
}

function listPartialMatches(
  candidates: GapCandidate[],
  target: GapTarget,
  matches: GapSuggestion[],
): GapSuggestion[] {
  const unlistedCandidates = differenceBy(candidates, matches, ({ food }) => food);
  const rankedMatches = rankSuggestions(unlistedCandidates, target, getPartialMatchCost);
  return selectVariedSuggestions(rankedMatches, MAX_SUGGESTION_COUNT - matches.length);
}

/** Prefers a portion that reaches the goal, and the usual amount over its multiples. */
function getMatchCost({ nutrients, multiplier }: GapPortion, target: GapTarget): number | null {
  const grams = nutrients[target.nutrient] ?? 0;
  const share = grams / target.grams;
  if (share < MATCH_RANGE.min - FLOAT_TOLERANCE || share > MATCH_RANGE.max + FLOAT_TOLERANCE) {
    return null;
  }
  return multiplier - 1 + (isGoalMet(grams, target.grams) ? 0 : SHORTFALL_COST);
}

/** Accepts only usual amounts. The cost falls from 2 toward 0 as a portion provides more. */
function getPartialMatchCost(
  { nutrients, multiplier }: GapPortion,
  target: GapTarget,
): number | null {
  const grams = nutrients[target.nutrient] ?? 0;
  const minGrams = MIN_PARTIAL_MATCH_GRAMS[target.nutrient];
  const qualifies = multiplier === 1 && grams >= minGrams && grams < MATCH_RANGE.min * target.grams;
  return qualifies ? (2 * minGrams) / grams : null;
}
