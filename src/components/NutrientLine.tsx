import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { SPACING } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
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
  const { formatGrams, formatKcal } = useFormatter();
  return (
    <NutrientLineLayout>
      {GOAL_NUTRIENTS.map(nutrient => (
        <NutrientText key={nutrient} isKnown={nutrients[nutrient] !== null} nutrient={nutrient}>
          {formatGrams(nutrients, nutrient)}
        </NutrientText>
      ))}
      {isTotal && (
        <>
          <AppText color="muted" size="caption">
            {formatKcal(nutrients)}
          </AppText>
          <UnknownMarker nutrients={nutrients} />
        </>
      )}
    </NutrientLineLayout>
  );
}

export function NutrientLineLayout({ children }: PropsWithChildren) {
  return (
    <Box row wrap style={styles.line}>
      {children}
    </Box>
  );
}

interface NutrientTextProps {
  nutrient: GoalNutrient;
  isKnown: boolean;
  /** The grams, as text. */
  children: ReactNode;
}

/** "17 g protein" or "protein unknown". */
export const NutrientText = memo(function NutrientText({
  nutrient,
  isKnown,
  children,
}: NutrientTextProps) {
  const { t, formatNameAfterValue } = useFormatter();
  return isKnown ? (
    <AppText color={nutrient} size="caption">
      <AppText color={nutrient} size="caption" weight="bold">
        {children}
      </AppText>
      {` ${formatNameAfterValue(nutrient)}`}
    </AppText>
  ) : (
    <AppText color="muted" size="caption">
      {t(`nutrients.${nutrient}.unknown`)}
    </AppText>
  );
});

const styles = StyleSheet.create({
  line: { columnGap: SPACING.sm },
});
