import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useDraftItemActions } from '../../hooks/useDraftItemActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { getItemNutrients, getReferenceAmount, getTotals } from '../../rules/amount.rule';
import { getInitialAmount } from '../../rules/amountInput.rule';
import { getFoodKey } from '../../rules/food.rule';
import { getDominantGroup } from '../../rules/meal.rule';
import { selectDraft } from '../../store/draft.slice';
import { selectWeightUnit } from '../../store/preference.slice';
import type { Amount, Food } from '../../types/food.type';
import type { FoodListEntry } from '../../types/foodList.type';
import type { SavedMeal } from '../../types/savedMeal.type';
import type { AmountRequest } from '../AmountPicker/AmountPicker';
import { ResultRow } from './ResultRow';
import type { RowContent } from './RowFields';

export interface EntryRowProps {
  entry: FoodListEntry;
  lastAmount: Amount | undefined;
  /** The amount that the search query starts with. */
  queryAmount: Amount | undefined;
  onPickAmount: (request: AmountRequest) => void;
  onAdded: () => void;
}

/** A food or a favorite. Each search decodes its foods again, so props are compared by value. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { entry, lastAmount, queryAmount, onPickAmount, onAdded } = props;
  const { t, formatAmount, formatBasis, formatFoodName } = useFormatter();
  const { addFavorite, addItems } = useDraftItemActions();
  const weightUnit = useAppSelector(selectWeightUnit);
  const draftItem = useAppSelector(state =>
    selectDraft(state).record.items.find(item => getFoodKey(item.food.ref) === entry.key),
  );

  /** Once the food is in the draft, the row shows that item and opens it for editing. */
  function describeFood(food: Food): RowContent {
    const amount =
      draftItem?.amount ?? queryAmount ?? getInitialAmount(food, lastAmount, weightUnit);
    const referenceAmount = getReferenceAmount(food);
    const amountRequest: AmountRequest = draftItem
      ? { kind: 'edit', item: draftItem }
      : { kind: 'add', item: { food, amount }, lastAmount };
    return {
      name: formatFoodName(food),
      group: food.group,
      nutrients: getItemNutrients({ food, amount: referenceAmount }),
      caption: formatBasis({ amount: referenceAmount, source: food.source }),
      amountText: formatAmount(amount),
      isAdded: draftItem !== undefined,
      onOpen: () => onPickAmount(amountRequest),
      onAdd() {
        addItems([{ food, amount }]);
        onAdded();
      },
    };
  }

  /** Adds each of a favorite's foods to the draft, where their amounts can be changed one by one. */
  function describeFavorite(favorite: SavedMeal): RowContent {
    function addFoods(): void {
      addFavorite(favorite);
      onAdded();
    }
    return {
      name: favorite.name,
      group: getDominantGroup(favorite.items),
      nutrients: getTotals(favorite.items),
      caption: `${t('meal.foodCount', { count: favorite.items.length })} · ${t('search.favorite')}`,
      amountText: formatAmount({ quantity: 1, unit: 'serving' }),
      isAdded: false,
      onOpen: addFoods,
      onAdd: addFoods,
    };
  }

  const row = entry.kind === 'food' ? describeFood(entry.food) : describeFavorite(entry.favorite);
  return <ResultRow {...row} />;
}, isEqual);
