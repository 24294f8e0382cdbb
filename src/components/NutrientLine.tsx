import { StyleSheet } from 'react-native';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { SPACING } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import type { Nutrients } from '../types/nutrient.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { UnknownMarker } from './UnknownMarker';

interface NutrientLineProps {
  nutrients: Nutrients;
  /** A total also shows its kcal and its unknown marker. */
  isTotal?: boolean;
}

/** "17 g protein  9 g fiber  ≈ 380 kcal", wrapping where it must. */
export function NutrientLine({ nutrients, isTotal }: NutrientLineProps) {
  const { t, formatGrams, formatKcal, formatNameAfterValue } = useFormatter();
  return (
    <Box row wrap style={styles.line}>
      {GOAL_NUTRIENTS.map(nutrient =>
        nutrients[nutrient] === null ? (
          <AppText key={nutrient} color="muted" size="caption">
            {t(`nutrients.${nutrient}.unknown`)}
          </AppText>
        ) : (
          <AppText key={nutrient} color={nutrient} size="caption">
            <AppText color={nutrient} size="caption" weight="bold">
              {formatGrams(nutrients, nutrient)}
            </AppText>
            {` ${formatNameAfterValue(nutrient)}`}
          </AppText>
        ),
      )}
      {isTotal && (
        <>
          <AppText color="muted" size="caption">
            {formatKcal(nutrients)}
          </AppText>
          <UnknownMarker nutrients={nutrients} />
        </>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACING.sm },
});
