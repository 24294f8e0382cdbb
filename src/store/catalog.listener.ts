import { noop } from 'es-toolkit';
import { draftApi } from './draft.api';
import type { StartListening } from './root.reducer';

/** Opens the catalog once the diary is open, so that the first search does not wait for its copy. */
export function startCatalogListener(startListening: StartListening): void {
  startListening({
    matcher: draftApi.endpoints.loadDraft.matchFulfilled,
    effect: async (_action, { extra: { catalog } }) => {
      // After a failure here, the first search tries again and reports it.
      await catalog.execute('SELECT 1').catch(noop);
    },
  });
}
