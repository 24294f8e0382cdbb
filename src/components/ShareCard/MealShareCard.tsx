import { useFormatter } from '../../hooks/useFormatter';
import { getItemNutrients, getTotals } from '../../rules/amount.rule';
import type { Meal } from '../../types/meal.type';
import { Box } from '../Box';
import { CardFrame } from './CardFrame';
import { CardSection } from './CardSection';
import { IngredientRow } from './IngredientRow';
import { PanelNutrientLine } from './PanelNutrientLine';
import { TotalTiles } from './TotalTiles';

export function MealShareCard({ meal }: { meal: Meal }) {
  const { t, formatDateTitle, formatMealName } = useFormatter();
  return (
    <CardFrame subtitle={formatDateTitle(meal.date, 'full')} title={formatMealName(meal)}>
      <TotalTiles totals={getTotals(meal.items)} />
      <CardSection title={t('share.ingredients')}>
        {meal.items.map(item => (
          <Box key={item.id}>
            <IngredientRow food={item.food} items={[item]} />
            <PanelNutrientLine nutrients={getItemNutrients(item)} />
          </Box>
        ))}
      </CardSection>
    </CardFrame>
  );
}
