import { commitDraft, loadDraft } from '../services/draft.service';
import type { Draft } from '../types/draft.type';
import { baseApi, callService } from './base.api';
import { updateCachedDay } from './diary.api';

export const draftApi = baseApi.injectEndpoints({
  endpoints: build => ({
    loadDraft: build.query<Draft | null, void>({ queryFn: callService(loadDraft) }),
    commitDraft: build.mutation<void, Draft>({
      async queryFn(draft, api) {
        const result = await callService(commitDraft)(draft, api);
        if ('data' in result && draft.kind === 'meal') {
          // The rings then move in the frame that closes the draft, before the day is read again.
          api.dispatch(updateCachedDay(draft.record));
        }
        return result;
      },
      invalidatesTags: (_result, _error, draft) =>
        draft.kind === 'meal' ? ['Meals', 'Recents'] : ['SavedMeals'],
    }),
  }),
});

export const { useLoadDraftQuery, useCommitDraftMutation } = draftApi;
