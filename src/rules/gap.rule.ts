import { differenceBy } from 'es-toolkit';
import type { Gap, GapCandidate, GapSuggestion, GapTarget } from '../types/gap.type';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import { rankSuggestions, type RankingCriteria } from './gapRanking.rule';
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
  const rankedMatches = rankSuggestions(candidates, target, createMatchCriteria(target));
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
  const rankedMatches = rankSuggestions(
    unlistedCandidates,
    target,
    createPartialMatchCriteria(target),
  );
  return selectVariedSuggestions(rankedMatches, MAX_SUGGESTION_COUNT - matches.length);
}

/** Prefers a portion that reaches the goal, and the usual amount over its multiples. */
function createMatchCriteria(target: GapTarget): RankingCriteria {
  return {
    nutrient: target.nutrient,
    minGrams: target.grams * (MATCH_RANGE.min - FLOAT_TOLERANCE),
    maxGrams: target.grams * (MATCH_RANGE.max + FLOAT_TOLERANCE),
    multipliers: [1, 1.5, 2],
    getFitCost: (grams, multiplier) =>
      multiplier - 1 + (isGoalMet(grams, target.grams) ? 0 : SHORTFALL_COST),
  };
}

/** Accepts only usual amounts. The cost falls from 2 toward 0 as a portion provides more. */
function createPartialMatchCriteria(target: GapTarget): RankingCriteria {
  const minGrams = MIN_PARTIAL_MATCH_GRAMS[target.nutrient];
  return {
    nutrient: target.nutrient,
    minGrams,
    maxGrams: createMatchCriteria(target).minGrams,
    multipliers: [1],
    getFitCost: grams => (2 * minGrams) / grams,
  };
}
