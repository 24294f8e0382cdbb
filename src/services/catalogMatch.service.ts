import type { SqlExecutor } from '../platform/database.interface';
import {
  createEverydayPlan,
  createRecordPlan,
  listRanges,
  type SearchPlan,
} from '../rules/searchPlan.rule';
import {
  removeDescriptiveWords,
  removeLeadingAmount,
  removePreparationWords,
} from '../rules/searchQualifier.rule';
import { appendMatches, rankMatches } from '../rules/searchRank.rule';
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

  if (everydayMatches.length > 0) return appendRecordMatches(context, query, everydayMatches);

  const recordMatches = await executePlan(catalog, createRecordPlan(query), { language });
  if (recordMatches.length > 0) {
    const respelledQueries = await listRespelledQueries(catalog, words, query);
    return appendMatches(await matchFirstVariant(context, respelledQueries), recordMatches, limit);
  }

  const unpreparedWords = removePreparationWords(words, language);
  return matchFirstVariant(context, [
    ...(isShortened(unpreparedWords, words) ? [unpreparedWords] : []),
    ...(await listCorrectedQueries(catalog, words, query)),
  ]);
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
  if (everydayMatches.length >= limit) return everydayMatches.slice(0, limit);
  const recordMatches = await executePlan(catalog, createRecordPlan(query), { language });
  return appendMatches(everydayMatches, recordMatches, limit);
}

/** Returns the matches of the first of `variants` that has any. */
async function matchFirstVariant(context: SearchContext, variants: string[][]): Promise<Posting[]> {
  for (const words of variants) {
    const { query, everydayMatches } = await matchEverydayFoods(context, words);
    const matches = await appendRecordMatches(context, query, everydayMatches);
    if (matches.length > 0) return matches;
  }
  return [];
}

function isShortened(remainingWords: string[], words: string[]): boolean {
  return remainingWords.length > 0 && remainingWords.length < words.length;
}
