import { useFormatter } from '../../hooks/useFormatter';
import type { SheetState } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useCreateFavoriteMutation } from '../../store/savedMeal.api';
import type { Meal } from '../../types/meal.type';
import { NameSheet } from '../NameSheet';

/** Saves a copy of `meal` as a favorite, under a name that the user confirms. */
export function FavoriteNameSheet({ meal, sheet }: { meal: Meal; sheet: SheetState }) {
  const { t, formatMealName } = useFormatter();
  const { showToast } = useToast();
  const [createFavorite] = useCreateFavoriteMutation();

  async function saveFavorite(name: string): Promise<void> {
    await createFavorite({ name, items: meal.items }).unwrap();
    showToast({ message: t('meal.favoriteSaved', { name }) });
  }

  return (
    <NameSheet
      initialName={formatMealName(meal)}
      isVisible={sheet.isVisible}
      title={t('meal.saveAsFavorite')}
      onClose={sheet.close}
      onSubmit={saveFavorite}
    />
  );
}
