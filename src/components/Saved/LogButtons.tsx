import { StyleSheet, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { FAVORITE_SERVINGS } from '../../constants/savedMeal.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogToday } from '../../hooks/useLogToday';
import type { FoodAmount } from '../../types/food.type';
import type { SavedMeal } from '../../types/savedMeal.type';
import { Box } from '../Box';
import { Button } from '../Button';

export function FavoriteLogButtons({ favorite }: { favorite: SavedMeal }) {
  const { t, formatAmount, formatFraction } = useFormatter();
  const { logFavorite } = useLogToday();
  return (
    <Box row align="stretch" gap="xs">
      {FAVORITE_SERVINGS.map(servings => (
        <LogButton
          key={servings}
          isPrimary={servings === 1}
          label={t('saved.log.servings', { servings: formatFraction(servings) })}
          name={favorite.name}
          style={styles.servings}
          spokenLabel={t('saved.log.amount', {
            amount: formatAmount({ quantity: servings, unit: 'serving' }),
          })}
          onPress={() => logFavorite(favorite.id, servings)}
        />
      ))}
    </Box>
  );
}

interface FoodLogButtonsProps {
  foodAmount: FoodAmount;
  onPickAmount: (foodAmount: FoodAmount) => void;
}

/** For a batch or a label food: logs `foodAmount`, or asks for another amount. */
export function FoodLogButtons({ foodAmount, onPickAmount }: FoodLogButtonsProps) {
  const { t, formatAmount, formatFoodName } = useFormatter();
  const { logFood } = useLogToday();
  const name = formatFoodName(foodAmount.food);
  return (
    <Box row wrap gap="xs">
      <LogButton
        isPrimary
        label={t('saved.log.amount', { amount: formatAmount(foodAmount.amount) })}
        name={name}
        style={styles.usualAmount}
        onPress={() => logFood(foodAmount)}
      />
      <LogButton
        label={t('saved.log.otherAmount')}
        name={name}
        style={styles.otherAmount}
        onPress={() => onPickAmount(foodAmount)}
      />
    </Box>
  );
}

interface LogButtonProps {
  label: string;
  /** Defaults to `label`. */
  spokenLabel?: string;
  /** The record's name, which screen readers speak last. */
  name: string;
  style: ViewStyle;
  isPrimary?: boolean;
  onPress: () => void;
}

function LogButton({
  label,
  spokenLabel = label,
  name,
  style,
  isPrimary,
  onPress,
}: LogButtonProps) {
  return (
    <Button
      aria-label={`${spokenLabel}: ${name}`}
      label={label}
      style={[styles.button, style]}
      variant={isPrimary ? 'primary' : 'tinted'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xs },
  servings: { flex: 1 },
  usualAmount: { flexGrow: 1, minWidth: '44%' },
  otherAmount: { flexGrow: 1 },
});
