import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getTotals } from '../../rules/amount.rule';
import { sumAmounts } from '../../rules/shareCard.rule';
import type { Food, FoodAmount } from '../../types/food.type';
import { AppText } from '../AppText';
import { Box } from '../Box';

interface IngredientRowProps {
  food: Food;
  /** Every time that `food` was logged. The row shows their sum. */
  items: FoodAmount[];
}

export function IngredientRow({ food, items }: IngredientRowProps) {
  const { formatAmount, formatFoodName, formatKcal } = useFormatter();
  const isLargeText = useIsLargeText();
  const amountText = sumAmounts(items).map(formatAmount).join(' + ');

  return (
    <Box
      accessible
      align="flex-start"
      row={!isLargeText}
      style={{ columnGap: SPACING.sm }}
      testID="card-ingredient"
    >
      <Box row wrap fill={!isLargeText} style={{ columnGap: SPACING.xs, maxWidth: '100%' }}>
        <AppText color="onPanel" size="caption" style={{ maxWidth: '100%' }} weight="semibold">
          {formatFoodName(food)}
        </AppText>
        <AppText color="onPanelMuted" size="caption">
          {amountText}
        </AppText>
      </Box>
      <AppText color="onPanelMuted" size="caption">
        {formatKcal(getTotals(items))}
      </AppText>
    </Box>
  );
}
