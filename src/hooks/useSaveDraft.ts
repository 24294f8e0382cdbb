import { Keyboard } from 'react-native';
import { useCommitDraftMutation } from '../store/draft.api';
import { selectDraft } from '../store/draft.slice';
import { useDraftName } from './useDraftName';
import { useFormatter } from './useFormatter';
import { useAppSelector } from './useStore';
import { useToast } from './useToast';
import { useWriteFeedback } from './useWriteFeedback';

/** A successful save closes the draft and its screens. A failed one keeps both. */
export function useSaveDraft() {
  const { t } = useFormatter();
  const { showToast } = useToast();
  const { describeFailure } = useWriteFeedback();
  const draft = useAppSelector(selectDraft);
  const name = useDraftName();
  const [commitDraft, { isLoading, error, originalArgs }] = useCommitDraftMutation();

  async function saveDraft(): Promise<void> {
    const result = await commitDraft(draft);
    if (!result.error) {
      Keyboard.dismiss();
      showToast({ message: t('common.saved', { name }) });
    }
  }

  const failureMessage = error && originalArgs === draft ? describeFailure(error) : undefined;
  return { saveDraft, isSaving: isLoading, failureMessage };
}
