import { sumBy } from 'es-toolkit';
import type { Language } from '../types/language.type';
import type { Alternative, Posting, TermRange } from '../types/search.type';
import type { SearchPlan } from './searchPlan.rule';
import { decodePostings } from './searchPosting.rule';

/** Less than an English name's cost, so that a near duplicate in the user's language goes first. */
const NEAR_DUPLICATE_COST = 50;

/** The best posting of each matching food, by food number. */
type Matches = Map<number, Posting>;

interface RankContext {
  language: Language;
  getList: (range: TermRange) => string;
  /** If given, only these food numbers can match. */
  allowedFoods?: { has(foodNumber: number): boolean };
}

/** Returns the foods that match `plan`, the best first. */
export function rankMatches(plan: SearchPlan, context: RankContext): Posting[] {
  const matches = matchAllWords(plan.words, context);
  matchAnyAlternative(plan.exclusions, context).forEach(({ foodNumber }) =>
    matches.delete(foodNumber),
  );
  const exclusiveMatches = plan.exclusiveNames
    .map(alternatives => matchAnyAlternative(alternatives, context))
    .find(nameMatches => nameMatches.size > 0);
  exclusiveMatches?.forEach(posting => keepLowerCost(matches, posting));
  matchAnyAlternative(plan.names, context).forEach(posting => keepLowerCost(matches, posting));

  return [...matches.values()].sort(compareMatches);
}

/**
 * Fills `leadingMatches` up to `limit` from `rankedMatches`. It drops the duplicates of a food that
 * is already listed, and moves its near duplicates down.
 */
export function appendMatches(
  leadingMatches: Posting[],
  rankedMatches: Posting[],
  limit: number,
): Posting[] {
  const originalNumbers = new Set(leadingMatches.map(match => match.originalNumber));
  const nearOriginalNumbers = new Set(leadingMatches.map(match => match.nearOriginalNumber));
  const distinctMatches: Posting[] = [];
  const nearDuplicates: Posting[] = [];

  for (const match of rankedMatches) {
    if (distinctMatches.length >= limit) {
      break;
    }
    if (originalNumbers.has(match.originalNumber)) {
      continue;
    }

    if (nearOriginalNumbers.has(match.nearOriginalNumber)) {
      nearDuplicates.push({ ...match, cost: match.cost + NEAR_DUPLICATE_COST });
    } else {
      distinctMatches.push(match);
    }
    originalNumbers.add(match.originalNumber);
    nearOriginalNumbers.add(match.nearOriginalNumber);
  }
  const appendedMatches = [...distinctMatches, ...nearDuplicates].sort(compareMatches);
  return [...leadingMatches, ...appendedMatches].slice(0, limit);
}

function compareMatches(first: Posting, second: Posting): number {
  return first.cost - second.cost || first.foodNumber - second.foodNumber;
}

/** A food's cost is the mean over the words. The rarest word goes first, to decode the least. */
function matchAllWords(words: Alternative[][], context: RankContext): Matches {
  const getSize = (alternatives: Alternative[]) =>
    sumBy(alternatives, ({ ranges }) =>
      Math.min(...ranges.map(range => context.getList(range).length)),
    );
  const sortedWords = [...words].sort((first, second) => getSize(first) - getSize(second));

  let matches: Matches | undefined;
  for (const alternatives of sortedWords) {
    const previousMatches = matches;
    const allowedFoods = previousMatches ?? context.allowedFoods;
    matches = matchAnyAlternative(alternatives, { ...context, allowedFoods });
    if (matches.size === 0) {
      break;
    }
    matches.forEach((posting, foodNumber) => {
      posting.cost = posting.cost / words.length + (previousMatches?.get(foodNumber)?.cost ?? 0);
    });
  }
  return matches ?? new Map();
}

function matchAnyAlternative(alternatives: Alternative[], context: RankContext): Matches {
  const matches: Matches = new Map();
  for (const { ranges, cost } of alternatives) {
    for (const posting of matchAllRanges(ranges, context)) {
      posting.cost += cost;
      keepLowerCost(matches, posting);
    }
  }
  return matches;
}

/** Returns the postings, from all of `ranges`, of the foods that have a term in each. */
function matchAllRanges([range, ...otherRanges]: TermRange[], context: RankContext): Posting[] {
  if (!range) {
    return [];
  }
  const postings = decodePostings(context.getList(range), context.language, context.allowedFoods);
  if (otherRanges.length === 0) {
    return postings;
  }

  const allowedFoods = collectFoodNumbers(postings);
  const otherPostings = matchAllRanges(otherRanges, { ...context, allowedFoods });
  const matchingFoods = collectFoodNumbers(otherPostings);
  return [...postings.filter(posting => matchingFoods.has(posting.foodNumber)), ...otherPostings];
}

function collectFoodNumbers(postings: Posting[]): Set<number> {
  return new Set(postings.map(posting => posting.foodNumber));
}

function keepLowerCost(matches: Matches, posting: Posting): void {
  const current = matches.get(posting.foodNumber);
  if (!current || posting.cost < current.cost) {
    matches.set(posting.foodNumber, posting);
  }
}
