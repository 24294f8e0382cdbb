import {
  changeSavedMeal,
  createFavorite,
  listSavedMeals,
  removeSavedMeal,
  restoreSavedMeal,
} from '../services/savedMeal.service';
import type { SavedMeal } from '../types/savedMeal.type';
import { baseApi, callService, KEEP_UNTIL_INVALIDATED } from './base.api';

export const savedMealApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSavedMeals: build.query<SavedMeal[], void>({
      queryFn: callService(listSavedMeals),
      ...KEEP_UNTIL_INVALIDATED,
      providesTags: ['SavedMeals', 'LabelFoods'],
    }),
    createFavorite: build.mutation({
      queryFn: callService(createFavorite),
      invalidatesTags: ['SavedMeals'],
    }),
    changeSavedMeal: build.mutation({
      queryFn: callService(changeSavedMeal),
      invalidatesTags: ['SavedMeals'],
    }),
    removeSavedMeal: build.mutation({
      queryFn: callService(removeSavedMeal),
      invalidatesTags: ['SavedMeals'],
    }),
    restoreSavedMeal: build.mutation({
      queryFn: callService(restoreSavedMeal),
      invalidatesTags: ['SavedMeals'],
    }),
  }),
});

export const {
  useListSavedMealsQuery,
  useCreateFavoriteMutation,
  useChangeSavedMealMutation,
  useRemoveSavedMealMutation,
  useRestoreSavedMealMutation,
} = savedMealApi;
