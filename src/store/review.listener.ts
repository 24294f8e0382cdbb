import { noop } from 'es-toolkit';
import { selectDeviceLocale } from './environment.slice';
import { startApp } from './lifecycle.action';
import { selectReviewUnlock } from './preference.slice';
import { savePreferences } from './preference.thunk';
import type { RootState, StartListening } from './root.reducer';
import { weekApi } from './week.api';

const { getFirstEligibleWeek } = weekApi.endpoints;

/** The region whose weeks are checked for eligibility, or `null` once a week is recorded. */
function selectPendingRegionCode(state: RootState): string | null {
  return selectReviewUnlock(state)?.unlockedFree ? null : selectDeviceLocale(state).regionCode;
}

/** Records the free review as soon as a week is eligible, however its meals were written. */
export function startReviewListener(startListening: StartListening): void {
  let subscription: { unsubscribe: () => void } | null = null;

  startListening({
    predicate: (action, state, previousState) =>
      startApp.match(action) ||
      selectPendingRegionCode(state) !== selectPendingRegionCode(previousState),
    effect: (_action, { dispatch, getState }) => {
      const regionCode = selectPendingRegionCode(getState());
      subscription?.unsubscribe();
      subscription =
        regionCode === null
          ? null
          : dispatch(getFirstEligibleWeek.initiate(regionCode, { forceRefetch: true }));
    },
  });

  startListening({
    matcher: getFirstEligibleWeek.matchFulfilled,
    effect: async ({ payload: week }, { dispatch, getState }) => {
      if (week && selectPendingRegionCode(getState()) !== null) {
        const reviewUnlock = { weekStart: week.start, unlockedFree: true };
        // If this write fails, the review is open in memory and is recorded at the next start.
        await dispatch(savePreferences({ reviewUnlock })).catch(noop);
      }
    },
  });
}
