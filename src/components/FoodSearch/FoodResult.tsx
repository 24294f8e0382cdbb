import { useDraftItemActions } from '../../hooks/useDraftItemActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { getItemNutrients, getReferenceAmount } from '../../rules/amount.rule';
import { getInitialAmount } from '../../rules/amountInput.rule';
import { getFoodKey } from '../../rules/food.rule';
import { selectDraft } from '../../store/draft.slice';
import { selectWeightUnit } from '../../store/preference.slice';
import type { Amount, Food } from '../../types/food.type';
import type { AmountRequest } from '../AmountPicker/AmountPicker';
import { ResultRow } from './ResultRow';

export interface FoodResultProps {
  food: Food;
  lastAmount: Amount | undefined;
  /** The amount that the search query starts with. */
  queryAmount: Amount | undefined;
  onPickAmount: (request: AmountRequest) => void;
  onAdded: () => void;
}

/** Once the food is in the draft, the row shows that item and opens it for editing. */
export function FoodResult(props: FoodResultProps) {
  const { food, lastAmount, queryAmount, onPickAmount, onAdded } = props;
  const { t, formatAmount, formatFoodName, formatSource } = useFormatter();
  const { addItems } = useDraftItemActions();
  const weightUnit = useAppSelector(selectWeightUnit);
  const foodKey = getFoodKey(food.ref);
  const draftItem = useAppSelector(state =>
    selectDraft(state).record.items.find(item => getFoodKey(item.food.ref) === foodKey),
  );
  const amount = draftItem?.amount ?? queryAmount ?? getInitialAmount(food, lastAmount, weightUnit);
  const referenceAmount = getReferenceAmount(food);

  function addFood(): void {
    addItems([{ food, amount }]);
    onAdded();
  }

  function pickAmount(): void {
    onPickAmount(
      draftItem
        ? { kind: 'edit', item: draftItem }
        : { kind: 'add', item: { food, amount }, lastAmount },
    );
  }

  return (
    <ResultRow
      amountText={formatAmount(amount)}
      caption={t('search.basis', {
        amount: formatAmount(referenceAmount),
        source: formatSource(food.source),
      })}
      group={food.group}
      isAdded={draftItem !== undefined}
      name={formatFoodName(food)}
      nutrients={getItemNutrients({ food, amount: referenceAmount })}
      onOpen={pickAmount}
      onAdd={addFood}
    />
  );
}
