import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../types/draft.type';
import type { Amount } from '../types/food.type';
import type { Meal, MealItem } from '../types/meal.type';
import type { SavedMeal } from '../types/savedMeal.type';
import { draftApi } from './draft.api';

interface DraftState {
  /** Stays set after the draft closes, so that its screens can render while they animate out. */
  current: Draft | null;
  status: 'closed' | 'unchanged' | 'changed';
}

const initialState: DraftState = { current: null, status: 'closed' };

function editRecord(state: DraftState, edit: (record: Draft['record']) => void): void {
  if (state.current && state.status !== 'closed') {
    edit(state.current.record);
    state.status = 'changed';
  }
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    openDraft(state, { payload }: PayloadAction<Draft>) {
      state.current = payload;
      state.status = 'unchanged';
    },
    closeDraft(state) {
      state.status = 'closed';
    },
    markDraftSaved(state, { payload }: PayloadAction<Draft>) {
      // A draft that was edited during the write has unsaved changes, so it stays open.
      if (original(state)?.current === payload) {
        state.status = 'closed';
      }
    },
    updateDraft(state, { payload }: PayloadAction<Partial<Meal> | Partial<SavedMeal>>) {
      editRecord(state, record => Object.assign(record, payload));
    },
    addDraftItems(state, { payload }: PayloadAction<{ items: MealItem[]; index?: number }>) {
      editRecord(state, ({ items }) => {
        items.splice(payload.index ?? items.length, 0, ...payload.items);
      });
    },
    changeDraftAmount(state, { payload }: PayloadAction<{ itemId: string; amount: Amount }>) {
      editRecord(state, record => {
        record.items = record.items.map(item =>
          item.id === payload.itemId ? { ...item, amount: payload.amount } : item,
        );
      });
    },
    removeDraftItem(state, { payload: itemId }: PayloadAction<string>) {
      editRecord(state, record => {
        record.items = record.items.filter(item => item.id !== itemId);
      });
    },
  },
  extraReducers: builder => {
    builder.addMatcher(draftApi.endpoints.loadDraft.matchFulfilled, (state, { payload }) => {
      state.current = payload;
      state.status = payload ? 'changed' : 'closed';
    });
  },
  selectors: {
    selectDraft: ({ current }): Draft => {
      if (!current) {
        throw new Error('selectDraft requires a draft: dispatch openDraft first');
      }
      return current;
    },
    selectIsDraftOpen: state => state.status !== 'closed',
    /** The open draft, if leaving it would lose something. */
    selectUnsavedDraft: ({ current, status }): Draft | null => {
      const isBlank = current?.isNew && current.record.items.length === 0 && !current.record.name;
      return status === 'changed' && !isBlank ? current : null;
    },
  },
});

export const {
  openDraft,
  closeDraft,
  markDraftSaved,
  updateDraft,
  addDraftItems,
  changeDraftAmount,
  removeDraftItem,
} = draftSlice.actions;

export const { selectDraft, selectIsDraftOpen, selectUnsavedDraft } = draftSlice.selectors;
