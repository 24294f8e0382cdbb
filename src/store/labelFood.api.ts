import {
  listLabelFoods,
  removeLabelFood,
  restoreLabelFood,
  saveLabelFood,
} from '../services/labelFood.service';
import type { LabelFood } from '../types/labelFood.type';
import { baseApi, callService } from './base.api';

const labelFoodApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listLabelFoods: build.query<LabelFood[], void>({
      queryFn: callService(listLabelFoods),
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
