import { memo } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { getItemNutrients } from '../../rules/amount.rule';
import { getInitialAmount } from '../../rules/amountInput.rule';
import { convertLabelToFood } from '../../rules/labelFood.rule';
import { selectWeightUnit } from '../../store/preference.slice';
import type { Amount, FoodAmount } from '../../types/food.type';
import type { LabelFood } from '../../types/labelFood.type';
import { NutrientLine } from '../NutrientLine';
import { FoodLogButtons } from './LogButtons';
import { SavedCard } from './SavedCard';

interface LabelFoodCardProps {
  labelFood: LabelFood;
  lastAmount: Amount | undefined;
  onEdit: (labelFood: LabelFood) => void;
  onOpenMenu: (labelFood: LabelFood) => void;
  onPickAmount: (foodAmount: FoodAmount) => void;
}

/** Shows the values as the label gives them, and logs the amount that was used last. */
export const LabelFoodCard = memo(function LabelFoodCard(props: LabelFoodCardProps) {
  const { labelFood, lastAmount, onEdit, onOpenMenu, onPickAmount } = props;
  const { basis, servingGrams } = labelFood;
  const { t, formatWeight } = useFormatter();
  const weightUnit = useAppSelector(selectWeightUnit);
  const food = convertLabelToFood(labelFood);
  const basisText = t(`saved.labelBases.${basis}`);
  const hasServingWeight = basis === 'serving' && servingGrams !== null;
  return (
    <SavedCard
      caption={
        hasServingWeight ? `${basisText} · ${formatWeight(servingGrams, weightUnit)}` : basisText
      }
      group={food.group}
      name={labelFood.name}
      onEdit={() => onEdit(labelFood)}
      onOpenMenu={() => onOpenMenu(labelFood)}
    >
      <NutrientLine isTotal nutrients={getItemNutrients({ food, amount: food.defaultAmount })} />
      <FoodLogButtons
        foodAmount={{ food, amount: getInitialAmount(food, lastAmount, weightUnit) }}
        onPickAmount={onPickAmount}
      />
    </SavedCard>
  );
});
