import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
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

/** The rows for the last query. `entries` is `undefined` before the first answer and on failure. */
export function useFoodSearch(scope: SearchScope) {
  const language = useAppSelector(selectLanguage);

  const recents = useGetRecentFoodsQuery();
  const savedMeals = useListSavedMealsQuery();
  const labelFoods = useListLabelFoodsQuery();
  const options = useMemo(() => {
    const recentRefs = recents.data?.foods.map(food => food.ref);
    return recentRefs && { scope, language, recentIds: listFoodIds(recentRefs, 'catalog') };
  }, [scope, language, recents.data]);
  const matches = useCatalogMatches(options);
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
  useSearchWarmUp(isLoaded ? options : undefined, userEntries);

  const loadNextPage = useLatestCallback(() => {
    if (answer && entries?.length === answer.limit) {
      matches.loadMore(PAGE_SIZE);
    }
  });

  return {
    entries: failedQueries.length === 0 ? entries : undefined,
    /** The query that `entries` answer. */
    answeredQuery: matches.data?.query ?? '',
    lastAmounts: recents.data?.lastAmounts,
    changeQuery: matches.changeQuery,
    loadNextPage,
    isError: failedQueries.length > 0,
    refetch: () => failedQueries.forEach(failedQuery => failedQuery.refetch()),
  };
}
