import { noop } from 'es-toolkit';
import { waitForNextFrame } from '../helpers/frame.helper';
import { persistDraft } from '../services/draft.service';
import { baseApi } from './base.api';
import { updateCachedDay } from './diary.api';
import { draftApi } from './draft.api';
import { selectUnsavedDraft } from './draft.slice';
import type { StartListening } from './root.reducer';

export function startDraftListener(startListening: StartListening): void {
  // Every change to the draft is stored, so that it survives the app being killed.
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnsavedDraft(state) !== selectUnsavedDraft(previousState),
    effect: async (_action, { extra, getState }) => {
      // If this write fails, the draft is still in memory, and Save reports the storage failure.
      await persistDraft(extra, selectUnsavedDraft(getState())).catch(noop);
    },
  });

  // The rings move in the frame that closes the draft. The diary is read again after that frame.
  startListening({
    matcher: draftApi.endpoints.commitDraft.matchFulfilled,
    effect: async ({ meta }, { dispatch }) => {
      const draft = meta.arg.originalArgs;
      if (draft.kind === 'meal') {
        dispatch(updateCachedDay(draft.record));
      }
      await waitForNextFrame();
      dispatch(
        baseApi.util.invalidateTags(draft.kind === 'meal' ? ['Meals', 'Recents'] : ['SavedMeals']),
      );
    },
  });
}
