import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ServiceContext } from '../services/context.service';
import { replaceReceiptSlice } from './backup.slice';
import { baseApi } from './base.api';
import { corruptionSlice } from './corruption.slice';
import { draftSlice } from './draft.slice';
import { environmentSlice } from './environment.slice';
import { preferenceSlice } from './preference.slice';

export const rootReducer = combineSlices(
  baseApi,
  corruptionSlice,
  draftSlice,
  environmentSlice,
  preferenceSlice,
  replaceReceiptSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ServiceContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ServiceContext>;
