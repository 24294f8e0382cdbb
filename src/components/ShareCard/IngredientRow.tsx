import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { getTotals } from '../../rules/amount.rule';
import { sumAmounts } from '../../rules/shareCard.rule';
import type { Food, FoodAmount } from '../../types/food.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { PanelNutrientLine } from './PanelNutrientLine';

interface IngredientRowProps {
  food: Food;
  /** Every time that `food` was logged. The row shows their sum. */
  items: FoodAmount[];
}

export function IngredientRow({ food, items }: IngredientRowProps) {
  const { formatAmount, formatFoodName } = useFormatter();
  const amountText = sumAmounts(items).map(formatAmount).join(' + ');

  return (
    <Box accessible testID="card-ingredient">
      <Box row wrap style={{ columnGap: SPACING.xs }}>
        <AppText color="onPanel" size="caption" weight="semibold">
          {formatFoodName(food)}
        </AppText>
        <AppText color="onPanelMuted" size="caption">
          {amountText}
        </AppText>
      </Box>
      <PanelNutrientLine nutrients={getTotals(items)} />
    </Box>
  );
}
