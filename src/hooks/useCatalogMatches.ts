import { useEffect, useState } from 'react';
import type { FoodSearchRequest } from '../services/foodSearch.service';
import { runFoodSearch } from '../store/search.api';
import type { CatalogMatches } from '../types/foodList.type';
import { useAppDispatch } from './useStore';

/** `data` stays until the next answer arrives, and a slow answer to an older request is ignored. */
export function useCatalogMatches(request: FoodSearchRequest | undefined) {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ data?: CatalogMatches; isError: boolean }>({
    isError: false,
  });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    if (request) {
      dispatch(runFoodSearch(request)).then(
        data => isCurrent && setResult({ data, isError: false }),
        () => isCurrent && setResult({ isError: true }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, request, retryCount]);

  return { ...result, refetch: () => setRetryCount(retryCount + 1) };
}
