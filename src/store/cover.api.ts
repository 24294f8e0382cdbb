import type { PhotoPickResult } from '../platform/image.interface';
import { getCoverUri, pickCoverPhoto, saveCover } from '../services/cover.service';
import { baseApi, callService } from './base.api';

const coverApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCoverUri: build.query({ queryFn: callService(getCoverUri) }),
    pickCoverPhoto: build.mutation<PhotoPickResult, void>({ queryFn: callService(pickCoverPhoto) }),
    saveCover: build.mutation({ queryFn: callService(saveCover), invalidatesTags: ['SavedMeals'] }),
  }),
});

export const { useGetCoverUriQuery, usePickCoverPhotoMutation, useSaveCoverMutation } = coverApi;
