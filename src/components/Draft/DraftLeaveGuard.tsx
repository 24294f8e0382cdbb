import { useCallback, useEffect, useEffectEvent } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { closeDraft, selectIsDraftOpen, selectUnsavedDraft } from '../../store/draft.slice';
import { LeaveGuard } from '../LeaveGuard';

export function DraftLeaveGuard() {
  const { t } = useFormatter();
  const store = useAppStore();
  const { showToast, hideToast } = useToast();
  const isOpen = useAppSelector(selectIsDraftOpen);
  const hasUnsavedChanges = useAppSelector(state => selectUnsavedDraft(state) !== null);

  const discardDraft = useCallback(() => {
    hideToast();
    store.dispatch(closeDraft());
  }, [hideToast, store]);

  const announceRestoredDraft = useEffectEvent(() => {
    if (hasUnsavedChanges) {
      showToast({ message: t('meal.draftRestored') });
    }
  });

  useEffect(() => {
    announceRestoredDraft();
    return () => {
      // Android also unmounts the app when it destroys the activity, so unsaved changes must stay.
      const state = store.getState();
      if (selectIsDraftOpen(state) && !selectUnsavedDraft(state)) {
        discardDraft();
      }
    };
  }, [discardDraft, store]);

  return (
    <LeaveGuard
      hasUnsavedChanges={hasUnsavedChanges}
      isFinished={!isOpen}
      onDiscard={discardDraft}
    />
  );
}
