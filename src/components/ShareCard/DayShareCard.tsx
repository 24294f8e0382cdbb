import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { getTotals } from '../../rules/amount.rule';
import type { Day, Meal } from '../../types/meal.type';
import { Box } from '../Box';
import { TotalTiles } from '../TotalTiles';
import { CardFrame } from './CardFrame';
import { CardSection } from './CardSection';
import { GoalProgress } from './GoalProgress';
import { IngredientRow } from './IngredientRow';
import { PanelNutrientLine } from './PanelNutrientLine';

export function DayShareCard({ day: { date, meals, totals, goals } }: { day: Day }) {
  const { t, formatDateTitle } = useFormatter();
  return (
    <CardFrame subtitle={formatDateTitle(date, 'full')} title={t('share.myDay')}>
      <TotalTiles
        goals={goals}
        renderGoalDetail={(nutrient, goal) => (
          <GoalProgress goal={goal} nutrient={nutrient} total={totals[nutrient]} />
        )}
        totals={totals}
      />
      {meals.map(meal => (
        <MealIngredients key={meal.id} meal={meal} />
      ))}
    </CardFrame>
  );
}

function MealIngredients({ meal }: { meal: Meal }) {
  const { formatMealName, formatTime } = useFormatter();
  return (
    <CardSection
      detail={meal.minuteOfDay === null ? undefined : formatTime(meal.minuteOfDay)}
      title={formatMealName(meal)}
    >
      <Box style={{ marginTop: -SPACING.xs }}>
        <PanelNutrientLine isTotal nutrients={getTotals(meal.items)} />
      </Box>
      {meal.items.map(item => (
        <IngredientRow key={item.id} food={item.food} items={[item]} />
      ))}
    </CardSection>
  );
}
