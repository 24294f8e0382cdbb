import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import type { Nutrients } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';

interface PanelNutrientLineProps {
  nutrients: Nutrients;
  hasKcal?: boolean;
}

/** "17 g protein  9 g fiber" in the colors of the dark card. */
export function PanelNutrientLine({ nutrients, hasKcal }: PanelNutrientLineProps) {
  const { formatKcal, formatNamedGrams } = useFormatter();
  return (
    <Box row wrap style={{ columnGap: SPACING.sm }}>
      {GOAL_NUTRIENTS.map(nutrient => (
        <AppText key={nutrient} color={`${nutrient}OnPanel`} size="caption">
          {formatNamedGrams(nutrients, nutrient)}
        </AppText>
      ))}
      {hasKcal && (
        <AppText color="kcalOnPanel" size="caption">
          {formatKcal(nutrients)}
        </AppText>
      )}
    </Box>
  );
}
