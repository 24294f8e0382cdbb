import { noop, once } from 'es-toolkit';
import { useEffect } from 'react';
import { FIRST_PAGE_SIZE } from '../constants/limits.constant';
import { waitForNextFrame } from '../helpers/frame.helper';
import { listEntries, type UserEntries } from '../rules/foodList.rule';
import type { FoodSearchOptions } from '../services/foodSearch.service';
import type { AppDispatch } from '../store/root.reducer';
import { runFoodSearch } from '../store/search.api';
import { useAppDispatch } from './useStore';

/** The start of a common food in every app language. */
const WARM_UP_QUERY = 'sal';

const warmUpSearch = once(
  async (dispatch: AppDispatch, options: FoodSearchOptions, userEntries: UserEntries) => {
    await waitForNextFrame();
    const matches = await dispatch(
      runFoodSearch({ ...options, query: WARM_UP_QUERY, limit: FIRST_PAGE_SIZE }),
    );
    listEntries('all', userEntries, matches);
  },
);

/**
 * The first search after a start loads the stemmers, reads the catalog's indexes and folds the
 * user's names. This discards one search as soon as `options` is set, before the user has typed.
 */
export function useSearchWarmUp(
  options: FoodSearchOptions | undefined,
  userEntries: UserEntries,
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (options) {
      // The user's own search reports a failure.
      warmUpSearch(dispatch, options, userEntries).catch(noop);
    }
  }, [dispatch, options, userEntries]);
}
