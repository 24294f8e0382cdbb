import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { FIRST_PAGE_SIZE } from '../constants/limits.constant';
import { listFoodIds } from '../rules/food.rule';
import { createUserEntries, listEntries } from '../rules/foodList.rule';
import { useListLabelFoodsQuery } from '../store/labelFood.api';
import { selectLanguage } from '../store/language.selector';
import { useListSavedMealsQuery } from '../store/savedMeal.api';
import { useGetRecentFoodsQuery } from '../store/search.api';
import type { SearchScope } from '../types/foodList.type';
import { useCatalogMatches } from './useCatalogMatches';
import { useSearchWarmUp } from './useSearchWarmUp';
import { useAppSelector } from './useStore';

const PAGE_SIZE = 20;

/** The rows for a query. `entries` is `undefined` before the first answer and on failure. */
export function useFoodSearch(query: string, scope: SearchScope) {
  const language = useAppSelector(selectLanguage);
  const [paging, setPaging] = useState({ query, limit: FIRST_PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : FIRST_PAGE_SIZE;

  const recents = useGetRecentFoodsQuery();
  const savedMeals = useListSavedMealsQuery();
  const labelFoods = useListLabelFoodsQuery();
  const request = useMemo(() => {
    const recentRefs = recents.data?.foods.map(food => food.ref);
    return (
      recentRefs && { query, scope, language, limit, recentIds: listFoodIds(recentRefs, 'catalog') }
    );
  }, [query, scope, language, limit, recents.data]);
  const matches = useCatalogMatches(request);
  const answer = matches.data;
  const failedQueries = [recents, savedMeals, labelFoods, matches].filter(({ isError }) => isError);

  const userEntries = useMemo(
    () =>
      createUserEntries(recents.data?.foods ?? [], savedMeals.data ?? [], labelFoods.data ?? []),
    [recents.data, savedMeals.data, labelFoods.data],
  );
  const entries = useMemo(
    () => answer && listEntries(scope, userEntries, answer).slice(0, answer.limit),
    [scope, userEntries, answer],
  );

  const isLoaded = answer && savedMeals.isSuccess && labelFoods.isSuccess;
  useSearchWarmUp(isLoaded ? request : undefined, userEntries);

  const loadNextPage = useLatestCallback(() => {
    if (answer && entries?.length === answer.limit) {
      setPaging({ query: answer.query, limit: answer.limit + PAGE_SIZE });
    }
  });

  return {
    entries: failedQueries.length === 0 ? entries : undefined,
    /** The query that `entries` answer. */
    answeredQuery: matches.data?.query ?? '',
    lastAmounts: recents.data?.lastAmounts,
    loadNextPage,
    isError: failedQueries.length > 0,
    refetch: () => failedQueries.forEach(failedQuery => failedQuery.refetch()),
  };
}
