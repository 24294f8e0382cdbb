import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import type { Nutrients } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';

interface PanelNutrientLineProps {
  nutrients: Nutrients;
  /** A total is colored. An ingredient's line is muted. */
  isTotal?: boolean;
}

/** "17 g protein  9 g fiber  ≈ 380 kcal" on the dark card. */
export function PanelNutrientLine({ nutrients, isTotal }: PanelNutrientLineProps) {
  const { formatKcal, formatNamedGrams } = useFormatter();
  return (
    <Box row wrap style={{ columnGap: SPACING.sm }}>
      {GOAL_NUTRIENTS.map(nutrient => (
        <AppText
          key={nutrient}
          color={isTotal ? `${nutrient}OnPanel` : 'onPanelMuted'}
          size="caption"
        >
          {formatNamedGrams(nutrients, nutrient)}
        </AppText>
      ))}

      <AppText color={isTotal ? 'kcalOnPanel' : 'onPanelMuted'} size="caption">
        {formatKcal(nutrients)}
      </AppText>
    </Box>
  );
}
