import { waitForNextFrame } from '../helpers/frame.helper';
import { commitDraft } from '../services/draft.service';
import type { Draft } from '../types/draft.type';
import { baseApi, callService, type ServiceFailure } from './base.api';
import { updateCachedDay } from './diary.api';
import { markDraftSaved } from './draft.slice';
import type { AppThunk } from './root.reducer';

/**
 * Resolves to `null` on success. The rings move in the frame that closes the draft, and the diary
 * is read again after that frame. An endpoint would invalidate its tags before it.
 */
export function submitDraft(draft: Draft): AppThunk<Promise<ServiceFailure | null>> {
  return async (dispatch, _getState, extra) => {
    const result = await callService(commitDraft)(draft, { extra });
    if ('error' in result) {
      return result.error;
    }

    dispatch(markDraftSaved(draft));
    if (draft.kind === 'meal') {
      dispatch(updateCachedDay(draft.record));
    }
    await waitForNextFrame();
    dispatch(
      baseApi.util.invalidateTags(draft.kind === 'meal' ? ['Meals', 'Recents'] : ['SavedMeals']),
    );
    return null;
  };
}
