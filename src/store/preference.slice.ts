import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../types/preference.type';

export const preferenceSlice = createSlice({
  name: 'preferences',
  // `createAppStore` always preloads this slice.
  initialState: {} as Preferences,
  reducers: {
    setPreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectSettings: state => state.settings,
    selectWeightUnit: state => state.settings.unit,
    selectEntitlement: state => state.entitlement,
    selectIsPlusActive: state => state.entitlement?.plusActive ?? false,
    selectReviewUnlock: state => state.reviewUnlock,
  },
});

export const { setPreferences } = preferenceSlice.actions;

export const {
  selectSettings,
  selectWeightUnit,
  selectEntitlement,
  selectIsPlusActive,
  selectReviewUnlock,
} = preferenceSlice.selectors;
