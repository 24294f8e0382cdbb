import { memo } from 'react';
import { FOOD_ICONS } from '../constants/foodIcon.constant';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { FoodGroup } from '../types/food.type';
import { IconDisc } from './Icon';

/** Renders nothing at large text sizes, where the name needs the width. */
export const FoodIcon = memo(function FoodIcon({
  group,
  size,
}: {
  group: FoodGroup;
  size?: number;
}) {
  return useIsLargeText() ? null : <IconDisc {...FOOD_ICONS[group]} size={size} />;
});
