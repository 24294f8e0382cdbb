import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { DraftScreenProps } from '../navigation/route.type';
import { findInvalidField } from '../rules/savedMealForm.rule';
import { useCommitDraftMutation } from '../store/draft.api';
import { selectDraft } from '../store/draft.slice';
import { selectToday } from '../store/environment.slice';
import { useDraftName } from './useDraftName';
import { useFormatter } from './useFormatter';
import { useAppSelector } from './useStore';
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
  const [commitDraft, { isLoading, error, originalArgs }] = useCommitDraftMutation();

  async function saveDraft(): Promise<void> {
    const invalidField = draft.kind === 'savedMeal' ? findInvalidField(draft.record) : null;
    if (invalidField) {
      navigation.navigate('SavedMealEditor', { invalidField }, { pop: true });
      return;
    }
    const result = await commitDraft(draft);
    if (!result.error) {
      Keyboard.dismiss();
      const isOtherDay = draft.kind === 'meal' && draft.record.date !== today;
      const title = isOtherDay ? `${name}, ${formatDate(draft.record.date, 'long')}` : name;
      showToast({ message: t('common.saved', { name: title }) });
    }
  }

  const failureMessage = error && originalArgs === draft ? describeFailure(error) : undefined;
  return { saveDraft, isSaving: isLoading, failureMessage };
}
