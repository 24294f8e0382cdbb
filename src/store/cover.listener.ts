import { noop } from 'es-toolkit';
import { removeUnusedCovers } from '../services/cover.service';
import { draftApi } from './draft.api';
import type { StartListening } from './root.reducer';

/** Removes unused cover files once, after the diary's first read, when no Undo can need them. */
export function startCoverListener(startListening: StartListening): void {
  startListening({
    matcher: draftApi.endpoints.loadDraft.matchFulfilled,
    effect: async (_action, { extra, unsubscribe }) => {
      unsubscribe();
      // A failure only leaves the files until the next start.
      await removeUnusedCovers(extra).catch(noop);
    },
  });
}
