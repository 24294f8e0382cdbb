import { noop } from 'es-toolkit';
import { persistDraft } from '../services/draft.service';
import { markDraftSaved, selectUnsavedDraft } from './draft.slice';
import type { StartListening } from './root.reducer';

/** Stores every change to the draft, so that it survives the app being killed. */
export function startDraftListener(startListening: StartListening): void {
  startListening({
    // A save has already deleted the stored draft, in its own transaction.
    predicate: (action, state, previousState) =>
      !markDraftSaved.match(action) &&
      selectUnsavedDraft(state) !== selectUnsavedDraft(previousState),
    effect: async (_action, { extra, getState }) => {
      // If this write fails, the draft is still in memory, and Save reports the storage failure.
      await persistDraft(extra, selectUnsavedDraft(getState())).catch(noop);
    },
  });
}
