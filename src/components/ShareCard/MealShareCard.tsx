import { useFormatter } from '../../hooks/useFormatter';
import { getTotals } from '../../rules/amount.rule';
import type { Meal } from '../../types/meal.type';
import { TotalTiles } from '../TotalTiles';
import { CardFrame } from './CardFrame';
import { CardSection } from './CardSection';
import { IngredientRow } from './IngredientRow';

export function MealShareCard({ meal }: { meal: Meal }) {
  const { t, formatDateTitle, formatMealName } = useFormatter();
  return (
    <CardFrame subtitle={formatDateTitle(meal.date, 'full')} title={formatMealName(meal)}>
      <TotalTiles totals={getTotals(meal.items)} />
      <CardSection title={t('share.ingredients')}>
        {meal.items.map(item => (
          <IngredientRow key={item.id} food={item.food} items={[item]} />
        ))}
      </CardSection>
    </CardFrame>
  );
}
