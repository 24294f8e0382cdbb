import { useDraftItemActions } from '../../hooks/useDraftItemActions';
import { useFormatter } from '../../hooks/useFormatter';
import { getTotals } from '../../rules/amount.rule';
import { getDominantGroup } from '../../rules/meal.rule';
import type { SavedMeal } from '../../types/savedMeal.type';
import { ResultRow } from './ResultRow';

interface FavoriteResultProps {
  favorite: SavedMeal;
  onAdded: () => void;
}

/** Adds each of a favorite's foods to the draft, where their amounts can be changed one by one. */
export function FavoriteResult({ favorite, onAdded }: FavoriteResultProps) {
  const { t, formatAmount } = useFormatter();
  const { addFavorite } = useDraftItemActions();

  function addFoods(): void {
    addFavorite(favorite);
    onAdded();
  }

  return (
    <ResultRow
      amountText={formatAmount({ quantity: 1, unit: 'serving' })}
      caption={`${t('meal.foodCount', { count: favorite.items.length })} · ${t('search.favorite')}`}
      group={getDominantGroup(favorite.items)}
      isAdded={false}
      name={favorite.name}
      nutrients={getTotals(favorite.items)}
      onOpen={addFoods}
      onAdd={addFoods}
    />
  );
}
