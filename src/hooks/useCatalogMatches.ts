import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { FIRST_PAGE_SIZE } from '../constants/limits.constant';
import type { FoodSearchOptions, FoodSearchPage } from '../services/foodSearch.service';
import { runFoodSearch } from '../store/search.api';
import type { CatalogMatches } from '../types/foodList.type';
import { useAppDispatch } from './useStore';

interface MatchResult {
  data?: CatalogMatches;
  isError: boolean;
}

/**
 * `changeQuery` starts a search without a render. `data` stays until the next answer arrives, and a
 * slow answer to an older request is ignored. New `options` load the last page again.
 */
export function useCatalogMatches(options: FoodSearchOptions | undefined) {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<MatchResult>({ isError: false });
  const lastPageRef = useRef<FoodSearchPage>({ query: '', limit: FIRST_PAGE_SIZE });
  const lastRequestIdRef = useRef(0);

  const loadPage = useLatestCallback(async (page: FoodSearchPage) => {
    lastPageRef.current = page;
    if (!options) {
      return;
    }
    const requestId = ++lastRequestIdRef.current;
    const nextResult = await dispatch(runFoodSearch({ ...options, ...page })).then(
      data => ({ data, isError: false }),
      () => ({ isError: true }),
    );
    if (requestId === lastRequestIdRef.current) {
      setResult(nextResult);
    }
  });

  const refetch = useLatestCallback(() => loadPage(lastPageRef.current));

  const changeQuery = useLatestCallback(async (query: string) => {
    if (query !== lastPageRef.current.query) {
      await loadPage({ query, limit: FIRST_PAGE_SIZE });
    }
  });

  async function loadMore(rowCount: number): Promise<void> {
    const { query, limit } = lastPageRef.current;
    const isAnswered = result.data?.query === query && result.data.limit === limit;
    if (isAnswered) {
      await loadPage({ query, limit: limit + rowCount });
    }
  }

  useEffect(() => {
    refetch();
  }, [options, refetch]);

  return { ...result, changeQuery, loadMore, refetch };
}
