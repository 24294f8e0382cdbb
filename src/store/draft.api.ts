import { commitDraft, loadDraft } from '../services/draft.service';
import type { Draft } from '../types/draft.type';
import { baseApi, callService } from './base.api';

export const draftApi = baseApi.injectEndpoints({
  endpoints: build => ({
    loadDraft: build.query<Draft | null, void>({ queryFn: callService(loadDraft) }),
    // `startDraftListener` updates and invalidates the cached reads.
    commitDraft: build.mutation<void, Draft>({ queryFn: callService(commitDraft) }),
  }),
});

export const { useLoadDraftQuery } = draftApi;
