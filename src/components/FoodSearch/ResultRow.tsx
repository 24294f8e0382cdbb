import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { NutrientLineLayout } from '../NutrientLine';
import { Touchable } from '../Touchable';
import {
  RowAddButton,
  RowAddIcon,
  RowContext,
  RowFoodIcon,
  RowNutrient,
  RowText,
  type RowContent,
} from './RowFields';

/** A keystroke replaces the content of six rows. Only their fields render again, not their views. */
export function ResultRow(row: RowContent) {
  const openRow = useLatestCallback(row.onOpen);
  return (
    <RowContext value={row}>
      <RowLayout onOpen={openRow} />
    </RowContext>
  );
}

const RowLayout = memo(function RowLayout({ onOpen }: Pick<RowContent, 'onOpen'>) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Touchable style={[styles.details, !isLargeText && styles.fill]} onPress={onOpen}>
        <RowFoodIcon />
        <Box fill>
          <AppText weight="semibold">
            <RowText field="name" />
          </AppText>
          <NutrientLineLayout>
            {GOAL_NUTRIENTS.map(nutrient => (
              <RowNutrient key={nutrient} nutrient={nutrient} />
            ))}
          </NutrientLineLayout>
          <AppText color="muted" size="caption">
            <RowText field="caption" />
          </AppText>
        </Box>
      </Touchable>
      <RowAddButton style={isLargeText ? styles.details : styles.addButton}>
        <RowAddIcon />
        <AppText align="center" color="muted" size="caption">
          <RowText field="amountText" />
        </AppText>
      </RowAddButton>
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  addButton: { alignItems: 'center', width: 76 },
});
