import { parseGoalForm } from '../rules/goalForm.rule';
import { useSaveGoalsMutation } from '../store/diary.api';
import type { GoalForm, Goals } from '../types/goal.type';
import type { GoalSuggestion } from '../types/intake.type';
import type { GoalNutrient } from '../types/nutrient.type';
import { useFormatter } from './useFormatter';
import { useParsedForm } from './useParsedForm';
import { useSheet } from './useSheet';
import { useToast } from './useToast';
import { useWriteFeedback } from './useWriteFeedback';

export interface SuggestionRequest {
  nutrient: GoalNutrient;
  /** The suggestion that was just applied to the other goal. */
  previousSuggestion?: GoalSuggestion;
}

export type GoalEditor = ReturnType<typeof useGoalEditor>;

/** The state of the two goal fields and their Suggest sheet. `onFinish` runs after Save succeeds. */
export function useGoalEditor(initialGoals: Goals | null, onFinish: () => void) {
  const { t, formatInputNumber } = useFormatter();
  const { showToast } = useToast();
  const { describeFailure } = useWriteFeedback();
  const [saveGoals, { isLoading, isSuccess, error }] = useSaveGoalsMutation();
  const suggestSheet = useSheet<SuggestionRequest>();
  const form = useParsedForm(parseGoalForm, createFormValues(initialGoals));

  function createFormValues(goals: Goals | null): GoalForm {
    return {
      protein: formatInputNumber(goals?.protein),
      fiber: formatInputNumber(goals?.fiber),
      proteinSource: goals?.proteinSource ?? null,
      fiberSource: goals?.fiberSource ?? null,
    };
  }

  /** Resolves to whether `goals` were stored. */
  async function storeGoals(goals: Goals): Promise<boolean> {
    const result = await saveGoals(goals);
    if (result.error) {
      return false;
    }
    form.reset(createFormValues(goals));
    showToast({ message: t('goals.saved') });
    return true;
  }

  const submitGoals = form.handleSubmit(async goals => {
    if (await storeGoals(goals)) {
      onFinish();
    }
  });

  /** Goals are stored as a pair, so the sheet continues with the other goal if that is blank. */
  function applySuggestion(suggestion: GoalSuggestion): void {
    const { nutrient, grams, source } = suggestion;
    form.setValue(nutrient, formatInputNumber(grams), { shouldDirty: true, shouldValidate: true });
    form.setValue(`${nutrient}Source`, source, { shouldDirty: true });

    const otherNutrient = nutrient === 'protein' ? 'fiber' : 'protein';
    if (form.getValues(otherNutrient).trim() === '') {
      suggestSheet.open({ nutrient: otherNutrient, previousSuggestion: suggestion });
    } else {
      suggestSheet.close();
      form.handleSubmit(storeGoals)();
    }
  }

  return {
    control: form.control,
    hasUnsavedChanges: form.formState.isDirty,
    isSaving: isLoading,
    isSaved: isSuccess && !form.formState.isDirty,
    failureMessage: error && describeFailure(error),
    suggestSheet,
    applySuggestion,
    submitGoals,
  };
}
