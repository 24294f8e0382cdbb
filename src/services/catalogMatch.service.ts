import { unionBy } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { isAmbiguous } from '../rules/searchCorrection.rule';
import {
  createEverydayPlan,
  createNamePlan,
  createRecordPlan,
  listRanges,
  type SearchPlan,
} from '../rules/searchPlan.rule';
import { removeDescriptiveWords, removeLeadingAmount } from '../rules/searchQualifier.rule';
import { appendMatches, rankMatches } from '../rules/searchRank.rule';
import { listShortenedQueries, listUnpreparedQueries } from '../rules/searchRelaxation.rule';
import { splitQuery } from '../rules/searchText.rule';
import { selectPostingLists } from '../storage/catalogPosting.storage';
import type { Language } from '../types/language.type';
import type { Posting, ResolvedQuery } from '../types/search.type';
import { listCorrectedQueries, listRespelledQueries, resolveQuery } from './catalogQuery.service';

interface SearchContext {
  catalog: SqlExecutor;
  language: Language;
  limit: number;
}

/** Returns the best matches of `text`, up to the limit. Their order does not depend on it. */
export async function findMatches(context: SearchContext, text: string): Promise<Posting[]> {
  const { catalog, language, limit } = context;
  let words = splitQuery(text);
  let { query, everydayMatches } = await matchEverydayFoods(context, words);

  const essentialWords = removeDescriptiveWords(splitQuery(removeLeadingAmount(text)), language);
  if (everydayMatches.length === 0 && isShortened(essentialWords, words)) {
    words = essentialWords;
    ({ query, everydayMatches } = await matchEverydayFoods(context, words));
  }

  if (everydayMatches.length > 0) {
    return appendRecordMatches(context, query, everydayMatches);
  }

  const recordMatches = await executePlan(catalog, createRecordPlan(query), { language });
  const unpreparedQueries = listUnpreparedQueries(words, language);
  const shortenedQueries = listShortenedQueries(words, query);
  if (recordMatches.length === 0) {
    const correctedQueries = await listCorrectedQueries(catalog, words, query);
    return matchFirstVariant(context, [
      ...unpreparedQueries,
      ...correctedQueries,
      ...shortenedQueries,
    ]);
  }

  const respelledQueries = await listRespelledQueries(catalog, words, query);
  const respelledMatches = await matchFirstVariant(context, respelledQueries);
  const matches = appendMatches(respelledMatches, recordMatches, limit);
  // Relaxing "apple with skin" would add the peeled apples.
  if (matches.length >= limit || query.words.some(word => word.isIncluded)) {
    return matches;
  }

  const relaxedMatches = await matchFirstVariant(context, [
    ...unpreparedQueries,
    ...shortenedQueries,
  ]);
  return unionBy(matches, relaxedMatches, match => match.foodNumber).slice(0, limit);
}

export async function executePlan(
  catalog: SqlExecutor,
  plan: SearchPlan,
  options: { language: Language; allowedFoods?: Set<number> },
): Promise<Posting[]> {
  const getList = await selectPostingLists(catalog, listRanges(plan));
  return rankMatches(plan, { ...options, getList });
}

async function matchEverydayFoods({ catalog, language }: SearchContext, words: string[]) {
  const query = await resolveQuery(catalog, words, language);
  const everydayMatches = await executePlan(catalog, createEverydayPlan(query), { language });
  return { query, everydayMatches };
}

async function appendRecordMatches(
  { catalog, language, limit }: SearchContext,
  query: ResolvedQuery,
  everydayMatches: Posting[],
): Promise<Posting[]> {
  if (everydayMatches.length >= limit) {
    return everydayMatches.slice(0, limit);
  }
  const recordMatches = await executePlan(catalog, createRecordPlan(query), { language });
  return appendMatches(everydayMatches, recordMatches, limit);
}

/** Returns the matches of the first of `variants` that has any. An ambiguous one must name a food. */
async function matchFirstVariant(context: SearchContext, variants: string[][]): Promise<Posting[]> {
  for (const words of variants) {
    const { query, everydayMatches } = await matchEverydayFoods(context, words);
    if (isAmbiguous(query) && !(await isFoodName(context, query))) {
      continue;
    }

    const matches = await appendRecordMatches(context, query, everydayMatches);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

async function isFoodName({ catalog, language }: SearchContext, query: ResolvedQuery) {
  const matches = await executePlan(catalog, createNamePlan(query, 'stem'), { language });
  return matches.length > 0;
}

function isShortened(remainingWords: string[], words: string[]): boolean {
  return remainingWords.length > 0 && remainingWords.length < words.length;
}
