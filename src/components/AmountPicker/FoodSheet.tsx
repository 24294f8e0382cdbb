import type { PropsWithChildren } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import type { Amount, Food } from '../../types/food.type';
import { FoodIcon } from '../FoodIcon';
import type { OverlayControls } from '../Overlay';
import { Sheet } from '../Sheet';

interface FoodSheetProps extends OverlayControls, PropsWithChildren {
  food: Food;
  lastAmount?: Amount;
}

/** A sheet headed by a food's icon, name and source. */
export function FoodSheet({ food, lastAmount, ...props }: FoodSheetProps) {
  const { t, formatAmount, formatFoodName, formatSource } = useFormatter();
  const source = formatSource(food.source);
  return (
    <Sheet
      leading={<FoodIcon group={food.group} size={48} />}
      subtitle={
        lastAmount ? t('amount.lastTime', { source, amount: formatAmount(lastAmount) }) : source
      }
      title={formatFoodName(food)}
      {...props}
    />
  );
}
