import { baseApi, DIARY_TAGS } from './base.api';
import { clearCorruption } from './corruption.slice';
import { draftApi } from './draft.api';
import type { AppThunk } from './root.reducer';

/** Leaves the recovery screen, without the reads cached before it. Rejects if opening fails. */
export function reopenDiary(): AppThunk<Promise<void>> {
  return async dispatch => {
    const options = { forceRefetch: true, subscribe: false };
    await dispatch(draftApi.endpoints.loadDraft.initiate(undefined, options)).unwrap();
    dispatch(baseApi.util.invalidateTags([...DIARY_TAGS]));
    dispatch(clearCorruption());
  };
}
