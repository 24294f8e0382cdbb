import { isAnyOf } from '@reduxjs/toolkit';
import { requestEntitlement } from './entitlement.thunk';
import { resumeApp, startApp } from './lifecycle.action';
import type { StartListening } from './root.reducer';

/** Refreshes the cached entitlement whenever the app starts or returns to the foreground. */
export function startEntitlementListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(startApp, resumeApp),
    effect: async (_action, { cancelActiveListeners, dispatch, pause }) => {
      // `pause` rejects in a cancelled listener, so only the latest check is cached.
      cancelActiveListeners();
      await dispatch(requestEntitlement(purchases => pause(purchases.getEntitlement())));
    },
  });
}
