import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { AmountPicker, type AmountRequest } from '../components/AmountPicker/AmountPicker';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { LabelFields } from '../components/LabelFood/LabelFields';
import { LeaveGuard } from '../components/LeaveGuard';
import { useFormatter } from '../hooks/useFormatter';
import { useParsedForm } from '../hooks/useParsedForm';
import { useSheet } from '../hooks/useSheet';
import { useAppSelector } from '../hooks/useStore';
import { useToast } from '../hooks/useToast';
import { useWriteFeedback } from '../hooks/useWriteFeedback';
import type { RootScreenProps } from '../navigation/route.type';
import { getInitialAmount } from '../rules/amountInput.rule';
import { parseLabelForm } from '../rules/labelForm.rule';
import { selectIsUsRegion } from '../store/environment.slice';
import { useSaveLabelFoodMutation } from '../store/labelFood.api';
import { selectWeightUnit } from '../store/preference.slice';

export function LabelFoodScreen({ route }: RootScreenProps<'LabelFood'>) {
  const { labelFood, initialName = '', addsToDraft } = route.params;
  const { t, formatInputNumber } = useFormatter();
  const { showToast } = useToast();
  const { describeFailure } = useWriteFeedback();
  const weightUnit = useAppSelector(selectWeightUnit);
  const isUsRegion = useAppSelector(selectIsUsRegion);
  const [saveLabelFood, { isLoading, error }] = useSaveLabelFoodMutation();
  const [id] = useState(() => labelFood?.id ?? createId());
  const [isFinished, setIsFinished] = useState(false);
  const picker = useSheet<AmountRequest>();
  const form = useParsedForm(parseLabelForm, {
    name: labelFood?.name ?? initialName,
    basis: labelFood?.basis ?? (isUsRegion ? 'serving' : 'per100g'),
    servingGrams: formatInputNumber(labelFood?.servingGrams),
    protein: formatInputNumber(labelFood?.protein),
    fiber: formatInputNumber(labelFood?.fiber),
    kcal: formatInputNumber(labelFood?.kcal),
  });

  const submitLabel = form.handleSubmit(async label => {
    const { data: food } = await saveLabelFood({ ...label, id });
    if (food && addsToDraft) {
      const amount = getInitialAmount(food, undefined, weightUnit);
      picker.open({ kind: 'add', item: { food, amount } });
    } else if (food) {
      showToast({ message: t('common.saved', { name: label.name }) });
      setIsFinished(true);
    }
  });

  return (
    <FormScreen
      footer={
        <>
          {error && <Banner message={describeFailure(error)} tone="danger" />}
          <Button isBusy={isLoading} label={t('labelFood.save')} onPress={submitLabel} />
        </>
      }
      header={<Header title={t('labelFood.title')} />}
      testID="label-food-screen"
    >
      <LabelFields control={form.control} />
      <Banner message={labelFood ? t('labelFood.editNote') : t('labelFood.blankNote')} />
      <AmountPicker sheet={picker} onHidden={() => setIsFinished(true)} />
      <LeaveGuard hasUnsavedChanges={form.formState.isDirty} isFinished={isFinished} />
    </FormScreen>
  );
}
