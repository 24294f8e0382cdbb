import { useMemo } from 'react';
import { createItems } from '../rules/meal.rule';
import { addDraftItems, removeDraftItem, selectDraft } from '../store/draft.slice';
import type { FoodAmount } from '../types/food.type';
import type { MealItem } from '../types/meal.type';
import type { SavedMeal } from '../types/savedMeal.type';
import { useFormatter } from './useFormatter';
import { useAppStore } from './useStore';
import { useToast } from './useToast';

export function useDraftItemActions() {
  const store = useAppStore();
  const { t, formatFoodName } = useFormatter();
  const { showToast } = useToast();

  return useMemo(
    () => ({
      addItems(foodAmounts: FoodAmount[]) {
        store.dispatch(addDraftItems({ items: createItems(foodAmounts) }));
      },
      addFavorite(favorite: SavedMeal) {
        const items = createItems(favorite.items);
        store.dispatch(addDraftItems({ items }));
        showToast({
          message: t('meal.itemAdded', { name: favorite.name }),
          onUndo: () => items.forEach(item => store.dispatch(removeDraftItem(item.id))),
        });
      },
      removeItem(item: MealItem) {
        const { items } = selectDraft(store.getState()).record;
        const index = items.findIndex(({ id }) => id === item.id);
        store.dispatch(removeDraftItem(item.id));
        showToast({
          message: t('meal.itemRemoved', { name: formatFoodName(item.food) }),
          onUndo: () => store.dispatch(addDraftItems({ items: [item], index })),
        });
      },
    }),
    [formatFoodName, showToast, store, t],
  );
}
