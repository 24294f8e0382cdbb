import { exportBackup, type ExportOutcome } from '../services/backupExport.service';
import { archiveUnreadableDiary, recoverFromBackup } from '../services/backupRecovery.service';
import { restoreBackup, undoReplace, type RestoreResult } from '../services/backupRestore.service';
import type { ServiceContext } from '../services/context.service';
import { applyRestoreResult } from './backup.thunk';
import { baseApi, callService, DIARY_TAGS } from './base.api';
import type { AppDispatch } from './root.reducer';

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
    exportBackup: build.mutation<ExportOutcome, void>({ queryFn: callService(exportBackup) }),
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
  useExportBackupMutation,
  useRestoreBackupMutation,
  useUndoReplaceMutation,
  useRecoverFromBackupMutation,
  useArchiveUnreadableDiaryMutation,
} = backupApi;
