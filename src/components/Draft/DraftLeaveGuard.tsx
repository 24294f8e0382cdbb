import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { closeDraft, selectIsDraftOpen, selectUnsavedDraft } from '../../store/draft.slice';
import { LeaveGuard } from '../LeaveGuard';

export function DraftLeaveGuard() {
  const dispatch = useAppDispatch();
  const { hideToast } = useToast();
  const isOpen = useAppSelector(selectIsDraftOpen);
  const hasUnsavedChanges = useAppSelector(state => selectUnsavedDraft(state) !== null);

  function discardDraft(): void {
    hideToast();
    dispatch(closeDraft());
  }

  return (
    <LeaveGuard
      hasUnsavedChanges={hasUnsavedChanges}
      isFinished={!isOpen}
      onDiscard={discardDraft}
    />
  );
}
