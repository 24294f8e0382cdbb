import { current } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { upsertMealInDay } from '../rules/day.rule';
import { getDay, getDays } from '../services/day.service';
import { saveGoals } from '../services/goal.service';
import { getLogAgainSuggestions } from '../services/logAgain.service';
import { removeMeal, restoreMeal, saveMeal } from '../services/meal.service';
import { quickLog, undoQuickLog } from '../services/quickLog.service';
import type { DateKey } from '../types/date.type';
import type { LogAgainSuggestion, Meal } from '../types/meal.type';
import { baseApi, callService } from './base.api';

const diaryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDay: build.query({ queryFn: callService(getDay), providesTags: ['Meals', 'Goals'] }),
    getDays: build.query({ queryFn: callService(getDays), providesTags: ['Meals', 'Goals'] }),
    // The argument is only the cache key: the ranking is recomputed when the hour changes.
    getLogAgainSuggestions: build.query<LogAgainSuggestion[], { today: DateKey; hour: number }>({
      queryFn: callService(getLogAgainSuggestions),
      providesTags: ['Meals', 'Recents', 'SavedMeals', 'LabelFoods'],
    }),
    saveMeal: build.mutation({
      queryFn: callService(saveMeal),
      invalidatesTags: ['Meals', 'Recents'],
    }),
    removeMeal: build.mutation({ queryFn: callService(removeMeal), invalidatesTags: ['Meals'] }),
    restoreMeal: build.mutation({ queryFn: callService(restoreMeal), invalidatesTags: ['Meals'] }),
    quickLog: build.mutation({
      queryFn: callService(quickLog),
      // The rings then move before the day is read again. The caller reports a failure.
      onQueryStarted(_request, { dispatch, queryFulfilled }): void {
        queryFulfilled.then(({ data }) => dispatch(updateCachedDay(data.meal)), noop);
      },
      invalidatesTags: ['Meals', 'Recents'],
    }),
    undoQuickLog: build.mutation({
      queryFn: callService(undoQuickLog),
      invalidatesTags: ['Meals', 'Recents'],
    }),
    saveGoals: build.mutation({ queryFn: callService(saveGoals), invalidatesTags: ['Goals'] }),
  }),
});

export function updateCachedDay(meal: Meal) {
  return diaryApi.util.updateQueryData('getDay', meal.date, day =>
    upsertMealInDay(current(day), meal),
  );
}

export const {
  useGetDayQuery,
  useGetDaysQuery,
  useGetLogAgainSuggestionsQuery,
  useSaveMealMutation,
  useRemoveMealMutation,
  useRestoreMealMutation,
  useQuickLogMutation,
  useUndoQuickLogMutation,
  useSaveGoalsMutation,
} = diaryApi;
