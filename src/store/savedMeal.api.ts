import {
  changeSavedMeal,
  createFavorite,
  listSavedMeals,
  removeSavedMeal,
  restoreSavedMeal,
} from '../services/savedMeal.service';
import type { SavedMeal } from '../types/savedMeal.type';
import { baseApi, callService } from './base.api';

const savedMealApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSavedMeals: build.query<SavedMeal[], void>({
      queryFn: callService(listSavedMeals),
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
