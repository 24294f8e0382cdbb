import {
  listLabelFoods,
  removeLabelFood,
  restoreLabelFood,
  saveLabelFood,
} from '../services/labelFood.service';
import type { LabelFood } from '../types/labelFood.type';
import { baseApi, callService, KEEP_UNTIL_INVALIDATED } from './base.api';

export const labelFoodApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listLabelFoods: build.query<LabelFood[], void>({
      queryFn: callService(listLabelFoods),
      ...KEEP_UNTIL_INVALIDATED,
      providesTags: ['LabelFoods'],
    }),
    saveLabelFood: build.mutation({
      queryFn: callService(saveLabelFood),
      invalidatesTags: ['LabelFoods'],
    }),
    removeLabelFood: build.mutation({
      queryFn: callService(removeLabelFood),
      invalidatesTags: ['LabelFoods'],
    }),
    restoreLabelFood: build.mutation({
      queryFn: callService(restoreLabelFood),
      invalidatesTags: ['LabelFoods'],
    }),
  }),
});

export const {
  useListLabelFoodsQuery,
  useSaveLabelFoodMutation,
  useRemoveLabelFoodMutation,
  useRestoreLabelFoodMutation,
} = labelFoodApi;
