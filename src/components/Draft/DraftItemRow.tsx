import { MIN_TOUCH_SIZE } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWindowSize } from '../../hooks/useWindowSize';
import { getItemNutrients } from '../../rules/amount.rule';
import type { MealItem } from '../../types/meal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { FoodIcon } from '../FoodIcon';
import { NutrientLine } from '../NutrientLine';
import { Touchable } from '../Touchable';

/** On a narrower screen, the name and the amount need the whole row. */
const MIN_WIDTH_FOR_ICON = 360;

export function DraftItemRow({ item, onPress }: { item: MealItem; onPress: () => void }) {
  const { formatAmount, formatFoodName } = useFormatter();
  const isLargeText = useIsLargeText();
  const { width } = useWindowSize();
  return (
    <Touchable testID="draft-item" onPress={onPress}>
      <Box gap="sm" paddingY="sm" row={!isLargeText}>
        {width >= MIN_WIDTH_FOR_ICON && <FoodIcon group={item.food.group} size={40} />}
        <Box fill={!isLargeText}>
          <AppText weight="semibold">{formatFoodName(item.food)}</AppText>
          <NutrientLine nutrients={getItemNutrients(item)} />
        </Box>
        <Box
          background="field"
          border="outline"
          justify="center"
          paddingX="sm"
          radius="control"
          style={{
            minHeight: MIN_TOUCH_SIZE,
            minWidth: 60,
            maxWidth: isLargeText ? '100%' : '40%',
          }}
        >
          <AppText align="center" weight="semibold">
            {formatAmount(item.amount)}
          </AppText>
        </Box>
      </Box>
    </Touchable>
  );
}
