import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import type { SuggestionRequest } from '../../hooks/useGoalEditor';
import { useIsKeyboardCrowding } from '../../hooks/useIsKeyboardCrowding';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SheetState } from '../../hooks/useSheet';
import { useSuggestionForm } from '../../hooks/useSuggestionForm';
import type { GoalSuggestion } from '../../types/intake.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { NutrientSwitch } from '../NutrientSwitch';
import { Sheet, SheetBody } from '../Sheet';
import { FiberFields } from './FiberFields';
import { IconNote } from './IconNote';
import { ProteinFields } from './ProteinFields';
import { SuggestionResult } from './SuggestionResult';

interface SuggestSheetProps {
  sheet: SheetState<SuggestionRequest>;
  onApply: (suggestion: GoalSuggestion) => void;
}

export function SuggestSheet({ sheet, onApply }: SuggestSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={sheet.isVisible} title={t('goals.suggestTitle')} onClose={sheet.close}>
      {sheet.value && (
        <SuggestForm
          {...sheet.value}
          onApply={onApply}
          onChangeNutrient={nutrient => sheet.open({ nutrient })}
        />
      )}
    </Sheet>
  );
}

interface SuggestFormProps extends SuggestionRequest, Pick<SuggestSheetProps, 'onApply'> {
  onChangeNutrient: (nutrient: GoalNutrient) => void;
}

function SuggestForm({
  nutrient,
  previousSuggestion,
  onApply,
  onChangeNutrient,
}: SuggestFormProps) {
  const { t, formatGramCount } = useFormatter();
  const isLargeText = useIsLargeText();
  const isKeyboardCrowding = useIsKeyboardCrowding();
  const form = useSuggestionForm();
  const weightRef = useRef<TextInput>(null);
  const [isWeightErrorVisible, setIsWeightErrorVisible] = useState(false);
  const suggestion = form.suggestions[nutrient];
  const nextStepMessage =
    previousSuggestion &&
    t(`goals.nextStep.${nutrient}`, { amount: formatGramCount(previousSuggestion.grams) });
  useAnnouncement(nextStepMessage);

  function submitSuggestion(): void {
    if (suggestion) {
      onApply(suggestion);
    } else {
      setIsWeightErrorVisible(true);
      weightRef.current?.focus();
    }
  }

  // Where space is short the result scrolls with the fields, since in the footer it would cover them.
  const isResultInFooter = !isLargeText && !isKeyboardCrowding;
  const result = <SuggestionResult nutrient={nutrient} suggestion={suggestion} />;
  const footer = (
    <>
      {isResultInFooter && result}
      <Button
        disabled={nutrient === 'fiber' && !suggestion}
        label={
          suggestion && !isResultInFooter
            ? t('goals.applyAmount', { amount: formatGramCount(suggestion.grams) })
            : t('goals.apply')
        }
        testID="apply-suggestion"
        onPress={submitSuggestion}
      />
    </>
  );
  return (
    // The key resets the scroll offset when the sheet continues with the other goal.
    <SheetBody key={previousSuggestion?.nutrient} footer={footer}>
      {!isKeyboardCrowding && (
        <NutrientSwitch label={t('goals.title')} value={nutrient} onChange={onChangeNutrient} />
      )}
      {nextStepMessage !== undefined && <Banner icon="check" message={nextStepMessage} />}
      {nutrient === 'protein' ? (
        <ProteinFields
          input={form.proteinInput}
          weightError={isWeightErrorVisible ? form.weightError : undefined}
          weightRef={weightRef}
          onChange={form.setProteinInput}
        />
      ) : (
        <FiberFields input={form.fiberInput} onChange={form.setFiberInput} />
      )}
      <IconNote icon="information-outline" message={t('goals.adultsNote')} />
      {!isResultInFooter && result}
    </SheetBody>
  );
}
