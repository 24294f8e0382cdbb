import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { DraftScreenProps } from '../navigation/route.type';
import { findInvalidField } from '../rules/savedMealForm.rule';
import { selectDraft } from '../store/draft.slice';
import { submitDraft } from '../store/draft.thunk';
import { selectToday } from '../store/environment.slice';
import type { Draft } from '../types/draft.type';
import { useDraftName } from './useDraftName';
import { useExclusiveTask } from './useExclusiveTask';
import { useFormatter } from './useFormatter';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast } from './useToast';
import { useWriteFeedback } from './useWriteFeedback';

/**
 * A successful save closes the draft and its screens. A failed one keeps both. A saved meal with
 * an invalid field opens its editor on that field instead.
 */
export function useSaveDraft() {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation<DraftScreenProps<'SavedMealEditor'>['navigation']>();
  const { showToast } = useToast();
  const { describeFailure } = useWriteFeedback();
  const draft = useAppSelector(selectDraft);
  const today = useAppSelector(selectToday);
  const name = useDraftName();
  const dispatch = useAppDispatch();
  const { runTask, isSlow } = useExclusiveTask();
  const [failure, setFailure] = useState<{ draft: Draft; error: unknown }>();

  async function commitDraft(): Promise<void> {
    const error = await dispatch(submitDraft(draft));
    if (error) {
      setFailure({ draft, error });
      return;
    }
    Keyboard.dismiss();
    const isOtherDay = draft.kind === 'meal' && draft.record.date !== today;
    const title = isOtherDay ? `${name}, ${formatDate(draft.record.date, 'long')}` : name;
    showToast({ message: t('common.saved', { name: title }) });
  }

  function saveDraft(): void {
    const invalidField = draft.kind === 'savedMeal' ? findInvalidField(draft.record) : null;
    if (invalidField) {
      navigation.navigate('SavedMealEditor', { invalidField }, { pop: true });
      return;
    }
    setFailure(undefined);
    runTask(commitDraft);
  }

  const failureMessage = failure?.draft === draft ? describeFailure(failure.error) : undefined;
  return { saveDraft, isSaving: isSlow, failureMessage };
}
