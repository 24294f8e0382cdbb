import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { getTotals } from '../../rules/amount.rule';
import { getDominantGroup } from '../../rules/meal.rule';
import { convertBatchToFood } from '../../rules/savedMeal.rule';
import { selectIsPlusActive } from '../../store/preference.slice';
import type { FoodAmount } from '../../types/food.type';
import type { SavedMeal } from '../../types/savedMeal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { NutrientLine } from '../NutrientLine';
import { CoverImage } from './CoverImage';
import { FolderAndTags } from './FolderAndTags';
import { FavoriteLogButtons, FoodLogButtons } from './LogButtons';
import { SavedCard } from './SavedCard';

interface SavedMealCardProps {
  savedMeal: SavedMeal;
  folderName: string | undefined;
  onEdit: (savedMeal: SavedMeal) => void;
  onOpenMenu: (savedMeal: SavedMeal) => void;
  onPickAmount: (foodAmount: FoodAmount) => void;
}

export const SavedMealCard = memo(function SavedMealCard(props: SavedMealCardProps) {
  const { savedMeal, folderName, onEdit, onOpenMenu, onPickAmount } = props;
  const { name, items, tags, coverFileName } = savedMeal;
  const { formatFoodNames } = useFormatter();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  return (
    <SavedCard
      caption={formatFoodNames(items)}
      cover={
        isPlusActive &&
        coverFileName !== null && <CoverImage fileName={coverFileName} mealName={name} />
      }
      group={getDominantGroup(items)}
      name={name}
      onEdit={() => onEdit(savedMeal)}
      onOpenMenu={() => onOpenMenu(savedMeal)}
    >
      {isPlusActive && <FolderAndTags folderName={folderName} tags={tags} />}
      {savedMeal.kind === 'batch' ? (
        <BatchPortion savedMeal={savedMeal} onPickAmount={onPickAmount} />
      ) : (
        <>
          <NutrientLine isTotal nutrients={getTotals(items)} />
          <FavoriteLogButtons favorite={savedMeal} />
        </>
      )}
    </SavedCard>
  );
});

function BatchPortion({
  savedMeal,
  onPickAmount,
}: Pick<SavedMealCardProps, 'savedMeal' | 'onPickAmount'>) {
  const { t } = useTranslation();
  const food = convertBatchToFood(savedMeal);
  return (
    <>
      <Box>
        <AppText size="caption" weight="semibold">
          {t('saved.batchYield', { count: savedMeal.portions })}
        </AppText>
        <NutrientLine isTotal nutrients={food.nutrients} />
      </Box>
      <FoodLogButtons
        foodAmount={{ food, amount: food.defaultAmount }}
        onPickAmount={onPickAmount}
      />
    </>
  );
}
