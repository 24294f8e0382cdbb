import { commitDraft, loadDraft } from '../services/draft.service';
import type { Draft } from '../types/draft.type';
import { baseApi, callService } from './base.api';

export const draftApi = baseApi.injectEndpoints({
  endpoints: build => ({
    loadDraft: build.query<Draft | null, void>({ queryFn: callService(loadDraft) }),
    commitDraft: build.mutation<void, Draft>({
      queryFn: callService(commitDraft),
      invalidatesTags: (_result, _error, draft) =>
        draft.kind === 'meal' ? ['Meals', 'Recents'] : ['SavedMeals'],
    }),
  }),
});

export const { useLoadDraftQuery, useCommitDraftMutation } = draftApi;
