import { noop } from 'es-toolkit';
import { persistDraft } from '../services/draft.service';
import { selectUnsavedDraft } from './draft.slice';
import type { StartListening } from './root.reducer';

/** Stores every change to the draft, so that it survives the app being killed. */
export function startDraftListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnsavedDraft(state) !== selectUnsavedDraft(previousState),
    effect: async (_action, { extra, getState }) => {
      // If this write fails, the draft is still in memory, and Save reports the storage failure.
      await persistDraft(extra, selectUnsavedDraft(getState())).catch(noop);
    },
  });
}
