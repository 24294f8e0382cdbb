import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { getTotals } from '../../rules/amount.rule';
import { getDominantGroup } from '../../rules/meal.rule';
import type { Meal } from '../../types/meal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { FoodIcon } from '../FoodIcon';
import { NutrientLine } from '../NutrientLine';
import { Touchable } from '../Touchable';

interface MealCardProps {
  meal: Meal;
  onOpen: (meal: Meal) => void;
  onOpenMenu: (meal: Meal) => void;
}

export const MealCard = memo(function MealCard({ meal, onOpen, onOpenMenu }: MealCardProps) {
  const { t, formatAmount, formatFoodNames, formatMealName, formatTime } = useFormatter();
  const name = formatMealName(meal);
  const servingsText = formatAmount({ quantity: meal.servings, unit: 'serving' });
  return (
    <Card padding="none" testID="meal-card">
      <Touchable style={styles.content} onPress={() => onOpen(meal)}>
        <Box row gap="sm" style={styles.heading}>
          <FoodIcon group={getDominantGroup(meal.items)} />
          <Box fill>
            <Box row wrap justify="space-between" style={styles.titleLine}>
              <AppText weight="semibold">{name}</AppText>
              {meal.minuteOfDay !== null && (
                <AppText color="muted" size="caption">
                  {formatTime(meal.minuteOfDay)}
                </AppText>
              )}
            </Box>
            <AppText color="muted" numberOfLines={2} size="caption" testID="food-preview">
              {meal.servings !== 1 && `${servingsText} · `}
              {formatFoodNames(meal.items)}
            </AppText>
          </Box>
        </Box>
        <NutrientLine isTotal nutrients={getTotals(meal.items)} />
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t('common.optionsFor', { name })}
        style={styles.menuButton}
        variant="muted"
        onPress={() => onOpenMenu(meal)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SPACING.sm },
  heading: { paddingRight: MIN_TOUCH_SIZE - SPACING.sm },
  titleLine: { columnGap: SPACING.sm },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});
