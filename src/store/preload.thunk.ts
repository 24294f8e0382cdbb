import { compact } from 'es-toolkit';
import { getWeekRange } from '../helpers/date.helper';
import { selectDeviceLocale, selectToday } from './environment.slice';
import { gapApi } from './gap.api';
import { labelFoodApi } from './labelFood.api';
import { selectIsPlusActive, selectWeightUnit } from './preference.slice';
import type { AppThunk } from './root.reducer';
import { savedMealApi } from './savedMeal.api';
import { searchApi } from './search.api';
import { weekApi } from './week.api';

/**
 * Caches the data of Food Search, Week and Close the Gap. The reads run one at a time until
 * `signal` aborts, so a screen that the user opens meanwhile waits for one of them at most.
 */
export function preloadQueries(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const options = { subscribe: false };
    const today = selectToday(state);
    const week = getWeekRange(today, selectDeviceLocale(state).regionCode);
    const gapRequest = { date: today, weightUnit: selectWeightUnit(state) };
    const queries = compact<AppThunk<Promise<unknown>> | false>([
      searchApi.endpoints.getRecentFoods.initiate(undefined, options),
      labelFoodApi.endpoints.listLabelFoods.initiate(undefined, options),
      savedMealApi.endpoints.listSavedMeals.initiate(undefined, options),
      weekApi.endpoints.getWeek.initiate(week, options),
      selectIsPlusActive(state) && gapApi.endpoints.getDayGaps.initiate(gapRequest, options),
    ]);
    for (const query of queries) {
      if (signal.aborted) {
        return;
      }
      // A failed query resolves too. The screen that needs it reads again, and reports the failure.
      await dispatch(query);
    }
  };
}
