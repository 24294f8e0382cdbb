import { loadDraft } from '../services/draft.service';
import type { Draft } from '../types/draft.type';
import { baseApi, callService } from './base.api';

export const draftApi = baseApi.injectEndpoints({
  endpoints: build => ({
    loadDraft: build.query<Draft | null, void>({ queryFn: callService(loadDraft) }),
  }),
});

export const { useLoadDraftQuery } = draftApi;
