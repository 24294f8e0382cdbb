import { archiveUnreadableDiary, recoverFromBackup } from '../services/backupRecovery.service';
import { restoreBackup, undoReplace, type RestoreResult } from '../services/backupRestore.service';
import type { ServiceContext } from '../services/context.service';
import { pushReplaceReceipt } from './backup.slice';
import { baseApi, callService, DIARY_TAGS } from './base.api';
import { selectSettings, setPreferences } from './preference.slice';
import type { AppDispatch, AppThunk } from './root.reducer';

function applyRestoreResult({ preferences, receipt }: RestoreResult): AppThunk<void> {
  return (dispatch, getState) => {
    const settings = { ...selectSettings(getState()), ...preferences.settings };
    dispatch(setPreferences({ settings, reviewUnlock: preferences.reviewUnlock }));
    if (receipt) {
      dispatch(pushReplaceReceipt(receipt));
    }
  };
}

/**
 * Applies the result before the mutation is fulfilled, so that listeners which react to the new
 * meals already see the restored free review.
 */
function callRestoreService<Argument>(
  service: (context: ServiceContext, argument: Argument) => Promise<RestoreResult>,
) {
  return async (argument: Argument, api: { extra: unknown; dispatch: AppDispatch }) => {
    const outcome = await callService(service)(argument, api);
    if ('error' in outcome) {
      return outcome;
    }
    api.dispatch(applyRestoreResult(outcome.data));
    return { data: { arePreferencesStored: outcome.data.arePreferencesStored } };
  };
}

export const backupApi = baseApi.injectEndpoints({
  endpoints: build => ({
    restoreBackup: build.mutation({
      queryFn: callRestoreService(restoreBackup),
      invalidatesTags: DIARY_TAGS,
    }),
    undoReplace: build.mutation({
      queryFn: callRestoreService(undoReplace),
      invalidatesTags: DIARY_TAGS,
    }),
    recoverFromBackup: build.mutation({
      queryFn: callRestoreService(recoverFromBackup),
      invalidatesTags: DIARY_TAGS,
    }),
    archiveUnreadableDiary: build.mutation<void, void>({
      queryFn: callService(archiveUnreadableDiary),
      invalidatesTags: DIARY_TAGS,
    }),
  }),
});

export const {
  useRestoreBackupMutation,
  useRecoverFromBackupMutation,
  useArchiveUnreadableDiaryMutation,
} = backupApi;
